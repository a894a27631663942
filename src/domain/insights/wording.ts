import type { Format } from '../format';
import { costPerWear, type Item } from '../item/item';
import { countOf } from '../text';

/** A percentage that says 0% or 100% only when it is exactly so. */
export function shareText(share: number, format: Format): string {
  if (share > 0 && share < 0.005) return `<${format.percent(0.01)}`;
  if (share < 1 && share >= 0.995) return `>${format.percent(0.99)}`;
  return format.percent(share);
}

export function timesText(count: number, format: Format): string {
  return ['never', 'once', 'twice'][count] ?? `${format.number(count)} times`;
}

export function costPerWearText(item: Item, format: Format): string | null {
  const cents = costPerWear(item);
  return cents === null ? null : format.money(cents, item.currency);
}

export function wearsText(count: number, format: Format): string {
  return `${format.number(count)} ${count === 1 ? 'wear' : 'wears'}`;
}

/** A span in the largest unit that does not hide much: "40 days", "5 months", "3 years". */
export function spanText(days: number): string {
  if (days < 90) return countOf(days, 'day');
  const years = days / 365.25;
  return years < 2 ? `${Math.round(years * 12)} months` : `${Math.floor(years)} years`;
}
