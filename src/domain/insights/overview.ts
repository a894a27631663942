import type { Today } from '../day';
import type { Category } from '../item/choices';
import { isActive, type Item } from '../item/item';
import { idleItems, longestUnwornFirst, recentlyWornItems, unwornItems } from './idle';
import { costRanking, wearRanking } from './rankings';
import { categoryShares, colorShares, type ColorKey, type Share } from './shares';
import { spendingByCurrency, type Spending } from './spending';

/** What every plan sees. */
export interface BasicInsights {
  active: Item[];
  categories: Share<Category>[];
  neverWorn: Item[];
  /** Not worn, and too new to count as never worn. */
  newItems: Item[];
}

export interface PremiumInsights {
  colors: Share<ColorKey>[];
  byWears: Item[];
  money: (Spending & { byCostPerWear: Item[] })[];
  idle: Item[];
  recentlyWorn: number;
  recentShare: number;
}

export function basicInsights(catalog: readonly Item[], today: Today): BasicInsights {
  const active = catalog.filter(isActive);
  return {
    active,
    categories: categoryShares(active),
    neverWorn: longestUnwornFirst(unwornItems(active, 'never-worn', today)),
    newItems: unwornItems(active, 'new', today),
  };
}

export function premiumInsights(active: readonly Item[], today: Today): PremiumInsights {
  const recentlyWorn = recentlyWornItems(active, today).length;
  return {
    colors: colorShares(active),
    byWears: wearRanking(active),
    money: spendingByCurrency(active, today).map((spending) => ({
      ...spending,
      byCostPerWear: costRanking(active, spending.currency),
    })),
    idle: idleItems(active, today),
    recentlyWorn,
    recentShare: recentlyWorn / Math.max(1, active.length),
  };
}
