import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import { addDays } from '@/domain/day';
import type { Format } from '@/domain/format';
import { keyOfIds } from '@/domain/lists';
import type { Occasion } from '@/domain/suggestions/occasions';
import { piecesOf, slotsOf, type Slot, type Trip, type TripOutfits } from '@/domain/trip/trip';
import { dayCount } from '@/text/counts';
import { label } from '@/text/label';
import { sentences } from '@/text/lists';

const OCCASION_LABELS: Readonly<Record<Occasion, MessageDescriptor>> = {
  work: msg({ message: 'Work', context: 'occasion' }),
  evening: msg({ message: 'Evening out', context: 'occasion' }),
  formal: msg({ message: 'Formal event', context: 'occasion' }),
  sport: msg({ message: 'Sport', context: 'occasion' }),
  swim: msg({ message: 'Swimming', context: 'occasion' }),
};

export function occasionLabel(occasion: Occasion): string {
  return label(OCCASION_LABELS[occasion]);
}

/** "Jan 8 – Jan 10", or "3 days" without dates. */
export function tripSpan(
  { startsOn, days }: Pick<Trip, 'startsOn' | 'days'>,
  format: Format,
): string {
  if (startsOn === null) return dayCount(days);
  const first = format.day(startsOn, 'short');
  const last = format.day(addDays(startsOn, days - 1), 'short');
  return days === 1 ? first : t({ message: `${first} – ${last}`, context: 'range of dates' });
}

export function slotTitle({ date, dayNumber, occasion }: Slot, format: Format): string {
  if (date !== null) return format.day(date, 'long');
  if (dayNumber !== null) return t`Day ${dayNumber}`;
  return occasion ? occasionLabel(occasion) : '';
}

export function describeProposal(trip: Trip, outfits: TripOutfits): string {
  const count = piecesOf(outfits).length;
  if (count === 0) return t`Nothing at hand makes an outfit for this weather.`;
  const slots = slotsOf(trip);
  const days = slots.filter(({ dayNumber }) => dayNumber !== null);
  const different = new Set(days.map(({ key }) => keyOfIds(outfits[key] ?? [])));
  return sentences(
    plural(count, { one: 'The outfits take # piece.', other: 'The outfits take # pieces.' }),
    different.size < days.length && t`Some are worn more than once.`,
    slots.some(({ key }) => !outfits[key]?.length) && t`Not every occasion has an outfit yet.`,
  );
}
