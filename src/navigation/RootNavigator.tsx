// One native stack over the tabs. Which screens it holds follows from whether a team is open.
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { useIsSignedIn } from '@/hooks/useAccount';
import { useStores } from '@/hooks/useStores';
import type { ScreenEntry } from '@/screens/screenTypes';
import { useTheme } from '@/theme';
import { type Routes, screensWhen } from './routes';
import { screenLayout } from './screenLayout';
import { useUpdateLinks } from './useUpdateLinks';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const teamId = useStore(useStores().team, ({ replica }) => replica?.credentials.teamId);
  const isSignedIn = useIsSignedIn();
  const screens = screensWhen[teamId ? 'inTeam' : isSignedIn ? 'choosingTeam' : 'signedOut'];
  const theme = useTheme().navigation;
  const navigator = useNavigationContainerRef<Routes>();
  const deliverLink = useUpdateLinks(navigator);
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={deliverLink}
      onStateChange={deliverLink}
    >
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        {Object.entries(screens as Record<string, ScreenEntry<object>>).map(([name, { screen, options }]) => (
          <Stack.Screen key={name} navigationKey={teamId} name={name} component={screen} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
