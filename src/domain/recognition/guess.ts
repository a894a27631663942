import { CATEGORIES, COLORS, type Category, type Color } from '../item/choices';
import type { Analysis } from './analysis';
import { shapeAffinity, type Descriptor } from './descriptor';
import type { Odds } from './network';

export interface Ranked<Name> {
  /** The best guess, then two runners-up. */
  choices: [Name, ...Name[]];
  sure: boolean;
}

export interface Guess {
  category: Ranked<Category>;
  color: Ranked<Color>;
}

export interface Recognition {
  guess: Guess;
  descriptor: Descriptor;
}

/** An item that the user has filed. */
export interface Example {
  category: Category;
  descriptor: Descriptor;
}

/** A guess is sure when it is this many times as likely as the runner-up. */
const SURE_OF_CATEGORY = 4;
const SURE_OF_COLOR = 2;

/** Keeps every category within the wardrobe's reach, however sure the network is. */
const LEAST_ODDS = 0.03;
/** Unrelated garments reach this affinity by chance. */
const CHANCE_AFFINITY = 0.1;
/** How far the user's own items count. The network has seen no bag, and no accessory but hats. */
const FAMILIAR = { leastOdds: LEAST_ODDS, weight: 3 };
const UNFAMILIAR = { leastOdds: 0.2, weight: 6 };

export function guess(analysis: Analysis, examples: readonly Example[]): Guess {
  const odds: Odds<Category> = {};
  for (const category of CATEGORIES) {
    const own = (analysis.categories[category] ?? 0) + LEAST_ODDS;
    const filed = examples.filter((example) => example.category === category);
    odds[category] =
      filed.length === 0 ? own : withWardrobe(own, category, analysis.descriptor, filed);
  }
  return {
    category: rank(CATEGORIES, odds, SURE_OF_CATEGORY),
    color: rank(COLORS, analysis.colors, SURE_OF_COLOR),
  };
}

function withWardrobe(
  odds: number,
  category: Category,
  descriptor: Descriptor,
  filed: readonly Example[],
): number {
  const { leastOdds, weight } =
    category === 'bag' || category === 'accessory' ? UNFAMILIAR : FAMILIAR;
  const affinity = shapeAffinity(
    descriptor,
    filed.map((example) => example.descriptor),
  );
  if (affinity <= CHANCE_AFFINITY) return odds;
  return Math.max(odds, leastOdds) * Math.exp(weight * (affinity - CHANCE_AFFINITY));
}

function rank<Name extends string>(
  names: readonly [Name, Name, Name, ...Name[]],
  odds: Odds<Name>,
  sureFrom: number,
): Ranked<Name> {
  const oddsOf = (name: Name) => odds[name] ?? 0;
  const [best = names[0], second = names[1], third = names[2]] = [...names].sort(
    (a, b) => oddsOf(b) - oddsOf(a),
  );
  return { choices: [best, second, third], sure: oddsOf(best) >= sureFrom * oddsOf(second) };
}
