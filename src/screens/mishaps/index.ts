import type { Screens } from '../screenTypes';
import { HoldScreen } from './HoldScreen';
import { LateStartScreen } from './LateStartScreen';
import { LateTapScreen } from './LateTapScreen';
import { LegPaceScreen } from './LegPaceScreen';
import { MishapsScreen } from './MishapsScreen';
import { OutOfFormScreen } from './OutOfFormScreen';
import { RunnerOutScreen } from './RunnerOutScreen';
import { SkipLegScreen } from './SkipLegScreen';
import { SwapLegsScreen } from './SwapLegsScreen';
import { WrongExchangeScreen } from './WrongExchangeScreen';

export type MishapsRoutes = {
  Mishaps: undefined;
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

export const mishapsScreens: Screens<MishapsRoutes> = {
  Mishaps: { screen: MishapsScreen },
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
