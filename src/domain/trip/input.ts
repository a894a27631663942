import { type } from 'arktype';

import { NOTE_LENGTH } from '../outfit/outfit';
import { WEATHERS } from '../suggestions/climate';
import { OCCASIONS } from '../suggestions/occasions';
import { accepted, boundedText, calendarDay, refusal } from '../validate';
import { MOST_TRIP_DAYS, type Trip } from './trip';

export const tripRules = {
  // A trip that ran past the year 9999 would have days that cannot be written.
  startsOn: calendarDay
    .narrow((day, ctx) => day < '9999' || ctx.reject(refusal({ code: 'not-a-day' })))
    .or('null'),
  days: type('number.integer >= 1').atMost(MOST_TRIP_DAYS),
  weather: type.enumerated(...WEATHERS),
  occasions: type.enumerated(...OCCASIONS).array(),
};
export const lineRule = boundedText(
  { code: 'note-too-long', limit: NOTE_LENGTH },
  { code: 'name-required' },
);

const trip = type(tripRules);
const line = type({ text: lineRule });

/** The trip, or `InvalidInput`. */
export function checkTrip(input: Trip): Trip {
  return accepted(trip(input));
}

/** The trimmed text, or `InvalidInput`. */
export function checkLine(text: string): string {
  return accepted(line({ text })).text;
}
