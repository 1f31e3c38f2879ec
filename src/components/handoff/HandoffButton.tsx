import { Pressable, StyleSheet } from 'react-native';
import { radius, space, useTheme } from '@/theme';
import { Icon, Text } from '../ui';

/** Long enough that a firm press with a cold thumb still counts as a tap. */
const LONG_PRESS_MS = 900;

interface Props {
  label: string;
  onPress(): void;
  onLongPress?(heldMs: number): void;
}

/** Fills the room that it is given, so that either thumb finds it without looking. */
export function HandoffButton({ label, onPress, onLongPress }: Props) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      onLongPress={onLongPress && (() => onLongPress(LONG_PRESS_MS))}
      delayLongPress={LONG_PRESS_MS}
      style={({ pressed }) => [styles.button, { backgroundColor: pressed ? colors.warning : colors.urgent }]}
    >
      <Icon name="run-fast" size={64} tone="onFill" />
      {/* The label is already larger than body text at 200%, and is as wide as a 320-point window allows. */}
      <Text variant="title" tone="onFill" align="center" maxFontSizeMultiplier={1} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: 2 * radius.xl,
  },
  label: { fontSize: 40, lineHeight: 52, userSelect: 'none' },
});
