import type { Sql } from '../ports/database';
import { putPreference, readPreference, type Preference } from '../preferences';
import { scalar } from '../sql';
import type { Store } from '../store';

export const LAST_EXPORT: Preference<number | null> = {
  table: 'device_state',
  key: 'lastExport',
  initial: null,
};

/** When a backup was made that is not known to have been kept. */
export const UNCONFIRMED_EXPORT: Preference<number | null> = {
  table: 'device_state',
  key: 'unconfirmedExport',
  initial: null,
};

/** The last export, restore or dismissal: the reminder counts changes from then on. */
export const REMIND_SINCE: Preference<number> = {
  table: 'device_state',
  key: 'remindSince',
  initial: 0,
};

export const CHANGES_BEFORE_REMINDER = 20;

/** Counts edited items, and new items, outfits, day photos, collections and wishes, but no samples. */
export async function isReminderDue(db: Sql): Promise<boolean> {
  const since = await readPreference(db, REMIND_SINCE);
  const changes = await scalar<number>(
    db,
    `SELECT count(*) FROM (
       SELECT 1 FROM items WHERE updated_at > ? AND NOT is_sample
       UNION ALL
       SELECT 1 FROM outfits WHERE created_at > ? AND EXISTS (
         SELECT 1 FROM outfit_items JOIN items ON items.id = item_id
         WHERE outfit_id = outfits.id AND NOT is_sample)
       UNION ALL SELECT 1 FROM day_photos WHERE created_at > ?
       UNION ALL SELECT 1 FROM collections WHERE created_at > ? AND NOT is_sample
       UNION ALL SELECT 1 FROM wishes WHERE created_at > ? AND NOT is_sample
       LIMIT ${CHANGES_BEFORE_REMINDER})`,
    [since, since, since, since, since],
  );
  return changes === CHANGES_BEFORE_REMINDER;
}

export function dismissReminder(store: Store): Promise<void> {
  return store.write((tx) => putPreference(tx, REMIND_SINCE, tx.now), { touches: ['settings'] });
}

/** The latest backup is known to be kept. It covers nothing that changed since it was made. */
export function recordExport(store: Store): Promise<void> {
  return store.write(
    async (tx) => {
      const madeAt = (await readPreference(tx, UNCONFIRMED_EXPORT)) ?? tx.now;
      await putPreference(tx, UNCONFIRMED_EXPORT, null);
      await putPreference(tx, LAST_EXPORT, madeAt);
      await putPreference(tx, REMIND_SINCE, madeAt);
    },
    { touches: ['settings'] },
  );
}
