import type { Item } from '@/domain/item';

export function CleanBackground(_: { item: Item }): null {
  return null;
}
