import { type } from 'arktype';

import { accepted, boundedText, calendarDay } from '../validate';
import { NOTE_LENGTH, type Outfit } from './outfit';

export const noteRule = boundedText('A note', NOTE_LENGTH);

const outfit = type({
  date: calendarDay,
  note: noteRule,
  itemIds: type('string[]').narrow(
    (ids, ctx) => ids.length > 0 || ctx.reject({ message: 'Pick at least one item.' }),
  ),
});

/** The outfit with its note trimmed, or `InvalidInput`. */
export function checkOutfit(input: Outfit): Outfit {
  return accepted(outfit(input));
}
