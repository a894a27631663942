import { openSheets } from '@/data/spreadsheet/openSheets';
import { addDays } from '@/domain/day';
import { changesIn } from '@/domain/outfit/changes';
import type { Table } from '@/domain/spreadsheet/table';
import { addedWears } from '@/domain/wear-log/merge';
import type { LogChoices } from '@/domain/wear-log/reading';
import { NO_WEARS, withCounts } from '@/domain/wear-log/tally';

import { dayText, readLogCsv } from '../support/logs';
import { workbook } from '../support/workbook';

function daysIn(sheet: string | Table, choices?: Partial<LogChoices>) {
  const { days, garments } = readLogCsv(sheet, choices);
  const nameOf = (key: string) => garments.find((one) => one.key === key)?.name;
  return [...days].map(([day, { masks, note }]) => {
    const changes = changesIn(addedWears({}, masks)).map((keys) => keys.map(nameOf));
    return `${day} ${dayText(changes, note)}`;
  });
}

const problemsIn = (text: string) =>
  readLogCsv(text).problems.map(
    ({ row, cell, problem }) => `${row} ${cell.slice(0, 12)} ${problem.code}`,
  );

// prettier-ignore
test.each(Object.entries({
  'a row for each wear, unsorted': 'Date,Item,Category\n2025-03-15,Tee,Top\n2025-03-14,Jeans,Bottom\n2025-03-14,Tee,Top',
  'the name first': 'Item,Date worn\nTee,14 March 2025\nJeans,14 March 2025\nTee,15 March 2025',
  'each date only once': 'Date,Item\n3/14/2025,Tee\n,Jeans\n3/15/2025,Tee',
  'a list': 'Day,What I wore\n"Friday, March 14, 2025",Tee and Jeans\n"Saturday, March 15, 2025",Tee',
  'a list on lines, beside weekdays': 'Day,Date,Outfit,Weather\nFri,45730,"- Tee\n- Jeans",sun\nSat,45731,Tee,rain',
  'the list first': 'Items,Date\nTee; Jeans,2025-03-14\nTee,2025-03-15',
  'no headings': '2025-03-14,Tee; Jeans\n2025-03-15,Tee',
  'slots, with a title for the outfit': 'Day,Outfit,Top,Accessory4,Layer\n14.3.25,Work,Tee,-,Jeans\n15.3.25,Home,Tee,None,',
  'numbered items': 'Date,Item 1,Item 2\n2025-03-14,Tee,Jeans\n2025-03-15,Tee,',
  'a form with an optional date': 'Timestamp,Date,Top,Bottom\n3/20/2025 8:00:00,3/14/2025,Tee,Jeans\n3/15/2025 9:00:00,,Tee,',
  'a column for each garment': 'Date,Tee,Jeans,Rain\n2025-03-14,x,✓,yes\n2025-03-15,TRUE,FALSE,no',
  'a column for each day': 'Item,Total,14.3.2025,15.3.\nTee,2,1,2\nJeans,1,X,0\nTotal,3,2,1',
  'a grid with an empty corner': ',2025-03-14,2025-03-15\nTee,x,x\nJeans,x,',
  'dates in a cell': 'Name,Dates worn\nTee,"Mar 14, Mar 15, 2025"\nJeans,2025-03-14',
  'dates in a row': 'Name,Worn 1,Worn 2\nTee,2025-03-14,2025-03-15\nJeans,2025-03-14,',
  German: 'Datum;Oberteil;Hose\nFr, 14. März 2025;Tee;Jeans\nSa, 15. März 2025;Tee;',
  Spanish: 'Fecha,Prendas\n14 de marzo de 2025,Tee y Jeans\n15 de marzo de 2025,Tee',
  French: 'Date,Tenue\n14 mars 2025,Tee et Jeans\n15 mars 2025,Tee',
  Japanese: '日付,コーデ\n2025年3月14日,Tee、Jeans\n3月15日,Tee',
}))('a log is read with %s', (_, text) => {
  expect(daysIn(text)).toEqual(['2025-03-14 Jeans + Tee', '2025-03-15 Tee']);
  expect(readLogCsv(text)).toMatchObject({ isLog: true, problems: [], ambiguousDate: null, yearlessDate: null });
});

test.each([
  'Item,Category,Date\nTee,Top,2025-03-14\nJeans,Bottom,2025-03-14',
  'Date,Item,Price\n2025-03-14,Tee,10\n2025-03-14,Tee,10\n2025-03-15,Jeans,40',
  'Date purchased,Item\n2025-03-14,Tee',
  'Item,Wears,Last worn\nTee,4,2025-03-14\nTee,4,2025-03-14',
  'Item,Bought,2023,Price\nTee,New,1,15',
  'Item,Price 2023,Price 2024\nTee,10,15',
  'Tee,Top,2025-03-14\nJeans,Bottom,2025-03-15',
  'Tops,Shoes\nTee,Boots',
])('%j is a closet', (text) => {
  expect(readLogCsv(text).isLog).toBe(false);
});

test.each([
  'Wears (3/2025),Wears (2/2025),Wears (1/2025)',
  'Jan-25,Feb-25,Mar-25',
  'Januar 2025,Februar 2025,März 2025',
  '2025年1月,2025年2月,2025年3月',
  '1/1/2025,2/1/2025,3/1/2025',
  'January,February,March',
  '2023,2024,Wears in 2025',
  'Earlier wears,2024,2025-01',
])('counts under %s add up, and give no date', (headings) => {
  const { isLog, days, garments } = readLogCsv(`Item,${headings}\nTee,2,4,3\nCoat,,9,11`);
  expect([isLog, days.size]).toEqual([true, 0]);
  expect(garments.map(({ counts }) => withCounts(NO_WEARS, counts).earlierWears)).toEqual([9, 20]);
});

test('a sum beside its months is not added to them', () => {
  const [tee] = readLogCsv('Item,Jan 2025,Feb 2025,Total 2025,Total wears\nTee,2,4,6,10').garments;
  expect(withCounts(NO_WEARS, tee?.counts ?? {}).earlierWears).toBe(10);
});

test('the rows of one day are its changes of clothes, and their notes are joined', () => {
  const rows = ['Tee,Jeans,work', 'Blouse,Jeans,dinner', 'Tee,Jeans,work'];
  expect(
    daysIn(['Date,Top,Bottom,Notes', ...rows.map((row) => `2025-03-14,${row}`)].join('\n')),
  ).toEqual(['2025-03-14 Jeans + Tee / Blouse + Jeans (work · dinner)']);
});

test('a comma parts no name, list of colors or remark in brackets', () => {
  const cell = 'Old, soft tee, 4 Tank - Black, Red, Black and white scarf, Cap (Acme, wool)';
  const known = [{ name: 'Old, soft tee', sheetId: '' }];
  expect(daysIn(`Date,Items\n2025-03-14,"${cell}"`, { known })).toEqual([
    '2025-03-14 4 Tank - Black, Red + Black and white scarf + Cap (Acme, wool) + Old, soft tee',
  ]);
});

test('what a sheet leaves open about its dates is asked', () => {
  const either = 'Date,Item\n3/4/2025,Tee';
  expect(readLogCsv(either).ambiguousDate).toBe('3/4/2025');
  expect(daysIn(either, { dateOrder: 'day-first' })).toEqual(['2025-04-03 Tee']);

  const yearless = 'Date,Item\n30 Dec,Tee\n2 Jan,Tee';
  expect(readLogCsv(yearless)).toMatchObject({ isLog: true, yearlessDate: '30 Dec', problems: [] });
  expect(daysIn(yearless)).toEqual([]);
  expect(daysIn(yearless, { year: 2024 })).toEqual(['2024-12-30 Tee', '2025-01-02 Tee']);
});

test('days in a row settle their own order', () => {
  expect(daysIn('Item,1.3.2025,2.3.2025\nTee,,x')).toEqual(['2025-03-02 Tee']);
  expect(daysIn('Item,3/1/2025,3/2/2025\nTee,,x')).toEqual(['2025-03-02 Tee']);
});

test('future days and cells that cannot be read are flagged and left out', () => {
  const rows = 'Date,Item\n2026-06-15,Tee\n2026-06-16,Gown\n,Heels\nsoon,Cap\n2026-06-14,Tee';
  expect(daysIn(rows)).toEqual(['2026-06-14 Tee', '2026-06-15 Tee']);
  expect(readLogCsv(rows).garments).toHaveLength(1);
  expect(problemsIn(rows)).toEqual(['3 2026-06-16 cell-in-future', '5 soon cell-not-a-day']);
  expect(problemsIn('Item,2026-06-15,2026-06-16\nTee,washed,x')).toEqual([
    '2 washed cell-not-a-flag',
    '2 2026-06-16 cell-in-future',
  ]);
  expect(problemsIn('Item,Jun 2026,Jul 2026,Aug 2026\nTee,lots,2,0')).toEqual([
    '2 lots cell-not-a-count',
    '2 2 cell-in-future',
  ]);
});

test('a note or a list of dates that is too long is flagged, and no date is read from its cut end', () => {
  expect(problemsIn(`Date,Item,Note\n2025-03-14,Tee,${'a'.repeat(201)}`)).toEqual([
    '2 aaaaaaaaaaaa cell-end-lost',
  ]);
  const dates = Array.from({ length: 400 }, (_, at) => addDays('2024-01-01', at));
  const text = `Item,Worn\nTee,${dates.join('; ')}`;
  expect(problemsIn(text)).toEqual(['2 2024-01-01;  cell-end-lost']);
  expect([...readLogCsv(text).days.keys()]).toEqual(dates.slice(0, 333));
});

test('a workbook’s real dates head days or months', async () => {
  const grid = (...days: string[]) => [
    ['Item', ...days.map((day) => new Date(day))],
    ['Tee', 1, 1],
  ];
  const bytes = workbook({
    Days: grid('2025-03-01', '2025-03-02'),
    Months: grid('2025-03-01', '2025-04-01'),
  });
  const [days, months] = await openSheets('log.xlsx', {
    size: bytes.length,
    read: async (at, length) => bytes.subarray(at, at + length),
  });
  expect(daysIn(days.table)).toEqual(['2025-03-01 Tee', '2025-03-02 Tee']);
  expect(Object.keys(readLogCsv(months?.table ?? '').garments[0]?.counts ?? {})).toEqual([
    '2025-03',
    '2025-04',
  ]);
});
