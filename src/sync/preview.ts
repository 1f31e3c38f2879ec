import { type Change, nextStamp } from '@shared/change';
import { changeId, SERVER_DEVICE } from '@shared/ids';
import { packPatch, unpackPatches } from '@shared/patches';
import type { Patch, Team } from '@/domain/entities';
import { withoutBlanks } from './drafting';
import { deriveTeam } from './merge';

/** The team as it would be after the patches, with nothing signed or saved. Throws on a value out of bounds. */
export function previewTeam(team: Team, draft: readonly Patch[], now: number): Team {
  const origin = { device: SERVER_DEVICE, seq: 0, madeAt: now };
  const change: Change = {
    ...origin,
    id: changeId(origin),
    stamp: nextStamp(now, team.changes.at(-1)?.stamp ?? 0),
    patches: withoutBlanks(draft).flatMap((patch) => unpackPatches([packPatch(patch, origin)], origin)),
    bytes: new Uint8Array(),
    fault: null,
  };
  return deriveTeam([...team.changes, change]);
}
