import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon, type IconName } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { CourseScreen } from '@/screens/course';
import { PaceChartScreen } from '@/screens/pace';
import { RaceHomeScreen } from '@/screens/race';
import { RosterScreen } from '@/screens/roster';
import type { TabRoutes } from '@/screens/screenTypes';
import { SettingsScreen } from '@/screens/settings';
import { layout, space, textStyles, useTheme } from '@/theme';
import { screenLayout } from './screenLayout';

const Tab = createBottomTabNavigator<TabRoutes>();

const firstTab = { returned: 'Race', created: 'Course', joined: 'Roster' } as const;

const icons: Record<keyof TabRoutes, [focused: IconName, resting: IconName]> = {
  Race: ['flag-variant', 'flag-variant-outline'],
  Pace: ['chart-box', 'chart-box-outline'],
  Course: ['map', 'map-outline'],
  Roster: ['account-group', 'account-group-outline'],
  Settings: ['cog', 'cog-outline'],
};

export function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const arrival = useStore(useStores().team, (state) => state.arrival);
  return (
    <Tab.Navigator
      initialRouteName={firstTab[arrival]}
      screenLayout={screenLayout}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        freezeOnBlur: true,
        title: t(`tabs.${name}`),
        tabBarIcon: ({ focused }) => (
          <Icon name={icons[name][focused ? 0 : 1]} size={24} tone={focused ? 'primary' : 'faint'} />
        ),
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.faint,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: [
          styles.bar,
          {
            height: layout.tabBarHeight + bottom,
            backgroundColor: colors.card,
            borderTopColor: colors.divider,
          },
        ],
      })}
    >
      <Tab.Screen name="Race" component={RaceHomeScreen} />
      <Tab.Screen name="Pace" component={PaceChartScreen} />
      <Tab.Screen name="Course" component={CourseScreen} />
      <Tab.Screen name="Roster" component={RosterScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: space.xs }, label: textStyles.caption });
