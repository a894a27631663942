import { foldCase } from '../text';
import { itemsThatAre } from '../item/availability';
import type { Item } from '../item/item';
import { bucketsOf } from '../lists';

export interface StoragePlace {
  /** The same however the name was capitalized. */
  key: string;
  /** Empty for what was stored without a place. */
  name: string;
  items: Item[];
}

export function storagePlaceOf(item: Pick<Item, 'storedIn' | 'place'>): string {
  return item.storedIn || item.place;
}

/** The places that hold something now, the fullest first. */
export function storagePlaces(catalog: readonly Item[]): StoragePlace[] {
  const places = new Map<string, StoragePlace>();
  for (const [name, items] of bucketsOf(itemsThatAre('stored', catalog), storagePlaceOf)) {
    const key = foldCase(name);
    places.set(key, { key, name, items: [...(places.get(key)?.items ?? []), ...items] });
  }
  return [...places.values()].sort((a, b) => b.items.length - a.items.length);
}
