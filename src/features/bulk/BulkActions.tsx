import type { Item } from '@/domain/item';

export function BulkActions(_: { items: Item[]; onDone: () => void }): null {
  return null;
}
