import { plural, select, t } from '@lingui/core/macro';

import type { Format } from '@/domain/format';
import { findMonthsPattern, findWeekdayPattern } from '@/domain/insights/findings';
import type { CountedItem } from '@/domain/insights/rankings';
import { standout, type ColorKey, type Share } from '@/domain/insights/shares';
import type { Spending } from '@/domain/insights/spending';
import type { MonthWears } from '@/domain/insights/wearHistory';
import type { WeekdayHabit } from '@/domain/insights/weekdays';
import type { Category } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { categoryGroupLabel, colorLabel } from '@/text/fields';
import { costPerWearText, shareText } from '@/text/figures';
import { itemName } from '@/text/itemName';
import { andList } from '@/text/lists';

// The sentence that each chart leads with. No verb follows an item's name, which may be plural.
// A category's sentence selects on its id, so that each language can make its own verbs agree.

/** `worn` is null until a wear is logged. */
function leadOf<Key extends string>(shares: readonly Share<Key>[], format: Format) {
  const share = standout(shares);
  const hasWears = shares.some(({ wears }) => wears > 0);
  return (
    share && {
      key: share.key,
      owned: shareText(share.itemShare, format),
      worn: hasWears ? shareText(share.wearShare, format) : null,
    }
  );
}

export function colorFinding(shares: readonly Share<ColorKey>[], format: Format): string {
  const lead = leadOf(shares, format);
  if (lead === undefined) return '';
  const { key, owned, worn } = lead;
  if (key === 'none') {
    return worn === null
      ? t`Items with no color are ${owned} of your clothes.`
      : t`Items with no color are ${owned} of your clothes and ${worn} of what you wear.`;
  }
  const color = colorLabel(key);
  return worn === null
    ? t`${color} is ${owned} of your clothes.`
    : t`${color} is ${owned} of your clothes and ${worn} of what you wear.`;
}

export function categoryFinding(shares: readonly Share<Category>[], format: Format): string {
  const lead = leadOf(shares, format);
  if (lead === undefined) return '';
  const { key: category, owned, worn } = lead;
  const group = categoryGroupLabel(category);
  if (worn === null) {
    return select(category, {
      outerwear: `${group} is ${owned} of your clothes.`,
      other: `${group} are ${owned} of your clothes.`,
    });
  }
  return select(category, {
    outerwear: `${group} is ${owned} of your clothes and ${worn} of what you wear.`,
    other: `${group} are ${owned} of your clothes and ${worn} of what you wear.`,
  });
}

export function categoryCountFinding(shares: readonly Share<Category>[], format: Format): string {
  const [largest] = shares;
  if (largest === undefined) return '';
  const category = largest.key;
  const group = categoryGroupLabel(category);
  const all = shares.reduce((sum, share) => sum + share.items, 0);
  if (all === largest.items) return t`Everything so far is in ${group}.`;
  const [count, total] = [format.number(largest.items), format.number(all)];
  return select(category, {
    outerwear: `${group} is ${count} of your ${total} items.`,
    other: `${group} are ${count} of your ${total} items.`,
  });
}

export function mostWornFinding(item: Item): string {
  const [name, wears] = [itemName(item), item.wearCount];
  return t`Your go-to: ${name}, worn ${plural(wears, { 1: 'once', 2: 'twice', other: '# times' })}.`;
}

export function companionFinding({ item, count }: CountedItem): string {
  const name = itemName(item);
  return t`Paired with ${name} ${plural(count, { 1: 'once', 2: 'twice', other: '# times' })}.`;
}

export function costFinding(ranking: readonly Item[], format: Format): string {
  const best = ranking.find((item) => item.wearCount > 0);
  if (best === undefined) return t`Each item costs its full price until you wear it.`;
  const [name, cost] = [itemName(best), costPerWearText(best, format) ?? ''];
  return t`Your best value: ${name}, at ${cost} a wear.`;
}

export function spendingFinding({ total, byUse, currency }: Spending, format: Format): string {
  const cost = format.money(total, currency);
  const sitting = byUse.idle + byUse.unworn;
  if (sitting === 0) return t`Your wardrobe cost ${cost}, and none of that sits unworn.`;
  const unworn = format.money(sitting, currency);
  return t`Your wardrobe cost ${cost}, and ${unworn} of that sits unworn.`;
}

export function weekdayFinding(habits: readonly WeekdayHabit[], format: Format): string {
  const finding = findWeekdayPattern(habits);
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
    case 'even':
      return t`No day of the week stands out yet.`;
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
