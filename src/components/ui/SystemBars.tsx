// The colour of the icons in the status bar and in Android's navigation bar. Both bars are transparent.
import { useIsFocused } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { useTheme } from '@/theme';

/** Follows the enclosing theme. The instance that was mounted last takes effect. */
export function SystemBars({ hasDarkTop }: { hasDarkTop?: boolean }) {
  const iconStyle = useTheme().isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={hasDarkTop ? 'light' : iconStyle} />
      {Platform.OS === 'android' && <NavigationBar style={iconStyle} />}
    </>
  );
}

/** For a screen whose top is dark in every theme. Place it inside that screen's `ThemeScope`, if it has one. */
export function LightStatusBar() {
  return useIsFocused() ? <SystemBars hasDarkTop /> : null;
}
