import { daysBetween, type Today } from '@/domain/day';
import type { Format } from '@/domain/format';
import { unwornSince } from '@/domain/insights/idle';
import { spanText, wearsText } from '@/domain/insights/wording';
import type { Item } from '@/domain/item/item';

// The line under an item's name, the same in a preview and in its full list.

export function unwornNote(item: Item, today: Today): string {
  return `For ${spanText(daysBetween(unwornSince(item, today), today.day))}`;
}

export function wearsNote(item: Item, format: Format): string {
  return item.wearCount === 0 ? 'not worn yet' : wearsText(item.wearCount, format);
}
