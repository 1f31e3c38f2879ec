import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, StatTile } from '@/components/ui';
import { getCourseTotals } from '@/domain/course/totals';
import { useFormat } from '@/hooks/useFormat';

export function CourseTotals({ legs }: { legs: Parameters<typeof getCourseTotals>[0] }) {
  const { t } = useTranslation();
  const { distance, height, unit } = useFormat();
  const { distanceKm, gainM, lossM } = getCourseTotals(legs);
  const bare = { bare: true };
  // An import without heights says nothing of the climb, which is not the same as none.
  const hasHills = legs.some((leg) => leg.gainM !== undefined || leg.lossM !== undefined);
  // In pairs, so that a narrow phone shows two and two.
  return (
    <Row wrap align="stretch">
      <Row align="stretch" style={styles.pair}>
        <StatTile
          tone="primary"
          value={`${legs.length}`}
          label={t('course.totals.legs', { count: legs.length })}
        />
        <StatTile tone="primary" value={distance(distanceKm, bare)} label={unit.distance} />
      </Row>
      {hasHills && (
        <Row align="stretch" style={styles.pair}>
          <StatTile
            tone="accent"
            value={height(gainM, bare)}
            label={t('course.totals.gain', { unit: unit.height })}
          />
          <StatTile
            tone="info"
            value={height(lossM, bare)}
            label={t('course.totals.loss', { unit: unit.height })}
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { flexGrow: 1, minWidth: '45%' } });
