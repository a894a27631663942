import { addDays, type Day } from '@/domain/day';
import type { PlannedOutfit } from '@/domain/outfit/plan';

import type { Sql } from '../ports/database';
import { putPreference, readPreference, type Preference } from '../preferences';
import type { Store } from '../store';
import { readPlannedOutfits } from './reads';

/** The last day on which missed plans were asked about, and how far back that question went. */
const ASKED: Preference<{ on: Day; from: Day }> = {
  table: 'device_state',
  key: 'missed-plans-asked',
  initial: { on: '', from: '' },
};

async function firstUnaskedDay(db: Sql, today: Day): Promise<Day> {
  const { on, from } = await readPreference(db, ASKED);
  return on < today ? on : from;
}

/** Plans whose day passed with no outfit, and that no earlier day has asked about. Oldest first. */
export async function readMissedPlans(db: Sql, from: Day, today: Day): Promise<PlannedOutfit[]> {
  const unasked = await firstUnaskedDay(db, today);
  return readPlannedOutfits(db, unasked > from ? unasked : from, addDays(today, -1));
}

/** The question stays for the rest of today. After that the plans wait in the calendar. */
export function recordMissedPlansAsked(store: Store): Promise<void> {
  return store.write(
    async (tx) => {
      const on = tx.today.day;
      await putPreference(tx, ASKED, { on, from: await firstUnaskedDay(tx, on) });
    },
    { touches: [] },
  );
}
