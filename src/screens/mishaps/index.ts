import type { Screens } from '../screenTypes';

export type MishapsRoutes = { Mishaps: undefined; LegPace: { legId: string } };

export const mishapsScreens: Partial<Screens<MishapsRoutes>> = {};
