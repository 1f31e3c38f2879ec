// The bars for whichever group of columns the table shows, over a line that spells out one of them.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Bar, LegBars, PALE_OPACITY } from '@/components/pace/LegBars';
import { Card, Divider, ListRow, Row, Stack, Text, TextDisc } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { dotted } from '@/i18n/roster';
import { fromMetric, type Units } from '@/lib/units';
import type { ScheduledLeg } from '@/projection';
import { radius, space, useTheme } from '@/theme';
import type { Group } from './columns';
import { runnerName, runnerTone, terrainText } from './legLook';

function barOf({ leg, runner, times, isNight }: ScheduledLeg, group: Group, units: Units): Bar {
  const bar = { number: leg.number, tone: runnerTone(runner), isNight };
  if (group === 'terrain') {
    const climb = leg.skipped ? null : fromMetric('height', leg.gainM, units);
    return { ...bar, solid: climb, pale: climb, dot: null };
  }
  const per = group === 'paces' ? fromMetric('distance', leg.distanceKm ?? 0, units) : 1;
  const minutes = (sec: number | null) => (sec === null || per === 0 ? null : sec / 60 / per);
  return {
    ...bar,
    solid: minutes(times.earlySec),
    pale: minutes(times.bestSec),
    dot: minutes(times.actualSec),
  };
}

function barText({ leg, times }: ScheduledLeg, group: Group, format: Format): string {
  if (leg.skipped || group === 'terrain') return terrainText(leg, format);
  const names = times.actualSec === null ? (['early', 'best'] as const) : (['best', 'actual'] as const);
  return dotted(
    ...names.map((name) => {
      const figure =
        group === 'paces' ? format.pace(times[`${name}PaceSecPerKm`]) : format.duration(times[`${name}Sec`]);
      return `${i18n.t(`pace.chart.${name}`)}\u00a0${figure}`;
    }),
  );
}

function Legend({ bars }: { bars: readonly Bar[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasTwoParts = bars.some(({ solid, pale }) => solid !== pale);
  const keys = [
    ['early', hasTwoParts, { backgroundColor: colors.secondary }],
    ['best', hasTwoParts, { backgroundColor: colors.secondary, opacity: PALE_OPACITY }],
    ['actual', bars.some(({ dot }) => dot), { backgroundColor: colors.text, borderRadius: radius.pill }],
    ['night', bars.some(({ isNight }) => isNight), { backgroundColor: colors.nightShade }],
  ] as const;
  return (
    <Row aria-hidden wrap gap="md" lineGap="none" justify="center" style={styles.legend}>
      {keys.map(
        ([name, isDrawn, look]) =>
          isDrawn && (
            <Row key={name} gap="xs">
              <View style={[styles.swatch, look]} />
              <Text variant="caption" tone="secondary">
                {t(`pace.chart.${name}`)}
              </Text>
            </Row>
          ),
      )}
    </Row>
  );
}

interface Props {
  rows: readonly ScheduledLeg[];
  group: Group;
  currentNumber: number | undefined;
}

export function ChartCard({ rows, group, currentNumber = 0 }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [chosenNumber, setChosenNumber] = useState<number>();
  const chosen =
    rows.find(({ leg }) => leg.number === chosenNumber) ??
    rows.find(({ leg }) => leg.number >= currentNumber) ??
    rows.at(-1);
  if (!chosen) return null;

  const { leg, runner } = chosen;
  const title = t(`pace.chart.title.${group}`, format.unit);
  const bars = rows.map((row) => barOf(row, group, format.units));
  const name = leg.skipped ? t('pace.skipped') : runnerName(runner, format);
  const figures = barText(chosen, group, format);
  return (
    <Card raised gap="none" style={styles.card}>
      <Stack gap="xs" style={styles.chart}>
        <Text variant="strong">{title}</Text>
        <LegBars
          bars={bars}
          label={t('pace.chart.label', { title })}
          chosenNumber={leg.number}
          onChoose={setChosenNumber}
        />
        <Legend bars={bars} />
      </Stack>
      <Divider />
      <View style={styles.chosen}>
        <ListRow
          left={<TextDisc square text={`${leg.number}`} tone={runnerTone(runner)} size={36} />}
          title={name}
          detail={figures}
          accessibilityLabel={t('pace.chart.chosen', { number: leg.number, name, figures })}
          onPress={() => navigation.navigate('LegBreakdown', { legId: leg.id })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  chart: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  legend: { minHeight: space.xl },
  chosen: { borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl, overflow: 'hidden' },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
