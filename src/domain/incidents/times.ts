// Correcting the team's start.
import { ONLY_ROW } from '@shared/ids';
import type { Patch, Team } from '../entities';
import { buildRecordPatch } from '../handoffs';

export const buildStartDelayPatch = (delayedStartAt: number | null): Patch => ({
  table: 'race',
  id: ONLY_ROW,
  set: { delayedStartAt },
});

/** If `isInFuture`, delays the start until `at`. Otherwise records `at` as the start, which beats any delay. */
export const buildRaceStartPatches = (team: Team, at: number, isInFuture: boolean): Patch[] => [
  isInFuture ? buildStartDelayPatch(at) : buildRecordPatch(team, 0, at, 'correction'),
];
