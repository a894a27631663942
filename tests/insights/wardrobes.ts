import { insertRows } from '@/data/sql';
import type { Store } from '@/data/store';
import { addDays, type Day } from '@/domain/day';
import type { Item } from '@/domain/item/item';
import { changesOf, masksOf } from '@/domain/outfit/changes';
import type { Outfit } from '@/domain/outfit/outfit';

export function outfit(date: Day, ...itemIds: string[]): Outfit {
  return { date, note: '', itemIds };
}

/** The same outfit on every `step`th day from `first` to `last`. */
export function wornEvery(step: number, first: Day, last: Day, ...itemIds: string[]): Outfit[] {
  const outfits = [];
  for (let day = first; day <= last; day = addDays(day, step))
    outfits.push(outfit(day, ...itemIds));
  return outfits;
}

/** Joins the outfits of each day, and gives the items the wear counts that follow from them. */
export function wardrobeOf(items: Item[], ...logs: Outfit[][]) {
  const byDay = new Map<Day, string[]>();
  for (const { date, itemIds } of logs.flat()) {
    byDay.set(date, [...(byDay.get(date) ?? []), ...itemIds]);
  }
  const outfits = [...byDay.keys()].sort().map((day) => outfit(day, ...new Set(byDay.get(day))));
  const catalog = items.map((item) => {
    const worn = outfits.filter(({ itemIds }) => itemIds.includes(item.id));
    return {
      ...item,
      loggedWears: worn.length,
      wearCount: item.earlierWears + worn.length,
      lastWorn: worn.at(-1)?.date ?? null,
    };
  });
  return { catalog, outfits };
}

/** Writes rows directly, so that items can be old and archived ones can have history. */
export function storeWardrobe(store: Store, items: Item[], outfits: Outfit[]): Promise<void> {
  return store.write(async (tx) => {
    await insertRows(
      tx,
      'items',
      items.map((item) => ({
        id: item.id,
        name: item.name,
        photo_id: item.photoId,
        category: item.category,
        color: item.color,
        brand: item.brand,
        size: item.size,
        price_cents: item.priceCents,
        currency: item.currency,
        earlier_wears: item.earlierWears,
        favorite: item.favorite,
        status: item.status,
        kind: item.kind,
        source: item.source,
        purchase_date: item.purchaseDate,
        availability: item.availability,
        archived_on: item.archivedOn,
        sale_cents: item.sale?.cents ?? null,
        sale_currency: item.sale?.currency ?? null,
        created_at: item.createdAt,
        updated_at: item.updatedAt,
      })),
    );
    await insertRows(
      tx,
      'outfits',
      outfits.map(({ date }) => ({ id: date, date, note: '', created_at: 0 })),
    );
    await insertRows(
      tx,
      'outfit_items',
      outfits.flatMap((worn) =>
        Object.entries(masksOf(changesOf(worn))).map(([item_id, in_changes]) => ({
          outfit_id: worn.date,
          item_id,
          in_changes,
        })),
      ),
    );
  });
}
