import type { Item } from '@/domain/item/item';
import { competes } from '@/domain/suggestions/agreement';
import { learnHabits } from '@/domain/suggestions/habits';
import { nextItemOffer, OFFERED_ITEMS } from '@/domain/suggestions/nextItems';

import { simulate, type Wearer } from './wearers';

const DAYS = 540;
const UNSCORED_OUTFITS = 30;

/** The share of picks for which the piece picked next was among the five offered. */
export interface HitRates {
  offer: number;
  mostWorn: number;
  /** Most worn first, leaving out the categories that the outfit has already. */
  mostWornMissing: number;
}

/** Replays each morning pick by pick, with only the days before it to learn from. */
export function replay(wearer: Wearer, seeds: readonly number[]): HitRates {
  const hits = { offer: 0, mostWorn: 0, mostWornMissing: 0 };
  let picks = 0;
  for (const seed of seeds) {
    const { items, outfits } = simulate(wearer, seed, '2025-01-01', DAYS);
    const wears = new Map<Item, number>();
    outfits.forEach(({ date, itemIds }, index) => {
      const chosen = itemIds.flatMap((id) => items.filter((item) => item.id === id));
      if (index >= UNSCORED_OUTFITS) {
        const offerFor = nextItemOffer(learnHabits(items, outfits.slice(0, index).reverse(), date));
        const byWears = [...items].sort((a, b) => (wears.get(b) ?? 0) - (wears.get(a) ?? 0));
        chosen.slice(1).forEach((next, before) => {
          const picked = chosen.slice(0, before + 1);
          const isHit = (ranked: Item[]) => Number(ranked.slice(0, OFFERED_ITEMS).includes(next));
          picks += 1;
          hits.offer += isHit(offerFor(picked));
          hits.mostWorn += isHit(byWears.filter((item) => !picked.includes(item)));
          hits.mostWornMissing += isHit(
            byWears.filter((item) => !picked.some((one) => competes(one.category, item.category))),
          );
        });
      }
      for (const item of chosen) wears.set(item, (wears.get(item) ?? 0) + 1);
    });
  }
  return {
    offer: hits.offer / picks,
    mostWorn: hits.mostWorn / picks,
    mostWornMissing: hits.mostWornMissing / picks,
  };
}
