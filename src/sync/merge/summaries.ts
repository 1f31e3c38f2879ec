// A summary carries many changes under one signature, where each would otherwise need 64 bytes for its own. Each copy
// keeps the id and the logical timestamp of its original, so it merges identically, and is superseded by that original
// or by its tombstone.
import { decode, encode } from '@msgpack/msgpack';
import type { Change } from '@shared/change';
import { assertValid, instant, isCount } from '@shared/fields';
import { changeId, isCreatedBy, newRow, SERVER_DEVICE } from '@shared/ids';
import { isPersonalPatch, packPatch, unpackPatches } from '@shared/patches';
import type { Patch } from '@shared/tables';
import type { Ownership } from '@/domain/ownership';
import { type Author, isPatchAllowed } from '@/domain/roles';

const NO_BYTES = new Uint8Array();
const copiesBySummary = new WeakMap<Change, Change[]>();

export const isCopy = (change: Change): boolean => change.bytes === NO_BYTES;

export const getSummaryPatch = ({ patches: [patch] }: Change): Patch<'summaries'> | null =>
  patch?.table === 'summaries' ? patch : null;

/**
 * A summary may hold `change` if the summary's `author` could have written it. Personal data must stay erasable, and
 * roles verifiable, so changes to either travel only as originals.
 */
export function canSummarize(author: Author, change: Change, ownership: Ownership): boolean {
  if (change.device === SERVER_DEVICE) return false;
  return change.patches.every((patch) => {
    if (isPersonalPatch(patch) || 'role' in patch.set) return false;
    const id = isCreatedBy(patch.id, change) ? newRow() : patch.id;
    return isPatchAllowed(author, { ...patch, id }, ownership);
  });
}

/** Each copy is a change's body, with its logical timestamp as the difference from that of the copy before it. */
export const encodeCopies = (changes: readonly Change[]): Uint8Array =>
  encode(
    changes.map((change, index) => [
      change.format,
      change.device,
      change.seq,
      change.logicalTimestamp - (changes[index - 1]?.logicalTimestamp ?? 0),
      change.logicalTimestamp - change.createdAt,
      ...change.patches.map((patch) => packPatch(patch, change)),
    ]),
  );

/** Throws if a copy is malformed, or is not older than `summary`. */
function decodeCopies(bytes: Uint8Array, summary: Change): Change[] {
  const bodies = decode(bytes, { maxArrayLength: 4096, maxMapLength: 0 });
  assertValid(Array.isArray(bodies), bodies);
  let logicalTimestamp = 0;
  return bodies.map((body: unknown) => {
    assertValid(Array.isArray(body), body);
    const [format, device, seq, timestampDelta, lead, ...rawPatches]: unknown[] = body;
    assertValid(isCount(format) && isCount(device) && isCount(seq), body);
    logicalTimestamp = instant.unpack(timestampDelta, { device, seq, createdAt: logicalTimestamp });
    assertValid(logicalTimestamp < summary.logicalTimestamp && typeof lead === 'number', body);
    const createdAt = instant.unpack(-lead, { device, seq, createdAt: logicalTimestamp });
    const origin = { device, seq, createdAt };
    const patches = unpackPatches(rawPatches, origin);
    return {
      id: changeId(origin),
      format,
      ...origin,
      logicalTimestamp,
      patches,
      bytes: NO_BYTES,
      errorCode: null,
    };
  });
}

/** The copies that `change` holds. None if it is not a summary, or is a malformed one. */
export function getCopies(change: Change): readonly Change[] {
  const bytes = getSummaryPatch(change)?.set.changes;
  if (!bytes) return [];
  if (!copiesBySummary.has(change)) {
    try {
      copiesBySummary.set(change, decodeCopies(bytes, change));
    } catch {
      // Like any invalid change, it is stored and has no effect.
      copiesBySummary.set(change, []);
    }
  }
  return copiesBySummary.get(change) ?? [];
}
