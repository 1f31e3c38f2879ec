import type { Screens } from '../screenTypes';
import { ResultsScreen } from './ResultsScreen';
import { VanSheetScreen } from './VanSheetScreen';

export type ResultsRoutes = { Results: undefined; VanSheet: undefined };

export const resultsScreens: Screens<ResultsRoutes> = {
  Results: { screen: ResultsScreen },
  VanSheet: { screen: VanSheetScreen },
};
