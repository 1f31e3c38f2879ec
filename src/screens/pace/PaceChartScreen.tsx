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
import type { Team, Van } from '@/domain/entities';
import { hasTwoVans } from '@/domain/roster/vans';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useCan, useMe } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { isForecastStale } from '@/raceDay/forecast';
import { listScheduledLegs } from '@/raceDay/schedule';
import { getRacePosition } from '@/raceDay';
import { getVanTone } from '@/theme';
import { GapBanner } from '../race/GapBanner';
import { ChartCard } from './ChartCard';
import { ForecastCredit, StaleForecastTag } from './ForecastNotes';
import { describeFinish } from './likelyText';
import { PaceTable, type PaceTableHandle } from './PaceTable';

type Filter = 'all' | 'mine' | Van;

/** Offers only the filters that would leave some legs. */
function useLegFilter(team: Team) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const [chosen, onChange] = useState<Filter>('all');
  const listRows = (filter: Filter) =>
    listScheduledLegs(team).filter(
      ({ runner }) => filter === 'all' || (filter === 'mine' ? runner?.id === me.id : runner?.van === filter),
    );
  const createVanOption = (value: Van): Choice<Filter> => ({
    value,
    label: format.van(value),
    tone: getVanTone(value),
  });
  const filters: Choice<Filter>[] = [
    { value: 'all', label: t('pace.filter.all') },
    ...(hasTwoVans(team) ? [createVanOption(1), createVanOption(2)] : []),
    { value: 'mine', label: t('pace.filter.mine') },
  ];
  const options = filters.filter(({ value }) => listRows(value).length > 0);
  const value = options.some((option) => option.value === chosen) ? chosen : 'all';
  return { rows: listRows(value), chips: { label: t('pace.filter.label'), options, value, onChange } };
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
  const me = useMe();
  const team = useClampedTeam();
  const now = useNow(MINUTE_MS);
  const table = useRef<PaceTableHandle>(null);
  const { rows, chips } = useLegFilter(team);
  if (rows.length === 0) return <NoLegs />;

  const position = getRacePosition(team, me.van, now);
  const current = position?.current.leg.number;
  const hasVans = team.race.vanCount > 0;
  return (
    <TabScreen
      title={t('pace.title')}
      subtitle={describeFinish(projectTeam(team), format)}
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
            label={t(hasVans ? 'pace.print' : 'pace.printWithoutVans')}
            onPress={() => navigation.navigate('VanSheet')}
          />
        </Row>
      }
    >
      <PaceTable
        ref={table}
        rows={rows}
        position={position}
        isStale={({ leg }) => isForecastStale(team, leg, now)}
        above={(group) => (
          <>
            <GapBanner />
            <FilterChips {...chips} />
            <ChartCard team={team} rows={rows} group={group} currentNumber={current} />
            <StaleForecastTag legs={team.legs} />
          </>
        )}
        below={
          <>
            <Text variant="small" tone="secondary">
              {t(hasVans ? 'pace.table.key' : 'pace.table.keyWithoutVans')}
            </Text>
            <ForecastCredit legs={team.legs} />
          </>
        }
      />
    </TabScreen>
  );
}
