import type { Screens } from '../screenTypes';
import { RaceAgainScreen } from '../teams/RaceAgainScreen';
import { RaceSetupScreen } from '../teams/RaceSetupScreen';
import { type AccountRoutes, accountScreens } from './accountRoutes';

export { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = AccountRoutes & { RaceSetup: undefined; RaceAgain: undefined };

export const settingsScreens: Screens<SettingsRoutes> = {
  RaceSetup: { screen: RaceSetupScreen, options: { animation: 'slide_from_bottom' } },
  RaceAgain: { screen: RaceAgainScreen, options: { animation: 'slide_from_bottom' } },
  ...accountScreens,
};
