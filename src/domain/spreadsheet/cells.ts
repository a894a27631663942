import type { Type } from 'arktype';

import type { Day } from '../day';
import { ARCHIVE_REASONS, type ArchiveReason } from '../item/choices';
import { FIELDS, type FieldsLike } from '../item/fields';
import { itemRules } from '../item/input';
import { tagNameRule } from '../item/tagInput';
import { currencyOfMark } from '../money/currency';
import { plainDigits } from '../money/digits';
import { foldForSearch } from '../text';
import { problemIn } from '../validate';
import { FILE_NAME_LENGTH, type Arrival } from '../waiting/entry';
import { LONGEST_CELL, LONGEST_VALUE, splitList } from './csv';
import { parseDay, type DateOrder } from './dates';
import type { SheetField } from './fields';
import { parseSheetPrice, type DecimalMark } from './prices';
import { categoryIn, colorIn } from './words';

/** What a cell is read with: the facts of its column and of the user's device. */
export interface CellContext {
  today: Day;
  /** What a shared sign such as `$` may mean, the likeliest first. */
  currencies: readonly string[];
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
}

/** What a cell gives, and what was wrong with it. A cell can do both. */
export interface CellReading {
  values?: Partial<Arrival>;
  problem?: string;
}

type CellReader = (cell: string, context: CellContext) => CellReading;

const NOTHING = /^(?:[-–—?]*|n\/a|none|null|nan|unknown|#n\/a)$/i;
const YES = /^(?:yes|y|true|1|x|oui|ja|si|wahr|vrai|fav\w*|[★⭐♥❤✓✔✅]\ufe0f?)$/;
const NO = /^(?:no|n|false|0|non|nein|falsch|faux)$/;
const IN_WARDROBE = /^(?:active|owned|keep|kept|current|in use)$/;
const REASON_WORDS: Readonly<Record<ArchiveReason, RegExp>> = {
  donated: /^(?:donated|given away|gave away)$/,
  sold: /^sold$/,
  discarded: /^(?:discarded|trashed|thrown (?:away|out)|worn out)$/,
};

function wording(result: unknown): string | undefined {
  const problem = problemIn(result);
  if (problem === undefined) return undefined;
  return 'limit' in problem
    ? `It can have at most ${problem.limit} characters.`
    : 'Not from 0 to 1,000,000.';
}

function ruleBroken(rule: Type<unknown>, value: unknown): string | undefined {
  return rule.allows(value) ? undefined : wording(rule(value));
}

function checked<Key extends keyof Arrival & keyof typeof itemRules>(
  key: Key,
  value: Arrival[Key] | null,
  whenUnread: string,
): CellReading {
  const problem = value === null ? whenUnread : ruleBroken(itemRules[key], value);
  return problem === undefined ? { values: { [key]: value } } : { problem };
}

function textReader(key: FieldsLike<{ type: 'text' }>): CellReader {
  return (cell) => {
    const text = cell.replace(/\s+/g, (gap) => (/[\n\t\u00a0]/.test(gap) ? ' ' : gap));
    const problem = wording(itemRules[key](text));
    if (problem === undefined) return { values: { [key]: text } };
    // The start of a name still names the garment. The start of a size is another size.
    if (key === 'size') return { problem };
    const start = [...text.normalize('NFC')].slice(0, FIELDS[key].limit).join('').trim();
    return { values: { [key]: start }, problem: `${problem} The start is kept.` };
  };
}

function dayReader(key: 'purchaseDate' | 'archivedOn'): CellReader {
  return (cell, { dateOrder, today }) => {
    const day = parseDay(cell, dateOrder, today);
    if (day === null) return { problem: 'Not a date with a day, month and year.' };
    return day > today ? { problem: 'This date is in the future.' } : { values: { [key]: day } };
  };
}

function parseCount(cell: string): number | null {
  const [, digits] =
    /^(\d{1,3}(?:[.,\s]\d{3})+|\d+)(?:[.,]0{1,2})?\s*(?:x|times?|wears?)?$/i.exec(cell) ?? [];
  return digits === undefined ? null : Number(digits.replace(/\D/g, ''));
}

const READERS: Readonly<Record<SheetField, CellReader>> = {
  name: textReader('name'),
  brand: textReader('brand'),
  size: textReader('size'),
  category: (cell) => checked('category', categoryIn(cell), 'Not a category the app knows.'),
  color: (cell) => {
    const color = colorIn(cell);
    if (color !== null || /^no colou?r$/i.test(cell))
      return { values: { color, colorChosen: true } };
    return { problem: 'Not a color the app knows.' };
  },
  price: (cell, { decimalMark, currencies }) => {
    const price = parseSheetPrice(cell, decimalMark, currencies);
    const { values, problem } = checked('priceCents', price?.cents ?? null, 'Not a price.');
    if (values === undefined) return { problem };
    return { values: price?.currency ? { ...values, currency: price.currency } : values };
  },
  currency: (cell, { currencies }) =>
    checked('currency', currencyOfMark(cell, currencies) ?? cell.toUpperCase(), ''),
  purchaseDate: dayReader('purchaseDate'),
  removedOn: dayReader('archivedOn'),
  wears: (cell) => checked('earlierWears', parseCount(plainDigits(cell)), 'Not a count.'),
  favorite: (cell) => {
    const word = foldForSearch(cell);
    const favorite = YES.test(word) || (NO.test(word) ? false : null);
    return checked('favorite', favorite, 'Not a yes or a no.');
  },
  tags: (cell) => {
    const names = splitList(cell);
    const problems = names.map((name) => wording(tagNameRule(name)));
    return {
      values: { tagNames: names.filter((_, index) => problems[index] === undefined) },
      problem: problems.find((problem) => problem !== undefined),
    };
  },
  status: (cell) => {
    const word = foldForSearch(cell);
    const archiveReason = ARCHIVE_REASONS.find((reason) => REASON_WORDS[reason].test(word));
    if (archiveReason) return { values: { archiveReason } };
    return IN_WARDROBE.test(word)
      ? { values: {} }
      : { problem: 'Not active, donated, sold or discarded.' };
  },
  photo: (cell) =>
    cell.length > FILE_NAME_LENGTH
      ? { problem: 'Not a file name.' }
      : { values: { fileName: cell } },
};

/** Fields that take any text, so a cell's look says nothing about them. */
export const TEXT_FIELDS: ReadonlySet<SheetField> = new Set(['name', 'brand', 'size', 'tags']);

/** An empty cell, or one that says it is empty, gives neither values nor a problem. */
export function readCell(field: SheetField, cell: string, context: CellContext): CellReading {
  const longest = TEXT_FIELDS.has(field) || field === 'photo' ? LONGEST_CELL : LONGEST_VALUE;
  if (cell.length > longest) return { problem: 'Too long to read.' };
  if (TEXT_FIELDS.has(field)) return cell === '' ? {} : READERS[field](cell, context);
  if (NOTHING.test(cell)) return {};
  // Normalizing turns full-width digits and signs into plain ones. It would make a price of 10².
  return READERS[field](field === 'price' ? cell : cell.normalize('NFKC'), context);
}
