import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { haptics } from '@/services/device/haptics';
import { layout, tint, type Tone, useTheme } from '@/theme';
import type { Action } from './Button';

interface Props extends Required<Action> {
  variant?: 'plain' | 'tonal' | 'filled';
  tone?: Tone;
  /** The diameter. */
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'filled' ? 'primary' : 'text',
  size = layout.touch,
  disabled,
}: Props) {
  const { colors } = useTheme();
  return (
    <PaperIconButton
      icon={icon}
      accessibilityLabel={label}
      disabled={disabled}
      size={Math.round(size * 0.54)}
      iconColor={colors[variant === 'filled' ? 'onFill' : tone]}
      containerColor={{ plain: undefined, tonal: tint(colors[tone]), filled: colors[tone] }[variant]}
      style={[styles.button, { width: size, height: size, borderRadius: size / 2 }]}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({ button: { margin: 0 } });
