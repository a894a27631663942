/** The items of each key, in the order they came in. */
export function bucketsOf<Key, T>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const buckets = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const bucket = buckets.get(key);
    if (bucket) bucket.push(item);
    else buckets.set(key, [item]);
  }
  return buckets;
}

/** Like `bucketsOf`, for entries with any number of keys. The empty key is none. */
export function indexBy<T>(entries: Iterable<T>, keysOf: (entry: T) => string[]): Map<string, T[]> {
  const index = new Map<string, T[]>();
  for (const entry of entries) {
    for (const key of keysOf(entry)) {
      const listed = index.get(key);
      if (key === '' || listed?.at(-1) === entry) continue;
      if (listed) listed.push(entry);
      else index.set(key, [entry]);
    }
  }
  return index;
}

/** The `count` highest scoring values, best first. Far cheaper than sorting a large wardrobe. */
export function best<T>(values: Iterable<T>, count: number, scoreOf: (value: T) => number): T[] {
  const kept: { value: T; score: number }[] = [];
  for (const value of values) {
    const score = scoreOf(value);
    if (kept.length === count && score <= (kept[count - 1]?.score ?? Infinity)) continue;
    const place = kept.findIndex((entry) => entry.score < score);
    kept.splice(place === -1 ? kept.length : place, 0, { value, score });
    if (kept.length > count) kept.pop();
  }
  return kept.map((entry) => entry.value);
}

export function sumOf<T>(values: readonly T[], amountOf: (value: T) => number): number {
  let sum = 0;
  for (const value of values) sum += amountOf(value);
  return sum;
}

/** The same for the same ids, in any order. */
export function keyOfIds(ids: Iterable<string>): string {
  return [...ids].sort().join();
}

export function areSameIds(some: Iterable<string>, others: Iterable<string>): boolean {
  return keyOfIds(some) === keyOfIds(others);
}
