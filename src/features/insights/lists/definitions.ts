import { t } from '@lingui/core/macro';

import type { Today } from '@/domain/day';
import type { Format } from '@/domain/format';
import {
  idleItems,
  longestUnwornFirst,
  recentlyWornItems,
  unwornItems,
} from '@/domain/insights/idle';
import { costRanking, wearRanking } from '@/domain/insights/rankings';
import { colorKey } from '@/domain/insights/shares';
import { classifyUse, USES } from '@/domain/insights/spending';
import { wornOnWeekday } from '@/domain/insights/weekdays';
import { CATEGORIES, COLORS } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import type { Outfit } from '@/domain/outfit/outfit';
import { wearCount } from '@/text/counts';
import { categoryGroupLabel } from '@/text/fields';
import { costPerWearText } from '@/text/figures';

import { colorGroup, spendingGroup } from '../groupNames';
import { unwornNote, wearsNote } from '../notes';

export interface ListSource {
  active: Item[];
  /** Empty unless the list `needsOutfits`. */
  outfits: Outfit[];
  today: Today;
}

export interface ListContent {
  items: Item[];
  detail?: (item: Item) => string;
  /** Makes the list a ranking: rows, not tiles. */
  value?: (item: Item) => string;
}

export interface InsightList {
  title: string;
  isFree?: boolean;
  needsOutfits?: boolean;
  content: (source: ListSource) => ListContent;
}

/** Takes the `of` in the address, and gives undefined when it names nothing. */
type Definition = (of: string, format: Format) => InsightList | undefined;

function byAge(items: Item[], today: Today): ListContent {
  return { items, detail: (item) => unwornNote(item, today) };
}

function byWears(items: Item[]): ListContent {
  return { items, value: wearsNote };
}

function byCost(items: Item[], format: Format): ListContent {
  return {
    items,
    detail: wearsNote,
    value: (item) => costPerWearText(item, format) ?? '',
  };
}

const LISTS = {
  'never-worn': () => ({
    title: t`Never worn`,
    isFree: true,
    content: ({ active, today }) =>
      byAge(longestUnwornFirst(unwornItems(active, 'never-worn', today)), today),
  }),
  new: () => ({
    title: t`Just added`,
    isFree: true,
    content: ({ active, today }) => ({ items: unwornItems(active, 'new', today) }),
  }),
  category: (of) => {
    const category = CATEGORIES.find((key) => key === of);
    return (
      category && {
        title: categoryGroupLabel(category),
        isFree: true,
        content: ({ active }) => ({ items: active.filter((item) => item.category === category) }),
      }
    );
  },
  color: (of) => {
    const color = [...COLORS, 'none' as const].find((key) => key === of);
    return (
      color && {
        title: colorGroup(color),
        content: ({ active }) => ({ items: active.filter((item) => colorKey(item) === color) }),
      }
    );
  },
  'most-worn': () => ({
    title: t`Most worn`,
    content: ({ active }) => byWears(wearRanking(active)),
  }),
  'least-worn': () => ({
    title: t`Least worn`,
    content: ({ active }) => byWears(wearRanking(active).reverse()),
  }),
  'best-value': (currency, format) => ({
    title: t`Lowest cost per wear`,
    content: ({ active }) => byCost(costRanking(active, currency), format),
  }),
  'highest-cost': (currency, format) => ({
    title: t`Highest cost per wear`,
    content: ({ active }) => byCost(costRanking(active, currency).reverse(), format),
  }),
  spending: (of, format) => {
    const [currency, name] = of.split('.');
    const use = USES.find((key) => key === name);
    return (
      use && {
        title: spendingGroup(use),
        content: ({ active, today }) => {
          const classify = classifyUse(today);
          const items = active
            .filter((item) => item.priceCents !== null && item.currency === currency)
            .filter((item) => classify(item) === use)
            .sort((a, b) => (b.priceCents ?? 0) - (a.priceCents ?? 0));
          return {
            items,
            detail: wearsNote,
            value: (item) => format.money(item.priceCents ?? 0, item.currency),
          };
        },
      }
    );
  },
  weekday: (of, format) => {
    if (!/^[0-6]$/.test(of)) return undefined;
    const weekday = format.weekday(+of);
    return {
      title: t`Worn on ${weekday}`,
      needsOutfits: true,
      content: ({ active, outfits }) => {
        const worn = wornOnWeekday(active, outfits, +of);
        const counts = new Map(worn.map(({ item, count }) => [item, count]));
        return {
          items: [...counts.keys()],
          value: (item) => wearCount(counts.get(item) ?? 0),
        };
      },
    };
  },
  idle: () => ({
    title: t`Not worn in 90+ days`,
    content: ({ active, today }) => byAge(idleItems(active, today), today),
  }),
  recent: () => ({
    title: t`Worn in the last 90 days`,
    content: ({ active, today }) => ({ items: recentlyWornItems(active, today) }),
  }),
} satisfies Record<string, Definition>;

export type ListName = keyof typeof LISTS;

export function findList(name: string, of: string, format: Format): InsightList | undefined {
  return new Map<string, Definition>(Object.entries(LISTS)).get(name)?.(of, format);
}
