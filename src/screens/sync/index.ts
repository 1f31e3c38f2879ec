import type { Screens } from '../screenTypes';

export type SyncRoutes = { Sync: undefined };

export const syncScreens: Partial<Screens<SyncRoutes>> = {};
