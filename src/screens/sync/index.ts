import type { Screens } from '../screenTypes';
import { SyncScreen } from './SyncScreen';

export type SyncRoutes = { Sync: undefined };

export const syncScreens: Screens<SyncRoutes> = { Sync: { screen: SyncScreen } };
