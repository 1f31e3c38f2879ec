import type { Screens } from '../screenTypes';

export type MishapsRoutes = { Mishaps: undefined };

export const mishapsScreens: Partial<Screens<MishapsRoutes>> = {};
