import type { Screens } from '../screenTypes';
import { AssignLegScreen } from './AssignLegScreen';
import { MemberScreen } from './MemberScreen';
import { PasteRunnersScreen } from './PasteRunnersScreen';
import { RunningOrderScreen } from './RunningOrderScreen';

export { RosterScreen } from './RosterScreen';

export type RosterRoutes = {
  /** With no member, it adds a runner. */
  Member: { memberId: string } | undefined;
  AssignLeg: { legId: string };
  PasteRunners: undefined;
  RunningOrder: undefined;
};

const options = { animation: 'slide_from_bottom' } as const;

export const rosterScreens: Screens<RosterRoutes> = {
  Member: { screen: MemberScreen, options },
  AssignLeg: { screen: AssignLegScreen, options },
  PasteRunners: { screen: PasteRunnersScreen, options },
  RunningOrder: { screen: RunningOrderScreen, options },
};
