import { readCatalog } from '@/data/items/reads';
import { importRows } from '@/data/spreadsheet/commands';
import { itemsCsv } from '@/domain/spreadsheet/exports';
import { blankArrival } from '@/domain/waiting/entry';
import { SHEET_WORDS } from '@/text/sheetWords';

import { readCsv } from '../support/sheets';
import { addItem, testStore } from '../support/testStore';

const HEADINGS =
  '\ufeffName,Category,Color,Brand,Size,Price,Currency,Purchase date,Tags,Favorite,Wear count,Last worn,Cost per wear,Status,Removed on,Photo';

/** As the release of format 1 wrote it. */
const EXPORT = [
  HEADINGS,
  'Straight jeans,Bottom,Blue,Loom Nine,28,98.00,USD,2024-04-03,"weekend, ""work, mostly""",Yes,42,2025-05-01,2.33,Active,,p1.jpg',
  ',Top,White,,,,USD,,,No,0,,,Active,,p2.jpg',
  `"'=Sac, rayé",Bag,No color,,,0.00,EUR,,,No,3,,0.00,Sold,2025-02-01,p3.jpg`,
  'Tote bag,Accessory,Beige,,,1299.00,JPY,,,No,0,,1299.00,Active,,p4.jpg',
  '',
].join('\r\n');

const JEANS = {
  name: 'Straight jeans',
  category: 'bottom',
  color: 'blue',
  brand: 'Loom Nine',
  size: '28',
  priceCents: 9800,
  purchaseDate: '2024-04-03',
  favorite: true,
  earlierWears: 42,
} as const;
const UNNAMED = { name: '', category: 'top', color: 'white' } as const;
const SAC = {
  name: '=Sac, rayé',
  category: 'bag',
  color: null,
  priceCents: 0,
  currency: 'EUR',
} as const;
const TOTE = {
  name: 'Tote bag',
  category: 'accessory',
  color: 'beige',
  priceCents: 129_900,
  currency: 'JPY',
} as const;

test('a format 1 export gives its values, and the kinds that its names state', () => {
  const { items, problems } = readCsv(EXPORT);
  const blank = { ...blankArrival('USD'), colorChosen: true };
  expect(problems).toEqual([]);
  expect(items).toEqual([
    {
      ...blank,
      ...JEANS,
      kind: 'jeans',
      tagNames: ['weekend', 'work, mostly'],
      fileName: 'p1.jpg',
    },
    { ...blank, ...UNNAMED, fileName: 'p2.jpg' },
    {
      ...blank,
      ...SAC,
      earlierWears: 3,
      archiveReason: 'sold',
      archivedOn: '2025-02-01',
      fileName: 'p3.jpg',
    },
    { ...blank, ...TOTE, fileName: 'p4.jpg' },
  ]);
});

test('its rows are repeats of their items, whatever those have been given since', async () => {
  const { store } = await testStore();
  await addItem(store, { ...JEANS, kind: 'pants', notes: 'Hemmed' });
  await addItem(store, { ...UNNAMED, kind: 'blouse', moreColors: ['blue'] });
  await addItem(store, SAC);
  await addItem(store, TOTE);
  expect(await importRows(store, readCsv(EXPORT).rows)).toMatchObject({ added: 0 });
  expect(await store.read(readCatalog)).toMatchObject([
    TOTE,
    { ...SAC, archiveReason: 'sold' },
    { kind: 'blouse', moreColors: ['blue'] },
    { kind: 'pants', notes: 'Hemmed' },
  ]);
});

test('its columns keep their places in an export', () => {
  const csv = itemsCsv([], [], {
    words: SHEET_WORDS,
    decimalSeparator: '.',
    withCostPerWear: true,
  });
  expect(csv.split(',Kind,')[0]).toBe(HEADINGS);
});
