import type { Screens } from '../screenTypes';

export type PaceRoutes = { LegBreakdown: { legId: string } };

export const paceScreens: Partial<Screens<PaceRoutes>> = {};
export const PaceChartScreen = () => null;
