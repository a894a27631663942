import { CATEGORIES, COLORS, type Category, type Color } from '../item';
import type { Analysis } from './analysis';
import { lookSimilarity, shapeSimilarity, type Descriptor } from './descriptor';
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

/** An item that the user has filed. */
export interface Example {
  category: Category;
  descriptor: Descriptor;
}

const SURE_OF_CATEGORY = 0.75;
const SURE_OF_COLOR = 0.55;

/** Keeps a category within reach that the network rules out or, like bags, has never seen. */
const LEAST_ODDS = 0.03;
/** Filed items speak for their category once they are more alike than this. */
const ALIKE = 0.4;
const WARDROBE_WEIGHT = 14;
/** The few most alike speak, so that a category gains little from being large. */
const SPEAKERS = 2;

export function guess(analysis: Analysis, examples: readonly Example[]): Guess {
  const odds: Odds<Category> = {};
  for (const category of CATEGORIES) {
    const filed = examples.filter((example) => example.category === category);
    const prior = analysis.categories[category] ?? 0;
    odds[category] =
      (prior + LEAST_ODDS) * Math.exp(WARDROBE_WEIGHT * support(analysis.descriptor, filed));
  }
  return {
    category: rank(CATEGORIES, odds, SURE_OF_CATEGORY),
    color: rank(COLORS, analysis.colors, SURE_OF_COLOR),
  };
}

function support(descriptor: Descriptor, filed: readonly Example[]): number {
  return filed
    .map(
      (example) =>
        (shapeSimilarity(descriptor, example.descriptor) +
          lookSimilarity(descriptor, example.descriptor)) /
        2,
    )
    .sort((a, b) => b - a)
    .slice(0, SPEAKERS)
    .reduce((sum, similarity) => sum + Math.max(0, similarity - ALIKE) / SPEAKERS, 0);
}

function rank<Name extends string>(
  names: readonly [Name, ...Name[]],
  odds: Odds<Name>,
  sureFrom: number,
): Ranked<Name> {
  const oddsOf = (name: Name) => odds[name] ?? 0;
  const [best = names[0], ...others] = [...names].sort((a, b) => oddsOf(b) - oddsOf(a));
  const total = names.reduce((sum, name) => sum + oddsOf(name), 0);
  return { choices: [best, ...others.slice(0, 2)], sure: oddsOf(best) / total >= sureFrom };
}
