import type { Outfit } from '@/domain/outfit/outfit';
import type { Plan } from '@/domain/outfit/plan';

import { putPlans } from '../plans/commands';
import type { PlanChange } from '../plans/planEntry';
import { putPreference, type Preference } from '../preferences';
import type { Store } from '../store';
import { putOutfit, type WhenTaken } from './commands';
import type { DayChange } from './dayEntry';

/** What is picked and typed in the Log, with the day that it was begun for. */
export const LOG_DRAFT: Preference<Outfit | null> = {
  table: 'device_state',
  key: 'log-draft',
  initial: null,
};

/** No read follows the draft, so a pick refreshes nothing. */
export function keepLogDraft(store: Store, draft: Outfit | null): Promise<void> {
  return store.write((tx) => putPreference(tx, LOG_DRAFT, draft), { touches: [] });
}

/** The draft goes in the same commit, so a restart never offers a saved outfit again. */
export function logDraft(store: Store, outfit: Outfit, whenTaken: WhenTaken): Promise<DayChange[]> {
  return store.write(async (tx) => {
    await putPreference(tx, LOG_DRAFT, null);
    return putOutfit(tx, outfit, whenTaken);
  });
}

/** Like `logDraft`, for a day still to come. */
export function planDraft(store: Store, plan: Plan): Promise<PlanChange[]> {
  return store.write(async (tx) => {
    await putPreference(tx, LOG_DRAFT, null);
    return putPlans(tx, [plan]);
  });
}
