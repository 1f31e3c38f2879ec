// A set of change numbers. A log can have gaps, so each device has a list of runs: [from, to, from, to, …].
import type { ChangeNumber } from '@shared/ids';
import { insist } from './breach';
import type { Message } from './messages';

/** Never changed in place. Runs ascend and never touch, so equal sets have equal lists. */
export type Ranges = ReadonlyMap<number, readonly number[]>;

export type PackedRanges = Message<'ranges'>['ranges'];

/** The index of the first run that ends at or after `seq`. */
function runReaching(runs: readonly number[], seq: number): number {
  let low = 0;
  for (let high = runs.length / 2; low < high;) {
    const middle = (low + high) >> 1;
    if ((runs[2 * middle + 1] ?? 0) < seq) low = middle + 1;
    else high = middle;
  }
  return 2 * low;
}

export function includes(ranges: Ranges, { device, seq }: ChangeNumber): boolean {
  const runs = ranges.get(device) ?? [];
  return (runs[runReaching(runs, seq)] ?? Infinity) <= seq;
}

export function withNumbers(ranges: Ranges, numbers: readonly ChangeNumber[]): Ranges {
  const changed = new Map<number, number[]>();
  for (const { device, seq } of numbers) {
    const runs = changed.get(device) ?? [...(ranges.get(device) ?? [])];
    changed.set(device, runs);
    const start = runReaching(runs, seq - 1);
    let end = start;
    while ((runs[end] ?? Infinity) <= seq + 1) end += 2;
    const touching = runs.slice(start, end);
    runs.splice(start, end - start, Math.min(seq, ...touching), Math.max(seq, ...touching));
  }
  return new Map([...ranges, ...changed]);
}

/** The runs of `ranges` that `other` lacks. The work depends on the number of runs, never on their length. */
export function difference(ranges: Ranges, other: Ranges): { device: number; from: number; to: number }[] {
  const lacking = [];
  for (const [device, runs] of ranges) {
    const theirs = other.get(device) ?? [];
    for (let index = 0; index < runs.length; index += 2) {
      let from = runs[index] ?? 0;
      const to = runs[index + 1] ?? 0;
      for (let at = runReaching(theirs, from); from <= to; at += 2) {
        const heldFrom = theirs[at] ?? Infinity;
        if (heldFrom > from) lacking.push({ device, from, to: Math.min(to, heldFrom - 1) });
        from = (theirs[at + 1] ?? Infinity) + 1;
      }
    }
  }
  return lacking;
}

export const areEqual = (a: Ranges, b: Ranges): boolean =>
  a === b || (difference(a, b).length === 0 && difference(b, a).length === 0);

/** By device number. The usual case, 1 to n with no gap, is n alone. */
export function packRanges(ranges: Ranges): PackedRanges {
  return Array.from({ length: Math.max(-1, ...ranges.keys()) + 1 }, (_, device) => {
    const runs = ranges.get(device) ?? [];
    const [from = 1, to = 0] = runs;
    return from === 1 && runs.length <= 2 ? to : [...runs];
  });
}

export function unpackRanges(packed: PackedRanges): Ranges {
  const ranges = new Map<number, number[]>();
  packed.forEach((entry, device) => {
    if (entry === 0) return;
    const runs = typeof entry === 'number' ? [1, entry] : entry;
    const ascend = runs.every((seq, index) => seq >= (runs[index - 1] ?? -1) + (index % 2 === 0 ? 2 : 0));
    insist(ascend && runs.length % 2 === 0, 'runs ascend');
    ranges.set(device, runs);
  });
  return ranges;
}
