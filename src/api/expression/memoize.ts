/** Caches `compute` by key. Past `maxSize` entries, the least recently used one is evicted. */
export function memoize<Key, Value>(
  compute: (key: Key) => Value,
  maxSize: number,
): (key: Key) => Value {
  const cache = new Map<Key, { value: Value }>();
  return key => {
    const entry = cache.get(key) ?? { value: compute(key) };
    cache.delete(key);
    cache.set(key, entry);
    if (cache.size > maxSize) {
      const [oldestKey] = cache.keys();
      cache.delete(oldestKey);
    }
    return entry.value;
  };
}
