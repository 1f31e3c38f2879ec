// All that the kit needs above it: fonts, the theme, Paper, the keyboard, the system bars, questions and the crash screen.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ComponentProps, type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { Appearance, Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { diagnostics } from '@/services/device/log';
import type { Stores } from '@/store';
import { themes, ThemeScope, useFontsSettled } from '@/theme';
import { ConfirmProvider } from './Confirm';
import { DoubleTapGuard } from './DoubleTapGuard';
import { CrashBoundary } from './Fallbacks';
import type { IconName } from './Icon';
import { useIsModalOpen } from './ModalLayer';
import { SystemBars } from './SystemBars';

// Paper's own icons reach a browser's screen reader as pictures with no name.
const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};

const neverChanges = () => () => {};

/** Until there are `settings`, the theme follows the system. */
export function UiProvider({ settings, children }: { settings?: Stores['settings']; children: ReactNode }) {
  const areFontsSettled = useFontsSettled();
  const isModalOpen = useIsModalOpen();
  const appearance = useSyncExternalStore(
    settings?.subscribe ?? neverChanges,
    () => settings?.getState().appearance ?? 'system',
  );
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? system : appearance];

  // The phone's own pickers and share sheets follow the setting too.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  // What shows behind the app as the keyboard or a screen slides: white would flash at night.
  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page).catch((error) =>
      diagnostics.logError('device.backgroundColorFailed', error),
    );
  }, [theme]);

  return (
    // Preloading would briefly open a keyboard at each launch on iOS, and most launches never need one.
    <KeyboardProvider preload={false}>
      <DoubleTapGuard>
        <PaperProvider theme={theme.paper} settings={paperSettings}>
          <ThemeScope name={theme.name}>
            <SystemBars />
            {/* If this view could be flattened, each change of `aria-hidden` would detach and reattach every screen. */}
            <View
              collapsable={false}
              aria-hidden={isModalOpen}
              style={[styles.page, { backgroundColor: theme.colors.page }]}
            >
              <CrashBoundary>
                <ConfirmProvider>{areFontsSettled && children}</ConfirmProvider>
              </CrashBoundary>
            </View>
          </ThemeScope>
        </PaperProvider>
      </DoubleTapGuard>
    </KeyboardProvider>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
