import { dayNumber, daysBetween, weekdayOf, type Day } from '../day';
import { CATEGORIES } from '../item/choices';
import type { Item } from '../item/item';
import { idsOf, itemsWithIds } from '../item/lookup';
import { best } from '../lists';
import { remembered } from '../remembered';
import { seededRandom } from '../seededRandom';
import type { Weather } from './climate';
import { justWorn } from './freshness';
import type { Habits } from './habits';
import type { Occasion } from './occasions';
import { fillRail, isLead, thinned } from './rail';
import { createStylist } from './stylist';

/** Of each category. It keeps the cost of a day the same in any wardrobe. */
const CANDIDATES = 50;
/** In log odds, like every score here. */
const PENALTY = { justWorn: 25, dayBefore: 5, eachWear: 1 } as const;
const WHIM = { first: 0.5, shuffled: 4 } as const;

export interface DayToDress {
  date: Day;
  occasion?: Occasion;
}

export interface DaysOptions {
  /** The default is the one that the habits point to. */
  weather?: Weather;
  /** Outfits that these days already have. Their tops are not repeated either. */
  settled?: readonly (readonly Item[])[];
  /** Another number gives another answer. */
  round?: number;
  /** Log odds for a piece, given the outfits so far. The default varies bottoms and shoes. */
  lean?: (piece: Item, earlier: readonly (readonly Item[])[]) => number;
}

function forVariety(habits: Habits): NonNullable<DaysOptions['lean']> {
  return (piece, earlier) => {
    const wears = earlier.filter((items) => items.includes(piece)).length;
    const isAgain = piece.category === 'bottom' && earlier.at(-1)?.includes(piece);
    return -wears * PENALTY.eachWear - (isAgain && !habits.repeats(piece) ? PENALTY.dayBefore : 0);
  };
}

/** An outfit for each day, with no top or dress twice. A day gets none once those run out. */
export function proposeDays(
  habits: Habits,
  days: readonly DayToDress[],
  {
    weather = habits.weather,
    settled = [],
    round = 0,
    lean = forVariety(habits),
  }: DaysOptions = {},
): Item[][] {
  const random = seededRandom(dayNumber(habits.day) * 1000 + round);
  const whim = remembered<Item, number>(
    () => (round === 0 ? WHIM.first : WHIM.shuffled) * random(),
  );
  // The caller's items may come from another read than the habits' own.
  const earlier = settled.map((items) => itemsWithIds(habits.itemsById, idsOf(items)));

  const railFor = remembered((occasion: Occasion | undefined) => {
    const isWanted = (piece: Item): boolean => lean(piece, earlier) > 0;
    const rail = thinned(fillRail(habits, { weather, occasion }), habits, random, isWanted);
    const promise = (piece: Item): number =>
      Math.log(habits.chance(piece)) + rail.merit(piece) + lean(piece, earlier) + whim(piece);
    const pieces = { ...rail.pieces };
    for (const category of CATEGORIES)
      pieces[category] = best(pieces[category], CANDIDATES, promise);
    return { ...rail, pieces };
  });

  return days.map(({ date, occasion }) => {
    const rail = railFor(occasion);
    const isJustWorn = justWorn(habits, rail);
    const daysOn = daysBetween(habits.day, date);
    const chanceThen = habits.chanceOn(weekdayOf(date));
    const used = new Set(earlier.flat().filter(isLead));
    const { dress } = createStylist(habits, rail, {
      allows: (piece) => !used.has(piece),
      lean: remembered(
        (piece) =>
          Math.log(chanceThen(piece) / habits.chance(piece)) +
          lean(piece, earlier) +
          whim(piece) -
          (isLead(piece) && isJustWorn(piece, daysOn) ? PENALTY.justWorn : 0),
      ),
    });
    const items = dress([], ({ isFlawed }) => !isFlawed) ?? dress([], () => true) ?? [];
    earlier.push(items);
    return items;
  });
}
