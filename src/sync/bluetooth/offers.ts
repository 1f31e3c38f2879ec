// A phone's links share one radio, and its peers would fill it with the same changes. So each peer first offers the
// numbers of its backlog, and the phone accepts, one batch at a time, those that no other link is delivering.
import type { ChangeNumber } from '@shared/ids';
import type { Message } from './messages';
import { assertProtocol } from './protocolError';

/**
 * An index below `offeredCount` takes one byte, so an `accept` fits the smallest frame. Accepted changes are never
 * sent in chunks, so only those of up to `changeBytes` are offered.
 */
export const OFFER_LIMITS = { offeredCount: 128, changeBytes: 160 };

type PackedRuns = Message<'offer'>['runs'];

/** Groups consecutive numbers. Runs are in the order of their first number in `numbers`, which is that of priority. */
export function groupIntoRuns<T extends ChangeNumber>(numbers: readonly T[]): [T, ...T[]][] {
  const runs: [T, ...T[]][] = [];
  for (const number of numbers) {
    const run = runs.find(
      (other) => other[0].device === number.device && other[0].seq + other.length === number.seq,
    );
    if (run) run.push(number);
    else runs.push([number]);
  }
  return runs;
}

export const packRuns = (runs: readonly [ChangeNumber, ...ChangeNumber[]][]): PackedRuns =>
  runs.flatMap((run) => [run[0].device, run[0].seq, run.length]);

export function unpackRuns(runs: PackedRuns): ChangeNumber[] {
  const numbers: ChangeNumber[] = [];
  for (let index = 0; index < runs.length; index += 3) {
    const [device = 0, from = 0, count = 0] = runs.slice(index, index + 3);
    assertProtocol(numbers.length + count <= OFFER_LIMITS.offeredCount, 'offerTooLarge');
    for (let offset = 0; offset < count; offset++) numbers.push({ device, seq: from + offset });
  }
  return numbers;
}
