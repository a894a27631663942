import { type } from 'arktype';

import { accepted, boundedText, calendarDay, refusal } from '../validate';
import { changesOf, fromChanges } from './changes';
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
  const { date, note } = input;
  return accepted(outfit({ date, note, ...fromChanges(changesOf(input)) }));
}
