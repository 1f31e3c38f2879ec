import type { Screens } from '../screenTypes';
import { PracticeScreen } from './PracticeScreen';

export { RaceHomeScreen } from './RaceHomeScreen';

export type RaceRoutes = { Practice: undefined };

export const raceScreens: Screens<RaceRoutes> = { Practice: { screen: PracticeScreen } };
