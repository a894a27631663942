import type { Item } from '@/domain/item';

export function WearHistory(_: { item: Item }): null {
  return null;
}
