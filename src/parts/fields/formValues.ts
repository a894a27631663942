import type { Day } from '@/domain/day';
import type { FieldMessages } from '@/domain/errors';
import { itemProblems, type ItemInput } from '@/domain/itemInput';
import { parsePrice, priceText } from '@/domain/money';

/** The form as typed: its numbers are still text. */
export interface FormValues extends Omit<ItemInput, 'priceCents' | 'earlierWears'> {
  price: string;
  earlierWears: string;
}

export function blankValues(currency: string): FormValues {
  return {
    name: '',
    category: null,
    color: null,
    brand: '',
    size: '',
    price: '',
    currency,
    purchaseDate: null,
    earlierWears: '',
    favorite: false,
    tagIds: [],
  };
}

/** An item keeps the currency it was priced in. One without a price takes `currency`. */
export function valuesOf(item: ItemInput, currency: string, decimalSeparator: string): FormValues {
  const { name, category, color, brand, size, purchaseDate, favorite, tagIds } = item;
  return {
    ...blankValues(currency),
    ...{ name, category, color, brand, size, purchaseDate, favorite, tagIds },
    ...(item.priceCents !== null && {
      price: priceText(item.priceCents, decimalSeparator),
      currency: item.currency,
    }),
    earlierWears: item.earlierWears === 0 ? '' : String(item.earlierWears),
  };
}

/** The form as a command's input, and what is wrong with it, by the input's field names. */
export function readValues(
  { price, earlierWears, ...plain }: FormValues,
  decimalSeparator: string,
  latestDay: Day,
): { input: ItemInput; problems: FieldMessages } {
  const input = {
    ...plain,
    priceCents: parsePrice(price, decimalSeparator),
    earlierWears: /^\d*$/.test(earlierWears.trim()) ? Number(earlierWears) : -1,
  };
  const isUnreadable = input.priceCents === null && price.trim() !== '';
  const example = priceText(2450, decimalSeparator);
  return {
    input,
    problems: {
      ...itemProblems(input, latestDay),
      ...(isUnreadable && {
        priceCents: `“${price.trim()}” is not a price. Type an amount from 0 to 1,000,000, such as ${example}.`,
      }),
    },
  };
}
