import type { Sql } from './ports/database';
import { selectJson } from './sql';
import type { Store } from './store';

/** One stored value. `settings` travel in a backup; `device_state` stays on this device. */
export interface Preference<T> {
  table: 'settings' | 'device_state';
  key: string;
  initial: T;
}

export const ONBOARDED: Preference<boolean> = {
  table: 'device_state',
  key: 'onboarded',
  initial: false,
};

/** The currency of new items. Null follows the device. */
export const CURRENCY: Preference<string | null> = {
  table: 'settings',
  key: 'currency',
  initial: null,
};

/** Whether new photos are cut out by themselves. */
export const AUTOMATIC_CUT_OUTS: Preference<boolean> = {
  table: 'settings',
  key: 'automatic-cut-outs',
  initial: true,
};

export async function readPreference<T>(
  db: Sql,
  { table, key, initial }: Preference<T>,
): Promise<T> {
  const stored = await selectJson<T | null>(db, `SELECT value FROM ${table} WHERE key = ?`, [key]);
  return stored ?? initial;
}

export async function putPreference<T>(
  tx: Sql,
  { table, key }: Preference<T>,
  value: T,
): Promise<void> {
  await tx.run(`INSERT OR REPLACE INTO ${table} VALUES (?, ?)`, [key, JSON.stringify(value)]);
}

export function setPreference<T>(store: Store, preference: Preference<T>, value: T): Promise<void> {
  return store.write((tx) => putPreference(tx, preference, value), { touches: ['settings'] });
}
