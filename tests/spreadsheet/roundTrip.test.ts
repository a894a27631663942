import fc from 'fast-check';
import Papa from 'papaparse';

import { archiveItems, saveItem } from '@/data/items/commands';
import { readCatalog } from '@/data/items/reads';
import { importRows } from '@/data/spreadsheet/commands';
import type { Store } from '@/data/store';
import { createTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { readWaiting } from '@/data/waiting/reads';
import { saveWaiting } from '@/data/waiting/save';
import { CATEGORIES, COLORS } from '@/domain/item/choices';
import { itemsCsv, outfitLogCsv } from '@/domain/spreadsheet/exports';

import { anItem, itemInput } from '../support/items';
import { readCsv } from '../support/sheets';
import { addItem, fakePhoto, testStore } from '../support/testStore';

const PIECES = [...`=+-@',;|"é👕a7 `, 'n/a', 'Total', 'Name'];
const text = (most: number) =>
  fc
    .array(fc.constantFrom(...PIECES), { maxLength: 6 })
    .map((pieces) => [...pieces.join('')].slice(0, most).join('').trim());
const garment = fc.record({
  name: text(60),
  brand: text(40),
  size: text(10),
  category: fc.constantFrom(...CATEGORIES),
  color: fc.constantFrom(null, ...COLORS),
  colorChosen: fc.constant(true),
  priceCents: fc.option(fc.nat(100_000_000)),
  currency: fc.constantFrom('USD', 'JPY', 'KES', 'ALL', 'DEM'),
  purchaseDate: fc.constantFrom(null, '2020-10-07'),
  earlierWears: fc.nat(99_999),
  favorite: fc.boolean(),
  archiveReason: fc.constantFrom(null, 'sold' as const),
  tagNames: fc.uniqueArray(text(24).filter(Boolean), { maxLength: 3 }).map((names) => names.sort()),
});

test('any export reads back with the same values, and no cell of it is a formula', () => {
  fc.assert(
    fc.property(
      fc.array(garment, { minLength: 1 }),
      fc.constantFrom('.', ','),
      (garments, mark) => {
        const tags = garments.flatMap((g) =>
          g.tagNames.map((id) => ({ id, name: id, itemCount: 1 })),
        );
        const items = garments.map((g) => anItem({ ...g, id: 'item', tagIds: g.tagNames }));
        const csv = itemsCsv(items, tags, { decimalSeparator: mark, withCostPerWear: true });
        expect(readCsv(csv, { currency: 'CHF' })).toMatchObject({
          items: garments,
          problems: [],
          ambiguousPrice: null,
        });
        const cells = Papa.parse<string[]>(csv, {
          delimiter: mark === ',' ? ';' : ',',
        }).data.flat();
        expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
      },
    ),
  );
});

test('cost per wear is exported only when asked for, and wears always', () => {
  const items = [anItem({ name: 'Tee', priceCents: 6000, earlierWears: 1, loggedWears: 2 })];
  const row = (withCostPerWear: boolean) =>
    Papa.parse(itemsCsv(items, [], { decimalSeparator: '.', withCostPerWear }), { header: true })
      .data[0];
  expect(row(true)).toMatchObject({ 'Wear count': '3', 'Cost per wear': '20.00' });
  expect(row(false)).not.toHaveProperty('Cost per wear');
});

test('the outfit log has a row for each wear, and a note stays text', () => {
  const items = [anItem({ id: 'a', color: 'blue' }), anItem({ id: 'b', name: 'Écharpe' })];
  const outfit = { date: '2026-06-01', note: '=1+1\nrain', itemIds: ['a', 'b'] };
  expect(outfitLogCsv([outfit], items, '.')).toBe(
    '\ufeffDate,Item,Category,Color,Brand,Note\r\n' +
      `2026-06-01,Blue top,Top,Blue,,"'=1+1\nrain"\r\n` +
      `2026-06-01,Écharpe,Top,,,"'=1+1\nrain"\r\n`,
  );
});

const exported = async (store: Store) =>
  itemsCsv(await store.read(readCatalog), await store.read(readTags), {
    decimalSeparator: '.',
    withCostPerWear: false,
  });
const givePhoto = (store: Store, fileName: string) =>
  addWaitingPhotos(store, [{ fileName, photo: fakePhoto() }], 'USD');

test('an export and its photos give the same item in another wardrobe, and nothing in its own', async () => {
  const [{ store: from }, { store: to }] = await Promise.all([testStore(), testStore()]);
  const tagIds = [await createTag(from, 'work, mostly')];
  const id = await addItem(from, { name: '=Sac', earlierWears: 4, priceCents: 1900, tagIds });
  await archiveItems(from, [id], 'donated');
  const csv = await exported(from);
  const { rows } = readCsv(csv);

  expect(await importRows(from, rows)).toBe(0);
  expect(await importRows(to, rows)).toBe(1);
  await givePhoto(to, rows[0]?.item.fileName ?? '');
  await saveWaiting(to);
  const withoutPhoto = (text: string) => text.replace(/[\w-]+\.jpg/, '');
  expect(withoutPhoto(await exported(to))).toBe(withoutPhoto(csv));
  expect(await to.read(readCatalog)).toMatchObject([{ status: 'archived' }]);
});

test('importing a file again adds only its new rows, whatever became of the others', async () => {
  const { store } = await testStore();
  const csv = 'Name,Category,Wears,Photo\nTee,Top,1,\nTee,Top,1,\nCoat,Coat,2,coat.jpg\n';
  expect(await importRows(store, readCsv(csv).rows)).toBe(3);
  await givePhoto(store, 'coat.jpg');
  await saveWaiting(store);
  const [coat] = await store.read(readCatalog);
  await saveItem(store, coat?.id ?? '', itemInput({ name: 'Renamed' }), null);

  expect(await importRows(store, readCsv(csv).rows)).toBe(0);
  expect(await importRows(store, readCsv(csv, { fields: ['brand'] }).rows)).toBe(0);
  expect(await importRows(store, readCsv(csv.replaceAll('Top,1', 'Top,9')).rows)).toBe(0);
  expect(await importRows(store, readCsv(`${csv}Tee,Top,1,`).rows)).toBe(1);
  expect(await importRows(store, readCsv(csv).rows, 'add')).toBe(3);
  expect(await store.read(readWaiting)).toHaveLength(6);
});
