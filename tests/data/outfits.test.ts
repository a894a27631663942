import { deleteItems } from '@/data/items/commands';
import { readLiveCatalog } from '@/data/items/liveCatalog';
import { readItem } from '@/data/items/reads';
import { archiveItems } from '@/data/items/standing';
import {
  DayTaken,
  deleteOutfit,
  logOutfit,
  moveOutfit,
  undoDayChanges,
  type WhenTaken,
} from '@/data/outfits/commands';
import { readOutfits, readOutfitsBefore } from '@/data/outfits/reads';
import { LimitError } from '@/domain/billing/limits';
import { addDays, MS_PER_DAY } from '@/domain/day';

import { failureOf, refusedFields } from '../support/failures';
import { addItem, testStore, TODAY } from '../support/testStore';

const YESTERDAY = addDays(TODAY, -1);

async function threeItems(start?: Parameters<typeof testStore>[0]) {
  const { store, world } = await testStore(start);
  const [a, b, c] = [
    await addItem(store),
    await addItem(store, { name: 'B' }),
    await addItem(store),
  ];
  return {
    ...{ store, world, a, b, c },
    log: (date: string, itemIds: string[], whenTaken: WhenTaken = 'ask', note = '') =>
      logOutfit(store, { date, note, itemIds }, whenTaken),
    outfits: async () =>
      (await store.read(readOutfits)).map(({ date, itemIds, note }) => outfit(date, itemIds, note)),
    wears: async (id: string) => (await store.read((db) => readItem(db, id)))?.wearCount,
  };
}

const outfit = (date: string, itemIds: string[], note = '') => ({
  date,
  note,
  itemIds: new Set(itemIds),
});

test('acceptance check 4: logging two of three items gives those two a wear', async () => {
  const { log, wears, a, b, c } = await threeItems();
  await log(TODAY, [a, b, a]);
  expect([await wears(a), await wears(b), await wears(c)]).toEqual([1, 1, 0]);
});

test('acceptance check 5: a logged day asks, and replacing leaves one outfit', async () => {
  const { log, outfits, a, b } = await threeItems();
  await log(TODAY, [a], 'ask', 'first');
  await expect(log(TODAY, [b])).rejects.toThrow(DayTaken);
  expect(await outfits()).toEqual([outfit(TODAY, [a], 'first')]);
  await log(TODAY, [b], 'replace');
  expect(await outfits()).toEqual([outfit(TODAY, [b])]);
});

test('acceptance check 12: deleting an item removes only the outfit it leaves empty', async () => {
  const { store, log, outfits, a, b } = await threeItems();
  await log(YESTERDAY, [a]);
  await log(TODAY, [a, b]);
  await deleteItems(store, [a]);
  expect(await outfits()).toEqual([outfit(TODAY, [b])]);
});

test('adding to a day joins items and notes, and counts each item once', async () => {
  const { log, outfits, wears, a, b, c } = await threeItems();
  await log(TODAY, [a, b], 'ask', 'Office');
  await log(TODAY, [b, c], 'add', ' Dinner ');
  expect(await outfits()).toEqual([outfit(TODAY, [a, b, c], 'Office · Dinner')]);
  expect(await wears(b)).toBe(1);
});

test('notes too long to join are refused by name, and the day is unchanged', async () => {
  const { log, outfits, a, b } = await threeItems();
  await log(TODAY, [a], 'ask', 'x'.repeat(150));
  expect(await refusedFields(log(TODAY, [b], 'add', 'y'.repeat(60)))).toEqual({
    note: expect.stringContaining('Together'),
  });
  expect(await outfits()).toEqual([outfit(TODAY, [a], 'x'.repeat(150))]);
});

test('bad outfits are refused with the cause', async () => {
  const { store, log, outfits, a, b, c } = await threeItems();
  await archiveItems(store, [b], 'sold');
  await deleteItems(store, [c]);
  expect(await failureOf(log(TODAY, []))).toMatch('at least one item');
  expect(await failureOf(log(addDays(TODAY, 1), [a]))).toMatch('future');
  expect(await failureOf(log('2026-02-30', [a]))).toMatch('not a date');
  expect(await failureOf(log(TODAY, [a], 'ask', 'x'.repeat(201)))).toMatch('at most 200');
  expect(await failureOf(log(TODAY, [a, b]))).toMatch('B is no longer in your wardrobe');
  expect(await failureOf(log(TODAY, [a, c]))).toMatch('deleted');
  expect(await outfits()).toEqual([]);
  await log(TODAY, [a], 'ask', '👗'.repeat(200));
  expect(await outfits()).toHaveLength(1);
});

test('archived in history: editing the note keeps the archived item, with one wear', async () => {
  const { store, log, outfits, wears, a, b } = await threeItems();
  await log(TODAY, [a, b]);
  await archiveItems(store, [b], 'donated');
  await log(TODAY, [a, b], 'replace', 'Rain');
  expect(await outfits()).toEqual([outfit(TODAY, [a, b], 'Rain')]);
  expect(await wears(b)).toBe(1);
});

test('an outfit moves with its note and archived items, and asks about a taken day', async () => {
  const { store, log, outfits, a, b, c } = await threeItems();
  const earlier = addDays(TODAY, -5);
  await log(TODAY, [a, b], 'ask', 'Party');
  await log(earlier, [c]);
  await archiveItems(store, [b], 'sold');
  await moveOutfit(store, TODAY, YESTERDAY, 'ask');
  await expect(moveOutfit(store, YESTERDAY, earlier, 'ask')).rejects.toThrow(DayTaken);
  expect(await failureOf(moveOutfit(store, YESTERDAY, addDays(TODAY, 1), 'ask'))).toMatch('future');
  expect(await outfits()).toEqual([outfit(earlier, [c]), outfit(YESTERDAY, [a, b], 'Party')]);
  await moveOutfit(store, YESTERDAY, earlier, 'add');
  expect(await outfits()).toEqual([outfit(earlier, [a, b, c], 'Party')]);
});

test('the free plan writes to today and the 29 days before, and loses nothing older', async () => {
  const { store, world, log, outfits, a } = await threeItems();
  const [lastOpen, locked] = [addDays(TODAY, -29), addDays(TODAY, -30)];
  await log(locked, [a]);
  world.isPremium = false;
  await log(lastOpen, [a]);
  await expect(log(locked, [a], 'ask')).rejects.toThrow(LimitError);
  await expect(deleteOutfit(store, locked)).rejects.toThrow(LimitError);
  await expect(moveOutfit(store, locked, TODAY, 'ask')).rejects.toThrow(LimitError);
  await expect(moveOutfit(store, lastOpen, addDays(locked, -1), 'ask')).rejects.toThrow(LimitError);
  expect(await outfits()).toEqual([outfit(locked, [a]), outfit(lastOpen, [a])]);
});

test('evening: at 20:25 in New York, the day in London is still in the future', async () => {
  const now = Date.parse('2026-06-16T00:25:00Z');
  const { log, outfits, a } = await threeItems({ now, timeZone: 'America/New_York' });
  expect(await failureOf(log('2026-06-16', [a]))).toMatch('future');
  await log('2026-06-15', [a]);
  expect(await outfits()).toEqual([outfit('2026-06-15', [a])]);
});

test('an outfit that travel put in the future can be edited and deleted', async () => {
  const { store, world, log, outfits, a, b } = await threeItems({ timeZone: 'Pacific/Auckland' });
  await log('2026-06-16', [a]);
  world.timeZone = 'America/Los_Angeles';
  await log('2026-06-16', [b], 'replace');
  expect(await outfits()).toEqual([outfit('2026-06-16', [b])]);
  await deleteOutfit(store, '2026-06-16');
  expect(await outfits()).toEqual([]);
});

test('the outfits before a day come newest first, up to a count', async () => {
  const { store, log, a } = await threeItems();
  for (const daysAgo of [3, 0, 9, 1]) await log(addDays(TODAY, -daysAgo), [a]);
  const earlier = await store.read((db) => readOutfitsBefore(db, TODAY, 2));
  expect(earlier.map(({ date }) => date)).toEqual([YESTERDAY, addDays(TODAY, -3)]);
});

test('undo puts back both days of a move, without an item deleted since', async () => {
  const { store, a, b, c, log, outfits } = await threeItems();
  await log(YESTERDAY, [a], 'ask', 'Park');
  await log(TODAY, [b, c], 'ask', 'Work');
  const changes = await moveOutfit(store, YESTERDAY, TODAY, 'replace');
  await deleteItems(store, [c]);
  await undoDayChanges(store, changes);
  expect(await outfits()).toEqual([outfit(YESTERDAY, [a], 'Park'), outfit(TODAY, [b], 'Work')]);
});

test('undo leaves a day that has changed since', async () => {
  const { store, a, b, log, outfits } = await threeItems();
  const changes = await log(TODAY, [a]);
  await log(TODAY, [b], 'add');
  expect(await failureOf(undoDayChanges(store, changes))).toMatch('has changed since');
  expect(await outfits()).toEqual([outfit(TODAY, [a, b])]);
});

test('a wear that travel put in the future is not the last one until its day', async () => {
  const { store, world, a, log } = await threeItems();
  const lastWorn = async () =>
    (await store.read(readLiveCatalog)).find(({ id }) => id === a)?.lastWorn;
  await log(TODAY, [a]);
  expect(await lastWorn()).toBe(TODAY);
  world.now -= MS_PER_DAY;
  expect(await lastWorn()).toBeNull();
  await log(YESTERDAY, [a]);
  expect(await lastWorn()).toBe(YESTERDAY);
  world.now += MS_PER_DAY;
  expect(await lastWorn()).toBe(TODAY);
});
