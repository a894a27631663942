import type { Category } from '../item/choices';
import type { Item } from '../item/item';
import { best } from '../lists';
import { areAtOdds, clash, takesPlaceOf } from './agreement';
import type { Habits } from './habits';
import { isSameSeason, type PastOutfit } from './history';
import { learnPairing } from './pairing';
import { isLead, type Rail } from './rail';
import { traitsOf } from './traits';
import { isUnderdressed } from './weather';

const SHORTLIST = 20;
const BOTTOMS_PER_TOP = 4;
const MOST_TRIES = 40;
/** More than any other score, so that a clash is the last resort. */
const CLASH_PENALTY = 100;

/** What the caller adds to the user's habits. */
export interface Taste {
  allows: (piece: Item) => boolean;
  /** In log odds. */
  lean: (piece: Item) => number;
}

export interface Attempt {
  items: Item[];
  /** It has a clash, or lacks shoes or a winter coat because none agrees with it. */
  isFlawed: boolean;
}

export interface Stylist {
  /** Whether a piece can join others without a flaw. */
  canJoin: (piece: Item, chosen: readonly Item[]) => boolean;
  /** The best outfit around some pieces that `accepts` takes. None is at odds with itself. */
  dress: (start: readonly Item[], accepts: (attempt: Attempt) => boolean) => Item[] | undefined;
}

const isLayered = ({ items }: PastOutfit): boolean => items.filter(isLead).length > 1;

export function createStylist(habits: Habits, rail: Rail, { allows, lean }: Taste): Stylist {
  const { partnersOf, fitAnyDay } = learnPairing(habits);
  // What this user has worn together is never held against a pair.
  const breaks = (rule: typeof clash, piece: Item, chosen: readonly Item[]): boolean =>
    chosen.some((other) => rule(piece, other) && !partnersOf(other).has(piece));
  const mayJoin = (piece: Item, chosen: readonly Item[]): boolean =>
    allows(piece) &&
    !chosen.some((other) => other === piece || takesPlaceOf(piece, other)) &&
    !breaks(areAtOdds, piece, chosen);
  const canJoin = (piece: Item, chosen: readonly Item[]): boolean =>
    mayJoin(piece, chosen) && !breaks(clash, piece, chosen);

  const alone = (piece: Item): number =>
    Math.log(habits.chance(piece)) + rail.merit(piece) + lean(piece);
  const shelves = new Map<Category, { all: Set<Item>; shortlist: Item[] }>();

  /** The likeliest of a category that may join, and whatever in it was worn with those chosen. */
  const candidates = (category: Category, chosen: readonly Item[]): Item[] => {
    const pieces = rail.pieces[category];
    const shelf = shelves.get(category) ?? {
      all: new Set(pieces),
      shortlist: best(pieces.filter(allows), SHORTLIST, alone),
    };
    shelves.set(category, shelf);
    const near = new Set(shelf.shortlist);
    for (const item of chosen.slice(0, 2)) {
      for (const partner of partnersOf(item).keys()) if (shelf.all.has(partner)) near.add(partner);
    }
    const joins = (piece: Item): boolean => mayJoin(piece, chosen);
    const found = [...near].filter(joins);
    return found.length > 0 ? found : best(pieces.filter(joins), SHORTLIST, alone);
  };

  const ranked = (categories: readonly Category[], chosen: readonly Item[], count: number) =>
    best(
      categories.flatMap((category) => candidates(category, chosen)),
      count,
      (piece) =>
        fitAnyDay(piece, chosen) +
        rail.merit(piece) +
        lean(piece) -
        (breaks(clash, piece, chosen) ? CLASH_PENALTY : 0),
    );

  /** A cardigan has something under it and a sweater has not, until the log says otherwise. */
  const needsBase = (top: Item): boolean => {
    if (!traitsOf(top).midLayer) return false;
    const wears = habits.wearsOf(top);
    const layered = wears.filter(isLayered);
    return wears.length === 0 ? traitsOf(top).open : layered.length * 2 >= wears.length;
  };
  /** In the cold a T-shirt gets a sweater, unless its owner goes without one in this weather. */
  const wantsCover = (top: Item): boolean =>
    traitsOf(top).lightTop &&
    (habits.weather !== 'cold' || habits.wearsOf(top).filter(isSameSeason).every(isLayered));
  const lacking = (items: readonly Item[]): Category[] =>
    rail.extras.filter((category) => !items.some((item) => item.category === category));

  /** Adds a layer and the extras to the clothes. The first `given` pieces are not judged. */
  const finish = (clothes: readonly Item[], given: number): Attempt | undefined => {
    const items = [...clothes];
    const isCold = rail.weather === 'cold';
    const add = (category: Category, isNeeded: boolean): boolean => {
      const [piece] = ranked([category], items, 1);
      if (piece && (isNeeded || canJoin(piece, items))) items.push(piece);
      return piece !== undefined || !isNeeded;
    };
    const [top, second] = items.filter(isLead);
    if (top && !second) {
      if (needsBase(top) && !add('top', true) && items.indexOf(top) >= given) return undefined;
      if (isCold && wantsCover(top)) add('top', false);
    }
    let isFlawed = false;
    for (const category of lacking(items)) {
      const isNeeded = category === 'shoes' || (category === 'outerwear' && isCold);
      if (rail.pieces[category].length > 0 && !add(category, isNeeded)) isFlawed = true;
    }
    if (isCold && isUnderdressed(items)) add('outerwear', true);
    if (isCold && isUnderdressed(items)) return undefined;
    isFlawed ||= items.some((item, at) => at >= given && breaks(clash, item, items.slice(0, at)));
    return { items, isFlawed };
  };

  /** Ways to make whole clothes of the starting pieces, best first. */
  function* clothesAround(start: readonly Item[]): Generator<readonly Item[]> {
    const grow = (items: readonly Item[], categories: Category[], count: number) =>
      ranked(categories, items, count).map((piece) => [...items, piece]);
    const coversLegs = (items: readonly Item[]): boolean =>
      items.some(({ category }) => category === 'bottom' || category === 'dress');
    const hasLead = start.some(isLead);
    if (hasLead && coversLegs(start)) {
      for (const category of lacking(start)) yield* grow(start, [category], SHORTLIST);
      yield start;
      return;
    }
    const leads: Category[] = coversLegs(start) ? ['top'] : ['top', 'dress'];
    for (const led of hasLead ? [start] : grow(start, leads, MOST_TRIES)) {
      yield* coversLegs(led) ? [led] : grow(led, ['bottom'], hasLead ? SHORTLIST : BOTTOMS_PER_TOP);
    }
  }

  const dress: Stylist['dress'] = (start, accepts) => {
    let tries = 0;
    for (const clothes of clothesAround(start)) {
      const attempt = finish(clothes, start.length);
      if (attempt && accepts(attempt)) return attempt.items;
      if (++tries === MOST_TRIES) break;
    }
    return undefined;
  };
  return { canJoin, dress };
}
