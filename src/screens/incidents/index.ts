import type { Screens } from '../screenTypes';
import { HoldScreen } from './HoldScreen';
import { LateStartScreen } from './LateStartScreen';
import { LegPaceScreen } from './LegPaceScreen';
import { IncidentsScreen } from './IncidentsScreen';
import { OutOfFormScreen } from './OutOfFormScreen';
import { RunnerOutScreen } from './RunnerOutScreen';
import { SkipLegScreen } from './SkipLegScreen';
import { SwapLegsScreen } from './SwapLegsScreen';

export type IncidentsRoutes = {
  Incidents: undefined;
  RunnerOut: { memberId: string };
  SwapLegs: undefined;
  LegPace: { legId: string };
  OutOfForm: undefined;
  Hold: undefined;
  SkipLeg: undefined;
  LateStart: undefined;
};

export const incidentsScreens: Screens<IncidentsRoutes> = {
  Incidents: { screen: IncidentsScreen },
  RunnerOut: { screen: RunnerOutScreen },
  SwapLegs: { screen: SwapLegsScreen },
  LegPace: { screen: LegPaceScreen },
  OutOfForm: { screen: OutOfFormScreen },
  Hold: { screen: HoldScreen },
  SkipLeg: { screen: SkipLegScreen },
  LateStart: { screen: LateStartScreen },
};
