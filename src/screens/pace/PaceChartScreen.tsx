import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  type Choice,
  EmptyState,
  FilterChips,
  IconButton,
  Row,
  TabScreen,
  Text,
} from '@/components/ui';
import type { Van } from '@/domain/entities';
import { getRaceStatus } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useCan, useMe, useTeam } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { isForecastStale, projectTeam, type ScheduledLeg, scheduleOf, whereabouts } from '@/projection';
import { vanTone } from '@/theme';
import { GapBanner } from '../race/GapBanner';
import { ChartCard } from './ChartCard';
import { ForecastCredit, StaleForecastTag } from './ForecastNotes';
import { PaceTable, type PaceTableHandle } from './PaceTable';

type Filter = 'all' | 'mine' | Van;

/** Offers only the filters that would leave some legs. */
function useLegFilter(schedule: readonly ScheduledLeg[]) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const [chosen, onChange] = useState<Filter>('all');
  const legsOf = (filter: Filter) =>
    schedule.filter(
      ({ runner }) => filter === 'all' || (filter === 'mine' ? runner?.id === me.id : runner?.van === filter),
    );
  const van = (value: Van): Choice<Filter> => ({
    value,
    label: format.van(value),
    tone: vanTone(value),
  });
  const filters: Choice<Filter>[] = [
    { value: 'all', label: t('pace.filter.all') },
    van(1),
    van(2),
    { value: 'mine', label: t('pace.filter.mine') },
  ];
  const options = filters.filter(({ value }) => legsOf(value).length > 0);
  const value = options.some((option) => option.value === chosen) ? chosen : 'all';
  return { rows: legsOf(value), chips: { label: t('pace.filter.label'), options, value, onChange } };
}

function NoLegs() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCaptain = useCan('editCourse');
  return (
    <TabScreen title={t('pace.title')}>
      <EmptyState
        icon="chart-bar"
        title={t('pace.empty.title')}
        text={t(isCaptain ? 'pace.empty.captain' : 'pace.empty.other')}
      >
        {isCaptain && (
          <Button
            label={t('pace.empty.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Course' })}
          />
        )}
      </EmptyState>
    </TabScreen>
  );
}

export function PaceChartScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const { finish } = projectTeam(team);
  const now = useNow(MINUTE_MS);
  const table = useRef<PaceTableHandle>(null);
  const { rows, chips } = useLegFilter(scheduleOf(team));
  if (rows.length === 0) return <NoLegs />;

  const status = getRaceStatus(team, now);
  const current = status === 'live' ? whereabouts(team, now)?.probable.number : undefined;
  const time = format.clock(finish?.actualArrivalAt ?? finish?.bestArrivalAt, { weekday: true });
  return (
    <TabScreen
      title={t('pace.title')}
      subtitle={t(status === 'finished' ? 'pace.finished' : 'pace.projectedFinish', { time })}
      scroll={false}
      action={
        <Row gap="none">
          {current !== undefined && (
            <IconButton
              icon="crosshairs-gps"
              label={t('pace.toCurrent')}
              onPress={() => table.current?.scrollToLeg(current)}
            />
          )}
          <IconButton
            icon="printer-outline"
            label={t('pace.print')}
            onPress={() => navigation.navigate('VanSheet')}
          />
        </Row>
      }
    >
      <PaceTable
        ref={table}
        rows={rows}
        currentNumber={current}
        isStale={({ leg }) => isForecastStale(team, leg, now)}
        above={(group) => (
          <>
            <GapBanner />
            <FilterChips {...chips} />
            <ChartCard rows={rows} group={group} currentNumber={current} />
            <StaleForecastTag legs={team.legs} />
          </>
        )}
        below={
          <>
            <Text variant="small" tone="secondary">
              {t('pace.table.key')}
            </Text>
            <ForecastCredit legs={team.legs} />
          </>
        }
      />
    </TabScreen>
  );
}
