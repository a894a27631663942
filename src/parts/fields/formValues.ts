import { t } from '@lingui/core/macro';

import type { OwnKinds } from '@/data/items/ownKinds';
import type { Day } from '@/domain/day';
import {
  blankFields,
  changedFields,
  FIELD_NAMES,
  FIELDS,
  fieldsOf,
  type FieldName,
  type FieldsLike,
  type GarmentFields,
} from '@/domain/item/fields';
import { itemProblems, type ItemInput } from '@/domain/item/input';
import { plainDigits } from '@/domain/money/digits';
import { LONGEST_PRICE, parsePrice, priceText, type Price } from '@/domain/money/price';
import { describeFields } from '@/text/failures';

import { UNFINISHED_DATE } from './dateFieldProps';
import { chosenKind } from './kindChoice';
import { newTagProblem, type TagChoice } from './tagChoice';

type CountName = FieldsLike<{ type: 'count' }>;

/** The form as typed: its numbers are still text. */
export interface FormValues
  extends Omit<GarmentFields, 'priceCents' | CountName>, Record<CountName, string>, TagChoice {
  price: string;
  newKind: string;
  /** Clearing a field is a choice too, which no guess may replace. */
  cleared: FieldName[];
}

/** A message for each bad field. */
export type FormProblems = Partial<Record<FieldName | 'newTag' | 'photo', string>>;

/** What the form is read with. */
export interface FormContext {
  decimalSeparator: string;
  /** The currency in Settings. */
  ownCurrency: string;
  /** The last allowed purchase date. */
  latestDay: Day;
  ownKinds: OwnKinds;
}

const COUNT_NAMES = FIELD_NAMES.filter((name) => FIELDS[name].type === 'count') as CountName[];

function mapCounts<T>(make: (name: CountName) => T): Record<CountName, T> {
  return Object.fromEntries(COUNT_NAMES.map((name) => [name, make(name)])) as Record<CountName, T>;
}

export function blankValues(currency: string): FormValues {
  return valuesOf(blankFields(currency), currency, '.');
}

/** A garment keeps the currency it was priced in. One without a price takes `currency`. */
export function valuesOf(
  garment: GarmentFields & { tagIds?: string[] },
  currency: string,
  decimalSeparator: string,
): FormValues {
  const { priceCents, ...plain } = fieldsOf(garment);
  return {
    ...plain,
    ...mapCounts((name) => (garment[name] === 0 ? '' : String(garment[name]))),
    price: priceCents === null ? '' : priceText(priceCents, decimalSeparator),
    currency: priceCents === null ? currency : garment.currency,
    newKind: '',
    cleared: [],
    tagIds: garment.tagIds ?? [],
    newTag: '',
  };
}

export type TypedAmount = Pick<FormValues, 'price' | 'currency'>;

/** The typed price, if it is one. The form's currency stands unless a sign or code names another. */
export function readPrice(
  { price, currency }: TypedAmount,
  { decimalSeparator, ownCurrency }: FormContext,
): Price | null {
  return parsePrice(price, { decimalSeparator, currencies: [ownCurrency, currency] });
}

/** Nothing is wrong with a price that is left empty. */
export function priceProblem(amount: TypedAmount, context: FormContext): string | undefined {
  const typed = amount.price.trim();
  if (typed === '' || readPrice(amount, context) !== null) return undefined;
  const example = priceText(2450, context.decimalSeparator);
  return typed.length > LONGEST_PRICE
    ? t`That is not a price. Type an amount from 0 to 1,000,000, such as ${example}.`
    : t`“${typed}” is not a price. Type an amount from 0 to 1,000,000, such as ${example}.`;
}

/** What is no count comes out negative, for the field's rule to refuse. */
function readCount(typed: string): number {
  const digits = plainDigits(typed.trim());
  return /^\d*$/.test(digits) ? Number(digits) : -1;
}

/**
 * The form as a command's input, and what is wrong with it, by the input's field names.
 * `chosenTagIds` gives the tags to save, since a typed one may have to be made first.
 */
export function readValues(
  values: FormValues,
  context: FormContext,
): { input: ItemInput; problems: FormProblems } {
  const price = readPrice(values, context);
  const fields = fieldsOf({
    ...values,
    ...mapCounts((name) => readCount(values[name])),
    ...chosenKind(values, context),
    priceCents: price?.cents ?? null,
    currency: price?.currency ?? values.currency,
  });
  const input = { ...fields, tagIds: values.tagIds };

  const problems: FormProblems = { ...describeFields(itemProblems(input, context.latestDay)) };
  const notAPrice = priceProblem(values, context);
  if (notAPrice !== undefined) problems.priceCents = notAPrice;
  for (const name of FIELD_NAMES) {
    if (FIELDS[name].type !== 'day' || input[name] !== UNFINISHED_DATE) continue;
    problems[name] = t`Give a day, month and year that are on the calendar, or clear the date.`;
  }
  const tagProblem = newTagProblem(values.newTag);
  if (tagProblem !== undefined) problems.newTag = tagProblem;
  return { input, problems };
}

/**
 * The fields that differ between two states of a form, for `editItems` or `changeWaiting`, and
 * what is wrong with them. A price comes with its currency, and a kind with its category.
 */
export function readChanges(
  before: FormValues,
  after: FormValues,
  context: FormContext,
): { changes: Partial<GarmentFields>; problems: FormProblems } {
  const was = readValues(before, context);
  const { input, problems } = readValues(after, context);
  const changed = new Set(changedFields(was.input, input));
  if (input.priceCents === null) changed.delete('currency');
  else if (changed.has('priceCents') || changed.has('currency')) {
    changed.add('priceCents').add('currency');
  }
  if (input.kind !== null && (changed.has('kind') || changed.has('category'))) {
    changed.add('kind').add('category');
  }
  // What was wrong before and is left alone is not saved: several garments may have no one category.
  for (const name of FIELD_NAMES) {
    if (name in was.problems && !changed.has(name)) delete problems[name];
  }
  return { changes: Object.fromEntries([...changed].map((name) => [name, input[name]])), problems };
}
