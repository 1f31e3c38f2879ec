import { type CSSProperties, useState } from 'react';
import { View } from 'react-native';
import { formatClock, parseClock } from '@/lib/duration';
import { fromWallTime, toWallTime } from '@/lib/time';
import { fonts, layout, space, useTheme } from '@/theme';
import { type MomentPickerProps, usePickerBox } from './pickerBox';

const WHOLE_DAY = /^2\d{3}-\d\d-\d\d$/;

export function MomentPicker({ mode, label, at, latest, timeZone, onChange }: MomentPickerProps) {
  const { colors, isDark } = useTheme();
  // A browser reports every keystroke, so the year 2027 first arrives as 0002.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const wall = toWallTime(at, timeZone);

  function change(text: string) {
    const day = mode === 'date' ? text : wall.day;
    const secondOfDay = mode === 'date' ? wall.secondOfDay : parseClock(text, '24h')[0];
    const isWhole = WHOLE_DAY.test(day) && secondOfDay !== undefined;
    setUnfinished(isWhole ? null : text);
    if (isWhole) onChange(fromWallTime({ day, secondOfDay }, timeZone));
  }

  return (
    <View style={usePickerBox(mode)}>
      <input
        type={mode}
        aria-label={label}
        required
        value={unfinished ?? (mode === 'date' ? wall.day : formatClock(wall.secondOfDay))}
        max={latest === undefined ? undefined : toWallTime(latest, timeZone).day}
        onChange={({ target }) => change(target.value)}
        onBlur={() => setUnfinished(null)}
        style={{ ...inputStyle, color: colors.text, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  flexGrow: 1,
  minWidth: 0,
  minHeight: layout.touch,
  padding: `0 0 0 ${space.xs}px`,
  border: 'none',
  outline: 'none',
  background: 'none',
  fontFamily: fonts.regular,
  fontSize: 16,
};
