import type { Screens } from '../screenTypes';

export type ResultsRoutes = { Results: undefined; VanSheet: undefined };

export const resultsScreens: Partial<Screens<ResultsRoutes>> = {};
