// Applies an update whole or not at all, and reports what it changed.
import { type Change, compareChanges, readChange } from '@shared/change';
import { SERVER_DEVICE } from '@shared/ids';
import type { Team } from '@/domain/entities';
import { deriveTeam } from '../merge';
import { getCopies, getSummaryPatch } from '../merge/summaries';
import { getSettledIds } from '../merge/trust';
import type { Replica } from '../replica';
import { decodeLinkToken, findLinkTokens } from './link';

/** `unknownPhone` and `unknownRole`: this phone has yet to receive a registration or a promotion that the update needs. */
export type UpdateErrorCode = 'noLink' | 'damaged' | 'otherTeam' | 'unknownPhone' | 'unknownRole';

export type UpdateResult =
  | { status: 'rejected'; errorCode: UpdateErrorCode }
  /** `newChanges` is empty if this phone already held everything. */
  | { status: 'applied'; newChanges: readonly Change[]; before: Team; after: Team };

function decodeChanges(text: string, { credentials }: Replica): Change[] | UpdateErrorCode {
  const tokens = findLinkTokens(text);
  if (tokens.length === 0) return 'noLink';
  const changesById = new Map<string, Change>();
  for (const token of tokens) {
    const payload = decodeLinkToken(token, credentials);
    if (typeof payload === 'string') return payload;
    for (const change of payload.map(readChange)) {
      if (!change || change.errorCode) return 'damaged';
      if (getSummaryPatch(change) && getCopies(change).length === 0) return 'damaged';
      changesById.set(change.id, change);
    }
  }
  return [...changesById.values()];
}

/** Null if each of `changes`, and each copy in them, would either have effect or be cancelled by a tombstone. */
function validateEffect({ log }: Replica, changes: readonly Change[]): UpdateErrorCode | null {
  const newChanges = changes.filter(({ id }) => !log.get(id) && !log.tombstones.has(id));
  const preview = deriveTeam([...log.changes, ...newChanges].sort(compareChanges));
  const settledIds = getSettledIds(preview.changes);
  const isSettled = ({ id }: Change) => settledIds.has(id);
  if (newChanges.some(({ device }) => device !== SERVER_DEVICE && !preview.devices.has(device)))
    return 'unknownPhone';
  return changes.every(
    (change) => log.tombstones.has(change.id) || [change, ...getCopies(change)].every(isSettled),
  )
    ? null
    : 'unknownRole';
}

/** Applies every link in `text`. Rejects with a SaveError. */
export async function applyUpdate(replica: Replica, text: string): Promise<UpdateResult> {
  const changes = decodeChanges(text, replica);
  if (typeof changes === 'string') return { status: 'rejected', errorCode: changes };
  const errorCode = validateEffect(replica, changes);
  if (errorCode) return { status: 'rejected', errorCode };

  const before = replica.team;
  const receipts = await replica.receiveFromPeer(
    changes.map(({ bytes }) => bytes),
    { isAtomic: true },
  );
  if (receipts.includes('forged')) return { status: 'rejected', errorCode: 'damaged' };
  const after = replica.team;
  const previousIds = new Set(before.changes.map(({ id }) => id));
  const newChanges = after.changes.filter(
    (change) => !previousIds.has(change.id) && !getSummaryPatch(change),
  );
  return { status: 'applied', newChanges, before, after };
}
