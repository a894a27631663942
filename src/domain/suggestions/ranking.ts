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

/** Works out each answer once. */
export function remembered<Key, Value>(answer: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = answer(key)));
    return value;
  };
}
