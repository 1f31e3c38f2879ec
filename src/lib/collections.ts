export function addTo<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** The first of `items`, up to one that fails `predicate`. */
export function takeWhile<T>(items: readonly T[], predicate: (item: T) => boolean): T[] {
  const endIndex = items.findIndex((item) => !predicate(item));
  return items.slice(0, endIndex < 0 ? items.length : endIndex);
}
