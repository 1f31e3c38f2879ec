// One runner's totals, then each of their legs against its projection.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LeanBar } from '@/components/pace/LeanBar';
import { Avatar, Card, Divider, ListRow, Tappable, Text } from '@/components/ui';
import { hasTwoVans } from '@/domain/roster/vans';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { joinWithDots } from '@/i18n/roster';
import type { LegResult, RunnerResult } from '@/raceDay/results';
import { layout, space } from '@/theme';
import { getRunnerName, getRunnerTone, getVarianceTone } from '../pace/legLook';

/** A leg this far off its projection fills its half of the bar. */
const FULL_LEAN = 0.15;

function LegLine({ leg, distanceKm, isPart, actualSec, varianceSec }: LegResult) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const tone = getVarianceTone(varianceSec ?? 0);
  const lean = varianceSec && actualSec ? varianceSec / (actualSec - varianceSec) / FULL_LEAN : 0;
  const partText =
    distanceKm === null
      ? t('results.unknownPart')
      : t('results.part', { distance: format.distance(distanceKm) });
  return (
    <Tappable onPress={() => navigation.navigate('LegBreakdown', { legId: leg.id })} style={styles.line}>
      <Text variant="small" tone="secondary" style={styles.column}>
        {t('pace.leg', { number: leg.number })}
      </Text>
      {actualSec === null ? (
        <Text variant="small" tone="faint">
          {isPart ? partText : t('results.notTimed')}
        </Text>
      ) : (
        <>
          <Text variant="figure" align="right" style={styles.column}>
            {format.duration(actualSec)}
          </Text>
          <LeanBar lean={lean} tone={tone} />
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
  const { runner, legs, distanceKm, actualSec, paceSecPerKm, varianceSec, timedLegCount } = result;
  const showsVan = hasTwoVans(useTeam());
  const name = getRunnerName(runner, format);
  const facts = [
    showsVan && runner && format.van(runner.van),
    format.distance(distanceKm),
    paceSecPerKm !== null && format.pace(paceSecPerKm),
  ];
  return (
    <Card gap="none" accessibilityLabel={name} style={styles.card}>
      <ListRow
        left={<Avatar name={runner?.name ?? ''} tone={getRunnerTone(runner)} />}
        title={name}
        detail={joinWithDots(...facts)}
        figures={
          <>
            <Text variant="strong">{format.elapsed(actualSec)}</Text>
            {varianceSec !== null && (
              <Text variant="smallStrong" tone={getVarianceTone(varianceSec)}>
                {format.variance(varianceSec)}
              </Text>
            )}
            {actualSec !== null && timedLegCount < legs.length && (
              <Text variant="caption" tone="secondary">
                {t('results.partlyTimed', { timed: timedLegCount, total: legs.length })}
              </Text>
            )}
          </>
        }
      />
      <View style={styles.legs}>
        <Divider />
        {legs.map((row) => (
          <LegLine key={row.leg.id} {...row} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: space.xs },
  legs: { paddingHorizontal: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: layout.touch },
  column: { minWidth: 56 },
});
