// The pace chart's two views, each leg's bar and the race against its plan, over a row that spells out one leg.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LegBars, PALE_OPACITY } from '@/components/pace/LegBars';
import { Legend } from '@/components/pace/Legend';
import { PlanChart, RANGE_OPACITY } from '@/components/pace/PlanChart';
import { Card, Divider, ListRow, Segmented, Stack, Text, TextDisc } from '@/components/ui';
import type { Team } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { joinWithDots } from '@/i18n/roster';
import { type ScheduledLeg, listScheduledLegs } from '@/raceDay/schedule';
import { listPlanOffsets } from '@/projection/plan';
import { radius, space } from '@/theme';
import { buildBar, describeBar } from './barValues';
import type { Group } from './columns';
import { getRunnerName, getRunnerTone } from './legLook';
import { describePlanOffset } from './likelyText';

const VIEWS = ['legs', 'plan'] as const;

interface Props {
  team: Team;
  rows: readonly ScheduledLeg[];
  group: Group;
  currentNumber: number | undefined;
}

interface ViewProps extends Pick<Props, 'team' | 'rows' | 'group'> {
  selection: { selectedNumber: number; onSelect(number: number): void };
}

function LegsView({ rows, group, selection }: ViewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t(`pace.chart.title.${group}`, format.unit);
  const bars = rows.map((row) => buildBar(row, group, format.units));
  const hasTwoParts = bars.some(({ solid, pale }) => solid !== pale);
  return (
    <>
      <Text variant="strong">{title}</Text>
      <LegBars columns={bars} label={t('pace.chart.label', { title })} {...selection} />
      <Legend
        keys={[
          hasTwoParts && { label: t('pace.chart.early'), color: 'secondary' },
          hasTwoParts && { label: t('pace.chart.best'), color: 'secondary', opacity: PALE_OPACITY },
          bars.some(({ dot }) => dot) && { label: t('pace.chart.actual'), color: 'text', isRound: true },
          bars.some(({ isNight }) => isNight) && { label: t('pace.chart.night'), color: 'nightShade' },
        ]}
      />
    </>
  );
}

function PlanView({ team, rows, selection }: ViewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const offsets = listPlanOffsets(team);
  const columns = rows.map(({ leg: { number }, isNight }) => ({
    number,
    isNight,
    offset: offsets[number - 1] ?? null,
  }));
  const latestActual = offsets.findLast((offset) => offset?.isActual);
  const hasLikely = offsets.some((offset) => offset && !offset.isActual);
  const title = latestActual ? describePlanOffset(latestActual, format) : t('pace.plan.title');
  return (
    <>
      <Text variant="strong">{title}</Text>
      <PlanChart columns={columns} label={t('pace.plan.label', { title })} {...selection} />
      <Legend
        keys={[
          !!latestActual && { label: t('pace.chart.actual'), color: 'text', isRound: true },
          hasLikely && { label: t('pace.why.likely'), color: 'primary', isRound: true },
          hasLikely && { label: t('pace.plan.range'), color: 'primary', opacity: RANGE_OPACITY },
          rows.some(({ isNight }) => isNight) && { label: t('pace.chart.night'), color: 'nightShade' },
        ]}
      />
    </>
  );
}

export function ChartCard({ team, rows: filteredRows, group, currentNumber = 0 }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [view, setView] = useState<(typeof VIEWS)[number]>('legs');
  const [selectedNumber, onSelect] = useState<number>();
  // Time against the plan accumulates over every leg, so that view ignores the filter.
  const rows = view === 'plan' ? listScheduledLegs(team) : filteredRows;
  const selected =
    rows.find(({ leg }) => leg.number === selectedNumber) ??
    rows.find(({ leg }) => view === 'legs' && leg.number >= currentNumber) ??
    rows.at(-1);
  if (!selected) return null;

  const { leg, runner } = selected;
  const ChartView = view === 'plan' ? PlanView : LegsView;
  const name = joinWithDots(leg.skipped ? t('pace.skipped') : getRunnerName(runner, format), leg.name);
  const values =
    view === 'plan'
      ? describePlanOffset(listPlanOffsets(team)[leg.number - 1] ?? null, format)
      : describeBar(selected, group, format);
  return (
    <Card raised gap="none" style={styles.card}>
      <Stack gap="xs" style={styles.chart}>
        <Segmented
          label={t('pace.chart.views')}
          options={VIEWS.map((value) => ({ value, label: t(`pace.chart.view.${value}`) }))}
          value={view}
          onChange={setView}
          style={styles.views}
        />
        <ChartView
          team={team}
          rows={rows}
          group={group}
          selection={{ selectedNumber: leg.number, onSelect }}
        />
      </Stack>
      <Divider />
      <View style={styles.selected}>
        <ListRow
          left={<TextDisc square text={`${leg.number}`} tone={getRunnerTone(runner)} size={36} />}
          title={name}
          detail={values}
          accessibilityLabel={t('pace.chart.selected', { number: leg.number, name, values })}
          onPress={() => navigation.navigate('LegBreakdown', { legId: leg.id })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  chart: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  views: { marginBottom: space.xs },
  selected: { borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl, overflow: 'hidden' },
});
