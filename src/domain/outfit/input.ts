import { type } from 'arktype';

import { accepted, boundedText, calendarDay, refusal } from '../validate';
import { NOTE_LENGTH, type Outfit } from './outfit';

export const noteRule = boundedText({ code: 'note-too-long', limit: NOTE_LENGTH });

const outfit = type({
  date: calendarDay,
  note: noteRule,
  itemIds: type('string[]').narrow(
    (ids, ctx) => ids.length > 0 || ctx.reject(refusal({ code: 'items-required' })),
  ),
});

/** The outfit with its note trimmed, or `InvalidInput`. */
export function checkOutfit(input: Outfit): Outfit {
  return accepted(outfit(input));
}
