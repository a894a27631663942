import type { Format } from '@/domain/format';
import { costPerWear, type Item } from '@/domain/item/item';

/** A percentage that says 0% or 100% only when it is exactly so. */
export function shareText(share: number, format: Format): string {
  if (share > 0 && share < 0.005) return `<${format.percent(0.01)}`;
  if (share < 1 && share >= 0.995) return `>${format.percent(0.99)}`;
  return format.percent(share);
}

export function costPerWearText(item: Item, format: Format): string | null {
  const cents = costPerWear(item);
  return cents === null ? null : format.money(cents, item.currency);
}
