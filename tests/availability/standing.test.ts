import fc from 'fast-check';

import { setAvailability } from '@/data/items/availability';
import { deleteItems, saveItem } from '@/data/items/commands';
import { readCatalog, readItem } from '@/data/items/reads';
import {
  archiveItems,
  restoreStandings,
  returnToWardrobe,
  setSalePrices,
} from '@/data/items/standing';
import { logOutfit } from '@/data/outfits/commands';
import { MS_PER_DAY } from '@/domain/day';
import { InvalidInput, UserError } from '@/domain/errors';
import { absencesIn, isAtHand } from '@/domain/item/availability';
import { ARCHIVE_REASONS, AVAILABILITIES } from '@/domain/item/choices';
import { filterItems } from '@/domain/item/filters';
import { netCostPerWear } from '@/domain/item/sale';
import { storagePlaces } from '@/domain/storage/places';

import { itemInput } from '../../scripts/harness/items';
import { exportBytes, restoreBytes } from '../support/backups';
import { addItem, testStore, TODAY } from '../support/testStore';

async function withItem() {
  const { store, world } = await testStore();
  const id = await addItem(store);
  const soldFor = (cents: number, currency = 'USD') => new Map([[id, { cents, currency }]]);
  return { store, world, id, soldFor, read: () => store.read((db) => readItem(db, id)) };
}

test('an item that is away can be logged and edited, and stays away', async () => {
  const { store, id, read } = await withItem();
  await setAvailability(store, [id], 'wash');
  await logOutfit(store, { date: TODAY, note: '', itemIds: [id] }, 'ask');
  await saveItem(store, id, itemInput({ name: 'Tee' }), null);
  expect(await read()).toMatchObject({ availability: 'wash', status: 'active', wearCount: 1 });
});

test('moving to another place keeps the day, and the place is remembered for next year', async () => {
  const { store, world, id, read } = await withItem();
  await setAvailability(store, [id], 'stored', 'Cellar');
  world.now += MS_PER_DAY;
  await setAvailability(store, [id], 'stored', ' Attic ');
  expect(await read()).toMatchObject({ storedIn: 'Attic', awaySince: TODAY });
  await setAvailability(store, [id], 'at-hand');
  expect(await read()).toMatchObject({ storedIn: 'Attic', awaySince: null, place: '' });
});

test('Undo brings back the sale of a returned item, and then its place on the pile', async () => {
  const { store, id, read, soldFor } = await withItem();
  await setAvailability(store, [id], 'to-sell');
  const onPile = await read();
  const beforeSale = await archiveItems(store, [id], 'sold', soldFor(1500));
  const sold = await read();
  const beforeReturn = await returnToWardrobe(store, [id]);
  expect(await read()).toMatchObject({ sale: null, availability: 'at-hand' });
  await restoreStandings(store, beforeReturn);
  expect(await read()).toEqual({ ...sold, sale: { cents: 1500, currency: 'USD' } });
  await restoreStandings(store, beforeSale);
  expect(await read()).toEqual(onPile);
});

test('bad input changes nothing', async () => {
  const { store, id, read, soldFor } = await withItem();
  const before = await read();
  for (const sales of [soldFor(-1), soldFor(0.5), soldFor(100, 'dollars')]) {
    await expect(archiveItems(store, [id], 'sold', sales)).rejects.toThrow(InvalidInput);
  }
  await expect(setAvailability(store, [id], 'stored', 'x'.repeat(41))).rejects.toThrow(
    InvalidInput,
  );
  await setSalePrices(store, soldFor(100));
  expect(await read()).toEqual(before);
  await deleteItems(store, [id]);
  await expect(setAvailability(store, [id], 'wash')).rejects.toThrow(UserError);
});

const currency = fc.constantFrom('USD', 'EUR', 'JPY');
const cents = fc.oneof(fc.nat(3), fc.nat(50_000));
const garment = fc.record({
  priceCents: fc.option(cents),
  currency,
  earlierWears: fc.oneof(fc.constant(0), fc.nat(60)),
  isWorn: fc.boolean(),
  availability: fc.constantFrom(...AVAILABILITIES),
  storedIn: fc.constantFrom('', 'Attic', 'ATTIC', 'Box'),
  place: fc.constantFrom('', 'attic', 'Hall'),
  reason: fc.constantFrom(null, null, null, 'sold' as const, ...ARCHIVE_REASONS),
  sale: fc.option(fc.record({ cents, currency })),
});

test('after a backup, net costs and counts agree with a naive reference', async () => {
  const wardrobes = fc.array(garment, { minLength: 10, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(wardrobes, async (garments) => {
      const { store } = await testStore();
      for (const [
        index,
        { isWorn, availability, storedIn, reason, sale, ...fields },
      ] of garments.entries()) {
        const id = await addItem(store, { ...fields, name: String(index) });
        if (isWorn) await logOutfit(store, { date: TODAY, note: '', itemIds: [id] }, 'add');
        await setAvailability(store, [id], availability, storedIn);
        if (reason) await archiveItems(store, [id], reason, new Map([[id, sale]]));
      }
      await restoreBytes(store, await exportBytes(store));
      const catalog = await store.read(readCatalog);

      for (const [
        index,
        { priceCents, currency, earlierWears, isWorn, reason, sale },
      ] of garments.entries()) {
        const hasNet = reason === 'sold' && priceCents !== null && sale?.currency === currency;
        const wears = earlierWears + (isWorn ? 1 : 0) || 1;
        expect(netCostPerWear(catalog.find(({ name }) => name === String(index))!)).toBe(
          hasNet ? Math.floor((priceCents - sale.cents) / wears + 0.5) : null,
        );
      }
      const owned = garments.filter(({ reason }) => reason === null);
      const thatAre = (value: string) => owned.filter(({ availability }) => availability === value);
      expect(catalog.filter(isAtHand)).toHaveLength(thatAre('at-hand').length);
      for (const value of AVAILABILITIES) {
        const { length } = thatAre(value);
        expect(filterItems(catalog, [{ by: 'availability', value }])).toHaveLength(length);
        expect(absencesIn(catalog).includes(value)).toBe(value !== 'at-hand' && length > 0);
      }
      const byPlace = new Map<string, number>();
      for (const { storedIn, place } of thatAre('stored')) {
        const key = (storedIn || place).toLowerCase();
        byPlace.set(key, (byPlace.get(key) ?? 0) + 1);
      }
      expect(new Map(storagePlaces(catalog).map(({ key, items }) => [key, items.length]))).toEqual(
        byPlace,
      );
    }),
    { numRuns: 25 },
  );
});
