// One native stack over the tabs. Which screens it holds follows from whether a team is open.
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ReactNode, useLayoutEffect } from 'react';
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

/** A screen that slides up is dismissed by a swipe down. iOS would otherwise slide it out to the right. */
const addDismissGesture = (options: NativeStackNavigationOptions = {}): NativeStackNavigationOptions =>
  options.animation === 'slide_from_bottom' ? { gestureDirection: 'vertical', ...options } : options;

function StackLayout({ topRouteKey, children }: { topRouteKey: string | undefined; children: ReactNode }) {
  useLayoutEffect(() => guardLastTouch(), [topRouteKey]);
  return children;
}

export function RootNavigator() {
  const teamId = useStore(useStores().team, ({ replica }) => replica?.credentials.teamId);
  const isSignedIn = useIsSignedIn();
  const screens = screensWhen[teamId ? 'inTeam' : isSignedIn ? 'choosingTeam' : 'signedOut'];
  const theme = useTheme().navigation;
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
            options={addDismissGesture(options)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
