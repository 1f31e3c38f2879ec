// The digest and the ranges of this phone's log, updated incrementally.
import type { Change } from '@shared/change';
import { changeId, type ChangeNumber, getOrigin } from '@shared/ids';
import { getServerPatches, type ReadonlyLog } from '../changeLog';
import type { Update } from '../replica';
import { DIGEST_BYTES } from './messages';
import { type Ranges, subtractRanges, addNumbers } from './ranges';

/** The second half of a signature already is a hash of its change, so the digest needs no hashing of its own. */
const HASH_OFFSET_FROM_END = 32;

/** The numbers of `changes`, and of the changes that they tombstone. */
export const listFilledNumbers = (changes: readonly Change[]): ChangeNumber[] =>
  changes.flatMap((change) => [change, ...getServerPatches(change, 'voids').map(({ id }) => getOrigin(id))]);

export type Inventory = ReturnType<typeof createInventory>;

export function createInventory(log: ReadonlyLog) {
  const digested = new Map<string, Change>();
  const digest = new Uint8Array(DIGEST_BYTES);
  let ranges: Ranges = new Map();

  function xorIntoDigest({ bytes }: Change): void {
    const offset = bytes.length - HASH_OFFSET_FROM_END;
    digest.forEach((byte, index) => (digest[index] = byte ^ (bytes[offset + index] ?? 0)));
  }

  function removeFromDigest(id: string): void {
    const change = digested.get(id);
    if (change) xorIntoDigest(change);
    digested.delete(id);
  }

  function applyUpdate({ added, dropped }: Pick<Update, 'added' | 'dropped'>): void {
    for (const { change } of dropped) removeFromDigest(change.id);
    for (const change of added) {
      removeFromDigest(change.id);
      digested.set(change.id, change);
      xorIntoDigest(change);
    }
    ranges = addNumbers(ranges, listFilledNumbers(added));
  }

  applyUpdate({ added: log.changes, dropped: [] });

  return {
    applyUpdate,
    /** Covers content, so it also distinguishes two different changes under one number. */
    getDigest: (): Uint8Array => digest.slice(),
    getRanges: (): Ranges => ranges,
    /** The changes of the log that `peerRanges` lacks. */
    listMissing(peerRanges: Ranges): Change[] {
      const missing: Change[] = [];
      for (const { device, from, to } of subtractRanges(ranges, peerRanges))
        for (let seq = from; seq <= to; seq++) {
          const change = log.get(changeId({ device, seq }));
          if (change) missing.push(change);
        }
      return missing;
    },
  };
}
