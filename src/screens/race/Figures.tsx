// A time with its name above it: the one large figure on Race home, and the smaller ones around it.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '@/components/ui';
import { space, type Tone } from '@/theme';

interface Props {
  name: string;
  value: string;
  testID?: string;
}

interface HeroProps extends Props {
  tone: Tone;
  /** Short lines beside the figure. */
  notes?: string[];
  /** For the right of the name. */
  tag?: ReactNode;
  /** For a card that is not the first on the screen. */
  isModest?: boolean;
}

/** The most characters that fit a narrow phone at the full size. */
const WIDEST_FIGURE = 7;

export function HeroFigure({ name, value, tone, notes = [], tag, isModest, testID }: HeroProps) {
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
          style={!isModest && value.length > WIDEST_FIGURE && styles.long}
        >
          {value}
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

export function Figure({ name, value, testID }: Props) {
  return (
    <Stack accessible gap="none" style={styles.figure}>
      <Text variant="fieldName" tone="secondary">
        {name}
      </Text>
      <Text testID={testID} variant="subheading">
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  long: { fontSize: 46, lineHeight: 64 },
  notes: { maxWidth: '100%', paddingTop: space.sm },
  figure: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
