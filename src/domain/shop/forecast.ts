import { costPerWear, isActive } from '../item/item';
import { bucketsOf, sumOf } from '../lists';
import type { Pace } from './paces';
import type { Looks } from './wish';

/** Logged wears in the first year. The range is the middle half: a wider one would hold anything. */
export interface Forecast {
  fewest: number;
  likely: number;
  most: number;
}

const FEWEST_PIECES = 10;
const FEWEST_WORN_IN_CATEGORY = 2;

interface Trait {
  /** Null for a garment that it says nothing about. */
  groupOf: (garment: Looks, isNewcomer: boolean) => string | boolean | null;
  /** How many pieces it takes to half believe that a group differs from the rest. */
  doubt: number;
}

/** Each explains what those before it have left. */
const TRAITS: readonly Trait[] = [
  { groupOf: (_, isNewcomer) => isNewcomer, doubt: 4 },
  { groupOf: ({ kind }) => kind, doubt: 8 },
  { groupOf: ({ color }) => color, doubt: 16 },
];

/**
 * Learns how often this person wears a new piece: an even share of its category's wears, times how
 * pieces like it have fared against theirs. The result gives null on too little history.
 */
export function learnForecast(paces: readonly Pace[]): (garment: Looks) => Forecast | null {
  const evenShares = new Map<Looks['category'], number>();
  const pieces = [...bucketsOf(paces, ({ item }) => item.category)].flatMap(([category, peers]) => {
    if (peers.filter((pace) => pace.wearsPerYear > 0).length < FEWEST_WORN_IN_CATEGORY) return [];
    const wears = sumOf(peers, (pace) => pace.wearsPerYear * pace.share);
    const average = wears / sumOf(peers, (pace) => pace.share);
    // One more coat makes no more days to wear a coat on.
    evenShares.set(category, wears / (peers.filter(({ item }) => isActive(item)).length + 1));
    return peers.map((pace) => ({ pace, ratio: pace.wearsPerYear / average }));
  });
  if (pieces.length < FEWEST_PIECES) return () => null;

  const lifts = TRAITS.map(({ groupOf, doubt }) => {
    const groups = new Map<ReturnType<typeof groupOf>, { sum: number; weight: number }>();
    const joined = pieces.map(({ pace, ratio }) => {
      const key = groupOf(pace.item, pace.isNewcomer);
      if (key === null) return null;
      const group = groups.get(key) ?? { sum: doubt, weight: doubt };
      groups.set(key, group);
      group.sum += ratio * pace.share;
      group.weight += pace.share;
      return group;
    });
    // Each piece is judged by the others alone, so that what is left is a miss a purchase could have.
    pieces.forEach((piece, at) => {
      const group = joined[at];
      const { share } = piece.pace;
      if (group) piece.ratio /= (group.sum - piece.ratio * share) / (group.weight - share);
    });
    return (garment: Looks): number => {
      const group = groups.get(groupOf(garment, true));
      return group ? group.sum / group.weight : 1;
    };
  });
  const misses = new Float64Array(pieces.map(({ ratio }) => ratio)).sort();

  return (garment) => {
    const evenShare = evenShares.get(garment.category);
    if (evenShare === undefined) return null;
    const expected = lifts.reduce((wears, lift) => wears * lift(garment), evenShare);
    const wearsAt = (part: number): number =>
      Math.round(expected * misses[Math.round(part * (misses.length - 1))]!);
    return { fewest: wearsAt(0.25), likely: wearsAt(0.5), most: wearsAt(0.75) };
  };
}

/** The lowest and highest likely cost per wear, in hundredths. */
export function costRange(priceCents: number, { fewest, most }: Forecast): [number, number] {
  const costAfter = (wearCount: number): number => costPerWear({ priceCents, wearCount }) ?? 0;
  return [costAfter(most), costAfter(fewest)];
}
