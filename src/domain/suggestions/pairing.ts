import type { Item } from '../item/item';
import { colorHarmony, type Harmony } from '../outfit/colorHarmony';
import { competes } from './agreement';
import type { Habits } from './habits';
import { totalWeight } from './history';

const COLOR_ODDS: Readonly<Record<Harmony, number>> = { classic: 1.5, easy: 1, clash: 0.25 };
/** How many outfits' worth of evidence it takes to believe in a pairing. */
const PAIRING_DOUBT = 2;
const SAME_PLACE_ODDS = 0.02;
/** A pick already shows what kind of day it is, so the weekday counts for less after one. */
const DAY_SAY_AFTER_A_PICK = 0.5;

export interface Pairing {
  /** Everything worn with the item, and the weight of those outfits. */
  partnersOf: (item: Item) => ReadonlyMap<Item, number>;
  /** The log odds of wearing a piece along with those already chosen, in this season. */
  fitAnyDay: (piece: Item, chosen: readonly Item[]) => number;
  /** The same for the day itself, given its weekday and what was just worn. */
  fit: (piece: Item, chosen: readonly Item[]) => number;
}

export function learnPairing(habits: Habits): Pairing {
  const known = new Map<Item, { partners: Map<Item, number>; weight: number }>();
  const companyOf = (item: Item) => {
    let company = known.get(item);
    if (company === undefined) {
      const wears = habits.wearsOf(item);
      const partners = new Map<Item, number>();
      for (const { items, weight } of wears) {
        for (const other of items) partners.set(other, (partners.get(other) ?? 0) + weight);
      }
      partners.delete(item);
      company = { partners, weight: totalWeight(wears) };
      known.set(item, company);
    }
    return company;
  };

  const fitAnyDay = (piece: Item, chosen: readonly Item[]): number => {
    const chance = habits.chance(piece);
    let lift = 0;
    for (const item of chosen) {
      const { partners, weight } = companyOf(item);
      // Color and category give the first guess, and the user's own outfits overrule it.
      const guess = competes(piece.category, item.category)
        ? SAME_PLACE_ODDS
        : COLOR_ODDS[colorHarmony(piece.color, item.color)];
      const together = (partners.get(piece) ?? 0) + PAIRING_DOUBT * chance * guess;
      lift += Math.log(together / (weight + PAIRING_DOUBT) / chance);
    }
    // The chosen pieces were often worn together, so their evidence is not independent.
    return Math.log(chance) + lift / Math.sqrt(Math.max(1, chosen.length));
  };

  const fit = (piece: Item, chosen: readonly Item[]): number => {
    const dayLift = Math.log(habits.chanceToday(piece) / habits.chance(piece));
    return fitAnyDay(piece, chosen) + dayLift * (chosen.length > 0 ? DAY_SAY_AFTER_A_PICK : 1);
  };

  return { partnersOf: (item) => companyOf(item).partners, fitAnyDay, fit };
}
