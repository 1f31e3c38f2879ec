// Operations on lists of values that the table and map readers share.

/** The last index of the ascending `values` whose value is at most `target`, or 0 if there is none. */
export function findFloorIndex(values: readonly number[], target: number): number {
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((values[middle] ?? 0) <= target) low = middle;
    else high = middle - 1;
  }
  return low;
}

export const sumValues = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);

export const getMedian = (values: readonly number[]): number =>
  Float64Array.from(values).sort()[values.length >> 1] ?? 0;

/** Whether more than half of `items` satisfy `predicate`. */
export const isMostly = <T>(items: readonly T[], predicate: (item: T, index: number) => unknown): boolean =>
  items.filter(predicate).length * 2 > items.length;
