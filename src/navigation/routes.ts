// Every route of the stack, grouped by when it can be reached.
import type { NavigatorScreenParams } from '@react-navigation/native';
import { type AuthRoutes, authScreens } from '@/screens/auth';
import { type CourseRoutes, courseScreens } from '@/screens/course';
import { type FitnessRoutes, fitnessScreens } from '@/screens/fitness';
import { type HandoffRoutes, handoffScreens } from '@/screens/handoff';
import { type LogRoutes, logScreens } from '@/screens/log';
import { type IncidentsRoutes, incidentsScreens } from '@/screens/incidents';
import { type PaceRoutes, paceScreens } from '@/screens/pace';
import { type RaceRoutes, raceScreens } from '@/screens/race';
import { type ResultsRoutes, resultsScreens } from '@/screens/results';
import { type RosterRoutes, rosterScreens } from '@/screens/roster';
import type { TabRoutes } from '@/screens/screenTypes';
import { type SettingsRoutes, settingsScreens } from '@/screens/settings';
import { type SyncRoutes, syncScreens } from '@/screens/sync';
import { type TeamsRoutes, teamsScreens } from '@/screens/teams';
import { type UpdateRoutes, updateScreens } from '@/screens/updates';
import { Tabs } from './Tabs';

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  TeamsRoutes &
  RaceRoutes &
  ResultsRoutes &
  PaceRoutes &
  FitnessRoutes &
  CourseRoutes &
  RosterRoutes &
  IncidentsRoutes &
  HandoffRoutes &
  UpdateRoutes &
  LogRoutes &
  SyncRoutes &
  SettingsRoutes;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation learns the routes
    interface RootParamList extends Routes {}
  }
}

/** The first screen of each group is the one that it opens on. */
export const screensWhen = {
  signedOut: authScreens,
  choosingTeam: teamsScreens,
  inTeam: {
    Tabs: { screen: Tabs },
    ...raceScreens,
    ...resultsScreens,
    ...paceScreens,
    ...fitnessScreens,
    ...courseScreens,
    ...rosterScreens,
    ...incidentsScreens,
    ...handoffScreens,
    ...updateScreens,
    ...logScreens,
    ...syncScreens,
    ...settingsScreens,
  },
};
