// A bar that leans left of its middle for time gained and right for time lost.
import { StyleSheet, View } from 'react-native';
import { radius, type Tone, useTheme } from '@/theme';

/** `lean` fills its half of the bar at −1 or 1. */
export function LeanBar({ lean, tone }: { lean: number; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.inset }]}>
      <View
        style={[
          styles.bar,
          lean < 0 ? styles.left : styles.right,
          { backgroundColor: colors[tone], width: `${50 * Math.min(1, Math.abs(lean))}%` },
        ]}
      />
      <View style={[styles.middle, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 8, borderRadius: radius.xs },
  bar: { position: 'absolute', height: '100%' },
  left: { right: '50%', borderTopLeftRadius: radius.xs, borderBottomLeftRadius: radius.xs },
  right: { left: '50%', borderTopRightRadius: radius.xs, borderBottomRightRadius: radius.xs },
  middle: { position: 'absolute', left: '50%', top: -3, bottom: -3, width: 1 },
});
