import type { Day } from '../day';
import { CATEGORIES, COLORS, DRESSINESSES, PATTERNS, SOURCES, WARMTHS } from './choices';
import type { Kind } from './kinds';

/** Rules, SQL, form controls and spreadsheet cells are each written once for a type. */
type FieldType =
  /** `repeats` offers what was typed before, and `lines` makes it a text area. */
  | { type: 'text'; limit: number; repeats?: true; lines?: true }
  | { type: 'choice'; options: readonly string[] }
  | { type: 'choices'; options: readonly string[]; most: number }
  | { type: 'count'; most: number }
  | { type: 'kind' | 'price' | 'currency' | 'day' | 'flag' };

/** `shared` fields make sense for many garments at once. `more` ones wait under "More details". */
type Use = 'searched' | 'filtered' | 'shared' | 'more';

export type FieldSpec = FieldType & {
  /** In `items` and `waiting_items` alike. */
  column: string;
  /** In a spreadsheet: the export's heading, then others as people write them, the surest first. */
  headings: string;
  uses: readonly Use[];
};

/**
 * What the user says about a garment, in the order of the form. A new field needs an entry here,
 * its label in `text/fields.ts` and its column in a migration.
 */
// prettier-ignore
export const FIELDS = {
  category: {
    type: 'choice', options: CATEGORIES, column: 'category', uses: ['searched', 'filtered', 'shared'],
    headings: 'Category, type, subcategory, sub category, group, section, class',
  },
  kind: {
    type: 'kind', column: 'kind', uses: ['searched', 'filtered', 'shared'],
    headings: 'Kind, subcategory, sub category, subtype, sub type, type',
  },
  color: {
    type: 'choice', options: COLORS, column: 'color', uses: ['searched', 'filtered', 'shared'],
    headings: 'Color, colour, colors, colours, shade',
  },
  name: {
    type: 'text', limit: 60, column: 'name', uses: ['searched'],
    headings: 'Name, item name, item, title, garment, piece, product, article, description, clothing, clothes',
  },
  priceCents: {
    type: 'price', column: 'price_cents', uses: ['shared'],
    headings: 'Price, purchase price, price paid, paid, cost, amount, spent',
  },
  currency: {
    type: 'currency', column: 'currency', uses: [],
    headings: 'Currency',
  },
  brand: {
    type: 'text', limit: 40, repeats: true, column: 'brand', uses: ['searched', 'filtered', 'shared'],
    headings: 'Brand, designer, maker, label, make, manufacturer',
  },
  size: {
    type: 'text', limit: 10, repeats: true, column: 'size', uses: ['searched', 'filtered', 'shared'],
    headings: 'Size',
  },
  purchaseDate: {
    type: 'day', column: 'purchase_date', uses: ['shared'],
    headings: 'Purchase date, date purchased, purchased, date acquired, acquired, bought, date, purchase, since',
  },
  earlierWears: {
    type: 'count', most: 99_999, column: 'earlier_wears', uses: [],
    headings: 'Wear count, total wears, wears, times worn, times used, number of wears, counter, worn, uses, tally, wear',
  },
  favorite: {
    type: 'flag', column: 'favorite', uses: ['shared'],
    headings: 'Favorite, favourite, fav, fave, starred',
  },
  moreColors: {
    type: 'choices', options: COLORS, most: 2, column: 'more_colors', uses: ['searched', 'shared', 'more'],
    headings: 'More colors, more colours, other colors, other colours, second color, second colour, secondary color, secondary colour, color 2, colour 2',
  },
  pattern: {
    type: 'choice', options: PATTERNS, column: 'pattern', uses: ['searched', 'filtered', 'shared', 'more'],
    headings: 'Pattern, print',
  },
  material: {
    type: 'text', limit: 40, repeats: true, column: 'material', uses: ['searched', 'filtered', 'shared', 'more'],
    headings: 'Material, materials, fabric, composition',
  },
  warmth: {
    type: 'choice', options: WARMTHS, column: 'warmth', uses: ['searched', 'filtered', 'shared', 'more'],
    headings: 'Warmth',
  },
  dressiness: {
    type: 'choice', options: DRESSINESSES, column: 'dressiness', uses: ['searched', 'filtered', 'shared', 'more'],
    headings: 'Dressiness, formality',
  },
  place: {
    type: 'text', limit: 40, repeats: true, column: 'place', uses: ['searched', 'filtered', 'shared', 'more'],
    headings: 'Kept in, location, place, storage',
  },
  source: {
    type: 'choice', options: SOURCES, column: 'source', uses: ['searched', 'filtered', 'shared', 'more'],
    headings: 'Source, origin, bought, acquired',
  },
  notes: {
    type: 'text', limit: 1000, lines: true, column: 'notes', uses: ['searched', 'more'],
    headings: 'Notes, note, comments, comment, remarks',
  },
} as const satisfies Record<string, FieldSpec>;

export type FieldName = keyof typeof FIELDS;
export const FIELD_NAMES = Object.keys(FIELDS) as FieldName[];

interface ValuesByType<Option> {
  text: string;
  choice: Option | null;
  choices: Option[];
  count: number;
  kind: Kind | null;
  /** In hundredths. */
  price: number | null;
  currency: string;
  day: Day | null;
  flag: boolean;
}

type ValueOf<Spec extends FieldSpec> = ValuesByType<
  Spec extends { options: readonly (infer Option)[] } ? Option : never
>[Spec['type']];

/** A value for each field. Only a saved item is sure to have a category. */
export type GarmentFields = { [Name in FieldName]: ValueOf<(typeof FIELDS)[Name]> };

/** The fields whose entry has this shape, such as `{ type: 'text' }`. */
export type FieldsLike<Shape> = {
  [Name in FieldName]: (typeof FIELDS)[Name] extends Shape ? Name : never;
}[FieldName];

export type ChoiceField = FieldsLike<{ options: unknown }>;

export type FieldsThatAre<Wanted extends Use> = {
  [Name in FieldName]: Wanted extends (typeof FIELDS)[Name]['uses'][number] ? Name : never;
}[FieldName];

export function fieldsThatAre<Wanted extends Use>(use: Wanted): FieldsThatAre<Wanted>[] {
  const has = (name: FieldName): boolean => (FIELDS[name] as FieldSpec).uses.includes(use);
  return FIELD_NAMES.filter(has) as FieldsThatAre<Wanted>[];
}

export function mapFields<T>(make: (spec: FieldSpec, name: FieldName) => T): Record<FieldName, T> {
  const entries = FIELD_NAMES.map((name) => [name, make(FIELDS[name], name)]);
  return Object.fromEntries(entries) as Record<FieldName, T>;
}

export function blankFields(currency: string): GarmentFields {
  const blanks: ValuesByType<never> = {
    ...{ text: '', choice: null, choices: [], count: 0, kind: null },
    ...{ price: null, currency, day: null, flag: false },
  };
  return mapFields(({ type }) => blanks[type]) as GarmentFields;
}

/** Only the fields, without whatever else an item or a waiting entry holds. */
export function fieldsOf(garment: GarmentFields): GarmentFields {
  return mapFields((_, name) => garment[name]) as GarmentFields;
}

export function isBlank(value: GarmentFields[FieldName]): boolean {
  return Array.isArray(value) ? value.length === 0 : value === null || value === '';
}

const isSame = (a: unknown, b: unknown): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

export function changedFields(before: GarmentFields, after: GarmentFields): FieldName[] {
  return FIELD_NAMES.filter((name) => !isSame(before[name], after[name]));
}

/** What all the garments agree on. Where they differ it is blank. */
export function sharedFields(garments: readonly GarmentFields[]): GarmentFields {
  const blank = blankFields(garments[0]?.currency ?? '');
  const first = garments[0] ?? blank;
  return mapFields((_, name) =>
    garments.every((garment) => isSame(garment[name], first[name])) ? first[name] : blank[name],
  ) as GarmentFields;
}
