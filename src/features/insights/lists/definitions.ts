import { t } from '@lingui/core/macro';

import type { Today } from '@/domain/day';
import type { Format } from '@/domain/format';
import { FACETS, itemsBy } from '@/domain/insights/breakdown';
import {
  idleItems,
  longestUnwornFirst,
  recentlyWornItems,
  unwornItems,
} from '@/domain/insights/idle';
import { costEnds, wearEnds } from '@/domain/insights/rankings';
import { wearsIn, type Scope } from '@/domain/insights/scope';
import { colorKey } from '@/domain/insights/shares';
import { classifyUse, USES } from '@/domain/insights/spending';
import { dated } from '@/domain/insights/turnover';
import { wornOnWeekday } from '@/domain/insights/weekdays';
import { CATEGORIES, COLORS } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import type { Outfit } from '@/domain/outfit/outfit';
import { wearCount } from '@/text/counts';
import { categoryGroupLabel, fieldLabel } from '@/text/fields';
import { costPerWearText } from '@/text/figures';

import { colorGroup, facetGroup, spendingGroup } from '../groupNames';
import { boughtNote, unwornNote, wearsNote } from '../notes';

interface ListSource extends Scope {
  /** Empty unless the list `needsOutfits`. */
  outfits: readonly Outfit[];
  today: Today;
}

export interface ListContent {
  /** For a list that is named after what it holds. */
  title?: string;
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

function byWears(items: Item[], scope: Scope): ListContent {
  return { items, value: (item) => wearCount(wearsIn(scope)(item)) };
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
    content: ({ items, today }) =>
      byAge(longestUnwornFirst(unwornItems(items, 'never-worn', today)), today),
  }),
  new: () => ({
    title: t`Just added`,
    isFree: true,
    content: ({ items, today }) => ({ items: unwornItems(items, 'new', today) }),
  }),
  category: (of) => {
    const category = CATEGORIES.find((key) => key === of);
    return (
      category && {
        title: categoryGroupLabel(category),
        isFree: true,
        content: ({ items }) => ({ items: items.filter((item) => item.category === category) }),
      }
    );
  },
  color: (of) => {
    const color = [...COLORS, 'none' as const].find((key) => key === of);
    return (
      color && {
        title: colorGroup(color),
        content: ({ items }) => ({ items: items.filter((item) => colorKey(item) === color) }),
      }
    );
  },
  // A group goes by one of its items, which keeps a brand's own text out of the address.
  group: (of) => {
    const [name, id] = of.split('.');
    const facet = FACETS.find((key) => key === name);
    return (
      facet && {
        title: fieldLabel(facet),
        content: (scope) => {
          const groups = [...itemsBy(scope.items, facet).values()];
          const members = groups.find((items) => items.some((item) => item.id === id)) ?? [];
          const title = members[0] && facetGroup(facet, members[0]);
          const wearsOf = wearsIn(scope);
          return {
            title,
            ...byWears(
              members.sort((a, b) => wearsOf(b) - wearsOf(a)),
              scope,
            ),
          };
        },
      }
    );
  },
  'most-worn': () => ({
    title: t`Most worn`,
    content: (scope) => byWears(wearEnds(scope).first, scope),
  }),
  'least-worn': () => ({
    title: t`Least worn`,
    content: (scope) => byWears(wearEnds(scope).last, scope),
  }),
  'best-value': (currency, format) => ({
    title: t`Lowest cost per wear`,
    content: (scope) => byCost(costEnds(scope, currency).first, format),
  }),
  'highest-cost': (currency, format) => ({
    title: t`Highest cost per wear`,
    content: (scope) => byCost(costEnds(scope, currency).last, format),
  }),
  spending: (of, format) => {
    const [currency, name] = of.split('.');
    const use = USES.find((key) => key === name);
    return (
      use && {
        title: spendingGroup(use),
        content: ({ items, today }) => {
          const classify = classifyUse(today);
          const priced = items
            .filter((item) => item.priceCents !== null && item.currency === currency)
            .filter((item) => classify(item) === use)
            .sort((a, b) => (b.priceCents ?? 0) - (a.priceCents ?? 0));
          return {
            items: priced,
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
      content: ({ items, outfits }) => {
        const worn = wornOnWeekday(items, outfits, +of);
        const counts = new Map(worn.map(({ item, count }) => [item, count]));
        return {
          items: [...counts.keys()],
          value: (item) => wearCount(counts.get(item) ?? 0),
        };
      },
    };
  },
  'came-in': (_, format) => ({
    title: t`Came in`,
    content: ({ items, range }) => ({
      items: range ? dated(items, 'purchaseDate', range) : [],
      detail: (item) => boughtNote(item, format) ?? '',
    }),
  }),
  'went-out': () => ({
    title: t`Went out`,
    content: ({ items, range }) => ({ items: range ? dated(items, 'archivedOn', range) : [] }),
  }),
  idle: () => ({
    title: t`Not worn in 90+ days`,
    content: ({ items, today }) => byAge(idleItems(items, today), today),
  }),
  recent: () => ({
    title: t`Worn in the last 90 days`,
    content: ({ items, today }) => ({ items: recentlyWornItems(items, today) }),
  }),
} satisfies Record<string, Definition>;

export type ListName = keyof typeof LISTS;

export function findList(name: string, of: string, format: Format): InsightList | undefined {
  return new Map<string, Definition>(Object.entries(LISTS)).get(name)?.(of, format);
}
