import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { ScheduledLeg } from '@/raceDay/schedule';
import { textStyles } from '@/theme';
import { describeVariance, getVarianceTone } from './legLook';

/** Best beside early until the leg has been timed, and then actual beside best. */
export function LegSummary({ row: { times } }: { row: ScheduledLeg }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (times.bestSec === null && times.actualSec === null) return null;
  const names = times.actualSec === null ? (['best', 'early'] as const) : (['actual', 'best'] as const);
  return (
    <>
      <Row wrap gap="xl" lineGap="sm">
        {names.map((name, index) => (
          <Stack key={name} accessible gap="none" style={styles.figure}>
            <Text variant="fieldName" tone="secondary">
              {t(`pace.chart.${name}`)}
            </Text>
            <Text
              variant={index === 0 ? 'display' : 'heading'}
              tone={index === 0 ? 'primary' : 'text'}
              style={styles.time}
              testID={`${name}-time`}
            >
              {format.duration(times[`${name}Sec`])}
            </Text>
            <Text variant="small" tone="secondary">
              {format.pace(times[`${name}PaceSecPerKm`])}
            </Text>
          </Stack>
        ))}
      </Row>
      {times.varianceSec !== null && (
        <Tag tone={getVarianceTone(times.varianceSec)} label={describeVariance(times.varianceSec, format)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
  time: { lineHeight: textStyles.display.lineHeight },
});
