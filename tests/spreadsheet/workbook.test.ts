import { zipSync } from 'fflate';

import { likeliestSheet, openSheets } from '@/data/spreadsheet/openSheets';

import { fileOf } from '../support/backups';
import { failureOf } from '../support/failures';
import { readGuessed } from '../support/sheets';
import { workbook } from '../support/workbook';

const open = (bytes: Uint8Array) => openSheets('closet.xlsx', fileOf(bytes));

const CLOSET = [
  ['Name', 'Category', 'Price', 'Bought', 'Favorite'],
  ['Café shirt', 'Top', 1.299, new Date('2024-03-04'), true],
  [],
  ['Black & white coat', 'Outerwear', { formula: '200*0.9', value: 180.00000000000003 }],
  ['Total', null, { formula: 'SUM(C2:C4)', value: 181.299 }],
];

test.each(['.', ','] as const)(
  'numbers, dates and formulas ask no question where the decimal mark is %j',
  async (decimalMark) => {
    const [{ name, table }] = await open(workbook({ Sheet1: CLOSET }));
    expect(name).toBe('closet.xlsx');
    expect(readGuessed(table, { decimalMark })).toMatchObject({
      items: [
        {
          name: 'Café shirt',
          category: 'top',
          priceCents: 130,
          purchaseDate: '2024-03-04',
          favorite: true,
        },
        { name: 'Black & white coat', category: 'outerwear', priceCents: 18_000 },
      ],
      rows: [{ number: 2 }, { number: 4 }],
      problems: [],
      ambiguousDate: null,
      ambiguousPrice: null,
    });
  },
);

test('every sheet with rows is offered, and the closet is chosen over a cover page', async () => {
  const sheets = await open(
    workbook({ About: [['My audit'], ['Begun in May']], Blank: [], Closet: CLOSET }),
  );
  expect(sheets.map(({ name }) => name)).toEqual(['About', 'Closet']);
  expect(likeliestSheet(sheets).name).toBe('Closet');
});

const oneCellAt = (column: string, row: number) =>
  workbook({ Far: `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>` });

test.each([
  ['20 MB when unpacked', () => workbook({ Spaces: ' '.repeat(20 * 2 ** 20) })],
  ['50,000 rows', () => workbook({ Long: [['Price'], ...Array<number[]>(50_001).fill([1])] })],
  ['2,000 columns', () => oneCellAt('XFD', 1)],
  ['1,048,576 rows', () => oneCellAt('A', 2_000_000_000)],
  ['a million cells', () => oneCellAt('ALL', 1_000_000)],
  ['has no rows', () => workbook({ Blank: [] })],
  ['is damaged', () => workbook({ Closet: CLOSET }).subarray(0, 500)],
  ['not an Excel workbook', () => zipSync({ 'manifest.json': new Uint8Array(2) })],
  ['password or is in Excel’s old format', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
])('a file is refused with “%s”', async (message, bytes) => {
  expect(await failureOf(() => open(bytes()))).toMatch(message);
});
