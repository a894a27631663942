import type { Item } from '../item/item';
import { itemsWithIds } from '../item/lookup';
import { best } from '../lists';
import { goesWith, takesPlaceOf } from '../suggestions/agreement';
import type { Habits } from '../suggestions/habits';
import { learnPairing } from '../suggestions/pairing';
import { fillRail, type Brief } from '../suggestions/rail';

const RANKED = 30;

/** All that could take a piece's place. Those that suit the brief and its company come first. */
export function swapsFor(
  habits: Habits,
  piece: Item,
  companyIds: readonly string[],
  brief: Brief,
): Item[] {
  const company = itemsWithIds(habits.itemsById, companyIds).filter(
    (other) => other.id !== piece.id && !takesPlaceOf(piece, other),
  );
  const isOther = (item: Item): boolean => item.id !== piece.id && !company.includes(item);
  const { partnersOf, fitAnyDay } = learnPairing(habits);
  const rail = fillRail(habits, brief);
  const fitting = rail.pieces[piece.category].filter(
    (item) =>
      isOther(item) && company.every((one) => partnersOf(one).has(item) || goesWith(item, one)),
  );
  const first = best(fitting, RANKED, (item) => fitAnyDay(item, company) + rail.merit(item));
  return [...new Set([...first, ...habits.closet[piece.category].filter(isOther)])];
}
