import type { Day } from '@/domain/day';
import { InvalidInput, UserError } from '@/domain/errors';
import { checkOutfit } from '@/domain/outfit/input';
import type { Plan } from '@/domain/outfit/plan';

import { requireWearable } from '../outfits/wearable';
import type { Store, Transaction } from '../store';
import { readPlanEntry, writePlanEntry, type PlanChange, type PlanEntry } from './planEntry';

/** Each plan takes the place of the one that its day had. */
export async function putPlans(tx: Transaction, plans: readonly Plan[]): Promise<PlanChange[]> {
  const checked = plans.map(checkOutfit);
  if (checked.some(({ date }) => date < tx.today.day)) {
    throw new InvalidInput({ date: { code: 'plan-in-past' } });
  }
  await requireWearable(tx, [...new Set(checked.flatMap(({ itemIds }) => itemIds))]);
  const changes: PlanChange[] = [];
  for (const { date, note, itemIds } of checked) {
    changes.push(await writePlanEntry(tx, date, { note, itemIds, isSample: false }));
  }
  return changes;
}

// Each command gives what it changed, for `undoPlanChanges`.

export function savePlans(store: Store, plans: readonly Plan[]): Promise<PlanChange[]> {
  return store.write((tx) => putPlans(tx, plans));
}

export function deletePlans(store: Store, days: readonly Day[]): Promise<PlanChange[]> {
  return store.write(async (tx) => {
    const changes: PlanChange[] = [];
    for (const day of days) changes.push(await writePlanEntry(tx, day, null));
    return changes;
  });
}

const contentOf = (entry: PlanEntry | null): string =>
  JSON.stringify(entry && [entry.note, [...new Set(entry.itemIds)].sort()]);

export async function revertPlans(tx: Transaction, changes: readonly PlanChange[]): Promise<void> {
  for (const { date, before, after } of [...changes].reverse()) {
    if (contentOf(await readPlanEntry(tx, date)) !== contentOf(after)) {
      throw new UserError({ code: 'day-changed' });
    }
    await writePlanEntry(tx, date, before);
  }
}

/** Puts the plans back as they were, unless something else has changed them since. */
export function undoPlanChanges(store: Store, changes: readonly PlanChange[]): Promise<void> {
  return store.write((tx) => revertPlans(tx, changes));
}
