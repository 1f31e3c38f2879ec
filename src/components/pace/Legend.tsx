import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { type Colors, radius, space, useTheme } from '@/theme';

interface LegendKey {
  label: string;
  color: keyof Colors;
  opacity?: number;
  isRound?: boolean;
}

/** A chart's keys; `false` entries are omitted. Screen readers get the chart's own label instead. */
export function Legend({ keys }: { keys: readonly (LegendKey | false)[] }) {
  const { colors } = useTheme();
  return (
    <Row aria-hidden wrap gap="md" lineGap="none" justify="center" style={styles.legend}>
      {keys
        .filter((key) => key !== false)
        .map(({ label, color, opacity, isRound }) => (
          <Row key={label} gap="xs" style={styles.key}>
            <View
              style={[styles.swatch, isRound && styles.round, { backgroundColor: colors[color], opacity }]}
            />
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
          </Row>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { minHeight: space.xl },
  key: { maxWidth: '100%' },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  round: { borderRadius: radius.pill },
});
