// One runner's totals, then each leg with a bar that leans left for faster than projected and right for slower.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Divider, Row, Stack, Tappable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/i18n/roster';
import type { RunnerResult, ScheduledLeg } from '@/projection';
import { layout, radius, space, useTheme } from '@/theme';
import { runnerName, runnerTone, varianceTone } from '../pace/legLook';

/** A leg this far off its projection fills its half of the bar. */
const FULL_LEAN = 0.15;

function LegLine({ row: { leg, times } }: { row: ScheduledLeg }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const format = useFormat();
  const { actualSec, bestSec, varianceSec } = times;
  const tone = varianceTone(varianceSec ?? 0);
  const lean = varianceSec && bestSec ? 50 * Math.max(-1, Math.min(1, varianceSec / bestSec / FULL_LEAN)) : 0;
  return (
    <Tappable onPress={() => navigation.navigate('LegBreakdown', { legId: leg.id })} style={styles.line}>
      <Text variant="small" tone="secondary" style={styles.column}>
        {t('pace.leg', { number: leg.number })}
      </Text>
      {actualSec === null ? (
        <Text variant="small" tone="faint">
          {t('results.notTimed')}
        </Text>
      ) : (
        <>
          <Text variant="figure" align="right" style={styles.column}>
            {format.duration(actualSec)}
          </Text>
          <View style={[styles.track, { backgroundColor: colors.inset }]}>
            <View
              style={[
                styles.lean,
                {
                  backgroundColor: colors[tone],
                  left: `${50 + Math.min(0, lean)}%`,
                  width: `${Math.abs(lean)}%`,
                },
              ]}
            />
            <View style={[styles.middle, { backgroundColor: colors.outline }]} />
          </View>
          <Text variant="figure" tone={tone} align="right" style={styles.column}>
            {format.variance(varianceSec)}
          </Text>
        </>
      )}
    </Tappable>
  );
}

export function RunnerCard({ result }: { result: RunnerResult }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { runner, legs, distanceKm, actualSec, paceSecPerKm, varianceSec, untimedLegs } = result;
  const name = runnerName(runner, format);
  const facts = [
    runner && format.van(runner.van),
    format.distance(distanceKm),
    paceSecPerKm !== null && format.pace(paceSecPerKm),
  ];
  return (
    <Card gap="none" accessibilityLabel={name} style={styles.card}>
      <Row gap="md" style={styles.head}>
        <Avatar name={runner?.name ?? ''} tone={runnerTone(runner)} />
        <Stack gap="none" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="secondary">
            {dotted(...facts)}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="strong">{format.duration(actualSec)}</Text>
          {varianceSec !== null && (
            <Text variant="smallStrong" tone={varianceTone(varianceSec)}>
              {format.variance(varianceSec)}
            </Text>
          )}
          {actualSec !== null && untimedLegs > 0 && (
            <Text variant="caption" tone="secondary">
              {t('results.partlyTimed', { timed: legs.length - untimedLegs, total: legs.length })}
            </Text>
          )}
        </Stack>
      </Row>
      <Divider />
      {legs.map((row) => (
        <LegLine key={row.leg.id} row={row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  head: { marginBottom: space.md },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: layout.touch },
  column: { minWidth: 56 },
  track: { flex: 1, height: 8, marginLeft: space.lg, marginRight: space.xs, borderRadius: radius.pill },
  lean: { position: 'absolute', height: '100%', borderRadius: 2 },
  middle: { position: 'absolute', left: '50%', top: -3, bottom: -3, width: 1 },
});
