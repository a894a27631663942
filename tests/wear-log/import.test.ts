import { deleteItems, saveItem } from '@/data/items/commands';
import { readItem } from '@/data/items/reads';
import { migrate, MIGRATIONS } from '@/data/migrations';
import { deleteOutfit, editOutfit, logOutfit } from '@/data/outfits/commands';
import { importRows } from '@/data/spreadsheet/commands';
import { openStore, type Store } from '@/data/store';
import { readWaiting } from '@/data/waiting/reads';
import { addsNothing, undoImportLog } from '@/data/wear-log/commands';
import { readHistory } from '@/data/wear-log/reads';
import { addDays, MS_PER_DAY } from '@/domain/day';
import { additionsOf } from '@/domain/wear-log/additions';
import { NO_ANSWERS, pairGarments } from '@/domain/wear-log/pairing';
import { garmentIds, withTargets } from '@/domain/wear-log/plan';

import { itemInput } from '../../scripts/harness/items';
import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { exportBytes, restoreBytes } from '../support/backups';
import { historyOf, importLogCsv, photographAndSave, readLogCsv } from '../support/logs';
import { readCsv } from '../support/sheets';
import { addItem, NOW, testStore, TODAY } from '../support/testStore';

const WEAR_ROWS = `Date,Item,Category,Color,Brand,Note
2024-05-21,Oxford shirt,Top,White,,
2024-05-22,Oxford shirt,Top,White,,
2024-05-23,Oxford shirt,Top,White,,`;
const LISTS = 'Date,Items\n2024-05-21,"Oxford shirt, Chinos"\n2024-05-22,"Oxford shirt, Pea coat"';
const SLOTS = `Timestamp,Date,Top,Top2,Bottom,Shoes,Note
5/21/2024 20:10:00,5/21/2024,4 Oxford shirt - White,,1 Chinos - Brown,3 Loafers - Black,
5/23/2024 08:00:00,5/22/2024,4 Oxford shirt - White,2 Hoodie - Gray,1 Chinos - Brown,,wind`;
const GRID = `Category,Item,Price,Date purchased,Date divested,Times used init,Times used,1.5.2024,2.5.2024,3.5.2024
Shirts,Oxford shirt,55,19.02.2021,,7,9,x,,x
Jackets,Pea coat,210,28.10.2020,25.05.2024,0,1,,x,`;
const DATES_IN_CELL =
  'Item,Category,Worn\nPea coat,Outerwear,"5/21/2024, 5/22, 5/25"\nOxford shirt,Top,5/21/2024';
const MONTHS = `Item,Category,Wears (5/2024),Wears (4/2024),Wears (3/2024)
Oxford shirt,top,2,5,1
Pea coat,coat,,6,12`;

async function wardrobe(start?: Parameters<typeof testStore>[0]) {
  const made = await testStore(start);
  const add = (name: string) => addItem(made.store, { name });
  const [oxford, chinos, hoodie] = [
    await add('Oxford shirt'),
    await add('Chinos'),
    await add('Hoodie'),
  ];
  const coat = await addItem(made.store, { name: 'Pea coat', category: 'outerwear' });
  await add('Loafers');
  return { ...made, oxford, chinos, hoodie, coat };
}

const everyRow = (store: Store) =>
  store.read((db) =>
    Promise.all(
      ['items', 'outfits', 'outfit_items', 'waiting_items', 'waiting_wears'].map((table) =>
        db.all(`SELECT * FROM ${table} ORDER BY 1, 2`),
      ),
    ),
  );

// prettier-ignore
describe.each<[string, string, Record<string, string>, Record<string, number[]>]>([
  ['a row for each wear', WEAR_ROWS, { '2024-05-21': 'Oxford shirt', '2024-05-22': 'Oxford shirt', '2024-05-23': 'Oxford shirt' }, { 'Oxford shirt': [0, 3] }],
  ['lists', LISTS, { '2024-05-21': 'Chinos + Oxford shirt', '2024-05-22': 'Oxford shirt + Pea coat' }, { 'Oxford shirt': [0, 2] }],
  ['slots', SLOTS, { '2024-05-21': 'Chinos + Loafers + Oxford shirt', '2024-05-22': 'Chinos + Hoodie + Oxford shirt (wind)' }, { 'Oxford shirt': [0, 2] }],
  ['a grid', GRID, { '2024-05-01': 'Oxford shirt', '2024-05-02': 'Pea coat', '2024-05-03': 'Oxford shirt' }, { 'Oxford shirt': [7, 2], 'Pea coat': [0, 1] }],
  ['dates in a cell', DATES_IN_CELL, { '2024-05-21': 'Oxford shirt + Pea coat', '2024-05-22': 'Pea coat', '2024-05-25': 'Pea coat' }, { 'Oxford shirt': [0, 1] }],
  ['months', MONTHS, {}, { 'Oxford shirt': [8, 0], 'Pea coat': [18, 0] }],
])('a log with %s', (_, text, days, wears) => {
  test('goes to the saved garments on the free plan, changes nothing the second time, and is undone', async () => {
    const { store } = await wardrobe({ isPremium: false });
    const before = await everyRow(store);
    const imported = await importLogCsv(store, text);
    const history = await historyOf(store);
    expect(history.days).toEqual(days);
    expect(history.wears).toMatchObject(wears);
    expect(await store.read(readWaiting)).toEqual([]);

    const after = await everyRow(store);
    expect(addsNothing(await importLogCsv(store, text))).toBe(true);
    expect(await everyRow(store)).toEqual(after);
    await undoImportLog(store, imported);
    expect(await everyRow(store)).toEqual(before);
  });

  test('waits in an empty app, through a backup, until its garments are saved', async () => {
    const { store } = await testStore();
    await undoImportLog(store, await importLogCsv(store, text));
    expect((await everyRow(store)).flat()).toEqual([]);
    await importLogCsv(store, text);
    expect(addsNothing(await importLogCsv(store, text))).toBe(true);
    expect((await historyOf(store)).days).toEqual({});

    await restoreBytes(store, await exportBytes(store));
    await photographAndSave(store);
    const plain = JSON.stringify(await historyOf(store)).replace(/\d ([a-z ]+) - \w+/gi, '$1');
    expect(JSON.parse(plain)).toMatchObject({ days, wears });
  });
});

test('a grid also gives its garments’ prices and removal', async () => {
  const { store, coat } = await wardrobe();
  await importLogCsv(store, GRID);
  expect(await store.read((db) => readItem(db, coat))).toMatchObject({
    priceCents: 21_000,
    status: 'archived',
    archivedOn: '2024-05-25',
  });
});

test('a log adds to a logged day: to the outfit that it shares a piece with, or as a further change', async () => {
  const { store, oxford, hoodie } = await wardrobe();
  await logOutfit(store, { date: '2024-05-21', note: 'Mine', itemIds: [oxford] }, 'ask');
  await logOutfit(store, { date: '2024-05-22', note: '', itemIds: [hoodie] }, 'ask');
  const before = await everyRow(store);
  const text =
    'Date,Items,Note\n2024-05-21,Oxford shirt; Chinos,wind\n2024-05-22,Oxford shirt; Chinos,';
  const imported = await importLogCsv(store, text);
  expect((await historyOf(store)).days).toEqual({
    '2024-05-21': 'Chinos + Oxford shirt (Mine · wind)',
    '2024-05-22': 'Hoodie / Chinos + Oxford shirt',
  });
  await undoImportLog(store, imported);
  expect(await everyRow(store)).toEqual(before);
});

test('Undo leaves what the user has done since', async () => {
  const { store, oxford, chinos, hoodie } = await wardrobe();
  const imported = await importLogCsv(store, LISTS);
  await editOutfit(store, { date: '2024-05-21', note: 'Mine', itemIds: [oxford, hoodie] });
  await deleteItems(store, [chinos]);
  await undoImportLog(store, imported);
  expect((await historyOf(store)).days).toEqual({ '2024-05-21': 'Hoodie (Mine)' });
});

test('wears arrive one garment at a time, each in its own change of clothes', async () => {
  const { store } = await testStore();
  await importLogCsv(
    store,
    'Date,Top,Bottom,Note\n2024-05-21,Tee,Shorts,hot\n2024-05-21,Blouse,Skirt,',
  );
  await photographAndSave(store, 'Skirt');
  expect((await historyOf(store)).days).toEqual({ '2024-05-21': 'Skirt (hot)' });
  await photographAndSave(store);
  expect((await historyOf(store)).days).toEqual({
    '2024-05-21': 'Shorts + Tee / Blouse + Skirt (hot)',
  });
});

test('only an unsure name is asked about, and its answer is kept', async () => {
  const { store, oxford, chinos } = await wardrobe();
  await logOutfit(store, { date: '2024-05-21', note: '', itemIds: [chinos] }, 'ask');
  const text =
    'Date,Items\n2024-05-21,Oxford shrit; CHINOS; Beret\n2024-05-22,oxford shrit; Chinos';
  async function preview() {
    const { garments, days } = await store.read(readHistory);
    const reading = readLogCsv(text);
    const pairings = withTargets(pairGarments(reading, garments), garments, NO_ANSWERS);
    const { wears, alreadyThere, unmatched } = additionsOf(
      reading.days,
      garmentIds(pairings),
      days,
    );
    const asked = pairings.filter(({ likely }) => likely.length > 0);
    return { asked, counts: [wears.length, alreadyThere, unmatched] };
  }

  const { asked, counts } = await preview();
  expect(asked).toMatchObject([{ likely: [{ id: oxford }] }]);
  expect(counts).toEqual([2, 1, 2]);
  const each = new Map(asked.map(({ logged }) => [logged.key, { id: oxford }]));
  await importLogCsv(store, text, { each, rest: 'left-out' });
  expect((await historyOf(store)).wears).toMatchObject({ 'Oxford shirt': [0, 2], Chinos: [0, 2] });
  expect(await store.read(readWaiting)).toEqual([]);

  await saveItem(store, chinos, itemInput({ name: 'Renamed' }), null);
  expect(await preview()).toEqual({ asked: [], counts: [1, 4, 0] });
});

test('a log can name garments by the Ids of their closet', async () => {
  const { store } = await testStore();
  await importRows(store, readCsv('Id,Name\n7,Tee\n8,Jeans').rows);
  await importLogCsv(store, 'Date,Top,Bottom\n2024-05-21,7,8');
  await photographAndSave(store);
  expect((await historyOf(store)).days).toEqual({ '2024-05-21': 'Jeans + Tee' });
});

describe('no wear is counted twice', () => {
  const STEPS: Record<string, (store: Store) => Promise<unknown>> = {
    total: (store) => importRows(store, readCsv('Name,Category,Wears\nOxford shirt,top,20').rows),
    log: (store) => importLogCsv(store, WEAR_ROWS),
    months: (store) => importLogCsv(store, MONTHS),
    save: (store) => photographAndSave(store),
  };
  const orders = (steps: string[]): string[][] =>
    steps.length === 1
      ? [steps]
      : steps.flatMap((first) =>
          orders(steps.filter((one) => one !== first)).map((rest) => [first, ...rest]),
        );

  test.each([
    [['total', 'log', 'save'], 17],
    [['months', 'log', 'save'], 6],
    [['total', 'months', 'log', 'save'], 17],
  ])('in any order of %j', async (steps, earlier) => {
    for (const order of orders(steps)) {
      const { store } = await testStore();
      for (const step of [...order, ...order]) await STEPS[step]?.(store);
      expect([order, (await historyOf(store)).wears['Oxford shirt']]).toEqual([
        order,
        [earlier, 3],
      ]);
    }
  });

  test('and none is lost that came after the count', async () => {
    const { store, world, oxford } = await wardrobe();
    await STEPS.total?.(store);
    await logOutfit(store, { date: TODAY, note: '', itemIds: [oxford] }, 'ask');
    world.now += 2 * MS_PER_DAY;
    await importLogCsv(store, `${WEAR_ROWS}\n${addDays(TODAY, 1)},Oxford shirt,Top,White`);
    await STEPS.total?.(store);
    expect((await historyOf(store)).wears['Oxford shirt']).toEqual([17, 5]);
  });

  test('or taken off twice, when a deleted day comes back', async () => {
    const { store } = await wardrobe();
    await STEPS.total?.(store);
    await STEPS.log?.(store);
    await deleteOutfit(store, '2024-05-21');
    await STEPS.log?.(store);
    expect((await historyOf(store)).wears['Oxford shirt']).toEqual([17, 3]);
  });

  test('nor one that format 1 imported as an earlier wear', async () => {
    const database = openNodeDatabase();
    await migrate(database, MIGRATIONS.slice(0, 1));
    await database.run(
      `INSERT INTO items (id, name, photo_id, import_key, category, brand, size, currency,
         earlier_wears, favorite, created_at, updated_at)
       VALUES ('a', 'Oxford shirt', 'p', 'key', 'top', '', '', 'USD', 20, 0, ?, ?)`,
      [NOW, NOW],
    );
    const store = await openStore({ ...(await testStore()).store, database });
    await STEPS.log?.(store);
    expect((await historyOf(store)).wears['Oxford shirt']).toEqual([17, 3]);
  });

  test('and a month that is logged in part keeps the rest of its count', async () => {
    const { store } = await wardrobe();
    await STEPS.months?.(store);
    await importLogCsv(store, DATES_IN_CELL);
    expect((await historyOf(store)).wears).toMatchObject({
      'Oxford shirt': [7, 1],
      'Pea coat': [18, 3],
    });
  });
});
