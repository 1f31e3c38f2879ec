// A time with its name above it: the one large figure on Race home, and the smaller ones around it.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { space, type Tone } from '@/theme';
import { useCountdown } from './useCountdown';

interface Props {
  name: string;
  value: string;
  testID?: string;
}

interface HeroProps extends Props {
  tone: Tone;
  /** "am" or "pm", set smaller after `value`. */
  period?: string;
  /** Short lines beside the figure. */
  notes?: string[];
  /** For the right of the name. */
  tag?: ReactNode;
  /** For a card that is not the first on the screen. */
  isModest?: boolean;
}

/** A size at which a value of `length` characters fits a phone that is 320 points wide. */
function getSizeStyle(length: number) {
  if (length > 9) return styles.longest;
  return length > 7 && styles.long;
}

export function HeroFigure({ name, value, period, tone, notes = [], tag, isModest, testID }: HeroProps) {
  return (
    <Stack gap="none">
      <Row justify="space-between">
        <Text variant="fieldName" tone={tone}>
          {name}
        </Text>
        {tag}
      </Row>
      <Row wrap gap="md" lineGap="none">
        <Text
          testID={testID}
          variant={isModest ? 'display' : 'hero'}
          tone={tone}
          style={!isModest && getSizeStyle(value.length)}
        >
          {value}
          {!!period && (
            <Text variant="heading" tone={tone}>
              {period}
            </Text>
          )}
        </Text>
        <Stack gap="none" style={styles.notes}>
          {notes.map((note, index) => (
            <Text
              key={note}
              variant={index === 0 ? 'strong' : 'body'}
              tone={index === 0 ? 'text' : 'secondary'}
            >
              {note}
            </Text>
          ))}
        </Stack>
      </Row>
    </Stack>
  );
}

type ClockProps = Omit<HeroProps, 'value' | 'period' | 'notes'> & { at: number | null; now: number };

/** A large clock time, with its day and how far it is from `now`. */
export function HeroClock({ at, now, ...figure }: ClockProps) {
  const { digits, period } = useFormat().clockParts(at);
  return <HeroFigure {...figure} value={digits} period={period} notes={useCountdown(at, now)} />;
}

export function Figure({ name, value, detail, testID }: Props & { detail?: string }) {
  return (
    <Stack accessible gap="none" style={styles.figure}>
      <Text variant="fieldName" tone="secondary">
        {name}
      </Text>
      <Text testID={testID} variant="subheading">
        {value}
      </Text>
      {!!detail && (
        <Text variant="small" tone="secondary">
          {detail}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  long: { fontSize: 46, lineHeight: 64 },
  longest: { fontSize: 38, lineHeight: 56 },
  notes: { maxWidth: '100%', paddingTop: space.sm },
  figure: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
