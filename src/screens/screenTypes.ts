import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabRoutes = {
  Race: undefined;
  Pace: undefined;
  Course: undefined;
  Roster: undefined;
  Settings: undefined;
};

export interface ScreenEntry<Props> {
  screen: ComponentType<Props>;
  options?: NativeStackNavigationOptions;
}

/** What each area hands to the navigator: a screen for each of its routes. */
export type Screens<Routes extends ParamListBase> = {
  [Name in keyof Routes]: ScreenEntry<{ route: RouteProp<Routes, Name> }>;
};
