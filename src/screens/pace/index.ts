import type { Screens } from '../screenTypes';
import { LegBreakdownScreen } from './LegBreakdownScreen';

export type PaceRoutes = { LegBreakdown: { legId: string } };

export const paceScreens: Screens<PaceRoutes> = { LegBreakdown: { screen: LegBreakdownScreen } };
export { PaceChartScreen } from './PaceChartScreen';
