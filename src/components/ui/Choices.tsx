// Three ways to choose one of a few: chips that filter, tiles with icons, and segments for short words.
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { layout, radius, space, tint, type Tone, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

interface Props<Value> {
  /** Names the group for screen readers. Put it in a `Field` to show a name too. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): unknown;
  style?: StyleProp<ViewStyle>;
}

interface ChipProps extends Omit<Choice<never>, 'value'> {
  selected?: boolean;
  onPress(): unknown;
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

/** A button, or a checkbox once it is given `selected`. */
function Chip({
  label,
  icon,
  tone = 'primary',
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  accessibilityLabel,
  disabled,
  onPress,
}: ChipProps) {
  const { colors } = useTheme();
  const fill = selected
    ? { backgroundColor: colors[tone], borderColor: colors[tone] }
    : { backgroundColor: colors.card, borderColor: colors.divider };
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chipTarget, disabled && styles.disabled]}
    >
      <View style={[styles.chip, fill]}>
        {icon && <Icon name={icon} size={16} tone={selected ? 'onFill' : tone} />}
        <Text variant="smallStrong" tone={selected ? 'onFill' : 'secondary'}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

export function FilterChips<Value>({ label, options, value, onChange, style }: Props<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label} lineGap="none" style={style}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          {...option}
          role="radio"
          selected={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </Row>
  );
}

export function ChoiceTiles<Value>({ label, options, value, onChange, style }: Props<Value>) {
  const { colors } = useTheme();
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={label} style={style}>
      {options.map(({ tone = 'primary', ...option }) => {
        const isChosen = option.value === value;
        const fill = isChosen
          ? { backgroundColor: tint(colors[tone]), borderColor: colors[tone] }
          : { backgroundColor: colors.card, borderColor: colors.divider };
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.tile, fill, option.disabled && styles.disabled]}
          >
            {option.icon && <Icon name={option.icon} size={24} tone={isChosen ? tone : 'secondary'} />}
            <Text variant="smallStrong" tone={isChosen ? tone : 'secondary'} align="center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

export function Segmented<Value>({ label, options, value, onChange, style }: Props<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }, style]}
    >
      {options.map(({ tone = 'primary', ...option }) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'onFill' : 'secondary';
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segmentTarget, option.disabled && styles.disabled]}
          >
            <Row
              gap="xs"
              justify="center"
              style={[styles.segment, { backgroundColor: colors[isChosen ? tone : 'inset'] }]}
            >
              {option.icon && <Icon name={option.icon} size={16} tone={ink} />}
              <Text variant="smallStrong" tone={ink} align="center">
                {option.label}
              </Text>
            </Row>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chipTarget: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  tile: {
    flexGrow: 1,
    flexBasis: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: layout.touch,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
  track: { flexDirection: 'row', maxWidth: '100%', borderRadius: radius.xl },
  segmentTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: layout.touch,
    padding: space.xs,
    borderRadius: radius.xl,
  },
  segment: { flexGrow: 1, minHeight: 36, paddingHorizontal: space.md, borderRadius: radius.xl - space.xs },
  disabled: { opacity: 0.45 },
});
