import type { Type } from 'arktype';

import type { Day } from '../day';
import { ARCHIVE_REASONS, AVAILABILITIES, type Category } from '../item/choices';
import {
  type ChoiceField,
  type FieldName,
  FIELDS,
  type FieldSpec,
  mapFields,
} from '../item/fields';
import { itemRules } from '../item/input';
import type { Kind } from '../item/kinds';
import { tagNameRule } from '../item/tagInput';
import { currencyOfMark } from '../money/currency';
import { plainDigits } from '../money/digits';
import type { InputProblem } from '../problems/input';
import type { CellFault } from '../problems/spreadsheet';
import { firstCharacters } from '../text';
import { problemIn } from '../validate';
import { FILE_NAME_LENGTH, type Arrival } from '../waiting/entry';
import { isBlankCell, LONGEST_CELL, LONGEST_VALUE, splitList, textOfCell } from './csv';
import { parseDay, type DateOrder } from './dates';
import { SHEET_SPECS, takesAnyText, type SheetField } from './fields';
import { kindOfCell } from './kindCell';
import { categoryIn } from './nouns';
import { colorsIn, optionFinder, standingIn } from './optionWords';
import { parseSheetPrice, type DecimalMark } from './prices';
import { isTerm, saysNothing } from './terms';

/** What a cell is read with: the facts of its row, of its column and of the user's device. */
export interface CellContext {
  today: Day;
  /** What a shared sign such as `$` may mean, the likeliest first. */
  currencies: readonly string[];
  category: Category | null;
  /** The column is a "Subcategory" or the like, and no real "Kind". */
  isGrouping?: boolean;
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
}

/** For where it matters only whether a cell can be read, or it reads the same anywhere. */
export function anyContext(today: Day = ''): CellContext {
  return { today, currencies: [], category: null, dateOrder: 'day-first', decimalMark: '.' };
}

/** What a cell gives, and what was wrong with it. A cell can do both. */
export interface CellReading {
  values?: Partial<Arrival>;
  /** What a grouping such as "Trousers" implies. A name such as "Mom jeans" says more. */
  likelyKind?: Kind | null;
  id?: string;
  /** The garment is ordered or wished for, and not owned yet. */
  isIncoming?: true;
  problem?: CellFault;
}

type CellReader = (cell: string, context: CellContext) => CellReading;

const TICK = /^[★⭐♥❤✓✔✅○◯〇√]\ufe0f?$/;
const COUNT =
  /^(\d{1,3}(?:[.,\s]\d{3})+|\d+)(?:[.,]0{1,2})?\s*(?:[x×回次]|times?|wears?|mal|veces|fois|volte|keer|vezes)?$/i;

function ruleBroken(name: FieldName, value: unknown): InputProblem | undefined {
  const rule: Type<unknown> = itemRules[name];
  return problemIn(rule(value));
}

function checked(name: FieldName, value: unknown): CellReading {
  const problem = ruleBroken(name, value);
  return problem === undefined ? { values: { [name]: value } } : { problem };
}

function textReader(name: FieldName, spec: Extract<FieldSpec, { type: 'text' }>): CellReader {
  return (written) => {
    const cell = textOfCell(written);
    const text = spec.lines
      ? cell
      : cell.replace(/\s+/g, (gap) => (/[\n\t\u00a0]/.test(gap) ? ' ' : gap));
    const reason = ruleBroken(name, text);
    if (reason === undefined) return { values: { [name]: text } };
    // The start of a name still names the garment. The start of a size is another size.
    if (name === 'size') return { problem: reason };
    const start = firstCharacters(text, spec.limit);
    return { values: { [name]: start }, problem: { code: 'cell-start-kept', reason } };
  };
}

function optionReader(field: ChoiceField, type: 'choice' | 'choices'): CellReader {
  const optionsIn = optionFinder(field);
  return (cell) => {
    const found = optionsIn(cell);
    if (found.length === 0) return { problem: { code: 'cell-not-an-option', field } };
    return checked(field, type === 'choice' ? found[0] : found);
  };
}

function dayReader(key: keyof Arrival): CellReader {
  return (cell, { dateOrder, today }) => {
    const day = parseDay(cell, dateOrder, today);
    if (day === null) return { problem: { code: 'cell-not-a-day' } };
    return day > today ? { problem: { code: 'cell-in-future' } } : { values: { [key]: day } };
  };
}

const readKind: CellReader = (cell, { category, isGrouping }) => {
  const kind = kindOfCell(cell, category);
  const reading = kind === undefined ? {} : checked('kind', kind);
  return reading.values && isGrouping ? { likelyKind: kind } : reading;
};

function readerByType(spec: FieldSpec, name: FieldName): CellReader {
  switch (spec.type) {
    case 'text':
      return textReader(name, spec);
    case 'choice':
    case 'choices':
      return optionReader(name as ChoiceField, spec.type);
    case 'count':
      return (cell) => {
        const [, digits] = COUNT.exec(plainDigits(cell)) ?? [];
        if (digits === undefined) return { problem: { code: 'cell-not-a-count' } };
        return checked(name, Number(digits.replace(/\D/g, '')));
      };
    case 'kind':
      return readKind;
    case 'price':
      return (cell, { decimalMark, currencies }) => {
        const price = parseSheetPrice(cell, decimalMark, currencies);
        if (price === null) return { problem: { code: 'cell-not-a-price' } };
        const { values, problem } = checked(name, price.cents);
        if (values === undefined) return { problem };
        return { values: price.currency ? { ...values, currency: price.currency } : values };
      };
    case 'currency':
      return (cell, { currencies }) =>
        checked(name, currencyOfMark(cell, currencies) ?? cell.toUpperCase());
    case 'day':
      return dayReader(name);
    case 'flag':
      return (cell) => {
        const isYes = TICK.test(cell) || isTerm('yes', cell);
        if (isYes || isTerm('no', cell)) return { values: { [name]: isYes } };
        return { problem: { code: 'cell-not-a-flag' } };
      };
  }
}

/** Reads a cell like that of a field, into other values. */
function readerLike(
  name: FieldName,
  moved: (values: Partial<Arrival>) => Partial<Arrival>,
): CellReader {
  const read = readerByType(FIELDS[name], name);
  return (cell, context) => {
    const { values, problem } = read(cell, context);
    return { values: values && moved(values), problem };
  };
}

/** Only under Status does "In the wash" also say that the garment is still owned. */
function standingReader(field: 'status' | 'availability'): CellReader {
  const owned = field === 'status' ? { archiveReason: null } : {};
  return (cell) => {
    const standing = standingIn(cell);
    if (standing === undefined) return { problem: { code: 'cell-not-a-status' } };
    if (standing === 'incoming') return { values: {}, isIncoming: true };
    const archiveReason = ARCHIVE_REASONS.find((reason) => reason === standing);
    if (archiveReason) return { values: { archiveReason } };
    const availability = AVAILABILITIES.find((one) => one === standing);
    return { values: availability ? { ...owned, availability } : owned };
  };
}

const READERS: Readonly<Record<SheetField, CellReader>> = {
  ...mapFields(readerByType),
  category: (cell) => {
    const category = categoryIn(cell);
    if (category === null) return { problem: { code: 'cell-not-a-category' } };
    return { values: { category } };
  },
  color: (cell) => {
    const [color = null, ...moreColors] = colorsIn(cell);
    if (color === null && !isTerm('noColor', cell)) {
      return { problem: { code: 'cell-not-an-option', field: 'color' } };
    }
    return { values: { color, colorChosen: true, ...(moreColors.length > 0 && { moreColors }) } };
  },
  // Not checked here, since the row adds them to those of its Color cell and keeps what fits.
  moreColors: (cell) => {
    const moreColors = colorsIn(cell);
    if (moreColors.length > 0) return { values: { moreColors } };
    return { problem: { code: 'cell-not-an-option', field: 'moreColors' } };
  },
  tags: (cell) => {
    const names = splitList(cell);
    const problems = names.map((name) => problemIn(tagNameRule(name)));
    const tagNames = names.filter((_, index) => problems[index] === undefined);
    return {
      values: tagNames.length > 0 ? { tagNames } : undefined,
      problem: problems.find((problem) => problem !== undefined),
    };
  },
  status: standingReader('status'),
  availability: standingReader('availability'),
  storedIn: readerLike('place', ({ place }) => ({ storedIn: place })),
  salePrice: readerLike('priceCents', ({ priceCents, currency }) => ({
    saleCents: priceCents,
    ...(currency && { saleCurrency: currency }),
  })),
  saleCurrency: readerLike('currency', ({ currency }) => ({ saleCurrency: currency })),
  id: (id) => (id.length > LONGEST_VALUE ? { problem: { code: 'cell-too-long' } } : { id }),
  removedOn: dayReader('archivedOn'),
  photo: (cell) =>
    cell.length > FILE_NAME_LENGTH
      ? { problem: { code: 'cell-not-a-file-name' } }
      : { values: { fileName: cell } },
};

/** An empty cell, or one that says it is empty, gives neither values nor a problem. */
export function readCell(field: SheetField, cell: string, context: CellContext): CellReading {
  const { type } = SHEET_SPECS[field];
  const isText = takesAnyText(field);
  const longest = isText || type === 'photo' ? LONGEST_CELL : LONGEST_VALUE;
  if (cell.length > longest) return { problem: { code: 'cell-too-long' } };
  if (isText ? isBlankCell(cell) : saysNothing(cell)) return {};
  // Normalizing turns full-width digits and signs into plain ones. It would make a price of 10².
  const isKeptAsTyped = isText || type === 'price' || type === 'kind';
  return READERS[field](isKeptAsTyped ? cell : cell.normalize('NFKC'), context);
}
