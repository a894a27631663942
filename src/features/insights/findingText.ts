import { plural, select, t } from '@lingui/core/macro';

import type { Format } from '@/domain/format';
import type { Facet } from '@/domain/insights/breakdown';
import {
  clearLeader,
  findFavoredColor,
  findMonthsPattern,
  findWeekdayPattern,
  namedColors,
  type RestingCategory,
} from '@/domain/insights/findings';
import type { CountedItem } from '@/domain/insights/rankings';
import type { ColorKey, Share } from '@/domain/insights/shares';
import type { Spending } from '@/domain/insights/spending';
import type { MonthWears } from '@/domain/insights/wearHistory';
import type { WeekdayHabit } from '@/domain/insights/weekdays';
import type { Category } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { sumOf } from '@/domain/lists';
import { categoryGroupLabel, colorLabel } from '@/text/fields';
import { costPerWearText, shareText } from '@/text/figures';
import { itemName } from '@/text/itemName';
import { andList } from '@/text/lists';

// The sentence that each chart leads with. No verb follows an item's name, which may be plural.
// A category's sentence selects on its id, so that each language can make its own verbs agree.
// Null means that the figures say nothing worth a sentence.

export function colorFinding(shares: readonly Share<ColorKey>[], format: Format): string | null {
  const favored = findFavoredColor(shares);
  const lead = favored ?? clearLeader(namedColors(shares), ({ items }) => items);
  if (lead === null) return null;
  const color = colorLabel(lead.key);
  const [owned, worn] = [shareText(lead.itemShare, format), shareText(lead.wearShare, format)];
  return favored
    ? t`${color} is ${owned} of your clothes and ${worn} of what you wear.`
    : t`${color} is ${owned} of your clothes.`;
}

export function categoryFinding(resting: RestingCategory, format: Format): string {
  const { category } = resting;
  const group = categoryGroupLabel(category);
  const [unworn, owned] = [format.number(resting.unworn), format.number(resting.owned)];
  return select(category, {
    outerwear: `${group} has the most to rediscover: ${unworn} of ${owned} went unworn.`,
    other: `${group} have the most to rediscover: ${unworn} of ${owned} went unworn.`,
  });
}

export function groupFinding(facet: Facet, name: string, cost: string): string {
  return select(facet, {
    kind: `Best value by kind: ${name}, at ${cost} a wear.`,
    brand: `Best value by brand: ${name}, at ${cost} a wear.`,
    other: `Best value by source: ${name}, at ${cost} a wear.`,
  });
}

export function categoryCountFinding(
  shares: readonly Share<Category>[],
  format: Format,
): string | null {
  const [largest, next] = shares;
  if (largest === undefined || largest.items === next?.items) return null;
  const category = largest.key;
  const group = categoryGroupLabel(category);
  const all = sumOf(shares, (share) => share.items);
  if (all === largest.items) return t`Everything so far is in ${group}.`;
  const [count, total] = [format.number(largest.items), format.number(all)];
  return select(category, {
    outerwear: `${group} is ${count} of your ${total} items.`,
    other: `${group} are ${count} of your ${total} items.`,
  });
}

export function mostWornFinding(
  ranking: readonly Item[],
  wearsOf: (item: Item) => number,
): string | null {
  const item = clearLeader(ranking.slice(0, 2), wearsOf);
  if (item === null) return null;
  const [name, wears] = [itemName(item), wearsOf(item)];
  return t`Your go-to: ${name}, worn ${plural(wears, { one: '# time', other: '# times' })}.`;
}

export function companionFinding(companions: readonly CountedItem[]): string | null {
  const closest = clearLeader(companions, ({ count }) => count);
  if (closest === null) return null;
  const [name, count] = [itemName(closest.item), closest.count];
  return t`Paired with ${name} ${plural(count, { one: '# time', other: '# times' })}.`;
}

export function costFinding(best: Item, format: Format): string {
  const [name, cost] = [itemName(best), costPerWearText(best, format) ?? ''];
  return t`Your best value: ${name}, at ${cost} a wear.`;
}

export function jointCostFinding(cents: number | null, currency: string, format: Format): string {
  if (cents === null) return t`Each item costs its full price until you wear it.`;
  const cost = format.money(cents, currency);
  return t`Your clothes have cost ${cost} a wear so far.`;
}

export function spendingFinding({ total, byUse, currency }: Spending, format: Format): string {
  const [cost, used] = [format.money(total, currency), format.money(byUse['in-use'], currency)];
  if (byUse['in-use'] === 0) return t`Your wardrobe cost ${cost}.`;
  if (byUse['in-use'] === total) return t`Your wardrobe cost ${cost}, and all of that is in use.`;
  return t`Your wardrobe cost ${cost}, and ${used} of that is in use.`;
}

export function weekdayFinding(habits: readonly WeekdayHabit[], format: Format): string | null {
  const finding = findWeekdayPattern(habits);
  if (finding === null) return null;
  switch (finding.code) {
    case 'habit': {
      const { count, days } = finding;
      const [weekday, name] = [format.weekday(finding.weekday), itemName(finding.item)];
      return t`Your ${weekday} habit: ${name}, on ${count} of ${plural(days, { one: '# day', other: '# days' })}.`;
    }
    case 'busiest': {
      const weekdays = andList(finding.weekdays.map((weekday) => format.weekday(weekday)));
      return t`You log most on ${weekdays}.`;
    }
  }
}

export function monthsFinding(months: readonly MonthWears[], format: Format): string {
  const finding = findMonthsPattern(months);
  if (finding.code === 'unworn') return t`Not worn in these twelve months.`;
  const { wears } = finding;
  if (finding.code === 'spread') {
    return t`Worn ${plural(wears, { 1: 'once', 2: 'twice', other: '# times' })} in twelve months.`;
  }
  const month = format.month(finding.month, 'name');
  return finding.code === 'one-month'
    ? t`Worn ${plural(wears, { 1: 'once', 2: 'twice', other: '# times' })} in ${month}.`
    : t`Worn ${plural(wears, { 1: 'once', 2: 'twice', other: '# times' })} in twelve months, most in ${month}.`;
}
