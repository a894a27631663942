import fc from 'fast-check';
import Papa from 'papaparse';

import { saveItem } from '@/data/items/commands';
import { readCatalog } from '@/data/items/reads';
import { archiveItems } from '@/data/items/standing';
import { importRows } from '@/data/spreadsheet/commands';
import type { Store } from '@/data/store';
import { createTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { readWaiting } from '@/data/waiting/reads';
import { saveWaiting } from '@/data/waiting/save';
import { BUILT_IN_KINDS, categoryOfKind } from '@/domain/item/kinds';
import { itemsCsv, outfitLogCsv } from '@/domain/spreadsheet/exports';
import { SHEET_WORDS } from '@/text/sheetWords';

import { anItem, itemInput } from '../../scripts/harness/items';
import { anyGarment } from '../support/anyGarment';
import { readCsv } from '../support/sheets';
import { addItem, fakePhoto, testStore } from '../support/testStore';

const STYLE = { words: SHEET_WORDS, decimalSeparator: '.' };

test('any export reads back with the same values, and no cell of it is a formula', () => {
  fc.assert(
    fc.property(
      fc.array(anyGarment, { minLength: 1 }),
      fc.constantFrom('.', ','),
      (garments, mark) => {
        const tags = garments.flatMap((g) =>
          g.tagNames.map((id) => ({ id, name: id, itemCount: 1 })),
        );
        const items = garments.map((g) => anItem({ ...g, id: 'item', tagIds: g.tagNames }));
        const csv = itemsCsv(items, tags, {
          ...STYLE,
          decimalSeparator: mark,
          withCostPerWear: true,
        });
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

test('every built-in kind reads back from its label, with or without a category', () => {
  const labels = BUILT_IN_KINDS.map((kind) => SHEET_WORDS.value('kind', kind));
  expect(readCsv(['Kind', ...labels].join('\n')).items).toMatchObject(
    BUILT_IN_KINDS.map((kind) => ({ kind, category: categoryOfKind(kind) })),
  );
});

test('a kind is spelled out only where it could be misread, and what follows it stays blank', () => {
  const items = [
    anItem({ kind: 'sweater' }),
    anItem({ kind: 'own:Kimono' }),
    anItem({ kind: 'own:Jumper' }),
    anItem({ name: 'Old faithful' }),
    anItem({ name: 'Tee' }),
  ];
  const csv = itemsCsv(items, [], { ...STYLE, withCostPerWear: false });
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject(
    ['Sweater', 'Kimono', '“Jumper”', '', 'No kind'].map((Kind) => ({
      Kind,
      Warmth: '',
      Dressiness: '',
    })),
  );
});

test('cost per wear is exported only when asked for, and wears always', () => {
  const items = [anItem({ name: 'Tee', priceCents: 6000, earlierWears: 1, loggedWears: 2 })];
  const row = (withCostPerWear: boolean) =>
    Papa.parse(itemsCsv(items, [], { ...STYLE, withCostPerWear }), { header: true }).data[0];
  expect(row(true)).toMatchObject({ 'Wear count': '3', 'Cost per wear': '20.00' });
  expect(row(false)).not.toHaveProperty('Cost per wear');
});

test('the outfit log has a row for each wear, and a note stays text', () => {
  const items = [
    anItem({ id: 'a', color: 'blue', kind: 'shirt' }),
    anItem({ id: 'b', name: 'Écharpe' }),
  ];
  const outfit = { date: '2026-06-01', note: '=1+1\nrain', itemIds: ['a', 'b'] };
  expect(outfitLogCsv([outfit], items, STYLE)).toBe(
    '\ufeffDate,Item,Category,Color,Brand,Note,Kind,Change of clothes,Id\r\n' +
      `2026-06-01,Blue shirt,Top,Blue,,"'=1+1\nrain",Shirt,1,a\r\n` +
      `2026-06-01,Écharpe,Top,,,"'=1+1\nrain",,1,b\r\n`,
  );
});

const exported = async (store: Store) =>
  itemsCsv(await store.read(readCatalog), await store.read(readTags), {
    ...STYLE,
    withCostPerWear: false,
  });
const givePhoto = (store: Store, fileName: string) =>
  addWaitingPhotos(store, [{ fileName, photo: fakePhoto() }], 'USD');

test('an export and its photos give the same item in another wardrobe, and nothing in its own', async () => {
  const [{ store: from }, { store: to }] = await Promise.all([testStore(), testStore()]);
  const tagIds = [await createTag(from, 'work, mostly')];
  const id = await addItem(from, {
    name: '=Sac',
    kind: 'own:Kimono',
    moreColors: ['red'],
    notes: '- Silk\n- Dry clean',
    earlierWears: 4,
    priceCents: 1900,
    tagIds,
  });
  await archiveItems(from, [id], 'donated');
  const csv = await exported(from);
  const { rows } = readCsv(csv);

  expect(await importRows(from, rows)).toMatchObject({ added: 0 });
  expect(await importRows(to, rows)).toMatchObject({ added: 1 });
  await givePhoto(to, rows[0]?.item.fileName ?? '');
  await saveWaiting(to);
  const withoutIds = (text: string) => text.replace(/[\da-f-]{36}/g, '');
  expect(withoutIds(await exported(to))).toBe(withoutIds(csv));
  expect(await to.read(readCatalog)).toMatchObject([{ status: 'archived' }]);
});

test('importing a file again adds only its new rows, whatever became of the others', async () => {
  const { store } = await testStore();
  const csv = 'Name,Category,Wears,Photo\nTee,Top,1,\nTee,Top,1,\nCoat,Coat,2,coat.jpg\n';
  expect(await importRows(store, readCsv(csv).rows)).toMatchObject({ added: 3 });
  await givePhoto(store, 'coat.jpg');
  await saveWaiting(store);
  const [coat] = await store.read(readCatalog);
  await saveItem(store, coat?.id ?? '', itemInput({ name: 'Renamed' }), null);

  expect(await importRows(store, readCsv(csv).rows)).toMatchObject({ added: 0 });
  expect(await importRows(store, readCsv(csv.replaceAll('Top,1', 'Top,9')).rows)).toMatchObject({
    added: 0,
  });
  expect(await importRows(store, readCsv(`${csv}Tee,Top,1,`).rows)).toMatchObject({ added: 1 });
  expect(await importRows(store, readCsv(csv).rows, { repeats: 'add' })).toMatchObject({
    added: 3,
  });
  expect(await store.read(readWaiting)).toHaveLength(6);
});

test('garments without names are told apart by their kinds', async () => {
  const { store } = await testStore();
  await addItem(store, { name: '', category: 'bottom', kind: 'jeans', color: 'blue' });
  expect(await importRows(store, readCsv('Kind,Color\nJeans,Blue').rows)).toMatchObject({
    added: 0,
  });
  expect(await importRows(store, readCsv('Kind,Color\nSkirt,Blue').rows)).toMatchObject({
    added: 1,
  });
});
