import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { type Bar, BEST_OPACITY, LegBars } from '@/components/pace/LegBars';
import { Card, Row, Segmented, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { fromMetric } from '@/lib/units';
import type { ScheduledLeg } from '@/projection';
import { radius, space, useTheme } from '@/theme';
import { runnerTone } from './legLook';

const MEASURES = ['time', 'pace'] as const;

function Key({ look, children }: { look: ViewStyle; children: ReactNode }) {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, look]} />
      <Text variant="caption" tone="secondary">
        {children}
      </Text>
    </Row>
  );
}

export function ChartCard({
  rows,
  currentNumber,
}: {
  rows: readonly ScheduledLeg[];
  currentNumber?: number;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units, unit } = useFormat();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('time');
  const title = t(`pace.chart.${measure}Title`, { unit: unit.distance });

  const bars = rows.map(({ leg, runner, times, isNight }): Bar => {
    const per = measure === 'time' ? 1 : fromMetric('distance', leg.distanceKm ?? 0, units);
    const minutes = (sec: number | null) => (sec === null || per === 0 ? null : sec / 60 / per);
    return {
      number: leg.number,
      tone: runnerTone(runner),
      early: minutes(times.earlySec),
      best: minutes(times.bestSec),
      actual: minutes(times.actualSec),
      isNight,
      isCurrent: leg.number === currentNumber,
    };
  });

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Text variant="strong">{title}</Text>
        <Segmented
          label={t('pace.chart.measure')}
          options={MEASURES.map((value) => ({ value, label: t(`pace.chart.${value}`) }))}
          value={measure}
          onChange={setMeasure}
        />
      </Row>
      <LegBars bars={bars} label={t('pace.chart.label', { title })} />
      <Row aria-hidden wrap gap="md" justify="center">
        <Key look={{ backgroundColor: colors.secondary }}>{t('pace.chart.early')}</Key>
        <Key look={{ backgroundColor: colors.secondary, opacity: BEST_OPACITY }}>{t('pace.chart.best')}</Key>
        <Key look={{ backgroundColor: colors.text, borderRadius: radius.pill }}>{t('pace.chart.actual')}</Key>
        <Key look={{ backgroundColor: colors.nightShade, width: space.lg }}>{t('pace.chart.night')}</Key>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  swatch: { width: 9, height: 9, borderRadius: 2 },
});
