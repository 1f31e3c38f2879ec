import type { Screens } from '../screenTypes';
import { RaceLogScreen } from './RaceLogScreen';

export type LogRoutes = { RaceLog: undefined };

export const logScreens: Screens<LogRoutes> = { RaceLog: { screen: RaceLogScreen } };
