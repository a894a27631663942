import type { Category } from '../item/choices';
import type { Item } from '../item/item';
import type { Habits } from './habits';
import { isLead, type Rail } from './rail';
import { JUST_WORN_DAYS } from './repeats';

/** A day short of a week, so that a Monday shirt is back on Monday. */
const LONG_REST_DAYS = 6;
/** How many pieces it takes to say that much else waits. */
const PLENTY = { leads: 4, others: 2 } as const;

/** Tests whether a piece was worn too lately, given what else waits, some days from `habits.day`. */
export function justWorn(habits: Habits, rail: Rail): (piece: Item, daysOn?: number) => boolean {
  const counts = new Map<Category, number>();
  const waiting = (category: Category): number => {
    const rest = isLead({ category }) ? LONG_REST_DAYS : JUST_WORN_DAYS;
    const count =
      counts.get(category) ??
      rail.pieces[category].filter(
        (one) => habits.daysRested(one) > rest && rail.isFirstChoice(one),
      ).length;
    counts.set(category, count);
    return count;
  };
  return (piece, daysOn = 0) => {
    const days = habits.daysRested(piece) + daysOn;
    if (days > LONG_REST_DAYS) return false;
    if (isLead(piece)) {
      return days <= JUST_WORN_DAYS || waiting('top') + waiting('dress') >= PLENTY.leads;
    }
    return (
      days <= JUST_WORN_DAYS && !habits.repeats(piece) && waiting(piece.category) >= PLENTY.others
    );
  };
}
