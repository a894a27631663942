import { withField } from '@/domain/spreadsheet/columns';
import { parseDay } from '@/domain/spreadsheet/dates';
import { categoryIn } from '@/domain/spreadsheet/nouns';
import { colorsIn } from '@/domain/spreadsheet/optionWords';
import { describeProblem } from '@/text/failures';

import { readCsv } from '../support/sheets';
import { TODAY } from '../support/testStore';

describe('columns', () => {
  test.each([
    [
      'words under a heading of money or dates',
      'Item,Cost,Bought,Price\nTee,cheap,New,\nCoat,pricy,Thrifted,80',
      ['name', null, 'source', 'priceCents'],
    ],
    [
      'a type broader than the category',
      'Name,Type,Category,Counter,Photo\nA,Clothing,Jeans,3,img/a.jpg\nB,Shoes,Boots,0,img/b.jpg',
      ['name', null, 'category', 'earlierWears', 'photo'],
    ],
    [
      'lookalikes',
      'Item ID,Item name,Last worn,Cost per wear,Brand name,purchaseDate\n7,Tee,2024-01-02,$1.50,Acme,2020-01-02',
      ['id', 'name', null, null, 'brand', 'purchaseDate'],
    ],
    [
      'headings that only hold the word for a detail',
      'Name,Place of purchase,Price notes,Origin,Notes\nTee,Paris,On sale,Italy,Soft',
      ['name', null, null, null, 'notes'],
    ],
    [
      'no headings, and a value that could be one',
      'Blue shirt,Tops,Print\nRed skirt,Skirts,Plain',
      ['name', 'category', null],
    ],
    ['an apostrophe', 'Nom,Date d’achat\nPull,45232', ['name', 'purchaseDate']],
    [
      'no headings',
      'Blue shirt,Tops,navy,M,$20,2024-01-02\nRed skirt,Skirts,wine,S,$35,2024-03-04',
      ['name', 'category', 'color', 'size', 'priceCents', 'purchaseDate'],
    ],
    [
      'unknown headings',
      'What,Drawer,Hue,Snap\nOld faithful,Tops,navy,1.jpg\nThe good one,Skirts,wine,2.jpg',
      ['name', 'category', 'color', 'photo'],
    ],
  ])('are guessed with %s', (_, text, fields) => {
    expect(readCsv(text).fields).toEqual(fields);
  });

  test('a field moves to the chosen column, except tags, which add up', () => {
    expect(withField(['name', null], 1, 'name')).toEqual([null, 'name']);
    const fields = withField(['name', 'tags', null], 2, 'tags');
    expect(readCsv('Name,Tags,Season\nTee,"Work; Été",été', { fields }).items).toMatchObject([
      { tagNames: ['Work', 'Été'] },
    ]);
  });
});

test.each([
  ['Full Body', 'dress'],
  ['coat/jacket', 'outerwear'],
  ['dress shirt', 'top'],
  ['Shirt dresses', 'dress'],
  ['T-Shirts', 'top'],
  ['short sleeve', null],
  ['High-tops', 'shoes'],
  ['ACCESSORIES', 'accessory'],
  ['constructor', null],
])('the category %j is %s', (cell, category) => expect(categoryIn(cell)).toBe(category));

test.each([
  ['Tan, White', 'beige'],
  ['grey and green', 'gray'],
  ['washed black', 'black'],
  ['black denim', 'black'],
  ['slate blue', 'blue'],
  ['Dark olive', 'green'],
  ['off-white', 'white'],
  ['multi', null],
])('the color %j is %s', (cell, color) => expect(colorsIn(cell)[0] ?? null).toBe(color));

describe('dates', () => {
  test.each([
    '2020/8/9',
    '20200809',
    '8/9/20',
    '08.09.2020',
    '9-Aug-20',
    'Sunday, August 9th, 2020',
    '2020-08-09T23:30:00-07:00',
    '8/9/2020 12:00:00 AM',
    '44052',
  ])('%j is one day', (cell) => expect(parseDay(cell, 'month-first', TODAY)).toBe('2020-08-09'));

  test.each(['2020', 'May 2020', '2/30/2020', '13/13/2020', 'soon'])('%j is no day', (cell) => {
    expect(parseDay(cell, 'month-first', TODAY)).toBeNull();
  });

  const dated = (...cells: string[]) =>
    `Name,Date\n${cells.map((cell) => `Tee,${cell}\n`).join('')}`;

  test.each([
    ['23/04/2024', '2023-11-02'],
    ['04/23/2024', '2023-02-11'],
  ])('%s settles the order of its column', (proof, day) => {
    expect(readCsv(dated('02/11/2023', proof))).toMatchObject({
      ambiguousDate: null,
      items: [{ purchaseDate: day }, { purchaseDate: '2024-04-23' }],
    });
  });

  test('a column that settles nothing, or contradicts itself, is asked about', () => {
    expect(readCsv(dated('05/05/2023')).ambiguousDate).toBeNull();
    expect(readCsv(dated('02/11/2023', '23/04/2024', '04/23/2024')).ambiguousDate).toBe(
      '02/11/2023',
    );
    expect(readCsv(dated('05/05/2023', '02/11/2023'), { dateOrder: 'day-first' })).toMatchObject({
      ambiguousDate: '02/11/2023',
      items: [{}, { purchaseDate: '2023-11-02' }],
    });
  });
});

describe('prices', () => {
  test('the column settles 1.299, and otherwise the choice does', () => {
    expect(readCsv('Name;Price\nA;1.299\nB;4,50')).toMatchObject({
      ambiguousPrice: null,
      items: [{ priceCents: 129_900 }, { priceCents: 450 }],
    });
    expect(readCsv('Name;Price\nA;1.299', { decimalMark: ',' })).toMatchObject({
      ambiguousPrice: '1.299',
      items: [{ priceCents: 129_900 }],
    });
  });

  test('a column of exponents, other digits and gifts is found and read', () => {
    expect(readCsv('Name,Cost\nA,4.55E+01\nB,۴۵\nC,free\nD,10²')).toMatchObject({
      items: [4550, 4500, 0, null].map((priceCents) => ({ priceCents })),
      problems: [{ cell: '10²', problem: { code: 'cell-not-a-price' } }],
    });
  });

  test.each([
    ['Price\n€45\n12', 'USD', ['EUR', 'USD']],
    ['Price\n$45\n£3\n12', 'CAD', ['CAD', 'GBP', 'CAD']],
    ['Price (GBP)\n45', 'USD', ['GBP']],
    ['PRICE TAG\n45', 'SEK', ['SEK']],
    ['Price,Currency\n$45,aud', 'EUR', ['AUD']],
    ['Price,Currency\n€45,USD\n45,JPY\n45,\n$45,JPY', 'CAD', ['EUR', 'JPY', 'CAD', 'CAD']],
    ['Price $ (AUD)\n45\n$45\n£45', 'USD', ['AUD', 'AUD', 'GBP']],
    ['Cost€,Currency\n45,\n45,£', 'USD', ['EUR', 'GBP']],
    ['Price in kes\n45', 'USD', ['KES']],
    ['TOP PRICE\n45', 'USD', ['USD']],
  ])('%j keeps its currency for a user with %s', (text, currency, currencies) => {
    const fields = ['priceCents', 'currency'] as const;
    const { items } = readCsv(text, { currency, fields });
    expect(items.map((item) => item.currency)).toEqual(currencies);
  });
});

test('every cell that cannot be read is reported, and the rest of its row is kept', () => {
  const { items, problems } = readCsv(
    `Name,Category,Color,Size,Price,Date,Wears,Tags
     Tee,Top,navy,M,0,2020-01-02,3,
     Scarf,,n/a,,,-,,
     ${'x'.repeat(61)},Thing,multi,Extra extra large,2000000,2099-01-01,STORAGE,ok;${'y'.repeat(25)}`,
  );
  expect(items).toMatchObject([
    { priceCents: 0, earlierWears: 3 },
    { category: 'accessory', color: null, priceCents: null },
    { name: 'x'.repeat(60), category: null, size: '', priceCents: null, tagNames: ['ok'] },
  ]);
  expect(problems.every((problem) => problem.row === 4)).toBe(true);
  expect(problems.map(({ problem }) => describeProblem(problem))).toEqual(
    [
      'category',
      'color',
      'at most 60 characters. The start is kept.',
      '1,000,000',
      'at most 10',
      'future',
      'Not a count',
      'at most 24',
    ].map((words) => expect.stringContaining(words) as string),
  );
});
