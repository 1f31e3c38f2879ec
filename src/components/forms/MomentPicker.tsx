// The system's own picker: a compact control that opens in place on iOS, and a dialog on Android.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { MINUTE_MS, usableZone } from '@/lib/time';
import { useTheme } from '@/theme';
import { type MomentPickerProps, usePickerBox } from './pickerBox';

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
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    >
      <Text>{text}</Text>
      <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} />
    </Tappable>
  );
}
