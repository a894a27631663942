type Answers<Key, Value> = Pick<Map<Key, Value>, 'has' | 'get'> & {
  set(key: Key, value: Value): unknown;
};

/** The same function, which works each answer out once and keeps it for as long as it lives. */
export function remembered<Key, Value>(
  compute: (key: Key) => Value,
  known: Answers<Key, Value> = new Map<Key, Value>(),
): (key: Key) => Value {
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as Value;
  };
}

/** Like `remembered`, but an answer goes once nothing else holds its key. */
export function rememberedWhileHeld<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return remembered(compute, new WeakMap<Key, Value>());
}
