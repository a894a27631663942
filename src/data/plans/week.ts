import { addDays, type Day } from '@/domain/day';
import { idsOf } from '@/domain/item/lookup';
import type { Weather } from '@/domain/suggestions/climate';
import { proposeDays } from '@/domain/suggestions/days';
import { learnHabits } from '@/domain/suggestions/habits';
import { REMEMBERED_OUTFITS } from '@/domain/suggestions/history';

import { readDays } from '../days/reads';
import { readLiveCatalog } from '../items/liveCatalog';
import { readOutfitsBefore } from '../outfits/reads';
import type { Store } from '../store';
import { putPlans } from './commands';
import type { PlanChange } from './planEntry';

export interface FilledWeek {
  changes: PlanChange[];
  /** Days that stay empty because the clothes ran out. */
  unfilled: number;
}

/** Plans whichever of seven days have no outfit or plan, with no top twice in those seven. */
export async function fillWeek(store: Store, first: Day, weather?: Weather): Promise<FilledWeek> {
  const catalog = await store.read(readLiveCatalog);
  return store.write(async (tx) => {
    const week = Array.from({ length: 7 }, (_, index) => addDays(first, index));
    const days = await readDays(tx, first, addDays(first, 6));
    const open = week
      .filter((date) => !days[date]?.outfit && !days[date]?.plan)
      .map((date) => ({ date }));
    const settled = Object.values(days).flatMap(({ outfit, plan }) => [
      outfit?.items ?? [],
      plan?.items ?? [],
    ]);
    const history = await readOutfitsBefore(tx, first, REMEMBERED_OUTFITS);
    const habits = learnHabits(catalog, history, first, tx.today.timeZone);
    const outfits = proposeDays(habits, open, { weather, settled });
    const plans = open
      .map(({ date }, index) => ({ date, note: '', itemIds: idsOf(outfits[index] ?? []) }))
      .filter(({ itemIds }) => itemIds.length > 0);
    return { changes: await putPlans(tx, plans), unfilled: open.length - plans.length };
  });
}
