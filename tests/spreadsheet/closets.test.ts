import { overlookedColumns } from '@/domain/spreadsheet/overlooked';
import { wordKey } from '@/domain/spreadsheet/unknownWords';

import { readCsv } from '../support/sheets';

const lines = (...rows: string[]): string => rows.join('\n');
const categoriesOf = (text: string) => readCsv(text).items.map((item) => item.category);
const namesOf = (text: string) => readCsv(text).items.map((item) => item.name);

describe('closets as people keep them', () => {
  test('a catalog with subcategories, words under Cost and repeated names', () => {
    const { items, table, fields } = readCsv(
      lines(
        '\ufeffItem,Category,Sub-Category,Color,Brand,Bought,Cost,2023,Price',
        'Cardigan,Top,Sweater,"Navy, Gold",Harbor,"Secondhand, Thrifted",cheap,,',
        'Cardigan,Top,Sweater,Clay,Peak,New,pricy,Yes,30',
        'Party number,Full Body,Dress,Lavender,,New,cheap,,0',
        'Little one,Accessory,Bag,Tan,,New,cheap,,12',
        'Blazer,Top,Blazer,washed black,,New,cheap,,',
      ),
    );
    expect(items).toMatchObject([
      {
        name: 'Cardigan',
        color: 'blue',
        priceCents: null,
        purchaseDate: null,
        source: 'second-hand',
      },
      { name: 'Cardigan', color: 'orange', priceCents: 3000 },
      { category: 'dress', color: 'purple', priceCents: 0 },
      { category: 'bag' },
      { category: 'top', color: 'black' },
    ]);
    expect(overlookedColumns(table, fields)).toEqual([]);
  });

  test('a tracker under a title', () => {
    const text = lines(
      'Closet audit (since May),,,,,',
      ',,,,,',
      'Item,Total Wears,Date Acquired,Cost,Colour,Type',
      'Poplin button-up ,7,3/4/21,$25.00,cream/white,Tops',
      'Field shell,,2/17/2022,"$1,040.50",navy,coat/jacket',
      'Studs,BOXED,,0,gold,Jewelry',
    );
    expect(readCsv(text)).toMatchObject({
      items: [
        {
          category: 'top',
          color: 'beige',
          priceCents: 2500,
          purchaseDate: '2021-03-04',
          earlierWears: 7,
        },
        { category: 'outerwear', color: 'blue', priceCents: 104_050 },
        { category: 'accessory', priceCents: 0 },
      ],
      problems: [{ cell: 'BOXED', problem: { code: 'cell-not-a-count' } }],
    });
  });

  test('names under the sheet’s title', () => {
    const text = lines(
      ',All I own since 2020,Cost,Total Wears',
      '0,Red shirt,40,9',
      '1,Parka,90,2',
    );
    expect(readCsv(text).items).toMatchObject([
      { name: 'Red shirt', earlierWears: 9 },
      { name: 'Parka', category: 'outerwear' },
    ]);
  });

  test('a list typed by hand', () => {
    const text = lines(
      'Item,Price,Tags,Brand',
      'TOPS,,,',
      'Tee tie dye,20,-,?',
      '"Best" jeans,45,n/a,N/A',
      'Dress cap sleeve,€30,"-, ?",—',
      'Total spent,95,,',
    );
    const blank = { tagNames: [], brand: '' };
    expect(readCsv(text)).toMatchObject({
      items: [
        { ...blank, category: 'top', priceCents: 2000, currency: 'USD' },
        { ...blank, category: 'bottom', name: '"Best" jeans', currency: 'USD' },
        { ...blank, category: 'dress', priceCents: 3000, currency: 'EUR' },
      ],
      problems: [],
    });
  });

  test('a status says where a garment is, how it left, or that it has not come yet', () => {
    const text = lines(
      'Name,Status,Date divested,Sold for',
      'Tee,in the wash,,',
      'Boots,incoming,,',
      'Coat,,20.03.2025,€60',
      'Hat,,20.03.2025,',
      'Cap,Active,20.03.2025,5',
    );
    expect(readCsv(text)).toMatchObject({
      items: [
        { availability: 'wash', archiveReason: null },
        { archiveReason: 'sold', archivedOn: '2025-03-20', saleCents: 6000, saleCurrency: 'EUR' },
        { archiveReason: 'discarded' },
        { archiveReason: null, archivedOn: null, saleCents: null },
      ],
      skipped: [{ number: 3 }],
      problems: [{ row: 6, problem: { code: 'cell-not-sold' } }],
    });
  });
});

test.each([
  [
    'tags',
    'name,tags\nBlazer Mid,casual|shoes\nWater Vest,run|accessory\nHalf Zip,cosy',
    'shoes accessory top',
  ],
  [
    'two columns',
    'name,class,type\nA,shoes,rainboots\nB,accessories,sunhat\nC,clothes,coat\nD,shoes,blazer',
    'shoes accessory outerwear shoes',
  ],
  [
    'a column of any heading',
    'Name,Category,Shelf\nA,,Shoes\nB,Stuff,Bags\nC,Top,Left',
    'shoes bag top',
  ],
  [
    'names, and not what they go with',
    'Name,Category,Wear with\nOld tee,,jeans\nOld skirt,Bottom,boots',
    'top bottom',
  ],
  [
    'a section, where the name says nothing',
    'Name,Price\nShoes,\nSamba,90\nBags,\nBirkin,9',
    'shoes bag',
  ],
  [
    'the name, for a bag among accessories',
    'Name,Category\nTote bag,Accessories\nBag charm,Accessories',
    'bag accessory',
  ],
])('categories come from %s', (_, text, categories) => {
  expect(categoriesOf(text).join(' ')).toBe(categories);
});

test('a color in the name counts unless the cell has one, and a fabric or a brand is none', () => {
  const text = lines(
    'Name,Color,Brand',
    'Olive chinos,,',
    'Red tee,white,',
    'Linen shirt,,',
    'Red Wing boots,,Red Wing',
  );
  expect(readCsv(text).items.map((item) => item.color)).toEqual(['green', 'white', null, null]);
});

test.each([
  ['Tops,\nTee,1\nCoats & jackets (2),\nParka,2\nSweaters,\nAran,3', 'Tee Parka Aran'],
  ['SUMMER,\nTee,1\nWINTER,\nParka,2', 'Tee Parka'],
  ['--- Work ---,\nTee,1\nTo mend:,\nParka,2', 'Tee Parka'],
  ['Tee,1\nTops total,1\nTotal: 1 item,\nSumme,1\n合計,1', 'Tee'],
  [
    'Dress,\nJeans,\nUGG,\nEarrings,\nTee,1\nTotal look dress,2',
    'Dress Jeans UGG Earrings Tee Total look dress',
  ],
  ['JEANS,\nTEE,1\nBOOTS,', 'JEANS TEE BOOTS'],
])('of the rows %j the garments are %s', (rows, names) => {
  expect(namesOf(`Name,Price\n${rows}`).join(' ')).toBe(names);
});

test('a remark on a line of its own is left out', () => {
  expect(readCsv('Name,Notes\nTee,Soft\n,Checked up to here').skipped).toMatchObject([
    { number: 3 },
  ]);
});

test('an unknown word is listed once, and its meaning goes for all its rows', () => {
  const text = lines(
    'Name,Category,Color,Status',
    'A,Layers,greige,gone',
    'B,LAYERS,Greige,',
    'Tee,layers,multi,',
  );
  expect(readCsv(text).unknownWords.map(({ word, rowCount }) => [word, rowCount])).toEqual([
    ['Layers', 3],
    ['greige', 2],
    ['gone', 1],
    ['multi', 1],
  ]);
  const meanings = new Map([
    [wordKey('category', 'Layers'), 'outerwear'],
    [wordKey('color', 'greige'), 'beige'],
    [wordKey('color', 'multi'), null],
    [wordKey('status', 'gone'), 'donated'],
  ]);
  expect(readCsv(text, { meanings })).toMatchObject({
    items: [
      { category: 'outerwear', color: 'beige', archiveReason: 'donated' },
      { category: 'outerwear', color: 'beige' },
      { category: 'outerwear', color: null },
    ],
    problems: [],
  });
});

test.each([
  ['Name,Wears,Wears before\nTee,3,40\nCap,1,9', 'Wears before: earlierWears'],
  ['Name,Outings\nTee,3\nCap,19', 'Outings: earlierWears'],
  ['Name,Price,Tailoring\nTee,3,$4.50\nCap,1,', 'Tailoring: priceCents'],
  ['Name,Retail value\nTee,30\nCap,19', 'Retail value: priceCents'],
  ['Category,Nickname\nTop,Old faithful\nShoes,Stompers', 'Nickname: name'],
  ['#,Name,Year,Cost per wear,Last worn\n1,Tee,2020,1.50,2024-01-02\n2,Cap,2023,2,', ''],
])('in %j what is left out is flagged as %j', (text, flags) => {
  const { table, fields } = readCsv(text);
  const found = overlookedColumns(table, fields);
  expect(found.map(({ column, field }) => `${table.headings[column]}: ${field}`).join()).toBe(
    flags,
  );
});
