import type { Screens } from '../screenTypes';
import { HoldScreen } from './HoldScreen';
import { LateStartScreen } from './LateStartScreen';
import { LateTapScreen } from './LateTapScreen';
import { LegPaceScreen } from './LegPaceScreen';
import { IncidentsScreen } from './IncidentsScreen';
import { OutOfFormScreen } from './OutOfFormScreen';
import { RunnerOutScreen } from './RunnerOutScreen';
import { SkipLegScreen } from './SkipLegScreen';
import { SwapLegsScreen } from './SwapLegsScreen';
import { WrongExchangeScreen } from './WrongExchangeScreen';

export type IncidentsRoutes = {
  Incidents: undefined;
  RunnerOut: { memberId: string };
  SwapLegs: undefined;
  LegPace: { legId: string };
  OutOfForm: undefined;
  Hold: undefined;
  SkipLeg: undefined;
  LateStart: undefined;
  LateTap: undefined;
  WrongExchange: undefined;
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
  LateTap: { screen: LateTapScreen },
  WrongExchange: { screen: WrongExchangeScreen },
};
