// A set of change numbers. A log can have gaps, so each device has a list of runs: [from, to, from, to, …].
import type { ChangeNumber } from '@shared/ids';
import { limits } from '@shared/limits';
import { assertProtocol } from './protocolError';
import type { Message } from './messages';

/** Never changed in place. Runs ascend and never touch, so equal sets have equal lists. */
export type Ranges = ReadonlyMap<number, readonly number[]>;

export type PackedRanges = Message<'ranges'>['ranges'];

/** The index of the first run that ends at or after `seq`. */
function findRunIndex(runs: readonly number[], seq: number): number {
  let low = 0;
  for (let high = runs.length / 2; low < high;) {
    const middle = (low + high) >> 1;
    if ((runs[2 * middle + 1] ?? 0) < seq) low = middle + 1;
    else high = middle;
  }
  return 2 * low;
}

export function hasNumber(ranges: Ranges, { device, seq }: ChangeNumber): boolean {
  const runs = ranges.get(device) ?? [];
  return (runs[findRunIndex(runs, seq)] ?? Infinity) <= seq;
}

export function addNumbers(ranges: Ranges, numbers: readonly ChangeNumber[]): Ranges {
  const changed = new Map<number, number[]>();
  for (const { device, seq } of numbers) {
    const runs = changed.get(device) ?? [...(ranges.get(device) ?? [])];
    changed.set(device, runs);
    const start = findRunIndex(runs, seq - 1);
    let end = start;
    while ((runs[end] ?? Infinity) <= seq + 1) end += 2;
    const touching = runs.slice(start, end);
    runs.splice(start, end - start, Math.min(seq, ...touching), Math.max(seq, ...touching));
  }
  return new Map([...ranges, ...changed]);
}

/** Each run takes a change and a gap, so a full log needs only half of the allowed runs. */
export function assertRunCount(ranges: Ranges): void {
  const runCount = [...ranges.values()].reduce((sum, runs) => sum + runs.length / 2, 0);
  assertProtocol(runCount <= limits.changes, 'tooManyRuns');
}

/** As `addNumbers`, for `numbers` that a peer has chosen. Throws if the result has too many runs. */
export function addPeerNumbers(ranges: Ranges, numbers: readonly ChangeNumber[]): Ranges {
  const extended = addNumbers(ranges, numbers);
  assertRunCount(extended);
  return extended;
}

/** The runs of `ranges` that `other` lacks. The work depends on the number of runs, never on their length. */
export function subtractRanges(
  ranges: Ranges,
  other: Ranges,
): { device: number; from: number; to: number }[] {
  const missing = [];
  for (const [device, runs] of ranges) {
    const otherRuns = other.get(device) ?? [];
    for (let index = 0; index < runs.length; index += 2) {
      let from = runs[index] ?? 0;
      const to = runs[index + 1] ?? 0;
      for (let at = findRunIndex(otherRuns, from); from <= to; at += 2) {
        const heldFrom = otherRuns[at] ?? Infinity;
        if (heldFrom > from) missing.push({ device, from, to: Math.min(to, heldFrom - 1) });
        from = (otherRuns[at + 1] ?? Infinity) + 1;
      }
    }
  }
  return missing;
}

/** How many numbers of `ranges` are not in `other`. */
export const countMissing = (ranges: Ranges, other: Ranges): number =>
  subtractRanges(ranges, other).reduce((sum, { from, to }) => sum + to - from + 1, 0);

export const hasOverlap = (a: Ranges, b: Ranges): boolean => countMissing(a, b) < countMissing(a, new Map());

export const areEqual = (a: Ranges, b: Ranges): boolean =>
  a === b || (subtractRanges(a, b).length === 0 && subtractRanges(b, a).length === 0);

/** A restored server continues from a random device number, which may be large. */
const MAX_INDEXED_DEVICE = 255;

/**
 * Each device's runs, at the index of its number; the usual case, 1 to n with no gap, is n alone. The runs of a device
 * above `MAX_INDEXED_DEVICE` are appended with its number first, which makes their length odd.
 */
export function packRanges(ranges: Ranges): PackedRanges {
  const lastIndex = Math.max(-1, ...[...ranges.keys()].filter((device) => device <= MAX_INDEXED_DEVICE));
  const packed: PackedRanges = Array(lastIndex + 1).fill(0);
  for (const [device, runs] of ranges) {
    const [from = 1, to = 0] = runs;
    if (device > MAX_INDEXED_DEVICE) packed.push([device, ...runs]);
    else packed[device] = from === 1 && runs.length <= 2 ? to : [...runs];
  }
  return packed;
}

export function unpackRanges(packed: PackedRanges): Ranges {
  const ranges = new Map<number, number[]>();
  packed.forEach((entry, entryIndex) => {
    if (entry === 0) return;
    const values = typeof entry === 'number' ? [1, entry] : entry;
    const [device = 0, ...runs] = values.length % 2 === 0 ? [entryIndex, ...values] : values;
    const isSorted = runs.every((seq, index) => seq >= (runs[index - 1] ?? -1) + (index % 2 === 0 ? 2 : 0));
    assertProtocol(isSorted, 'unsortedRanges');
    ranges.set(device, runs);
  });
  return ranges;
}
