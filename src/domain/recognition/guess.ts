import type { Category, Color } from '../item/choices';
import { sumOf } from '../lists';
import { totalOdds, type Analysis } from './analysis';
import { shapeAffinity, type Descriptor } from './descriptor';
import {
  broaderLabel,
  categoryOfLabel,
  COLOR_LABELS,
  KIND_LABELS,
  LABELLED_CATEGORIES,
  PATTERN_LABELS,
  type KindLabel,
  type PatternLabel,
} from './labels';
import type { Odds } from './network';

export interface Ranked<Name> {
  /** The best guess, then up to two runners-up. */
  choices: [Name, ...Name[]];
  sure: boolean;
}

export interface Guess {
  category: Ranked<Category>;
  color: Ranked<Color>;
  /** Kinds of the guessed category, led by the finest that is sure. Missing for "other". */
  kind?: Ranked<KindLabel>;
  /** Only for clothes: the model has learned no patterns of shoes, bags or accessories. */
  pattern?: Ranked<PatternLabel>;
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

/** The odds from which a guess is sure. */
const SURE = { category: 0.75, color: 0.6, kind: 0.7, pattern: 0.7 };
const PATTERNED: readonly Category[] = ['top', 'bottom', 'dress', 'outerwear'];

/** Keeps every category within the wardrobe's reach, however sure the model is. */
const LEAST_ODDS = 0.01;
/** Garments of different kinds reach this affinity by chance. */
const CHANCE_AFFINITY = 0.25;
const WARDROBE_WEIGHT = 3;

export function guess(analysis: Analysis, examples: readonly Example[]): Guess {
  // Nothing is sure in a photo that may show no garment.
  const wearable = totalOdds(analysis.categories);
  const odds = withWardrobe(analysis, examples);
  const category = rank(LABELLED_CATEGORIES, odds, SURE.category / wearable);
  const [best] = category.choices;
  const { kinds, patterns } = analysis;
  return {
    category,
    color: rank(COLOR_LABELS, analysis.colors, SURE.color / wearable),
    ...(kinds && best !== 'other' && { kind: rankKinds(kinds, category) }),
    ...(patterns &&
      PATTERNED.includes(best) && {
        pattern: rank(PATTERN_LABELS, patterns, SURE.pattern / wearable),
      }),
  };
}

/** A category's odds rise as the photo nears the mean shape of the items filed under it. */
function withWardrobe(analysis: Analysis, examples: readonly Example[]): Odds<Category> {
  const weights = LABELLED_CATEGORIES.map((category) => {
    const filed = examples.filter((one) => one.category === category).map((one) => one.descriptor);
    const likeness = Math.max(0, shapeAffinity(analysis.descriptor, filed) - CHANCE_AFFINITY);
    const own = (analysis.categories[category] ?? 0) + LEAST_ODDS;
    return [category, own * Math.exp(WARDROBE_WEIGHT * likeness)] as const;
  });
  const total = sumOf(weights, ([, weight]) => weight);
  return Object.fromEntries(weights.map(([category, weight]) => [category, weight / total]));
}

/** "Pants" beats a wrong "jeans", so a finer kind leads only when it is sure by itself. */
function rankKinds(odds: Odds<KindLabel>, category: Ranked<Category>): Ranked<KindLabel> {
  const kinds = KIND_LABELS.filter((kind) => categoryOfLabel(kind) === category.choices[0]);
  const withFiner: Odds<KindLabel> = {};
  for (const kind of kinds) {
    for (const name of [kind, broaderLabel(kind)]) {
      if (name) withFiner[name] = (withFiner[name] ?? 0) + (odds[kind] ?? 0);
    }
  }
  const { choices, sure } = rank(kinds, withFiner, SURE.kind);
  const finer = kinds.find((kind) => broaderLabel(kind) && (odds[kind] ?? 0) >= SURE.kind);
  return {
    choices: finer ? [finer, ...choices.filter((kind) => kind !== finer).slice(0, 2)] : choices,
    sure: sure && category.sure,
  };
}

function rank<Name extends string>(
  names: readonly Name[],
  odds: Odds<Name>,
  sureFrom: number,
): Ranked<Name> {
  const oddsOf = (name: Name) => odds[name] ?? 0;
  const [best, ...others] = [...names].sort((a, b) => oddsOf(b) - oddsOf(a));
  return { choices: [best!, ...others.slice(0, 2)], sure: oddsOf(best!) >= sureFrom };
}
