import type { Screens } from '../screenTypes';
import { AssignLegScreen } from './AssignLegScreen';
import { MemberFormScreen } from './member/MemberFormScreen';
import { MemberScreen } from './member/MemberScreen';
import { WishesScreen } from './member/WishesScreen';
import { RunningOrderScreen } from './order/RunningOrderScreen';
import { PasteRunnersScreen } from './PasteRunnersScreen';

export { RosterScreen } from './RosterScreen';

export type RosterRoutes = {
  Member: { memberId: string };
  /** With no `memberId`, it adds someone. */
  MemberForm: { memberId: string } | undefined;
  Wishes: { memberId: string };
  AssignLeg: { legId: string };
  PasteRunners: undefined;
  RunningOrder: undefined;
};

const options = { animation: 'slide_from_bottom' } as const;

export const rosterScreens: Screens<RosterRoutes> = {
  Member: { screen: MemberScreen },
  MemberForm: { screen: MemberFormScreen, options },
  Wishes: { screen: WishesScreen, options },
  AssignLeg: { screen: AssignLegScreen, options },
  PasteRunners: { screen: PasteRunnersScreen, options },
  RunningOrder: { screen: RunningOrderScreen, options },
};
