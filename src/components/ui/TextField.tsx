import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fonts, radius, space, useTheme } from '@/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const HEIGHT = 48;

function useBoxStyle(error: string | undefined, isFocused: boolean) {
  const { colors } = useTheme();
  const borderColor = colors[error ? 'error' : isFocused ? 'primary' : 'outline'];
  return [
    styles.box,
    { backgroundColor: colors.raised, borderColor },
    isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
}

/** What the system draws in and around any input: the cursor, the selection and the keyboard. */
export function useInputLook(): TextInputProps {
  const { colors, isDark } = useTheme();
  return {
    placeholderTextColor: colors.faint,
    // Android takes these from the app's accent colour, and would paint this one solid over the text.
    selectionColor: Platform.OS === 'ios' ? colors.primary : undefined,
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: 1.6,
  };
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit, shown at the right of the box. */
  suffix?: string;
  /** A control beside the box, which wraps beneath it when the row is too narrow. */
  accessory?: ReactNode;
  icon?: IconName;
  /** For codes and pasted tables. */
  mono?: boolean;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<Pick<TextInput, 'focus' | 'blur'>>;
}

/** Its name stands above the box, so it has no use for the floating label that Paper's input is built around. */
export function TextField({
  label,
  hint,
  error,
  grow,
  suffix,
  accessory,
  icon,
  mono,
  inputStyle,
  ref,
  ...input
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useBoxStyle(error, isFocused);
  const box = useRef<TextInput>(null);
  useImperativeHandle(
    ref,
    () => ({ focus: () => box.current?.focus(), blur: () => box.current?.blur() }),
    [],
  );
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <Row wrap={!!accessory}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => box.current?.focus()}
          style={[boxStyle, styles.inputBox]}
        >
          {icon && <Icon name={icon} />}
          <TextInput
            ref={box}
            aria-label={label}
            // eslint-disable-next-line no-restricted-syntax -- phones get the error from accessibilityHint
            aria-invalid={!!error}
            accessibilityHint={error ?? hint ?? suffix}
            {...useInputLook()}
            style={[
              styles.input,
              input.multiline && styles.lines,
              mono && styles.mono,
              { color: colors.text },
              inputStyle,
            ]}
            {...input}
            onFocus={(event) => {
              setIsFocused(true);
              // iOS applies `selectTextOnFocus` only in the focus() command, which `autoFocus` bypasses.
              if (Platform.OS === 'ios' && input.selectTextOnFocus)
                box.current?.setSelection(0, input.value?.length ?? 0);
              input.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              input.onBlur?.(event);
            }}
          />
          {!!suffix && <Text tone="secondary">{suffix}</Text>}
        </Pressable>
        {accessory}
      </Row>
    </Field>
  );
}

interface SelectProps extends FieldProps {
  value: string;
  placeholder?: string;
  icon?: IconName;
  onPress(): unknown;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({ value, placeholder = '', icon, onPress, ...field }: SelectProps) {
  const boxStyle = useBoxStyle(field.error, false);
  return (
    <Field {...field}>
      <Tappable aria-label={`${field.label}, ${value || placeholder}`} onPress={onPress} style={boxStyle}>
        {icon && <Icon name={icon} />}
        <Text tone={value ? 'text' : 'faint'} grow style={styles.selectedValue}>
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: HEIGHT + 2,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  inputBox: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  selectedValue: { paddingVertical: space.sm },
  // The box shows the focus, in place of the browser's own ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHT,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
  mono: { fontFamily: fonts.mono },
});
