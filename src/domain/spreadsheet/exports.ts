import type { ArchiveReason, Availability } from '../item/choices';
import { mapFields, type FieldName, type FieldSpec } from '../item/fields';
import { costPerWear, takenPhotoId, type Item } from '../item/item';
import { isBuiltInKind } from '../item/kinds';
import { indexById, itemsWithIds } from '../item/lookup';
import type { Tag } from '../item/tag';
import { markOf } from '../money/price';
import { changesOf } from '../outfit/changes';
import type { Outfit } from '../outfit/outfit';
import { joinList, keptFromBlank, writeCsv } from './csv';
import { SHEET_FIELDS, type SheetField } from './fields';
import { asTyped, kindOfCell } from './kindCell';
import { kindIn } from './nouns';

type ItemColumn = SheetField | 'lastWorn' | 'costPerWear';
export type SheetColumn = ItemColumn | 'date' | 'item' | 'note' | 'change';

/** Every word that an export writes. */
export interface SheetWords {
  heading(column: SheetColumn): string;
  /** Of an option or a kind. */
  value(field: FieldName, value: string): string;
  /** For where the import would fill a blank. */
  none(field: 'color' | 'kind'): string;
  flag(isSet: boolean): string;
  status(reason: ArchiveReason | null): string;
  availability(availability: Availability): string;
  itemName(item: Item): string;
}

export interface SheetStyle {
  words: SheetWords;
  decimalSeparator: string;
}

type CellWriter = (item: Item) => string;

/** People's formulas count on these places, so any other field follows them. */
// prettier-ignore
const FIXED_COLUMNS: readonly ItemColumn[] = [
  'name', 'category', 'color', 'brand', 'size', 'priceCents', 'currency', 'purchaseDate', 'tags',
  'favorite', 'earlierWears', 'lastWorn', 'costPerWear', 'status', 'removedOn', 'photo',
];
const ITEM_COLUMNS = [...new Set([...FIXED_COLUMNS, ...SHEET_FIELDS])];
// prettier-ignore
const LOG_COLUMNS: readonly SheetColumn[] = [
  'date', 'item', 'category', 'color', 'brand', 'note', 'kind', 'change', 'id',
];

/** Where a comma marks decimals, Excel expects semicolons between cells. */
function csvOf(columns: readonly SheetColumn[], rows: string[][], style: SheetStyle): string {
  const headings = columns.map((column) => style.words.heading(column));
  return writeCsv([headings, ...rows], style.decimalSeparator === ',' ? ';' : ',');
}

function amount(cents: number | null, { decimalSeparator }: SheetStyle): string {
  return cents === null ? '' : (cents / 100).toFixed(2).replace('.', markOf(decimalSeparator));
}

function writerByType(spec: FieldSpec, name: FieldName, style: SheetStyle): CellWriter {
  const { words } = style;
  const label = (value: string | null): string => (value === null ? '' : words.value(name, value));
  switch (spec.type) {
    case 'text':
      return (item) => keptFromBlank(item[name] as string);
    case 'count':
    case 'currency':
    case 'day':
      return (item) => String(item[name] ?? '');
    case 'choice':
    case 'kind':
      return (item) => label(item[name] as string | null);
    case 'choices':
      return (item) => joinList((item[name] as string[]).map(label));
    case 'price':
      return (item) => amount(item[name] as number | null, style);
    case 'flag':
      return (item) => words.flag(item[name] === true);
  }
}

function fieldWriters(style: SheetStyle): Record<FieldName, CellWriter> {
  return mapFields((spec, name) => writerByType(spec, name, style));
}

/** Keeps the import from taking a kind from the name, or an own kind for a built-in one. */
function exactKind({ kind, name, category }: Item, words: SheetWords): string {
  if (kind === null) return kindIn(name, category) === null ? '' : words.none('kind');
  const label = words.value('kind', kind);
  return isBuiltInKind(kind) || kindOfCell(label, category) === kind ? label : asTyped(label);
}

/** Every item, in the order given. The import reads this back with the same values. */
export function itemsCsv(
  items: readonly Item[],
  tags: readonly Tag[],
  style: SheetStyle & { withCostPerWear: boolean },
): string {
  const { words } = style;
  const tagNames = new Map(tags.map((tag) => [tag.id, tag.name]));
  const fields = fieldWriters(style);
  const writers: Record<ItemColumn, CellWriter> = {
    ...fields,
    kind: (item) => exactKind(item, words),
    color: (item) => fields.color(item) || words.none('color'),
    earlierWears: (item) => String(item.wearCount),
    tags: (item) => joinList(item.tagIds.flatMap((id) => tagNames.get(id) ?? []).sort()),
    lastWorn: (item) => item.lastWorn ?? '',
    costPerWear: (item) => amount(costPerWear(item), style),
    status: (item) => words.status(item.archiveReason),
    removedOn: (item) => item.archivedOn ?? '',
    photo: (item) => `${takenPhotoId(item)}.jpg`,
    availability: (item) => (item.archiveReason ? '' : words.availability(item.availability)),
    storedIn: (item) => keptFromBlank(item.storedIn),
    salePrice: (item) => amount(item.sale?.cents ?? null, style),
    saleCurrency: (item) => item.sale?.currency ?? '',
    id: (item) => item.id,
  };
  const columns = ITEM_COLUMNS.filter((one) => one !== 'costPerWear' || style.withCostPerWear);
  const rows = items.map((item) => columns.map((column) => writers[column](item)));
  return csvOf(columns, rows, style);
}

/** One row for each item worn on each day, which is the shape that pivot tables take. */
export function outfitLogCsv(
  outfits: readonly Outfit[],
  items: readonly Item[],
  style: SheetStyle,
): string {
  const { words } = style;
  const { category, color, brand } = fieldWriters(style);
  const itemsById = indexById(items);
  const rows = outfits.flatMap((outfit) =>
    itemsWithIds(itemsById, outfit.itemIds).map((item) => [
      ...[outfit.date, keptFromBlank(words.itemName(item)), category(item), color(item)],
      ...[brand(item), keptFromBlank(outfit.note), item.kind ? exactKind(item, words) : ''],
      changesOf(outfit)
        .flatMap((ids, at) => (ids.includes(item.id) ? at + 1 : []))
        .join(', '),
      item.id,
    ]),
  );
  return csvOf(LOG_COLUMNS, rows, style);
}
