import type { Screens } from '../screenTypes';

export type RosterRoutes = {
  Member: { memberId: string };
  AssignLeg: { legId: string };
  PasteRunners: undefined;
};

export const rosterScreens: Partial<Screens<RosterRoutes>> = {};
export const RosterScreen = () => null;
