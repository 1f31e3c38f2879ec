import type { Screens } from '../screenTypes';
import { ResultsScreen } from './ResultsScreen';

export type ResultsRoutes = { Results: undefined };

export const resultsScreens: Screens<ResultsRoutes> = {
  Results: { screen: ResultsScreen },
};
