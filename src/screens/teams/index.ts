import type { Screens } from '../screenTypes';

export type TeamsRoutes = { Teams: undefined; CreateTeam: undefined; JoinTeam: undefined };

export const teamsScreens: Partial<Screens<TeamsRoutes>> = {};
