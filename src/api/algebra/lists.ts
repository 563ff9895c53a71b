/** From `first` to `last` inclusive. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** One item for each key, in order of the keys' first appearance. */
export function listDistinctBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return Array.from(new Map(items.map(item => [getKey(item), item])).values());
}
