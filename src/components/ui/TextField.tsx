import { type ComponentProps, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TextInput as PaperTextInput, Searchbar } from 'react-native-paper';
import { fonts, radius, space, useTheme } from '@/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const HEIGHT = 50;

type InputProps = Pick<ComponentProps<typeof PaperTextInput>, Exclude<keyof TextInputProps, 'style'>>;

export interface TextFieldProps extends FieldProps, InputProps {
  /** A unit, shown at the right of the box. */
  suffix?: string;
  icon?: IconName;
  /** For codes and pasted tables. */
  mono?: boolean;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<Pick<TextInput, 'focus' | 'blur'>>;
}

export function TextField({
  label,
  hint,
  error,
  grow,
  suffix,
  icon,
  mono,
  inputStyle,
  ref,
  ...input
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const box = useRef<TextInput>(null);
  useImperativeHandle(
    ref,
    () => ({ focus: () => box.current?.focus(), blur: () => box.current?.blur() }),
    [],
  );
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <PaperTextInput
        ref={box}
        mode="outlined"
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint ?? suffix}
        error={!!error}
        placeholderTextColor={colors.faint}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        style={[!input.multiline && styles.line, { backgroundColor: colors.raised }]}
        contentStyle={[
          styles.input,
          input.multiline && styles.lines,
          icon && styles.afterIcon,
          !!suffix && styles.beforeSuffix,
          mono && styles.mono,
          inputStyle,
        ]}
        render={(props) => (
          <Row gap="none" style={[icon && styles.withIcon, !!suffix && styles.withSuffix]}>
            {icon && <Icon name={icon} />}
            <TextInput {...props} />
            {!!suffix && <Text tone="secondary">{suffix}</Text>}
          </Row>
        )}
        {...input}
      />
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
  const { colors } = useTheme();
  const look = { backgroundColor: colors.raised, borderColor: field.error ? colors.error : colors.outline };
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}, ${value || placeholder}`}
        onPress={onPress}
        style={[styles.outline, styles.select, look]}
      >
        {icon && <Icon name={icon} />}
        <Text tone={value ? 'text' : 'faint'} grow>
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Tappable>
    </Field>
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: SearchProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Searchbar
      placeholder={label}
      aria-label={label}
      clearAccessibilityLabel={t('common.clearSearch')}
      autoCapitalize="none"
      autoCorrect={false}
      placeholderTextColor={colors.secondary}
      style={{ backgroundColor: colors.inset }}
      inputStyle={[styles.search, { color: colors.text }]}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.md },
  line: { height: HEIGHT },
  input: { flex: 1, minWidth: 0 },
  lines: { minHeight: 112, maxHeight: 220, paddingTop: space.md, paddingBottom: space.md },
  mono: { fontFamily: fonts.mono },
  withIcon: { paddingLeft: space.lg },
  afterIcon: { paddingLeft: space.sm },
  withSuffix: { paddingRight: space.md },
  beforeSuffix: { paddingRight: space.xs },
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: HEIGHT,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderWidth: 1,
  },
  search: { minHeight: HEIGHT },
});
