import { dayNumber } from '../day';
import type { Category } from '../item/choices';
import { isActive, type Item } from '../item/item';
import { idsOf } from '../item/lookup';
import { keyOfIds } from '../lists';
import { remembered } from '../remembered';
import { seededRandom } from '../seededRandom';
import type { Weather } from './climate';
import { justWorn } from './freshness';
import type { Habits } from './habits';
import { neglectedPieces } from './neglect';
import { fillRail, isClothing, isLead, thinned, type Rail } from './rail';
import { createStylist, type Attempt } from './stylist';
import { weatherAround } from './weather';

export const SUGGESTED_OUTFITS = 3;

const SEPARATES = ['top', 'bottom'] as const;
const NEGLECTED_TRIES = 4;
/** In log odds, like every score here. */
const PENALTY = { justWorn: 25, sameLead: 11, sameBottom: 3, sameExtra: 1, passedOver: 4 } as const;
const WHIM = { first: 0.3, shuffled: 2.5 } as const;

/** Each is tried only if the one before it gives nothing: fewer outfits are better than poor ones. */
const STANDARDS = [
  { takesJustWorn: false, takesFlaws: false },
  { takesJustWorn: true, takesFlaws: false },
  { takesJustWorn: true, takesFlaws: true },
] as const;

export interface Suggestion {
  items: Item[];
  /** The neglected piece that it brings back. */
  revived: Item | null;
  /** What was asked for, unless a locked piece calls for other weather. */
  weather: Weather;
}

export interface SuggestionRequest {
  /** The default is the one that the habits point to. */
  weather?: Weather;
  /** Pieces that every suggestion must have. */
  locked: readonly Item[];
  tagId: string | null;
  /** How many times the user has shuffled. */
  round: number;
  /** The outfits on screen before the shuffle, which come back only if there is no other. */
  passedOver: readonly (readonly Item[])[];
}

/** The same for the same pieces, in any order. */
export function outfitKey(items: readonly Item[]): string {
  return keyOfIds(idsOf(items));
}

function deal(
  habits: Habits,
  wholeRail: Rail,
  { locked, round, passedOver }: SuggestionRequest,
  { takesJustWorn, takesFlaws }: (typeof STANDARDS)[number],
): Suggestion[] {
  const random = seededRandom(dayNumber(habits.day) * 1000 + round);
  const rail = thinned(wholeRail, habits, random);
  const isJustWorn = justWorn(habits, rail);
  const seenLeads = new Set(passedOver.flat().filter(isLead));
  const today = remembered(
    (piece: Item) =>
      Math.log(habits.chanceToday(piece) / habits.chance(piece)) +
      (round === 0 ? WHIM.first : WHIM.shuffled) * random() -
      (isJustWorn(piece) ? PENALTY.justWorn : 0) -
      (seenLeads.has(piece) ? PENALTY.passedOver : 0),
  );
  const offered = new Set<Item>();
  const sameness = (piece: Item): number =>
    isLead(piece) ? PENALTY.sameLead : isClothing(piece) ? PENALTY.sameBottom : PENALTY.sameExtra;
  const allows = (piece: Item): boolean =>
    takesJustWorn || !isClothing(piece) || !isJustWorn(piece);
  const stylist = createStylist(habits, rail, {
    allows,
    lean: (piece) => today(piece) - (offered.has(piece) ? sameness(piece) : 0),
  });

  // Other shoes do not make another outfit, unless the clothes are all locked.
  const keyOf = (items: readonly Item[]): string => {
    const clothes = items.filter((item) => isClothing(item) && !locked.includes(item));
    return outfitKey(clothes.length > 0 ? clothes : items);
  };
  const seen = new Set(passedOver.map(keyOf));
  const taken = new Set<string>();
  const dress = (start: readonly Item[], mayRepeat: boolean): Item[] | undefined =>
    stylist.dress(start, ({ items, isFlawed }: Attempt) => {
      const key = keyOf(items);
      return (takesFlaws || !isFlawed) && !taken.has(key) && (mayRepeat || !seen.has(key));
    });

  const revive = (): { piece: Item; items: Item[] } | undefined => {
    const isLocked = (category: Category): boolean =>
      locked.some((item) => item.category === category);
    const hasSeparates = SEPARATES.every((one) => isLocked(one) || rail.pieces[one].some(allows));
    const open = [...(hasSeparates ? SEPARATES : []), 'dress' as const, ...rail.extras]
      .filter((category) => !isLocked(category))
      .flatMap((category) => rail.pieces[category]);
    const isWelcome = (piece: Item) => rail.isFirstChoice(piece) && stylist.canJoin(piece, locked);
    for (const piece of neglectedPieces(habits, open, isWelcome, NEGLECTED_TRIES, random)) {
      const items = dress([...locked, piece], false);
      if (items) return { piece, items };
    }
    return undefined;
  };
  const revival = revive();
  // This only holds its place. Its other pieces stay free for the user's usual outfit.
  if (revival) {
    taken.add(keyOf(revival.items));
    offered.add(revival.piece);
  }

  const { weather } = rail;
  const suggestions: Suggestion[] = [];
  while (taken.size < SUGGESTED_OUTFITS) {
    const items = dress(locked, false) ?? (seen.size > 0 ? dress(locked, true) : undefined);
    if (items === undefined) break;
    taken.add(keyOf(items));
    for (const item of items) offered.add(item);
    suggestions.push({ items, revived: null, weather });
  }
  if (revival === undefined) return suggestions;

  taken.delete(keyOf(revival.items));
  const items = dress([...locked, revival.piece], false) ?? revival.items;
  return [...suggestions, { items, revived: revival.piece, weather }];
}

/** Up to three different outfits for the day. The last brings back a neglected piece, if any is. */
export function suggestOutfits(habits: Habits, request: SuggestionRequest): Suggestion[] {
  const locked = request.locked.filter(isActive);
  const weather = weatherAround(locked, request.weather ?? habits.weather);
  const rail = fillRail(habits, { weather, tagId: request.tagId });
  for (const standard of STANDARDS) {
    const suggestions = deal(habits, rail, { ...request, locked }, standard);
    if (suggestions.length > 0) return suggestions;
  }
  return [];
}
