import type { Day } from '@/domain/day';
import { isWorn } from '@/domain/outfit/plan';

import { readItems } from '../items/reads';
import type { Transaction } from '../store';
import { readPlanEntry, writePlanEntry, type PlanChange, type PlanEntry } from './planEntry';

interface Settlement {
  change?: PlanChange;
  /** The plan, if it is what was worn. */
  worn?: PlanEntry;
}

/** An outfit ends its day's plan. Today's stays until it is worn, as it may be for the evening. */
export async function settlePlan(
  tx: Transaction,
  date: Day,
  wornIds: string[],
): Promise<Settlement> {
  const plan = await readPlanEntry(tx, date);
  if (plan === null) return {};
  const worn = isWorn(await readItems(tx, plan.itemIds), wornIds) ? plan : undefined;
  return worn || date < tx.today.day ? { change: await writePlanEntry(tx, date, null), worn } : {};
}
