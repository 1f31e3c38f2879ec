// What this phone holds, in the two forms that peers compare, kept up change by change.
import type { Change } from '@shared/change';
import { changeId, type ChangeNumber, originOf } from '@shared/ids';
import { type ReadonlyLog, getServerPatches } from '../changeLog';
import type { Update } from '../replica';
import { DIGEST_BYTES } from './messages';
import { difference, type Ranges, withNumbers } from './ranges';

/** The second half of a signature already is a hash of its change, so the digest needs no hashing of its own. */
const MARK_FROM_END = 32;

/** The changes' own numbers, and those that they void. */
export const filledBy = (changes: readonly Change[]): ChangeNumber[] =>
  changes.flatMap((change) => [change, ...getServerPatches(change, 'voids').map(({ id }) => originOf(id))]);

export type Holdings = ReturnType<typeof createHoldings>;

export function createHoldings(log: ReadonlyLog) {
  const counted = new Map<string, Change>();
  const digest = new Uint8Array(DIGEST_BYTES);
  let ranges: Ranges = new Map();

  function toggle({ bytes }: Change): void {
    const from = bytes.length - MARK_FROM_END;
    digest.forEach((byte, index) => (digest[index] = byte ^ (bytes[from + index] ?? 0)));
  }

  function discount(id: string): void {
    const change = counted.get(id);
    if (change) toggle(change);
    counted.delete(id);
  }

  function follow({ added, dropped }: Omit<Update, 'source'>): void {
    for (const { change } of dropped) discount(change.id);
    for (const change of added) {
      discount(change.id);
      counted.set(change.id, change);
      toggle(change);
    }
    ranges = withNumbers(ranges, filledBy(added));
  }

  follow({ added: log.changes, dropped: [] });

  return {
    follow,
    /** Of the content, so it also tells apart two different changes under one number. */
    digest: (): Uint8Array => digest.slice(),
    ranges: (): Ranges => ranges,
    lackedBy(theirs: Ranges): Change[] {
      const lacked: Change[] = [];
      for (const { device, from, to } of difference(ranges, theirs))
        for (let seq = from; seq <= to; seq++) {
          const change = log.get(changeId({ device, seq }));
          if (change) lacked.push(change);
        }
      return lacked;
    },
  };
}
