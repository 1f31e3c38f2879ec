import type { Screens } from '../screenTypes';
import { ResultsScreen } from './ResultsScreen';
import { ShareScreen } from './ShareScreen';

export type ResultsRoutes = { Results: undefined; Share: undefined };

export const resultsScreens: Screens<ResultsRoutes> = {
  Results: { screen: ResultsScreen },
  Share: { screen: ShareScreen },
};
