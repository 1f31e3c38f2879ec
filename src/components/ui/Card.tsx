import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { layout, radius, type Space, space, tint, type Tone, useTheme } from '@/theme';
import { Tappable } from './Tappable';

interface Props {
  raised?: boolean;
  /** Tints the card. */
  tone?: Tone;
  gap?: Space;
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?(): unknown;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ raised, tone, gap = 'sm', onPress, accessibilityLabel, style, ...rest }: Props) {
  const { colors } = useTheme();
  const look = [
    styles.card,
    { gap: space[gap], backgroundColor: tone ? tint(colors[tone]) : colors[raised ? 'raised' : 'card'] },
    raised && [styles.raised, { boxShadow: `0 4px 16px ${colors.shadow}` }],
    style,
  ];
  return onPress ? (
    <Tappable onPress={onPress} aria-label={accessibilityLabel} style={look} {...rest} />
  ) : (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={look}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.lg },
  raised: { padding: layout.gutter, borderRadius: radius.xl },
});
