import { addDays, type Day, isWeekend, weekdayOf } from '../day';
import type { Weather } from '../suggestions/climate';
import { OCCASIONS, type Occasion } from '../suggestions/occasions';

export const MOST_TRIP_DAYS = 60;

/** What a packing list is for. */
export interface Trip {
  startsOn: Day | null;
  days: number;
  weather: Weather;
  occasions: Occasion[];
}

/** Item ids, by the key of their slot. */
export type TripOutfits = Readonly<Record<string, readonly string[]>>;

/** Something to pack that is not in the wardrobe. */
export interface PackingLine {
  id: string;
  text: string;
  isPacked: boolean;
}

/** What a packing list holds beside its items. */
export interface TripDetails {
  trip: Trip | null;
  outfits: TripOutfits;
  /** The items that are on the list only because an outfit has them. */
  proposedIds: string[];
  lines: PackingLine[];
}

/** A day or an occasion that needs an outfit. */
export interface Slot {
  /** The day's number, from 1, or the occasion. */
  key: string;
  dayNumber: number | null;
  date: Day | null;
  occasion?: Occasion;
}

/** Work takes the weekdays, or every day if there are none. Other occasions add an outfit each. */
export function slotsOf({ startsOn, days, occasions }: Trip): Slot[] {
  const dates = Array.from({ length: days }, (_, index) => startsOn && addDays(startsOn, index));
  const isDayOff = (date: Day | null): boolean => date !== null && isWeekend(weekdayOf(date));
  const isForWork = (date: Day | null): boolean =>
    occasions.includes('work') && (!isDayOff(date) || dates.every(isDayOff));
  return [
    ...dates.map((date, index): Slot => ({
      key: String(index + 1),
      dayNumber: index + 1,
      date,
      occasion: isForWork(date) ? 'work' : undefined,
    })),
    ...OCCASIONS.filter((occasion) => occasion !== 'work' && occasions.includes(occasion)).map(
      (occasion): Slot => ({ key: occasion, dayNumber: null, date: null, occasion }),
    ),
  ];
}

/** The outfits that are still right after a trip is changed, so that no swap is lost in vain. */
export function outfitsThatHold({ trip, outfits }: TripDetails, changed: Trip): TripOutfits {
  if (trip?.weather !== changed.weather) return {};
  const before = new Map(slotsOf(trip).map(({ key, occasion }) => [key, occasion]));
  const holding = slotsOf(changed).filter(({ key, occasion }) => before.get(key) === occasion);
  return Object.fromEntries(holding.map(({ key }) => [key, outfits[key] ?? []]));
}

export function piecesOf(outfits: TripOutfits): string[] {
  return [...new Set(Object.values(outfits).flat())];
}

/** Null leaves the piece out. */
export function swapped(ids: readonly string[], from: string, to: string | null): string[] {
  return [...new Set(ids.flatMap((id) => (id === from ? (to ?? []) : id)))];
}
