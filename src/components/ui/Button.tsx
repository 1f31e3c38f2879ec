import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { layout, radius, space, tint, type Tone, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress(): unknown;
  icon?: IconName;
}

export interface ButtonProps extends Action {
  variant?: 'filled' | 'tonal' | 'outline' | 'text';
  /** `urgent` is for the recorder and `error` for what destroys. */
  tone?: Tone;
  size?: 'small' | 'medium' | 'large';
  loading?: boolean;
  disabled?: boolean;
  haptic?: 'tap' | 'commit';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A pill. Its label wraps, where that of Paper's own button would be cut short by large text. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'primary',
  size = 'medium',
  loading = false,
  disabled = false,
  haptic = tone === 'error' ? 'commit' : 'tap',
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const ink = variant === 'filled' ? 'onFill' : tone;
  const surface = {
    filled: { backgroundColor: colors[tone] },
    tonal: { backgroundColor: tint(colors[tone]) },
    outline: [styles.outline, { borderColor: colors[tone] }],
    text: styles.text,
  }[variant];
  const iconSize = size === 'large' ? 24 : 18;
  return (
    <Tappable
      onPress={onPress}
      haptic={haptic}
      disabled={disabled || loading}
      aria-busy={loading}
      aria-label={accessibilityLabel}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View style={[styles.pill, styles[size], surface]}>
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon name={icon} size={iconSize} tone={ink} />
        )}
        <Text variant={labelVariants[size]} tone={ink} align="center">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const labelVariants = { small: 'smallStrong', medium: 'strong', large: 'subheading' } as const;

const styles = StyleSheet.create({
  target: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  small: { minHeight: 36, paddingHorizontal: space.lg, gap: space.xs },
  medium: { minHeight: 48, paddingHorizontal: layout.gutter },
  large: { minHeight: 56, paddingHorizontal: space.xl },
  outline: { borderWidth: 1 },
  text: { paddingHorizontal: space.md },
  disabled: { opacity: 0.45 },
});
