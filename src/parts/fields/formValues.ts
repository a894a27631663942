import type { Day } from '@/domain/day';
import type { FieldMessages } from '@/domain/errors';
import { blankFields, fieldsOf } from '@/domain/item/fields';
import { itemProblems, type ItemInput } from '@/domain/item/input';
import { plainDigits } from '@/domain/money/digits';
import { LONGEST_PRICE, parsePrice, priceText, type Price } from '@/domain/money/price';
import { describeFields } from '@/text/failures';

import { UNFINISHED_DATE } from './dateFieldProps';
import { newTagProblem, type TagChoice } from './tagChoice';

/** The form as typed: its numbers are still text. */
export interface FormValues extends Omit<ItemInput, 'priceCents' | 'earlierWears'>, TagChoice {
  price: string;
  earlierWears: string;
}

/** What the form is read with. */
export interface FormContext {
  decimalSeparator: string;
  /** The currency in Settings. */
  ownCurrency: string;
  /** The last allowed purchase date. */
  latestDay: Day;
}

export function blankValues(currency: string): FormValues {
  return valuesOf({ ...blankFields(currency), tagIds: [] }, currency, '.');
}

/** An item keeps the currency it was priced in. One without a price takes `currency`. */
export function valuesOf(item: ItemInput, currency: string, decimalSeparator: string): FormValues {
  const { priceCents, earlierWears, ...plain } = fieldsOf(item);
  return {
    ...plain,
    price: priceCents === null ? '' : priceText(priceCents, decimalSeparator),
    currency: priceCents === null ? currency : item.currency,
    earlierWears: earlierWears === 0 ? '' : String(earlierWears),
    tagIds: item.tagIds,
    newTag: '',
  };
}

/** The typed price, if it is one. The form's currency stands unless a sign or code names another. */
export function readPrice(
  { price, currency }: Pick<FormValues, 'price' | 'currency'>,
  { decimalSeparator, ownCurrency }: FormContext,
): Price | null {
  return parsePrice(price, { decimalSeparator, currencies: [ownCurrency, currency] });
}

function notAPrice(typed: string, decimalSeparator: string): string {
  const quoted = typed.length > LONGEST_PRICE ? 'That' : `“${typed}”`;
  const example = priceText(2450, decimalSeparator);
  return `${quoted} is not a price. Type an amount from 0 to 1,000,000, such as ${example}.`;
}

/**
 * The form as a command's input, and what is wrong with it, by the input's field names.
 * `chosenTagIds` gives the tags to save, since a typed one may have to be made first.
 */
export function readValues(
  values: FormValues,
  context: FormContext,
): { input: ItemInput; problems: FieldMessages } {
  const { price: typedPrice, earlierWears, newTag, ...plain } = values;
  const price = readPrice(values, context);
  const wears = plainDigits(earlierWears.trim());
  const input = {
    ...plain,
    priceCents: price?.cents ?? null,
    currency: price?.currency ?? plain.currency,
    earlierWears: /^\d*$/.test(wears) ? Number(wears) : -1,
  };
  const tagProblem = newTagProblem(newTag);
  return {
    input,
    problems: {
      ...describeFields(itemProblems(input, context.latestDay)),
      ...(price === null &&
        typedPrice.trim() !== '' && {
          priceCents: notAPrice(typedPrice.trim(), context.decimalSeparator),
        }),
      ...(plain.purchaseDate === UNFINISHED_DATE && {
        purchaseDate: 'Give a day, month and year that are on the calendar, or clear the date.',
      }),
      ...(tagProblem !== undefined && { newTag: tagProblem }),
    },
  };
}
