import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DOT = 28;

interface Props {
  tone?: Tone;
  icon?: IconName;
  /** A short text for the dot, such as a leg's number. */
  mark?: string;
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** One stop on a rail. It brings its own spacing, so that the rail is unbroken in a list with no gap. */
export function TimelineItem({ tone = 'primary', icon, mark, isFirst, isLast, children }: Props) {
  const { colors } = useTheme();
  const rail = { backgroundColor: colors.divider };
  return (
    <View style={styles.item}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.above, !isFirst && rail]} />
        <View style={[styles.dot, { backgroundColor: colors[tone] }]}>
          {icon ? (
            <Icon name={icon} size={16} tone="onFill" />
          ) : (
            <Text variant="smallStrong" tone="onFill" allowFontScaling={false}>
              {mark}
            </Text>
          )}
        </View>
        <View style={[styles.below, !isLast && rail]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  above: { width: 2, height: space.md },
  below: { width: 2, flex: 1 },
  dot: { width: DOT, height: DOT, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  content: { flex: 1, paddingBottom: space.md },
});
