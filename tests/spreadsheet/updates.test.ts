import Papa from 'papaparse';

import { createLook } from '@/data/collections/looks';
import { setAvailability } from '@/data/items/availability';
import { editItems } from '@/data/items/bulkCommands';
import { readCatalog, readItem } from '@/data/items/reads';
import { archiveItems } from '@/data/items/standing';
import { logOutfit } from '@/data/outfits/commands';
import { importRows, undoImportRows } from '@/data/spreadsheet/commands';
import { readKnownGarments } from '@/data/spreadsheet/reads';
import type { Store } from '@/data/store';
import { createTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { changeWaiting, storeGuesses } from '@/data/waiting/commands';
import { readWaiting } from '@/data/waiting/reads';
import { saveWaiting } from '@/data/waiting/save';
import { itemsCsv } from '@/domain/spreadsheet/exports';
import { pairRows } from '@/domain/spreadsheet/updates/pairing';
import type { ImportAnswers } from '@/domain/spreadsheet/updates/plan';
import { doubts, idsToReview, runnersUp, standing, wantsGuess } from '@/domain/waiting/entry';
import { SHEET_WORDS } from '@/text/sheetWords';

import { readCsv } from '../support/sheets';
import { storedState } from '../support/storedState';
import { addItem, fakePhoto, testStore, TODAY } from '../support/testStore';

const importCsv = (store: Store, text: string, answers?: Partial<ImportAnswers>) =>
  importRows(store, readCsv(text).rows, answers);
const itemsOf = async (store: Store) => (await store.read(readCatalog)).reverse();
const itemOf = (store: Store, id: string) => store.read((db) => readItem(db, id));
const wear = (store: Store, id: string, date: string) =>
  logOutfit(store, { date, note: '', itemIds: [id] }, 'add');
const addPhoto = (store: Store, fileName: string, entryId?: string) =>
  addWaitingPhotos(store, [{ fileName, photo: fakePhoto(), entryId }], 'USD');

async function importAndSave(store: Store, text: string): Promise<string[]> {
  await importCsv(store, text);
  const ids = (await store.read(readWaiting)).map(({ id }) => id);
  for (const id of ids) await addPhoto(store, 'shot', id);
  await saveWaiting(store);
  return ids;
}

/** Every photo that wants a guess is taken for a blue dress. */
async function guessAll(store: Store): Promise<void> {
  const recognition = {
    guess: {
      category: { choices: ['dress'] as ['dress'], sure: true },
      color: { choices: ['blue'] as ['blue'], sure: true },
    },
    descriptor: Int8Array.of(1),
  };
  const entries = (await store.read(readWaiting)).filter(wantsGuess);
  await storeGuesses(store, new Map(entries.map(({ photoId }) => [photoId ?? '', recognition])));
}

type Cells = Record<string, string>;

/** The export, with some cells of each row changed as in Excel. */
async function editedExport(store: Store, ...edits: Cells[]): Promise<string> {
  const style = { words: SHEET_WORDS, decimalSeparator: '.', withCostPerWear: true };
  const csv = itemsCsv(await itemsOf(store), await store.read(readTags), style);
  const { data } = Papa.parse<Cells>(csv, { header: true, skipEmptyLines: true });
  return Papa.unparse(data.map((row, at) => ({ ...row, ...edits[at] })));
}

const FIRST =
  'Name,Category,Color,Price,Wear count\nSilk blouse,top,white,50,2\nParka,coat,gray,,6';
const CORRECTED = FIRST.replace('50,2', '50,9').replace(',,6', ',210,6');

test.each([
  ['saved', importAndSave, itemsOf],
  ['waiting', importCsv, (store: Store) => store.read(readWaiting)],
])('a corrected sheet updates its %s garments, once', async (_, bring, garmentsOf) => {
  const { store } = await testStore();
  await bring(store, FIRST);
  expect(await importCsv(store, CORRECTED, { repeats: 'skip' })).toMatchObject({ updated: 0 });
  expect(await importCsv(store, CORRECTED)).toMatchObject({ added: 0, updated: 2 });
  expect(await importCsv(store, CORRECTED)).toMatchObject({ added: 0, updated: 0 });
  expect(await garmentsOf(store)).toMatchObject([
    { name: 'Silk blouse', priceCents: 5000, earlierWears: 9 },
    { name: 'Parka', priceCents: 21_000, earlierWears: 6 },
  ]);
});

test('a correction in the app outlasts the cells that have not changed, unless the user says so', async () => {
  const { store } = await testStore();
  const [blouse = ''] = await importAndSave(store, FIRST);
  await editItems(store, [blouse], { color: 'beige' });
  expect(await importCsv(store, FIRST)).toMatchObject({ updated: 0 });
  const imported = await importCsv(store, CORRECTED);
  expect(await itemOf(store, blouse)).toMatchObject({ color: 'beige', wearCount: 9 });
  await undoImportRows(store, imported);
  await importCsv(store, CORRECTED, { winner: 'sheet' });
  expect(await itemOf(store, blouse)).toMatchObject({ color: 'white', wearCount: 9 });
});

test('Undo leaves a new tag that a look has taken since', async () => {
  const { store } = await testStore();
  const itemIds = await importAndSave(store, FIRST);
  const imported = await importCsv(store, 'Name,Tags\nParka,winter');
  const [tag] = await store.read(readTags);
  await createLook(store, { itemIds, arrangement: {} }, [tag!.id]);
  await undoImportRows(store, imported);
  expect(await store.read(readTags)).toMatchObject([{ name: 'winter', itemCount: 0 }]);
});

test('an unchanged row of format 1, which kept no marks, is skipped', async () => {
  const { store, database } = await testStore();
  const [blouse = ''] = await importAndSave(store, FIRST);
  await database.exec(`UPDATE items SET import_marks = '{}'`);
  await editItems(store, [blouse], { color: 'beige' });
  expect(await importCsv(store, FIRST)).toMatchObject({ added: 0, updated: 0 });
});

test('a column that was left out the first time can be brought in afterwards', async () => {
  const { store } = await testStore();
  const text = 'Name,Outings\nParka,40';
  await importAndSave(store, text);
  await importRows(store, readCsv(text, { fields: ['name', 'earlierWears'] }).rows);
  expect(await itemsOf(store)).toMatchObject([{ wearCount: 40 }]);
});

describe('an edited export', () => {
  async function wardrobe() {
    const made = await testStore();
    const { store } = made;
    const tagIds = [await createTag(store, 'Work'), await createTag(store, 'Old')];
    const twin = { name: '', category: 'top', color: 'white' } as const;
    const ids = [
      await addItem(store, { ...twin, brand: 'Harbor', notes: 'n/a', earlierWears: 4, tagIds }),
      await addItem(store, { ...twin, kind: 'shirt' }),
      await addItem(store, {
        name: 'Tote bag',
        category: 'accessory',
        priceCents: 900,
        currency: 'EUR',
      }),
    ] as const;
    await wear(store, ids[0], '2026-06-01');
    await setAvailability(store, [ids[1]], 'stored', 'Attic');
    await archiveItems(
      store,
      [ids[2]],
      'sold',
      new Map([[ids[2], { cents: 500, currency: 'GBP' }]]),
    );
    made.world.now += 1000;
    return { ...made, ids };
  }

  test('changes nothing as it is, even after more has been worn', async () => {
    const { store, ids } = await wardrobe();
    const text = await editedExport(store);
    await wear(store, ids[0], TODAY);
    const before = await itemsOf(store);
    expect(await importCsv(store, text)).toMatchObject({ added: 0, updated: 0 });
    expect(await itemsOf(store)).toEqual(before);
  });

  test('sets what was typed, erases nothing that was blanked, and is undone whole', async () => {
    const { store, database, photos } = await wardrobe();
    const text = await editedExport(
      store,
      {
        Price: '12.50',
        Brand: '',
        Notes: '-',
        Tags: 'work, New',
        'Wear count': '9',
        Availability: 'Lent',
      },
      { Name: 'Overshirt', Category: 'Outerwear', Kind: '', Status: 'Sold', 'Sale price': '20' },
      { Status: 'Active', Price: '11', Currency: '' },
    );
    const before = await storedState(database, photos);
    const imported = await importCsv(store, `${text}\r\nNew cap,Accessory`);

    expect(imported).toMatchObject({ added: 1, updated: 3 });
    expect(await itemsOf(store)).toMatchObject([
      {
        priceCents: 1250,
        brand: 'Harbor',
        notes: 'n/a',
        earlierWears: 8,
        wearCount: 9,
        availability: 'lent',
        awaySince: TODAY,
      },
      {
        name: 'Overshirt',
        category: 'outerwear',
        kind: null,
        status: 'archived',
        archivedOn: TODAY,
        availability: 'at-hand',
        sale: { cents: 2000, currency: 'USD' },
      },
      { status: 'active', archivedOn: null, sale: null, priceCents: 1100, currency: 'EUR' },
    ]);
    const tags = await store.read(readTags);
    expect(Object.fromEntries(tags.map((tag) => [tag.name, tag.itemCount]))).toEqual({
      New: 1,
      Old: 0,
      Work: 1,
    });
    await undoImportRows(store, imported);
    expect(await storedState(database, photos)).toEqual(before);
  });

  test('makes a new garment of a row that was copied with its Id', async () => {
    const { store } = await wardrobe();
    const [headings, , , tote = ''] = (await editedExport(store)).split('\r\n');
    const text = [headings, tote.replace('Tote bag', 'Beach bag'), tote].join('\n');
    expect(await importCsv(store, text)).toMatchObject({ added: 1, updated: 0 });
    expect(await importCsv(store, text)).toMatchObject({ added: 0, updated: 0 });
  });
});

test('another sheet only adds tags, as far as the free plan has room, and the rest after subscribing', async () => {
  const { store, world } = await testStore({ isPremium: false });
  const tagIds = [];
  for (const name of 'abcd') tagIds.push(await createTag(store, name));
  const id = await addItem(store, { name: 'Parka', tagIds });
  await importCsv(store, 'Name,Tags\nParka,e|f');
  expect((await itemOf(store, id))?.tagIds).toHaveLength(5);
  world.isPremium = true;
  await importCsv(store, 'Name,Tags\nParka,e|f');
  expect((await itemOf(store, id))?.tagIds).toHaveLength(6);
});

describe('a repeated name', () => {
  const twins = (first: number, second: number) => `Name,Price\nTee,${first}\nTee,${second}`;

  test('finds its garment when the other rows have found theirs', async () => {
    const { store } = await testStore();
    await importAndSave(store, twins(1, 2));
    expect(await importCsv(store, twins(3, 2))).toMatchObject({ added: 0, updated: 1 });
    expect(await itemsOf(store)).toMatchObject([{ priceCents: 300 }, { priceCents: 200 }]);
  });

  test('is otherwise asked about, and updates only the garment that the user names', async () => {
    const { store } = await testStore();
    const [, second = ''] = await importAndSave(store, twins(1, 2));
    const { rows } = readCsv(twins(3, 4));
    const unsure = { garment: null, rivals: [{}, {}] };
    expect(pairRows(rows, await store.read(readKnownGarments))).toMatchObject([unsure, unsure]);
    await importRows(store, rows, {
      rows: new Map([
        [2, second],
        [3, null],
      ]),
    });
    expect(await itemsOf(store)).toMatchObject([{ priceCents: 100 }, { priceCents: 300 }]);
    expect(await store.read(readWaiting)).toEqual([]);
  });
});

describe('photos, corrections and the sheet', () => {
  const SHEET = 'Name,Price,Wears,Photo\nOlive chinos,40,3,closet/IMG_1.HEIC';
  const STEPS: Record<string, (store: Store) => Promise<unknown>> = {
    sheet: (store) => importCsv(store, SHEET),
    photo: (store) => addPhoto(store, 'img_1.jpg'),
    correct: async (store) => {
      const ids = (await store.read(readWaiting)).map(({ id }) => id);
      await changeWaiting(store, ids, { color: 'brown', brand: 'Harbor' });
    },
    save: saveWaiting,
    edit: async (store) =>
      editItems(
        store,
        (await itemsOf(store)).map(({ id }) => id),
        { color: 'brown' },
      ),
    colored: (store) => importCsv(store, `${SHEET.replace('\n', ',Color\n')},gray`),
  };

  test.each([
    ['sheet photo save', { color: 'green' }],
    ['photo sheet save', { color: 'green' }],
    ['photo save sheet', { color: 'green' }],
    ['sheet photo correct save', { color: 'brown', brand: 'Harbor' }],
    ['sheet correct photo save sheet', { color: 'brown', brand: 'Harbor' }],
    ['photo correct sheet save', { color: 'brown', brand: 'Harbor' }],
    ['photo correct save sheet', { color: 'brown', brand: 'Harbor' }],
    ['photo save edit sheet', { color: 'brown' }],
    ['colored photo correct save', { color: 'brown' }],
    ['photo correct colored save', { color: 'brown' }],
    ['photo correct save colored', { color: 'brown' }],
    ['photo save colored', { color: 'gray' }],
  ])('give one garment in the order %s', async (order, expected) => {
    const { store } = await testStore();
    for (const step of order.split(' ')) {
      await STEPS[step]?.(store);
      await guessAll(store);
    }
    expect(await store.read(readWaiting)).toEqual([]);
    expect(await itemsOf(store)).toMatchObject([
      {
        name: 'Olive chinos',
        category: 'bottom',
        kind: 'pants',
        priceCents: 4000,
        wearCount: 3,
        ...expected,
      },
    ]);
  });

  test('a waiting row takes the photo that a later sheet names, and Undo parts them again', async () => {
    const { store, photos } = await testStore();
    await importCsv(store, 'Name\nOlive chinos');
    await addPhoto(store, 'img_1.jpg');
    const before = await store.read(readWaiting);
    const imported = await importCsv(store, SHEET);
    expect(await store.read(readWaiting)).toMatchObject([
      { id: before[0]?.id, photoId: before[1]?.photoId },
    ]);
    await undoImportRows(store, imported);
    expect(await store.read(readWaiting)).toEqual(before);
    expect(photos.files.size).toBe(2);
  });

  test('a name that disagrees with the photo is unsure until the user has looked, and a cell is not', async () => {
    const { store } = await testStore();
    const rows = 'Olive chinos,,,1.jpg\nNavy dress,,,2.jpg\nOlive shorts,Bottom,Green,3.jpg';
    await importCsv(store, `Name,Category,Color,Photo\n${rows}`);
    for (const name of ['1.jpg', '2.jpg', '3.jpg']) await addPhoto(store, name);
    await guessAll(store);
    const entries = await store.read(readWaiting);
    const chinos = entries[0]!;
    expect([...idsToReview(entries)]).toEqual([chinos.id]);
    expect(doubts(chinos)).toEqual({ category: true, color: true });
    expect(standing(chinos)).toMatchObject({ category: 'bottom', color: 'green' });
    expect(runnersUp(chinos)).toEqual({ category: 'dress', color: 'blue' });
    await changeWaiting(store, [chinos.id], standing(chinos));
    expect(idsToReview(await store.read(readWaiting)).size).toBe(0);
  });
});
