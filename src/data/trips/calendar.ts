import type { Day } from '@/domain/day';
import { isAtHand } from '@/domain/item/availability';
import { isActive } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { areSameIds } from '@/domain/lists';
import type { Plan } from '@/domain/outfit/plan';
import { slotsOf } from '@/domain/trip/trip';

import { withItems } from '../items/reads';
import { readOutfit } from '../outfits/reads';
import { putPlans } from '../plans/commands';
import { writePlanEntry, type PlanChange } from '../plans/planEntry';
import { readPlans } from '../plans/reads';
import type { Sql } from '../ports/database';
import { list, LIST, scalar } from '../sql';
import type { Store, Transaction } from '../store';
import { readTripDetails } from './reads';

/** One of a trip's outfits as a plan, and what the calendar has on its day. */
export interface TripDay extends Plan {
  calendarHas: 'nothing' | 'this' | 'another';
}

async function readName(db: Sql, id: string): Promise<string> {
  return (await scalar<string>(db, 'SELECT name FROM collections WHERE id = ?', [id])) ?? '';
}

/** The days of a trip that can still be planned. */
export async function readTripDays(db: Sql, id: string, today: Day): Promise<TripDay[]> {
  const { trip, outfits } = await readTripDetails(db, id);
  if (!trip?.startsOn) return [];
  const name = await readName(db, id);
  const isTodayOpen = trip.startsOn <= today && (await readOutfit(db, today)) === null;
  const plans = await readPlans(db, trip.startsOn);
  const ahead = slotsOf(trip).flatMap(({ key, date }) =>
    date !== null && (date > today || (date === today && isTodayOpen))
      ? { date, itemIds: [...(outfits[key] ?? [])] }
      : [],
  );
  return (await withItems(db, ahead)).flatMap(({ date, items }): TripDay[] => {
    const itemIds = idsOf(items.filter(date === today ? isAtHand : isActive));
    if (itemIds.length === 0) return [];
    const plan = plans.find((one) => one.date === date);
    const calendarHas = !plan ? 'nothing' : areSameIds(plan.itemIds, itemIds) ? 'this' : 'another';
    return [{ date, note: plan?.note || name, itemIds, calendarHas }];
  });
}

/** Puts a trip's days on the calendar. Gives what it changed, for `undoPlanChanges`. */
export function planTrip(
  store: Store,
  id: string,
  otherPlans: 'keep' | 'replace',
): Promise<PlanChange[]> {
  return store.write(async (tx) => {
    const days = await readTripDays(tx, id, tx.today.day);
    const isOpen = ({ calendarHas }: TripDay): boolean =>
      calendarHas === 'nothing' || (calendarHas === 'another' && otherPlans === 'replace');
    return putPlans(tx, days.filter(isOpen));
  });
}

/** A trip's plans follow a change to it, except on days that the user has replanned or cleared. */
export async function withPlansFollowing(
  tx: Transaction,
  id: string,
  change: () => Promise<void>,
): Promise<void> {
  const before = await readTripDays(tx, id, tx.today.day);
  await change();
  const own = before.filter(({ calendarHas }) => calendarHas === 'this');
  if (own.length === 0) return;

  const after = await readTripDays(tx, id, tx.today.day);
  const has = (days: readonly TripDay[], date: Day): boolean =>
    days.some((day) => day.date === date);
  const name = await readName(tx, id);
  // A day that the trip leaves keeps its plan if the user wrote a note on it.
  for (const { date, note } of own) {
    if (!has(after, date) && note === name) await writePlanEntry(tx, date, null);
  }
  const follows = ({ date, calendarHas }: TripDay): boolean =>
    has(own, date) ? calendarHas === 'another' : calendarHas === 'nothing' && !has(before, date);
  await putPlans(tx, after.filter(follows));
}

/** Call it before the list is renamed. Its plans carry its name as their note. */
export async function renamePlans(tx: Transaction, id: string, name: string): Promise<void> {
  const days = await readTripDays(tx, id, tx.today.day);
  await tx.run(`UPDATE plans SET note = ? WHERE note = ? AND date IN ${LIST}`, [
    name,
    await readName(tx, id),
    list(days.map(({ date }) => date)),
  ]);
}
