import { addDays } from '../day';
import type { Category } from '../item/choices';
import type { Item } from '../item/item';
import { idsOf, itemsWithIds } from '../item/lookup';
import { best } from '../lists';
import { proposeDays } from '../suggestions/days';
import type { Habits } from '../suggestions/habits';
import type { Occasion } from '../suggestions/occasions';
import { isLead } from '../suggestions/rail';
import { slotsOf, type Slot, type Trip, type TripOutfits } from './trip';

/** A longer trip does laundry, and its outfits come round again. */
const DAYS_BETWEEN_WASHES = 7;

const WEARS_PER_BOTTOM = 3;
/** In log odds. */
const LEAN = { listed: 12, neverWorn: -4, bottomAgain: 6, extraAgain: 8 } as const;

interface TripWishes {
  /** Outfits to leave as they are. */
  kept: TripOutfits;
  /** What the user has put on the list or in the bag, to be used before anything else. */
  listedIds: readonly string[];
  /** Another number gives another answer. */
  round: number;
}

/** Favors what this user wears, and what is in the bag already. */
function packingLight(listedIds: readonly string[]) {
  const listed = new Set(listedIds);
  return (piece: Item, earlier: readonly (readonly Item[])[]): number => {
    const lean = listed.has(piece.id) ? LEAN.listed : piece.wearCount === 0 ? LEAN.neverWorn : 0;
    let wears = 0;
    for (const items of earlier) if (items.includes(piece)) wears += 1;
    if (wears === 0 || isLead(piece)) return lean;
    if (piece.category !== 'bottom') return lean + LEAN.extraAgain;
    return lean + (wears < WEARS_PER_BOTTOM ? LEAN.bottomAgain : -LEAN.bottomAgain);
  };
}

function forSwimming({ closet, chance }: Habits): Item[] {
  return (['swimwear', 'sandals'] as const).flatMap((kind) =>
    best(
      [...closet.other, ...closet.shoes].filter((item) => item.kind === kind),
      1,
      chance,
    ),
  );
}

/** An outfit for each of a trip's days and occasions that the wardrobe can dress. */
export function proposeTrip(
  habits: Habits,
  trip: Trip,
  { kept, listedIds, round }: TripWishes,
): TripOutfits {
  const slots = slotsOf(trip);
  const outfits = new Map(
    slots.map((slot) => [slot, itemsWithIds(habits.itemsById, kept[slot.key] ?? [])]),
  );
  const isBare = (slot: Slot): boolean => outfits.get(slot)?.length === 0;
  const options = { weather: trip.weather, round, lean: packingLight(listedIds) };
  // Someone who logs neither still has to pack shoes, and a coat for the cold.
  const extras: Category[] = [...habits.extras, 'shoes'];
  if (trip.weather === 'cold') extras.push('outerwear');
  const dress = (wanted: readonly Slot[], settled: Item[][], heedsOccasion = true): void => {
    const bare = wanted.filter(isBare);
    const toDress = bare.map(({ date, dayNumber, occasion }) => ({
      date: date ?? addDays(habits.day, (dayNumber ?? 1) - 1),
      occasion: heedsOccasion ? occasion : undefined,
    }));
    const proposed = proposeDays({ ...habits, extras }, toDress, { ...options, settled });
    bare.forEach((slot, index) => outfits.set(slot, proposed[index] ?? []));
  };

  const days = slots.filter(({ dayNumber }) => dayNumber !== null);
  const firstWeek = days.slice(0, DAYS_BETWEEN_WASHES);
  const only = (...wanted: Occasion[]): Slot[] =>
    slots.filter(({ key }) => wanted.some((one) => one === key));
  const soFar = (): Item[][] => [...outfits.values()].filter((items) => items.length > 0);
  dress([...firstWeek, ...only('sport')], soFar());
  // The good shirt does for an evening too, which is better than the T-shirt that is left.
  for (const slot of only('formal', 'evening', 'sport')) {
    dress(
      [slot],
      soFar().map((items) => items.filter((item) => !isLead(item))),
    );
  }
  // With nothing fit for work, the days still need clothes.
  if (days.every(isBare)) dress(firstWeek, [], false);

  const dressed = days.filter((slot) => !isBare(slot));
  for (const slot of days.filter(isBare)) {
    const longestAgo = Math.max(
      0,
      dressed.findIndex(({ occasion }) => occasion === slot.occasion),
    );
    const [again] = dressed.splice(longestAgo, 1);
    if (again === undefined) break;
    dressed.push(again);
    outfits.set(slot, outfits.get(again) ?? []);
  }
  for (const slot of only('swim').filter(isBare)) outfits.set(slot, forSwimming(habits));
  return Object.fromEntries([...outfits].map(([{ key }, items]) => [key, idsOf(items)]));
}
