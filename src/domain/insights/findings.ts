import type { Format } from '../format';
import type { Category } from '../item/choices';
import { itemName, type Item } from '../item/item';
import { capitalize, countOf } from '../text';
import { standout, type ColorKey, type Share } from './shares';
import type { Spending } from './spending';
import type { MonthWears } from './wearHistory';
import type { WeekdayHabit } from './weekdays';
import { costPerWearText, shareText, timesText } from './wording';

// The sentence that each chart leads with. No verb follows an item's name, which may be plural.

export const CATEGORY_GROUPS: Readonly<Record<Category, string>> = {
  top: 'Tops',
  bottom: 'Bottoms',
  dress: 'Dresses',
  outerwear: 'Outerwear',
  shoes: 'Shoes',
  bag: 'Bags',
  accessory: 'Accessories',
  other: 'Other',
};

export function colorGroup(key: ColorKey): string {
  return key === 'none' ? 'No color' : capitalize(key);
}

function categorySubject(category: Category): string {
  if (category === 'other') return 'Other items are';
  return `${CATEGORY_GROUPS[category]} ${category === 'outerwear' ? 'is' : 'are'}`;
}

function shareFinding<Key extends string>(
  shares: readonly Share<Key>[],
  subject: (key: Key) => string,
  format: Format,
): string {
  const share = standout(shares);
  if (share === undefined) return '';
  const owned = `${subject(share.key)} ${shareText(share.itemShare, format)} of your clothes`;
  if (shares.every(({ wears }) => wears === 0)) return `${owned}.`;
  return `${owned} and ${shareText(share.wearShare, format)} of what you wear.`;
}

export function colorFinding(shares: readonly Share<ColorKey>[], format: Format): string {
  const subject = (key: ColorKey): string =>
    key === 'none' ? 'Items with no color are' : `${colorGroup(key)} is`;
  return shareFinding(shares, subject, format);
}

export function categoryFinding(shares: readonly Share<Category>[], format: Format): string {
  return shareFinding(shares, categorySubject, format);
}

export function categoryCountFinding(shares: readonly Share<Category>[], format: Format): string {
  const [largest] = shares;
  if (largest === undefined) return '';
  const total = shares.reduce((sum, share) => sum + share.items, 0);
  if (total === largest.items) return `Everything so far is in ${CATEGORY_GROUPS[largest.key]}.`;
  return `${categorySubject(largest.key)} ${format.number(largest.items)} of your ${format.number(total)} items.`;
}

export function mostWornFinding(item: Item, format: Format): string {
  return `Your go-to: ${itemName(item)}, worn ${timesText(item.wearCount, format)}.`;
}

export function costFinding(ranking: readonly Item[], format: Format): string {
  const best = ranking.find((item) => item.wearCount > 0);
  if (best === undefined) return 'Each item costs its full price until you wear it.';
  return `Your best value: ${itemName(best)}, at ${costPerWearText(best, format)} a wear.`;
}

export function spendingFinding({ total, byUse, currency }: Spending, format: Format): string {
  const cost = `Your wardrobe cost ${format.money(total, currency)}`;
  const sitting = byUse.idle + byUse.unworn;
  if (sitting === 0) return `${cost}, and none of that sits unworn.`;
  return `${cost}, and ${format.money(sitting, currency)} of that sits unworn.`;
}

/** Wears beyond an even spread from which a pattern is worth naming. */
const HABIT_SURPLUS = 2;

export function weekdayFinding(habits: readonly WeekdayHabit[], format: Format): string {
  const [strongest] = [...habits].sort(
    (a, b) => (b.signature?.surplus ?? 0) - (a.signature?.surplus ?? 0),
  );
  if (strongest?.signature && strongest.signature.surplus >= HABIT_SURPLUS) {
    const { item, count } = strongest.signature;
    const weekday = format.weekday(strongest.weekday);
    return `Your ${weekday} habit: ${itemName(item)}, on ${count} of ${countOf(strongest.days, 'day')}.`;
  }
  const most = Math.max(...habits.map((habit) => habit.days));
  const busiest = habits.filter((habit) => habit.days === most);
  if (busiest.length > 2) return 'No day of the week stands out yet.';
  return `You log most on ${busiest.map(({ weekday }) => format.weekday(weekday)).join(' and ')}.`;
}

export function monthsFinding(months: readonly MonthWears[], format: Format): string {
  const total = months.reduce((sum, { wears }) => sum + wears, 0);
  if (total === 0) return 'Not worn in these twelve months.';
  const most = Math.max(...months.map(({ wears }) => wears));
  const [peak, runnerUp] = months.filter(({ wears }) => wears === most);
  const worn = `Worn ${timesText(total, format)}`;
  if (peak === undefined || runnerUp !== undefined) return `${worn} in twelve months.`;
  const month = format.month(peak.month, 'name');
  return most === total ? `${worn} in ${month}.` : `${worn} in twelve months, most in ${month}.`;
}
