// A time built up step by step, like a bill: what each step adds or takes off, and the totals between.
import { StyleSheet } from 'react-native';
import { IconDisc, type IconName, Row, Stack, Text } from '@/components/ui';
import { radius, space, tint, type Tone, useTheme } from '@/theme';
import { LeanBar } from './LeanBar';

export interface Step {
  key: string;
  /** A total has none. */
  icon?: IconName;
  tone: Tone;
  title: string;
  text: string;
  figure: string;
  /** Draws a `LeanBar`. */
  lean?: number;
}

export function TimeSteps({ steps }: { steps: readonly Step[] }) {
  const { colors } = useTheme();
  return steps.map(({ key, icon, tone, title, text, figure, lean }) =>
    icon ? (
      <Row key={key} accessible gap="md" align="flex-start">
        <IconDisc square icon={icon} tone={tone} size={36} />
        <Stack gap="none" grow>
          <Row justify="space-between">
            <Text variant="strong" style={styles.column}>
              {title}
            </Text>
            {lean !== undefined && <LeanBar lean={lean} tone={tone} />}
            <Text variant="strong" tone={tone} align="right" style={styles.column} testID={`step-${key}`}>
              {figure}
            </Text>
          </Row>
          <Text variant="small" tone="secondary">
            {text}
          </Text>
        </Stack>
      </Row>
    ) : (
      <Row key={key} accessible style={[styles.total, { backgroundColor: tint(colors[tone]) }]}>
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="secondary">
            {text}
          </Text>
        </Stack>
        <Text variant="clock" tone={tone} testID={`step-${key}`}>
          {figure}
        </Text>
      </Row>
    ),
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 62 },
  total: {
    marginHorizontal: -space.sm,
    marginVertical: -space.xs,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
  },
});
