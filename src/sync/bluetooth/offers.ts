// With small frames, a phone's radio is the bottleneck, and its peers would fill it with the same changes. So each
// peer first offers the numbers of its backlog, and the phone accepts a few that no other link is about to deliver.
import type { ChangeNumber } from '@shared/ids';
import type { Message } from './messages';
import { assertProtocol } from './protocolError';

/** Below this frame size, one handoff needs several frames. */
const SMALL_FRAME_BYTES = 64;

/** The accepted changes travel as one batch, so only changes of up to `changeBytes` are offered. */
export const OFFER_LIMITS = { offeredCount: 128, acceptedCount: 6, changeBytes: 160 };

type Runs = Message<'offer'>['runs'];

export const shouldRequestOffers = (frameBytes: number): boolean => frameBytes < SMALL_FRAME_BYTES;

/** Runs are in the order of their first number in `numbers`, which is the order of priority. */
export function packRuns(numbers: readonly ChangeNumber[]): Runs {
  const runs: { device: number; from: number; count: number }[] = [];
  for (const { device, seq } of numbers) {
    const run = runs.find((other) => other.device === device && other.from + other.count === seq);
    if (run) run.count++;
    else runs.push({ device, from: seq, count: 1 });
  }
  return runs.flatMap(({ device, from, count }) => [device, from, count]);
}

export function unpackRuns(runs: Runs): ChangeNumber[] {
  const numbers: ChangeNumber[] = [];
  for (let index = 0; index < runs.length; index += 3) {
    const [device = 0, from = 0, count = 0] = runs.slice(index, index + 3);
    assertProtocol(numbers.length + count <= OFFER_LIMITS.offeredCount, 'offerTooLarge');
    for (let offset = 0; offset < count; offset++) numbers.push({ device, seq: from + offset });
  }
  return numbers;
}
