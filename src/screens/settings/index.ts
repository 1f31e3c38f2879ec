import type { Screens } from '../screenTypes';

export type SettingsRoutes = { RaceSetup: undefined; SignInAgain: undefined };

export const settingsScreens: Partial<Screens<SettingsRoutes>> = {};
export const SettingsScreen = () => null;
