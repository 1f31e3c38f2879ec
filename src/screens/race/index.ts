import type { Screens } from '../screenTypes';
import { VanSheetScreen } from '../vanSheet/VanSheetScreen';
import { type DriveTimesParams, DriveTimesScreen } from './DriveTimesScreen';
import { PracticeScreen } from './PracticeScreen';

export { RaceHomeScreen } from './RaceHomeScreen';

export type RaceRoutes = { Practice: undefined; DriveTimes: DriveTimesParams; VanSheet: undefined };

export const raceScreens: Screens<RaceRoutes> = {
  Practice: { screen: PracticeScreen },
  DriveTimes: { screen: DriveTimesScreen, options: { animation: 'slide_from_bottom' } },
  VanSheet: { screen: VanSheetScreen },
};
