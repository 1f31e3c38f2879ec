import type { Screens } from '../screenTypes';
import { type AccountRoutes, accountScreens } from '../settings/accountRoutes';
import { AccountScreen } from '../settings/AccountScreen';
import { CreateTeamScreen } from './CreateTeamScreen';
import { JoinTeamScreen } from './JoinTeamScreen';
import { TeamsScreen } from './TeamsScreen';

export type TeamsRoutes = {
  Teams: undefined;
  CreateTeam: undefined;
  JoinTeam: undefined;
  Account: undefined;
};

export const teamsScreens: Screens<TeamsRoutes & AccountRoutes> = {
  Teams: { screen: TeamsScreen },
  CreateTeam: { screen: CreateTeamScreen, options: { animation: 'slide_from_bottom' } },
  JoinTeam: { screen: JoinTeamScreen, options: { animation: 'slide_from_bottom' } },
  Account: { screen: AccountScreen },
  ...accountScreens,
};
