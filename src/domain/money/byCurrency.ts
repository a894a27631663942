import { bucketsOf } from '../lists';

/** The entries of each currency, the one with the most first. */
export function byCurrency<T extends { currency: string }>(entries: readonly T[]): [string, T[]][] {
  return [...bucketsOf(entries, ({ currency }) => currency)].sort(
    ([a, ofA], [b, ofB]) => ofB.length - ofA.length || (a < b ? -1 : 1),
  );
}
