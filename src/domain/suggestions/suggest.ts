import { dayNumber } from '../day';
import type { Category } from '../item/choices';
import { isActive, type Item } from '../item/item';
import { idsOf } from '../item/lookup';
import { seededRandom } from '../seededRandom';
import type { Habits } from './habits';
import { neglectedPieces } from './neglect';
import { learnPairing } from './pairing';
import { fillRail, type Rail, type Wishes } from './rail';
import { best } from './ranking';

export const SUGGESTED_OUTFITS = 3;

const SHORTLIST = 10;
const BEAM_WIDTH = 6;
/** In log odds, like every score here. */
const ALREADY_OFFERED_PENALTY = { lead: 4, bottom: 1.5, other: 0.8 } as const;
const WHIM = { first: 0.3, shuffled: 2.5 } as const;

export interface Suggestion {
  items: Item[];
  /** The neglected piece that it brings back. */
  revived: Item | null;
}

export interface SuggestionRequest extends Wishes {
  /** How many times the user has shuffled. */
  round: number;
  /** The outfits on screen before the shuffle, which come back only if there is no other. */
  passedOver: readonly (readonly Item[])[];
}

/** The same for the same pieces, in any order. */
export function outfitKey(items: readonly Item[]): string {
  return idsOf(items).sort().join();
}

/** Scores pieces and builds outfits from them, steering away from the pieces already offered. */
function createStylist(habits: Habits, rail: Rail, whim: () => number) {
  const pairing = learnPairing(habits);
  const offered = new Set<Item>();
  const whims = new Map<Item, number>();
  const shortlists = new Map<Category, Item[]>();

  const score = (piece: Item, chosen: readonly Item[]): number => {
    if (!whims.has(piece)) whims.set(piece, whim());
    const isLead = rail.shapes.some(([first]) => first === piece.category);
    const role = isLead ? 'lead' : piece.category === 'bottom' ? 'bottom' : 'other';
    const penalty = offered.has(piece) ? ALREADY_OFFERED_PENALTY[role] : 0;
    return pairing.fit(piece, chosen) + (whims.get(piece) ?? 0) - penalty;
  };

  /** The likeliest of a category, and whatever in it has been worn with the starting pieces. */
  const candidates = (category: Category, start: readonly Item[]): Item[] => {
    const pieces = rail.pieces[category];
    const shortlist =
      shortlists.get(category) ??
      best(pieces, 2 * SHORTLIST, (piece) => Math.log(habits.chanceToday(piece)) + whim());
    shortlists.set(category, shortlist);
    const partners = start.flatMap((item) =>
      [...pairing.partnersOf(item).keys()].filter(
        (partner) => partner.category === category && pieces.includes(partner),
      ),
    );
    return best(new Set([...shortlist, ...partners]), SHORTLIST, (piece) => score(piece, start));
  };

  /** The best ways to fill some categories around the starting pieces, by beam search. */
  const complete = (start: readonly Item[], categories: readonly Category[]): Item[][] => {
    let beam = [{ items: [...start], total: 0 }];
    for (const category of categories) {
      const pieces = candidates(category, start);
      const grown = beam.flatMap(({ items, total }) =>
        pieces.map((piece) => ({ items: [...items, piece], total: total + score(piece, items) })),
      );
      beam = best(grown, BEAM_WIDTH, ({ total }) => total);
    }
    return beam.map(({ items }) => items);
  };

  return { offered, score, candidates, complete };
}

/** Up to three different outfits for the day. The last brings back a neglected piece, if any is. */
export function suggestOutfits(habits: Habits, request: SuggestionRequest): Suggestion[] {
  const locked = request.locked.filter(isActive);
  const rail = fillRail(habits, { ...request, locked });
  const random = seededRandom(dayNumber(habits.day) * 1000 + request.round);
  const spread = request.round === 0 ? WHIM.first : WHIM.shuffled;
  const stylist = createStylist(habits, rail, () => spread * random());
  const passedOver = new Set(request.passedOver.map(outfitKey));
  const taken = new Set<string>();

  /** Builds around each starting piece in turn, until an outfit is new. */
  const buildAround = (starts: readonly Item[]): { items: Item[]; start: Item } | undefined => {
    let fallback;
    for (const start of starts) {
      const shapes = rail.shapes.filter((shape) => shape.includes(start.category));
      const options = shapes.flatMap((shape) =>
        stylist.complete(
          [...locked, start],
          shape.filter((category) => category !== start.category),
        ),
      );
      for (const items of options) {
        if (taken.has(outfitKey(items))) continue;
        if (!passedOver.has(outfitKey(items))) return { items, start };
        fallback ??= { items, start };
      }
    }
    return fallback;
  };
  const take = (items: readonly Item[]): void => {
    taken.add(outfitKey(items));
    for (const item of items) stylist.offered.add(item);
  };

  if (rail.shapes.some((shape) => shape.length === 0)) return [{ items: locked, revived: null }];

  const openPieces = [...new Set(rail.shapes.flat())].flatMap((category) => rail.pieces[category]);
  const revival = buildAround(neglectedPieces(habits, openPieces, SUGGESTED_OUTFITS, random));
  // This only holds its place. Its other pieces stay free for the user's usual outfit.
  if (revival) {
    taken.add(outfitKey(revival.items));
    stylist.offered.add(revival.start);
  }

  const leads = [...new Set(rail.shapes.flatMap((shape) => shape.slice(0, 1)))].flatMap(
    (category) => stylist.candidates(category, locked),
  );
  const suggestions: Suggestion[] = [];
  while (taken.size < SUGGESTED_OUTFITS) {
    const usual = buildAround(best(leads, SHORTLIST, (piece) => stylist.score(piece, locked)));
    if (usual === undefined) break;
    take(usual.items);
    suggestions.push({ items: usual.items, revived: null });
  }
  if (revival === undefined) return suggestions;

  taken.delete(outfitKey(revival.items));
  const { items, start } = buildAround([revival.start]) ?? revival;
  return [...suggestions, { items, revived: start }];
}
