// One native stack over the tabs. Which screens it holds follows from whether a team is open.
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ReactNode, useLayoutEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { guardLastTouch } from '@/components/ui';
import { useIsSignedIn } from '@/hooks/useAccount';
import { useStores } from '@/hooks/useStores';
import type { ScreenEntry } from '@/screens/screenTypes';
import { useTheme } from '@/theme';
import { type Routes, screensWhen } from './routes';
import { screenLayout } from './screenLayout';
import { useIncomingContent } from './useIncomingContent';

const Stack = createNativeStackNavigator();

/** Covers the title bar, and the distance that a swipe from it travels before iOS recognizes it. */
const DISMISS_AREA_HEIGHT = 96;

/**
 * A screen that slides up is dismissed by a swipe down on its title bar. iOS would otherwise slide it out to the right.
 * Without `gestureResponseDistance`, a pan anywhere and in any direction competes with scrolling and cancels presses.
 */
function addDismissGesture(
  options: NativeStackNavigationOptions | undefined,
  topInset: number,
): NativeStackNavigationOptions | undefined {
  if (options?.animation !== 'slide_from_bottom') return options;
  return {
    gestureDirection: 'vertical',
    gestureResponseDistance: { bottom: topInset + DISMISS_AREA_HEIGHT },
    ...options,
  };
}

function StackLayout({ topRouteKey, children }: { topRouteKey: string | undefined; children: ReactNode }) {
  useLayoutEffect(() => guardLastTouch(), [topRouteKey]);
  return children;
}

export function RootNavigator() {
  const teamId = useStore(useStores().team, ({ replica }) => replica?.credentials.teamId);
  const isSignedIn = useIsSignedIn();
  const screens = screensWhen[teamId ? 'inTeam' : isSignedIn ? 'choosingTeam' : 'signedOut'];
  const theme = useTheme().navigation;
  const insets = useSafeAreaInsets();
  const navigator = useNavigationContainerRef<Routes>();
  const openPendingContent = useIncomingContent(navigator);
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={openPendingContent}
      onStateChange={openPendingContent}
    >
      <Stack.Navigator
        layout={({ state, children }) => (
          <StackLayout topRouteKey={state.routes[state.index]?.key}>{children}</StackLayout>
        )}
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(screens as Record<string, ScreenEntry<object>>).map(([name, { screen, options }]) => (
          <Stack.Screen
            key={name}
            navigationKey={teamId}
            name={name}
            component={screen}
            options={addDismissGesture(options, insets.top)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
