import fc from 'fast-check';
import Papa from 'papaparse';

import { splitRows } from '@/domain/spreadsheet/splitRows';
import { checkSheetSize, readTable } from '@/domain/spreadsheet/table';

import { failureOf } from '../support/failures';
import { readCsv } from '../support/sheets';

const ROWS = [
  ['Item', 'Type', 'Colour', 'Cost', 'Date bought', 'Tags'],
  ['Gilet côtelé', 'Knitwear', 'oatmeal', '45.90', '2024-04-23', 'winter, work'],
  ['Chelsea boots', 'Boots', 'oxblood', '1299.00', '2023-11-02', ''],
];
const csv = (rows: string[][], delimiter = ',', newline = '\n') =>
  rows
    .map((row) => row.map((cell) => (cell.includes(delimiter) ? `"${cell}"` : cell)))
    .map((row) => row.join(delimiter))
    .join(newline);
const CLEAN = csv(ROWS);
const [HEADINGS = [], FIRST = [], SECOND = []] = ROWS;

test('a clean file gives its values', () => {
  expect(readCsv(CLEAN)).toMatchObject({
    problems: [],
    skipped: [],
    items: [
      {
        name: 'Gilet côtelé',
        category: 'top',
        color: 'beige',
        priceCents: 4590,
        purchaseDate: '2024-04-23',
        tagNames: ['winter', 'work'],
      },
      { category: 'shoes', color: 'red', priceCents: 129_900, purchaseDate: '2023-11-02' },
    ],
  });
});

test.each([
  ['semicolons', csv(ROWS, ';')],
  ['tabs', csv(ROWS, '\t')],
  ['bars', csv(ROWS, '|')],
  ['a byte-order mark and Windows line ends', `\ufeff${csv(ROWS, ',', '\r\n')}\r\n`],
  ['mixed line ends', CLEAN.replace('\n', '\r')],
  ['Excel’s separator hint', `sep=;\n${csv(ROWS, ';')}`],
  [
    'a title with other separators in it',
    `Clothes, shoes, bags\nBy size, 2024\n\n${csv(ROWS, ';')}`,
  ],
  ['a title that is a heading', `Clothes,,,\n${CLEAN}`],
  ['empty rows', csv([[], HEADINGS, ['', ' ', ''], FIRST, [], SECOND, ['', '']])],
  [
    'repeated headings, a rule and a total',
    csv([HEADINGS, FIRST, HEADINGS, SECOND, ['---'], ['Total', '', '', '1344.90']]),
  ],
  ['a total with a label', csv([...ROWS, ['Total spent', '', '', '1344.90']])],
  [
    'capitals',
    csv([HEADINGS.map((cell) => cell.toUpperCase()), FIRST, SECOND]).replace('Boots', 'BOOTS'),
  ],
  ['an unnamed column of row numbers', csv(ROWS.map((row, at) => [at ? String(at) : '', ...row]))],
  ['an unnamed column of names', CLEAN.replace('Item', '')],
  ['columns in another order', csv(ROWS.map((row) => [...row].reverse()))],
  ['decimal commas', csv(ROWS, ';').replace('45.90', '45,90').replace('1299.00', '1.299,00')],
  [
    'other date spellings',
    CLEAN.replace('2024-04-23', '23 Apr 2024').replace('2023-11-02', '45232'),
  ],
  [
    'no-break spaces and full-width digits',
    CLEAN.replace('Chelsea ', 'Chelsea\u00a0').replace('45.', '４５.'),
  ],
])('%s give the same items as a clean file', (_, text) => {
  expect(readCsv(text)).toMatchObject({ items: readCsv(CLEAN).items, problems: [] });
});

test('rows that are no items are listed under their own numbers', () => {
  const { skipped, rows } = readCsv('My closet\n\nName,Shelf\nTee,1\n,2\nTotal,3');
  expect(skipped.map((row) => row.number)).toEqual([1, 5, 6]);
  expect(rows.map((row) => row.number)).toEqual([4]);
});

test('a cell of any length is flagged without holding up the rest', () => {
  const { items, problems } = readCsv(`Name,Price\nTee,5\nCoat,1${' '.repeat(2 ** 20)}x`);
  expect(items).toHaveLength(2);
  expect(problems).toMatchObject([{ row: 3, problem: { code: 'cell-too-long' } }]);
});

test('a row with more cells than headings is flagged', () => {
  expect(readCsv('Name,Brand,Size\nTee,Acme,M\nShirt, striped,Acme,L').problems).toMatchObject([
    { row: 3, cell: 'L' },
  ]);
});

test.each([
  ['a workbook', Uint8Array.from([0x50, 0x4b, 3, 4, 20, 0, 6, 0])],
  ['Windows text', Buffer.from(CLEAN, 'latin1')],
  ['UTF-16', Buffer.from('Name\nTee', 'utf16le')],
])('%s is refused with how to save it', async (_, bytes) => {
  expect(await failureOf(() => readTable('closet.xlsx', bytes))).toMatch(
    /closet\.xlsx.*Save As.*CSV UTF-8/,
  );
});

test('an unclosed quotation mark is refused instead of swallowing rows', async () => {
  expect(await failureOf(() => readCsv('Name,Size\nTee,M\n"Jeans,32\nCoat,L'))).toMatch(
    /Row 3 .* not closed/,
  );
  expect(readCsv('Name,Size\nJeans,32"\nCoat,L').items).toMatchObject([{ size: '32"' }, {}]);
});

test('a name that starts with a quoted word is kept as typed', async () => {
  expect(readCsv('Name,Price\n"Lucky" jeans,45\n"Coat" ,€30').items).toMatchObject([
    { name: '"Lucky" jeans', priceCents: 4500, currency: 'USD' },
    { name: 'Coat', priceCents: 3000, currency: 'EUR' },
  ]);
  expect(await failureOf(() => readCsv('Name,Size\n"Jeans,32\nCoat,"L, XL"'))).toMatch(
    /Row 2 .* not closed/,
  );
});

test('whatever Papa Parse writes is split into the same cells and row numbers', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'a é",;|\t\n'), maxLength: 4 });
  fc.assert(
    fc.property(
      fc.array(fc.array(cell, { minLength: 1, maxLength: 5 })),
      fc.record({
        delimiter: fc.constantFrom(',', ';', '\t', '|'),
        newline: fc.constantFrom('\n', '\r\n', '\r'),
        quotes: fc.boolean(),
      }),
      (given, style) => {
        const written = [...given, ['last']];
        const expected = written
          .map((row, index) => {
            const cells = row.map((text) => text.trim());
            return { number: index + 1, cells: cells.slice(0, cells.findLastIndex(Boolean) + 1) };
          })
          .filter(({ cells }) => cells.length > 0);
        const { rows, stop } = splitRows(Papa.unparse(written, style), style.delimiter, Infinity);
        expect({ rows, stop }).toEqual({ rows: expected, stop: undefined });
      },
    ),
    { numRuns: 500 },
  );
});

test.each([',,,,,\r\n', '\n\n\n', '  \n', '"",""\n', ','])(
  'a million times %j after the rows changes nothing',
  (padding) => {
    expect(readCsv(`${CLEAN}${padding.repeat(1_000_000)}`)).toEqual(readCsv(CLEAN));
  },
);

test('a row at the very bottom of a spreadsheet is found under its number', () => {
  const { rows } = readCsv(`Name,Size\n${',\n'.repeat(1_048_574)}Tee,M`);
  expect(rows).toMatchObject([{ number: 1_048_576, item: { name: 'Tee', size: 'M' } }]);
});

test.each([
  ['1,048,576 rows', () => `${'\n'.repeat(2_000_000)}Tee`],
  ['2,000 columns', () => `${','.repeat(2000)}Tee`],
  ['2,000 columns', () => 'a,'.repeat(2_000_000)],
  ['a million cells', () => `a${','.repeat(1999)}a\n`.repeat(501)],
  ['500,000 quotation marks', () => `"a${'""'.repeat(500_001)}"`],
])('a file with more than %s is refused', async (limit, rest) => {
  expect(await failureOf(() => readCsv(`Name,Size\n${rest()}`))).toMatch(`more than ${limit}`);
});

test('a known heading is found in the last of 2,000 columns', () => {
  const { items } = readCsv(`Name${',?'.repeat(1998)},Price\nTee${',1'.repeat(1998)},40`);
  expect(items).toMatchObject([{ name: 'Tee', priceCents: 4000 }]);
});

test.each(['', '\n,,\n', 'Name,Color\n'])('%j has no rows', async (text) => {
  expect(await failureOf(() => readCsv(text))).toMatch('no rows');
});

test('the limits are 20 MB and 50,000 rows', async () => {
  const sheet = (count: number) => Buffer.from(`Name\n${'Tee\n'.repeat(count)}`);
  expect(readTable('a.csv', sheet(50_000)).rows).toHaveLength(50_000);
  expect(await failureOf(() => readTable('a.csv', sheet(50_001)))).toMatch('50,000 rows');
  expect(() => checkSheetSize('a.csv', 20 * 2 ** 20)).not.toThrow();
  expect(await failureOf(() => checkSheetSize('a.csv', 20 * 2 ** 20 + 1))).toMatch('20 MB');
});
