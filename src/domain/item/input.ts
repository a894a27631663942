import { type } from 'arktype';

import type { Day } from '../day';
import { InvalidInput, type FieldMessages } from '../errors';
import { MAX_PRICE_CENTS } from '../money/price';
import { accepted, boundedText, calendarDay, problemsIn } from '../validate';
import {
  CATEGORIES,
  COLORS,
  ITEM_LENGTHS,
  MAX_EARLIER_WEARS,
  type Category,
  type ItemFields,
} from './item';

/** An item's fields before they are checked. */
export type ItemInput = Omit<ItemFields, 'category'> & { category: Category | null };

const wholeNumberUpTo = (most: number, message: string) =>
  type('number').narrow(
    (value, ctx) =>
      (Number.isInteger(value) && value >= 0 && value <= most) || ctx.reject({ message }),
  );

/** Each field's own rule, for forms, spreadsheets and backups alike. */
export const itemRules = {
  name: boundedText('A name', ITEM_LENGTHS.name),
  category: type.enumerated(...CATEGORIES).configure({ message: 'Choose a category.' }),
  color: type.enumerated(...COLORS, null),
  brand: boundedText('A brand', ITEM_LENGTHS.brand),
  size: boundedText('A size', ITEM_LENGTHS.size),
  priceCents: wholeNumberUpTo(MAX_PRICE_CENTS, 'A price must be between 0 and 1,000,000.').or(
    'null',
  ),
  currency: type(/^[A-Z]{3}$/).configure({ message: 'A currency is a three-letter code.' }),
  purchaseDate: calendarDay.or('null'),
  earlierWears: wholeNumberUpTo(
    MAX_EARLIER_WEARS,
    'Earlier wears must be a whole number from 0 to 99,999.',
  ),
  favorite: type('boolean'),
  tagIds: type('string[]'),
};

const itemFields = type(itemRules);

/** Today, unless travel westward has put an item's stored date in the future. */
export function latestPurchaseDay(stored: ItemFields | undefined, today: Day): Day {
  return stored?.purchaseDate && stored.purchaseDate > today ? stored.purchaseDate : today;
}

/** What is wrong with each bad field. `latestDay` is the last allowed purchase date. */
export function itemProblems(input: ItemInput, latestDay: Day): FieldMessages {
  const inFuture = input.purchaseDate !== null && input.purchaseDate > latestDay;
  return {
    ...(inFuture && { purchaseDate: 'A purchase date cannot be in the future.' }),
    ...problemsIn(itemFields(input)),
  };
}

/** The fields, trimmed, or `InvalidInput`. */
export function checkItem(input: ItemInput, latestDay: Day): ItemFields {
  const problems = itemProblems(input, latestDay);
  if (Object.keys(problems).length > 0) throw new InvalidInput(problems);
  return accepted(itemFields(input));
}
