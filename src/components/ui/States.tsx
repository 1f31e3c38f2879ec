// What a screen shows while it has nothing else: empty, loading, or part of the way there.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, space, type Tone, useTheme } from '@/theme';
import { IconDisc } from './Disc';
import type { IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  text: string;
  tone?: Tone;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, tone = 'accent', children }: EmptyProps) {
  return (
    <Stack align="center" justify="center" style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={96} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {text}
      </Text>
      {children && <Stack style={styles.actions}>{children}</Stack>}
    </Stack>
  );
}

export function Loading({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <Stack role="status" align="center" justify="center" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={useTheme().colors.primary} />
      <Text tone="secondary" align="center">
        {label ?? t('common.loading')}
      </Text>
    </Stack>
  );
}

/** `progress` runs from 0 to 1. */
export function ProgressBar({
  progress,
  label,
  tone = 'primary',
}: {
  progress: number;
  label: string;
  tone?: Tone;
}) {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.inset }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 340, paddingVertical: space.xl },
  actions: { alignSelf: 'stretch', marginTop: space.md },
  bar: { height: space.sm, borderRadius: radius.xs },
});
