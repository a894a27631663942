import type { Day } from '../day';
import { FIELDS } from '../item/fields';
import { foldName, type Mention } from '../matching/garment';
import { nameKey } from '../matching/names';
import { colorFromName } from '../spreadsheet/evidence';
import { categoryIn, kindIn } from '../spreadsheet/nouns';
import type { SheetRow } from '../spreadsheet/reading';
import { firstCharacters } from '../text';
import { blankArrival } from '../waiting/entry';
import type { Counts } from './tally';

/** A garment as a log names it. */
export interface LoggedGarment extends Mention {
  key: string;
  /** What it is as a closet's row. */
  row: SheetRow;
  /** The row is the garment's own, as in a closet, and not one of many that name it. */
  hasDetails: boolean;
  counts: Counts;
  days: Day[];
}

export function logged(row: SheetRow): LoggedGarment {
  const { name, category, kind, color, brand, fileName } = row.item;
  const facts = [row.id, fileName, category, kind, color, foldName(brand), ''];
  const key = [nameKey(name), ...facts].join('|');
  const mention = { key, sheetId: row.id, fileName, name, category, kind, color, brand };
  return { ...mention, row, hasDetails: false, counts: {}, days: [] };
}

/** A name in a list or a slot. A cardigan is the same one under "Top 2" and under "Outerwear". */
export function rowOfName(text: string, slot: string, currency: string): SheetRow {
  const name = firstCharacters(text.replace(/\s+/g, ' '), FIELDS.name.limit);
  const named = categoryIn(name);
  const category = named ?? categoryIn(slot);
  const color = colorFromName(name, '');
  const item = {
    ...blankArrival(currency),
    ...{ name, category, kind: kindIn(name, category), color },
    categoryFromName: named !== null && named !== categoryIn(slot),
    colorChosen: color !== null,
    colorFromName: color !== null,
  };
  return { number: 0, cells: [name, slot], item, stated: {}, id: '' };
}
