import type { Item } from '@/domain/item';

export function ItemCollections(_: { item: Item }): null {
  return null;
}
