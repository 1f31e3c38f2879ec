/** For what no honest teammate on a sound link would send. The link that it came by is closed. */
export function insist(holds: boolean, rule: string): asserts holds {
  if (!holds) throw new RangeError(`Bluetooth protocol breach: ${rule}`);
}
