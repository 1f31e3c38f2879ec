// What the phones' pickers and the browser's have in common.
import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '@/theme';

export interface MomentPickerProps {
  /** The part that is picked. The other part stays as it is. */
  mode: 'date' | 'time';
  label: string;
  at: number;
  /** For a date: a moment in the last day on offer. */
  latest?: number;
  timeZone: string;
  onChange(at: number): void;
}

export function usePickerBox(mode: MomentPickerProps['mode']) {
  const { colors } = useTheme();
  return [styles.box, styles[mode], { backgroundColor: colors.raised, borderColor: colors.outline }];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  date: { flexGrow: 3, flexShrink: 1 },
  time: { flexGrow: 2, flexShrink: 1 },
});
