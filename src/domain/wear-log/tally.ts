import type { Day } from '../day';
import { FIELDS } from '../item/fields';

/** `total`, `initial` for the wears before a log began, a year (`2025`) or a month (`2025-03`). */
export type Period = string;

/** A sheet's count of a garment's wears in a period, which ends with `until` at the latest. */
export interface Count {
  count: number;
  until: Day;
}

export type Counts = Readonly<Record<Period, Count>>;
/** `undated` is how many of a count's wears the log does not hold. */
export type StatedWears = Readonly<Record<Period, Count & { undated: number }>>;

/** All that is known of one garment's wears. */
export interface Tally {
  earlierWears: number;
  stated: StatedWears;
  /** The days on which it is logged, or will be once it is saved. */
  days: readonly Day[];
}

export const NO_WEARS: Tally = { earlierWears: 0, stated: {}, days: [] };

/** A year or a month sorts before each of its days. */
const startOf = (period: Period): string => (/^\d/.test(period) ? period : '');

function countIn(days: readonly Day[], period: Period, until: Day): number {
  const start = startOf(period);
  return days.filter((day) => day >= start && day <= until).length;
}

/** The fewest undated wears that make every count true: periods add up unless they overlap. */
function undatedWears(stated: StatedWears): number {
  const sums: { until: Day; most: number }[] = [];
  const byEnd = Object.entries(stated).sort(([, a], [, b]) => (a.until < b.until ? -1 : 1));
  for (const [period, { until, undated }] of byEnd) {
    const start = startOf(period);
    const before = sums.findLast((sum) => sum.until < start)?.most ?? 0;
    sums.push({ until, most: Math.max(sums.at(-1)?.most ?? 0, before + undated) });
  }
  return Math.min(sums.at(-1)?.most ?? 0, FIELDS.earlierWears.most);
}

/** Takes in a sheet's counts. One that was stated before is the same count, however late it comes. */
export function withCounts(tally: Tally, counts: Counts): Tally {
  const changed = Object.entries(counts).filter(
    ([period, { count }]) => tally.stated[period]?.count !== count,
  );
  if (changed.length === 0) return tally;
  const stated = { ...tally.stated };
  for (const [period, { count, until }] of changed) {
    const undated = Math.max(0, count - countIn(tally.days, period, until));
    stated[period] = { count, until, undated };
  }
  // Months and years say nothing against a higher number that the user typed.
  const keepsTyped =
    changed.every(([period]) => startOf(period) !== '') &&
    tally.earlierWears > undatedWears(tally.stated);
  const earlierWears = Math.max(undatedWears(stated), keepsTyped ? tally.earlierWears : 0);
  return { ...tally, stated, earlierWears };
}

/** Takes in a closet's wear count, which holds every wear up to today. */
export function withTotal(tally: Tally, count: number, today: Day): Tally {
  return withCounts(tally, { total: { count, until: today } });
}

/** Takes in a log's new days. Each that a count holds already stops being an earlier wear. */
export function withDays(tally: Tally, added: readonly Day[]): Tally {
  const days = [...tally.days, ...added];
  const stated = { ...tally.stated };
  for (const [period, { count, until, undated }] of Object.entries(stated)) {
    // A day that was deleted and comes back has been taken off once already.
    const least = Math.min(undated, count - countIn(days, period, until));
    const left = Math.max(0, least, undated - countIn(added, period, until));
    stated[period] = { count, until, undated: left };
  }
  const dated = undatedWears(tally.stated) - undatedWears(stated);
  return { days, stated, earlierWears: Math.max(0, tally.earlierWears - dated) };
}
