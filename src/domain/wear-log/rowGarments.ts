import { PATTERNS } from '../item/choices';
import type { ItemFields } from '../item/item';
import { nameKey } from '../matching/names';
import { remembered } from '../remembered';
import { isBlankCell } from '../spreadsheet/csv';
import {
  readSheet,
  type SheetChoices,
  type SheetReading,
  type SheetRow,
} from '../spreadsheet/reading';
import type { TableRow } from '../spreadsheet/splitRows';
import type { Table } from '../spreadsheet/table';
import { namesIn } from './cells';
import { logged, rowOfName, type LoggedGarment } from './named';
import { isLogRole, type Role } from './roles';

export interface GarmentChoices extends Omit<SheetChoices, 'fields'> {
  roles: readonly Role[];
  /** The user's garments. A comma in one of their names parts nothing. */
  known: readonly { name: string; sheetId: string }[];
  /** What the app calls a garment, which its own export writes for one without a name. */
  nameOf: (garment: Pick<ItemFields, 'name' | 'color' | 'pattern' | 'kind' | 'category'>) => string;
}

/** An automatic name stays automatic. */
function withoutMadeUpName(row: SheetRow, nameOf: GarmentChoices['nameOf']): SheetRow {
  const { name, category, color, kind } = row.item;
  if (category === null || !row.id) return row;
  const madeUp = (pattern: ItemFields['pattern']) =>
    nameOf({ name: '', category, color, kind, pattern });
  const pattern = [row.item.pattern, ...PATTERNS].find((one) => madeUp(one) === name);
  if (pattern === undefined) return row;
  return {
    ...row,
    item: { ...row.item, name: '', pattern },
    stated: { ...row.stated, name: undefined },
  };
}

export interface Described extends Pick<
  SheetReading,
  'problems' | 'unknownWords' | 'ambiguousDate' | 'ambiguousPrice'
> {
  /** For each of the table's rows. It `hasDetails` unless a closet would leave the row out. */
  garments: (LoggedGarment | null)[];
}

/** Reads the columns that describe each row's one garment as a closet, each different row once. */
export function describedGarments(table: Table, choices: GarmentChoices): Described {
  const { roles, currency } = choices;
  const fields = roles.map((role) => (isLogRole(role) || role === 'earlierWears' ? null : role));
  const firsts = new Map<string, TableRow>();
  const kept = fields.flatMap((field, column) => (field === null ? [] : column));
  const originals = table.rows.map(({ number, cells }) => {
    const own = kept.map((column) => cells[column] ?? '');
    const text = own.join('\0');
    const first = firsts.get(text) ?? {
      number,
      cells: own.slice(0, own.findLastIndex(Boolean) + 1),
    };
    firsts.set(text, first);
    return first;
  });
  const closet = readSheet(
    {
      headings: kept.map((column) => table.headings[column] ?? ''),
      headingCount: 0,
      rows: [...firsts.values()].filter(({ cells }) => cells.length > 0),
      skipped: [],
    },
    { ...choices, fields: kept.map((column) => fields[column] ?? null) },
  );
  const read = new Map(closet.rows.map((row) => [row.number, row]));
  const names = new Map<string, string>();
  const nameOf: GarmentChoices['nameOf'] = (looks) => {
    const key = Object.values(looks).join();
    if (!names.has(key)) names.set(key, choices.nameOf(looks));
    return names.get(key) ?? '';
  };

  const described = remembered(({ number, cells }: TableRow): LoggedGarment | null => {
    const cellOf = (role: Role): string => {
      const cell = cells[kept.indexOf(roles.indexOf(role))] ?? '';
      return isBlankCell(cell) ? '' : cell;
    };
    // A closet takes a lone "Shoes" for the heading of a section.
    const row = read.get(number) ?? {
      ...rowOfName(cellOf('name'), '', currency),
      id: cellOf('id'),
    };
    if (!row.id && !row.item.name && !row.item.fileName) return null;
    return { ...logged(row), row: withoutMadeUpName(row, nameOf), hasDetails: read.has(number) };
  });
  return {
    ...closet,
    problems: closet.problems.map((one) => ({ ...one, column: kept[one.column] ?? 0 })),
    garments: originals.map(described),
  };
}

/** The garments that each row lists in some columns. A name that is a closet's Id stands for that. */
export function listedGarments(
  table: Table,
  columns: readonly number[],
  { known, currency }: GarmentChoices,
): LoggedGarment[][] {
  if (columns.length === 0) return [];
  const names = new Set(known.map(({ name }) => nameKey(name)));
  const ids = new Set(known.map(({ sheetId }) => sheetId));
  const isKnown = remembered((name: string) => name !== '' && names.has(nameKey(name)));
  const listed = namesIn(isKnown);
  const readers = columns.map((column) => {
    const named = remembered((name: string) =>
      ids.has(name) && !isKnown(name)
        ? logged({ ...rowOfName('', '', currency), id: name })
        : logged(rowOfName(name, table.headings[column] ?? '', currency)),
    );
    return (cells: readonly string[]) => listed(cells[column] ?? '').map(named);
  });
  return table.rows.map(({ cells }) => readers.flatMap((read) => read(cells)));
}
