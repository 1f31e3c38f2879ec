import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { CourseScreen } from '@/screens/course';
import { PaceChartScreen } from '@/screens/pace';
import { RaceHomeScreen } from '@/screens/race';
import { RosterScreen } from '@/screens/roster';
import type { TabRoutes } from '@/screens/screenTypes';
import { SettingsScreen } from '@/screens/settings';

const Tab = createBottomTabNavigator<TabRoutes>();

const firstTab = { returned: 'Race', created: 'Course', joined: 'Roster' } as const;

export function Tabs() {
  const arrival = useStore(useStores().team, (state) => state.arrival);
  return (
    <Tab.Navigator initialRouteName={firstTab[arrival]} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Race" component={RaceHomeScreen} />
      <Tab.Screen name="Pace" component={PaceChartScreen} />
      <Tab.Screen name="Course" component={CourseScreen} />
      <Tab.Screen name="Roster" component={RosterScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
