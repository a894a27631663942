import type { Today } from '../day';
import type { Category } from '../item/choices';
import { isActive, type Item } from '../item/item';
import { idleItems, longestUnwornFirst, recentlyWornItems, unwornItems } from './idle';
import { totalLoggedWears } from './scope';
import { categoryShares, type Share } from './shares';
import { spendingByCurrency, type Spending } from './spending';

/** What every plan sees. */
export interface BasicInsights {
  active: Item[];
  /** Those of archived items too, since what happened does not change. */
  loggedWears: number;
  categories: Share<Category>[];
  neverWorn: Item[];
  /** Not worn, and too new to count as never worn. */
  newItems: Item[];
}

/** How the wardrobe stands today, whatever the period. */
export interface PremiumInsights {
  money: Spending[];
  idle: Item[];
  recentlyWorn: number;
  recentShare: number;
}

export function basicInsights(catalog: readonly Item[], today: Today): BasicInsights {
  const active = catalog.filter(isActive);
  return {
    active,
    loggedWears: totalLoggedWears(catalog),
    categories: categoryShares(active),
    neverWorn: longestUnwornFirst(unwornItems(active, 'never-worn', today)),
    newItems: unwornItems(active, 'new', today),
  };
}

export function premiumInsights(active: readonly Item[], today: Today): PremiumInsights {
  const recentlyWorn = recentlyWornItems(active, today).length;
  return {
    money: spendingByCurrency(active, today),
    idle: idleItems(active, today),
    recentlyWorn,
    recentShare: recentlyWorn / Math.max(1, active.length),
  };
}
