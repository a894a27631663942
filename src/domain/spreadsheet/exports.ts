import { costPerWear, itemName, type Item } from '../item/item';
import type { Tag } from '../item/tag';
import { markOf } from '../money/price';
import type { Outfit } from '../outfit/outfit';
import { capitalize } from '../text';
import { joinList, writeCsv } from './csv';
import { FIELD_LABELS } from './fields';

/** Where a comma marks decimals, Excel expects semicolons between cells. */
function delimiterFor(decimalSeparator: string): string {
  return decimalSeparator === ',' ? ';' : ',';
}

/** Every item, in the order given. The import reads this back with the same values. */
export function itemsCsv(
  items: readonly Item[],
  tags: readonly Tag[],
  options: { decimalSeparator: string; withCostPerWear: boolean },
): string {
  const tagNames = new Map(tags.map((tag) => [tag.id, tag.name]));
  const amount = (cents: number | null): string =>
    cents === null ? '' : (cents / 100).toFixed(2).replace('.', markOf(options.decimalSeparator));
  const columns: Record<string, (item: Item) => string> = {
    [FIELD_LABELS.name]: (item) => item.name,
    [FIELD_LABELS.category]: (item) => capitalize(item.category),
    [FIELD_LABELS.color]: (item) => capitalize(item.color ?? 'no color'),
    [FIELD_LABELS.brand]: (item) => item.brand,
    [FIELD_LABELS.size]: (item) => item.size,
    [FIELD_LABELS.price]: (item) => amount(item.priceCents),
    [FIELD_LABELS.currency]: (item) => item.currency,
    [FIELD_LABELS.purchaseDate]: (item) => item.purchaseDate ?? '',
    [FIELD_LABELS.tags]: (item) =>
      joinList(item.tagIds.flatMap((id) => tagNames.get(id) ?? []).sort()),
    [FIELD_LABELS.favorite]: (item) => (item.favorite ? 'Yes' : 'No'),
    [FIELD_LABELS.wears]: (item) => String(item.wearCount),
    'Last worn': (item) => item.lastWorn ?? '',
    ...(options.withCostPerWear && { 'Cost per wear': (item) => amount(costPerWear(item)) }),
    [FIELD_LABELS.status]: (item) => capitalize(item.archiveReason ?? 'active'),
    [FIELD_LABELS.removedOn]: (item) => item.archivedOn ?? '',
    [FIELD_LABELS.photo]: (item) => `${item.photoId}.jpg`,
  };
  const cells = Object.values(columns);
  return writeCsv(
    [Object.keys(columns), ...items.map((item) => cells.map((cell) => cell(item)))],
    delimiterFor(options.decimalSeparator),
  );
}

/** One row for each item worn on each day, which is the shape that pivot tables take. */
export function outfitLogCsv(
  outfits: readonly Outfit[],
  items: readonly Item[],
  decimalSeparator: string,
): string {
  const described = new Map(
    items.map((item) => [
      item.id,
      [itemName(item), capitalize(item.category), capitalize(item.color ?? ''), item.brand],
    ]),
  );
  const rows = outfits.flatMap(({ date, note, itemIds }) =>
    itemIds.map((id) => [date, ...(described.get(id) ?? []), note]),
  );
  return writeCsv(
    [['Date', 'Item', 'Category', 'Color', 'Brand', 'Note'], ...rows],
    delimiterFor(decimalSeparator),
  );
}
