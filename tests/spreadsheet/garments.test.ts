import { describeProblem } from '@/text/failures';

import { readCsv } from '../support/sheets';

describe('kinds', () => {
  test.each([
    ['Jeans boot cut', 'bottom', 'jeans'],
    ['Dress shoes', 'shoes', 'dress-shoes'],
    ['T-shirt tie dye', 'top', 't-shirt'],
    ['Dress cap sleeve', 'dress', null],
    ['Dress long sleeve', 'dress', null],
    ['Long sleeve top', 'top', 'long-sleeve'],
    ['Long-sleeve tee', 'top', 't-shirt'],
    ['Jean shorts', 'bottom', 'shorts'],
    ['Skirt short', 'bottom', 'skirt'],
    ['Shirt dress', 'dress', 'day-dress'],
    ['Tote bag', 'bag', 'tote'],
    ['Coat with belt', 'outerwear', 'coat'],
    ['Old faithful', null, null],
  ])('the name %j gives %s and %s', (name, category, kind) => {
    expect(readCsv(`Name\n${name}`).items).toMatchObject([{ category, kind }]);
  });

  test.each([
    ['Blazer Low Court,Shoes,', 'shoes', null],
    ['Old faithful,Jumpers,', 'top', 'sweater'],
    ['Old faithful,Coats and jackets,', 'outerwear', null],
    ['Skinny jeans,Trousers,', 'bottom', 'jeans'],
    ['Skinny jeans,Bottom,Trousers', 'bottom', 'pants'],
    ['Skinny jeans,Bottom,Bottoms', 'bottom', 'jeans'],
    ['Skinny jeans,Bottom,n/a', 'bottom', 'jeans'],
    ['Skinny jeans,Bottom,no kind', 'bottom', null],
    ['Silk one,Top,Kimono', 'top', 'own:Kimono'],
    ['Linen one,Top,Blazer', 'top', 'own:Blazer'],
    ['Linen one,,Blazer', 'outerwear', 'blazer'],
  ])('the row %j gives %s and %s', (row, category, kind) => {
    const { items, problems } = readCsv(`Name,Category,Kind\n${row}\nTee,Top,T-shirt`);
    expect(items[0]).toMatchObject({ category, kind });
    expect(problems).toEqual([]);
  });

  test('a Kind column alone gives the category', () => {
    expect(
      readCsv(',Kind,Group\nTee,Tops,Summer\nHat,Purse,Fall\nBelt,Maxi dress,Fall'),
    ).toMatchObject({
      fields: ['name', 'kind', null],
      items: [
        { category: 'top', kind: 't-shirt' },
        { category: 'bag', kind: 'handbag' },
        { category: 'dress', kind: 'own:Maxi dress' },
      ],
    });
  });

  test('a subcategory gives the kind where the name states none', () => {
    const rows = 'A,Top,Tanktop\nB,Top,Workout\nMom jeans,Bottom,Pants';
    expect(readCsv(`Item,Category,Sub-Category\n${rows}`).items).toMatchObject(
      ['tank-top', 'own:Workout', 'jeans'].map((kind) => ({ kind })),
    );
  });

  test('a kind that is too long is flagged, and the name is tried', () => {
    expect(readCsv(`Name,Kind\nTee,${'x'.repeat(25)}`)).toMatchObject({
      items: [{ kind: 't-shirt' }],
      problems: [{ problem: { code: 'kind-too-long' } }],
    });
  });
});

test.each([
  ['"Black, Red, Gold",', 'black', ['red', 'yellow'], []],
  ['navy/denim,', 'blue', [], []],
  ['grey and green,"Gray, Pink"', 'gray', ['green', 'pink'], []],
  ['No color,Red', null, ['red'], []],
  ['red/blue/green/pink,', 'red', ['blue', 'green'], ['Only the first 3 colors are kept.']],
  ['red/blue,green/pink', 'red', ['blue', 'green'], ['Only the first 3 colors are kept.']],
  ['red,blue/green/pink', 'red', ['blue', 'green'], ['Only the first 3 colors are kept.']],
])('the colors %j are %s with %j', (cells, color, moreColors, messages) => {
  const { items, problems } = readCsv(`Name,Color,More colors\nTee,${cells}`);
  expect(items).toMatchObject([{ color, moreColors }]);
  expect(problems.map(({ problem }) => describeProblem(problem))).toEqual(messages);
});

test('choices are read from everyday words, and an unknown one is told what is known', () => {
  const { items, problems } = readCsv(
    `Name,Pattern,Warmth,Formality,Source
     A,Polka dots,very warm,Smart casual,"Secondhand, Thrifted"
     B,Floral print,Lightweight,gym,New Look`,
  );
  expect(items).toMatchObject([
    { pattern: 'dotted', warmth: 'warm', dressiness: 'smart', source: 'second-hand' },
    { pattern: 'floral', warmth: 'light', dressiness: 'sporty', source: null },
  ]);
  expect(problems.map(({ problem }) => describeProblem(problem))).toEqual([
    'The app knows only Bought new, Second-hand, Gift and Handmade.',
  ]);
});

test('notes keep their lines and stay text, up to their limit', () => {
  expect(
    readCsv(`Name,Notes\n"Wool\r\ncoat","=1+1\r\n\r\nn/a"\nTee,“n/a”\nHat,${'x'.repeat(1001)}`),
  ).toMatchObject({
    items: [
      { name: 'Wool coat', notes: '=1+1\n\nn/a' },
      { notes: 'n/a' },
      { notes: 'x'.repeat(1000) },
    ],
    problems: [{ row: 4, problem: { code: 'cell-start-kept' } }],
  });
});
