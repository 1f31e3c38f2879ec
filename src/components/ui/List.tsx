// Rows grouped on one card, as in Settings.
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Divider, Switch } from 'react-native-paper';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { haptics } from '@/services/device/haptics';
import { radius, space, type Tone, useTheme } from '@/theme';
import { IconDisc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function ListGroup({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.group, { backgroundColor: colors.card }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface RowText {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Colours the icon. `error` colours the title too. */
  tone?: Tone;
}

interface RowProps extends RowText {
  /** Shown at the right, before the chevron. */
  value?: string;
  /** Lines of figures, shown at the right, or under `detail` with large text. */
  figures?: ReactNode;
  /** In place of the icon. */
  left?: ReactNode;
  /** In place of the chevron. It may hold a control only if the row has no `onPress`. */
  right?: ReactNode;
  /** Makes the row one of a set of radio buttons. */
  checked?: boolean;
  onPress?(): unknown;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  value,
  figures,
  left,
  right,
  checked,
  onPress,
  disabled,
  accessibilityLabel,
}: RowProps) {
  const hasLargeText = useHasLargeText();
  const isRadio = checked !== undefined;
  const mark = isRadio ? (checked ? 'check-circle' : 'circle-outline') : 'chevron-right';
  const content = (
    <>
      {left ?? (icon && <IconDisc square icon={icon} tone={tone} size={36} />)}
      <Stack gap="none" grow>
        <Text variant="strong" tone={tone === 'error' ? tone : 'text'}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
        {hasLargeText && figures}
      </Stack>
      {!hasLargeText && !!figures && (
        <Stack gap="none" align="flex-end">
          {figures}
        </Stack>
      )}
      {!!value && (
        <Text tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {right === undefined
        ? onPress && <Icon name={mark} size={22} tone={checked ? 'primary' : 'faint'} />
        : right}
    </>
  );
  return onPress ? (
    <Tappable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={checked}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends RowText {
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...text }: SwitchRowProps) {
  function toggle() {
    haptics.tap();
    onChange(!value);
  }
  // A thumb may land anywhere on the row; screen readers and keyboards meet only the switch.
  return (
    <Pressable accessible={false} tabIndex={-1} disabled={disabled} onPress={toggle}>
      <ListRow
        {...text}
        right={
          <Pressable accessible={false} tabIndex={-1}>
            <Switch
              accessibilityLabel={text.title}
              value={value}
              disabled={disabled}
              onValueChange={toggle}
            />
          </Pressable>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.lg, overflow: 'hidden' },
  divider: { marginHorizontal: space.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  value: { maxWidth: '45%' },
  disabled: { opacity: 0.45 },
});
