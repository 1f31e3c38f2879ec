import type { Screens } from '../screenTypes';

export type LogRoutes = { RaceLog: undefined };

export const logScreens: Partial<Screens<LogRoutes>> = {};
