import { StyleSheet } from 'react-native';
import type { TextFieldProps } from '@/components/ui';
import { space, textStyles } from '@/theme';

const styles = StyleSheet.create({
  code: { fontSize: textStyles.heading.fontSize, letterSpacing: space.sm, textAlign: 'center' },
});

/** Makes a text field the place for a short code: large, spaced out and ready to be typed into. */
export const codeBox = {
  mono: true,
  autoFocus: true,
  autoCorrect: false,
  inputStyle: styles.code,
} satisfies Partial<TextFieldProps>;
