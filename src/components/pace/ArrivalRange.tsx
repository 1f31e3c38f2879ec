// The likely range as a band, with one time pinned to it from above and another from below.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { radius, space, tint, type Tone, useTheme } from '@/theme';

interface Moment {
  at: number;
  text: string;
}

export type Pin = Moment & { tone: Tone };

interface Props {
  from: Moment;
  to: Moment;
  label: string;
  above: Pin;
  below: Pin;
}

/** A pin further outside the band than this share of its width is drawn there, so the band's words always fit. */
const FURTHEST_OUT = 0.4;

/** Sets its child so that it covers the point at `share` of the width, and never passes either edge. */
function Along({ share, children }: { share: number; children: ReactNode }) {
  return (
    <Row gap="none">
      <View style={{ flexGrow: share }} />
      {children}
      <View style={{ flexGrow: 1 - share }} />
    </Row>
  );
}

export function ArrivalRange({ from, to, label, above, below }: Props) {
  const { colors } = useTheme();
  const reach = (to.at - from.at) * FURTHEST_OUT;
  const first = Math.max(from.at - reach, Math.min(from.at, below.at));
  const last = Math.min(to.at + reach, Math.max(to.at, below.at));
  const shareOf = ({ at }: Moment) => Math.max(0, Math.min(1, (at - first) / (last - first) || 0));

  const pin = (moment: Pin) => (
    <View style={moment === below && styles.upsideDown}>
      <Along share={shareOf(moment)}>
        <Text variant="strong" tone={moment.tone}>
          {moment.text}
        </Text>
      </Along>
      <Along share={shareOf(moment)}>
        <View style={[styles.stem, { backgroundColor: colors[moment.tone] }]} />
      </Along>
    </View>
  );
  const end = ({ text }: Moment) => (
    <Text variant="figure" maxFontSizeMultiplier={1.5} style={styles.end}>
      {text}
    </Text>
  );

  return (
    <View accessible role="img" aria-label={`${above.text}, ${below.text}, ${label} ${from.text}–${to.text}`}>
      {pin(above)}
      <Row
        justify="space-between"
        style={[
          styles.band,
          { backgroundColor: tint(colors.primary), borderColor: colors.primary },
          reach > 0 && { marginLeft: `${100 * shareOf(from)}%`, marginRight: `${100 * (1 - shareOf(to))}%` },
        ]}
      >
        {end(from)}
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {label}
        </Text>
        {end(to)}
      </Row>
      {pin(below)}
    </View>
  );
}

const styles = StyleSheet.create({
  upsideDown: { flexDirection: 'column-reverse' },
  stem: { width: 3, height: 12, borderRadius: radius.xs },
  band: { paddingVertical: space.xs, paddingHorizontal: space.sm, borderWidth: 1, borderRadius: radius.xs },
  end: { flexShrink: 0 },
});
