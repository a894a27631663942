import type { Category } from '../item/choices';
import type { Item } from '../item/item';

const DRESSING_ORDER: readonly Category[] = [
  'dress',
  'top',
  'bottom',
  'outerwear',
  'shoes',
  'bag',
  'accessory',
  'other',
];

/** The main pieces first, then what goes over and with them. */
export function inDressingOrder(items: readonly Item[]): Item[] {
  return DRESSING_ORDER.flatMap((category) => items.filter((item) => item.category === category));
}

/** When there is not room for all, each category gets a place before any gets a second. */
export function mainPieces(items: readonly Item[], room: number): Item[] {
  const ordered = inDressingOrder(items);
  const firsts = ordered.filter((item, index) => item.category !== ordered[index - 1]?.category);
  return inDressingOrder([...new Set([...firsts, ...ordered])].slice(0, room));
}
