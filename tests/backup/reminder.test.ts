import {
  CHANGES_BEFORE_REMINDER,
  dismissReminder,
  isReminderDue,
  LAST_EXPORT,
  recordExport,
  UNCONFIRMED_EXPORT,
} from '@/data/backup/reminder';
import { createLook } from '@/data/collections/looks';
import { setDayPhoto } from '@/data/days/photos';
import { setFavorite } from '@/data/items/commands';
import { logOutfit } from '@/data/outfits/commands';
import { ONBOARDED, readPreference, setPreference } from '@/data/preferences';
import { addSamples } from '@/data/samples/commands';
import type { Store } from '@/data/store';
import { addWish } from '@/data/wishes/commands';

import { anItem } from '../../scripts/harness/items';
import { exportBytes, restoreBytes } from '../support/backups';
import { addItem, fakePhoto, NOW, testStore, TODAY } from '../support/testStore';

async function addItems(store: Store, count: number): Promise<string[]> {
  return Promise.all(Array.from({ length: count }, () => addItem(store)));
}

test('items and outfits count toward the reminder, and samples do not', async () => {
  const { store } = await testStore();
  await addSamples(store, 'USD', async (key) => fakePhoto(key));
  const itemIds = await addItems(store, CHANGES_BEFORE_REMINDER - 1);
  expect(await store.read(isReminderDue)).toBe(false);
  await logOutfit(store, { date: TODAY, note: '', itemIds }, 'replace');
  expect(await store.read(isReminderDue)).toBe(true);
});

test.each<[string, (store: Store, itemIds: string[]) => Promise<unknown>]>([
  ['a day’s photo', (store) => setDayPhoto(store, TODAY, fakePhoto())],
  ['a look', (store, itemIds) => createLook(store, { itemIds, arrangement: {} })],
  ['a wish', (store) => addWish(store, 'wish', anItem(), fakePhoto())],
])('%s counts too', async (_, add) => {
  const { store } = await testStore();
  await add(store, await addItems(store, CHANGES_BEFORE_REMINDER - 1));
  expect(await store.read(isReminderDue)).toBe(true);
});

test.each([
  ['an export', recordExport, NOW],
  ['a dismissal', dismissReminder, null],
  ['a restore', async (store: Store) => restoreBytes(store, await exportBytes(store)), null],
])('%s quiets it until as much has changed again', async (_, quiet, lastExport) => {
  const { store, world } = await testStore();
  const ids = await addItems(store, CHANGES_BEFORE_REMINDER);
  await quiet(store);
  expect(await store.read(isReminderDue)).toBe(false);
  expect(await store.read((db) => readPreference(db, LAST_EXPORT))).toBe(lastExport);

  world.now += 1000;
  await setFavorite(store, ids, true);
  expect(await store.read(isReminderDue)).toBe(true);
});

test('a restore forgets the last export and the drafts of the wardrobe that it replaces', async () => {
  const { store } = await testStore();
  const draft = { table: 'device_state', key: 'a-draft', initial: '' } as const;
  await setPreference<string>(store, draft, 'Half a note');
  await recordExport(store);
  await restoreBytes(store, await exportBytes((await testStore()).store));
  expect(await store.read((db) => readPreference(db, LAST_EXPORT))).toBeNull();
  expect(await store.read((db) => readPreference(db, draft))).toBe('');
  expect(await store.read((db) => readPreference(db, ONBOARDED))).toBe(true);
});

test('an export that is confirmed late covers only what it holds', async () => {
  const { store, world } = await testStore();
  await setPreference(store, UNCONFIRMED_EXPORT, NOW);
  world.now += 1000;
  await addItems(store, CHANGES_BEFORE_REMINDER);
  await recordExport(store);
  expect(await store.read((db) => readPreference(db, LAST_EXPORT))).toBe(NOW);
  expect(await store.read((db) => readPreference(db, UNCONFIRMED_EXPORT))).toBeNull();
  expect(await store.read(isReminderDue)).toBe(true);
});
