import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { textStyles, type TextVariant, type Tone, useTheme } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Takes the spare width of a row, and wraps within it. */
  grow?: boolean;
  children: ReactNode;
}

/** Text that is large already grows less with the system's text size, so that it still fits the screen. */
const growthLimit = (fontSize: number) => (fontSize > 30 ? 1.15 : fontSize > 20 ? 1.5 : 2);

export function Text({ variant = 'body', tone = 'text', align, grow, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={growthLimit(textStyles[variant].fontSize)}
      style={[
        variants[variant],
        grow ? styles.grow : styles.shrink,
        align && styles[align],
        { color: colors[tone] },
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
