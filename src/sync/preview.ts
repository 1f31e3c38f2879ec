import { type Change, FORMAT, getNextLogicalTimestamp } from '@shared/change';
import { changeId, SERVER_DEVICE } from '@shared/ids';
import { resolvePatches } from '@shared/patches';
import type { Patch, Team } from '@/domain/entities';
import { omitEmptyPatches } from './drafting';
import { deriveTeam } from './merge';

/** The team as it would be after the patches, with nothing signed or saved. Throws on a value out of bounds. */
export function previewTeam(team: Team, draft: readonly Patch[], now: number): Team {
  const origin = { device: SERVER_DEVICE, seq: 0, createdAt: now };
  const change: Change = {
    ...origin,
    id: changeId(origin),
    format: FORMAT,
    logicalTimestamp: getNextLogicalTimestamp(now, team.changes.at(-1)?.logicalTimestamp ?? 0),
    patches: resolvePatches(omitEmptyPatches(draft), origin),
    bytes: new Uint8Array(),
    errorCode: null,
  };
  return deriveTeam([...team.changes, change]);
}
