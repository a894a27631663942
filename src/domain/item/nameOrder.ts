export type Compare = (a: string, b: string) => number;

/** Where `name` belongs in `sorted`. It looks at `likely` first. */
function placeIn(
  sorted: readonly string[],
  name: string,
  likely: number,
  compare: Compare,
): number {
  const isAfter = (at: number): boolean => compare(sorted[at] ?? '', name) <= 0;
  let [low, high] = [0, sorted.length];
  if (likely > 0 && !isAfter(likely - 1)) high = likely - 1;
  else if (likely < high && isAfter(likely)) low = likely + 1;
  else return likely;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isAfter(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Each name once, in the order of `compare`. On a phone every comparison is a call into the system,
 * so the engine's plain sort goes first, and `compare` mostly has to confirm it.
 */
export function orderNames(names: Iterable<string>, compare: Compare): string[] {
  const byKey = new Map<string, string>();
  for (const name of names) byKey.set(`${name.toLowerCase()}\0${name}`, name);
  const sorted: string[] = [];
  let next = 0;
  for (const key of [...byKey.keys()].sort()) {
    const name = byKey.get(key) ?? '';
    const place = placeIn(sorted, name, next, compare);
    sorted.splice(place, 0, name);
    next = place + 1;
  }
  return sorted;
}
