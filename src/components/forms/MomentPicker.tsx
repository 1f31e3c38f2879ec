// The system's own picker: a compact control that opens in place on iOS, and a dialog on Android.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { MINUTE_MS, usableZone } from '@/lib/time';
import { useTheme } from '@/theme';
import { type MomentPickerProps, usePickerBox } from './pickerBox';

/** The iOS picker has no 24-hour option: it takes its clock format from a locale. */
const IOS_LOCALES = { '12h': 'en_US_POSIX', '24h': 'en_GB' };

export function MomentPicker({ mode, label, at, latest, timeZone, onChange }: MomentPickerProps) {
  const { colors, isDark } = useTheme();
  const format = useFormat(timeZone);
  const box = usePickerBox(mode);
  const picker = {
    mode,
    value: new Date(at),
    maximumDate: latest === undefined ? undefined : new Date(latest),
    timeZoneName: usableZone(timeZone),
    onValueChange: (_: unknown, date: Date) => onChange(date.getTime() - (date.getTime() % MINUTE_MS)),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={box}>
        <DateTimePicker
          {...picker}
          display="compact"
          locale={mode === 'time' ? IOS_LOCALES[format.clockFormat] : undefined}
          accessibilityLabel={label}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
        />
      </View>
    );
  }

  const text = mode === 'date' ? format.date(at) : format.clock(at);
  return (
    <Tappable
      aria-label={`${label}, ${text}`}
      style={box}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: format.clockFormat === '24h' })}
    >
      <Text>{text}</Text>
      <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} />
    </Tappable>
  );
}
