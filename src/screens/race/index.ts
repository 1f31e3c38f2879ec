import type { Screens } from '../screenTypes';

export type RaceRoutes = { Practice: undefined };

export const raceScreens: Partial<Screens<RaceRoutes>> = {};
export const RaceHomeScreen = () => null;
