import { type, type Type } from 'arktype';

import type { Day } from '../day';
import { InvalidInput, type FieldMessages } from '../errors';
import { MAX_PRICE_CENTS } from '../money/price';
import { characterCount } from '../text';
import { accepted, boundedText, calendarDay, problemsIn } from '../validate';
import { CATEGORIES, type Category } from './choices';
import {
  blankFields,
  FIELD_NAMES,
  mapFields,
  type FieldName,
  type FieldSpec,
  type GarmentFields,
} from './fields';
import type { ItemFields } from './item';
import { categoryOfKind, isBuiltInKind, kindWithin, OWN_KIND_LENGTH } from './kinds';

/** An item's fields before they are checked. */
export type ItemInput = Omit<ItemFields, 'category'> & { category: Category | null };

const wholeNumberUpTo = (most: number, message: string) =>
  type('number').narrow(
    (value, ctx) =>
      (Number.isInteger(value) && value >= 0 && value <= most) || ctx.reject({ message }),
  );

const kindRule = type('string').narrow((kind, ctx) => {
  const [, ownName] = /^own:(\S.*)$/.exec(kind) ?? [];
  return (
    (ownName === undefined ? isBuiltInKind(kind) : characterCount(ownName) <= OWN_KIND_LENGTH) ||
    ctx.reject({ message: `A kind can have at most ${OWN_KIND_LENGTH} characters.` })
  );
});

function ruleFor(spec: FieldSpec, name: FieldName): type.Any {
  switch (spec.type) {
    case 'text':
      return boundedText(`A ${name}`, spec.limit);
    case 'choice':
      return type.enumerated(...spec.options, null);
    case 'choices':
      return type
        .enumerated(...spec.options)
        .array()
        .atMostLength(spec.most);
    case 'count':
      return wholeNumberUpTo(spec.most, 'Earlier wears must be a whole number from 0 to 99,999.');
    case 'kind':
      return kindRule.or('null');
    case 'price':
      return wholeNumberUpTo(MAX_PRICE_CENTS, 'A price must be between 0 and 1,000,000.').or(
        'null',
      );
    case 'currency':
      return type(/^[A-Z]{3}$/).configure({ message: 'A currency is a three-letter code.' });
    case 'day':
      return calendarDay.or('null');
    case 'flag':
      return type('boolean');
  }
}

/** Each field's own rule, for forms, spreadsheets and backups alike. */
export const itemRules = {
  ...(mapFields(ruleFor) as { [Name in FieldName]: Type<GarmentFields[Name]> }),
  category: type.enumerated(...CATEGORIES).configure({ message: 'Choose a category.' }),
  tagIds: type('string[]'),
};

const itemFields = type(itemRules);

/** Today, unless travel westward has put an item's stored date in the future. */
export function latestPurchaseDay(stored: ItemFields | undefined, today: Day): Day {
  return stored?.purchaseDate && stored.purchaseDate > today ? stored.purchaseDate : today;
}

function problemsWith(input: ItemInput, result: unknown, latestDay: Day): FieldMessages {
  const inFuture = input.purchaseDate !== null && input.purchaseDate > latestDay;
  return {
    ...(inFuture && { purchaseDate: 'A purchase date cannot be in the future.' }),
    ...problemsIn(result),
  };
}

/** What is wrong with each bad field. `latestDay` is the last allowed purchase date. */
export function itemProblems(input: ItemInput, latestDay: Day): FieldMessages {
  return problemsWith(input, itemFields(input), latestDay);
}

/** The fields, trimmed and in agreement with each other, or `InvalidInput`. */
export function checkItem(input: ItemInput, latestDay: Day): ItemFields {
  const result = itemFields(input);
  const problems = problemsWith(input, result, latestDay);
  if (Object.keys(problems).length > 0) throw new InvalidInput(problems);
  const fields = accepted(result);
  return {
    ...fields,
    kind: kindWithin(fields.category, fields.kind),
    moreColors: [...new Set(fields.moreColors)].filter((color) => color !== fields.color),
  };
}

/** Like `checkItem`, for some of the fields. A built-in kind by itself brings its category. */
export function checkChanges(
  changes: Partial<GarmentFields>,
  latestDay: Day,
): Partial<GarmentFields> {
  const { kind } = changes;
  const given =
    kind && isBuiltInKind(kind) ? { category: categoryOfKind(kind), ...changes } : changes;
  const fields = checkItem(
    { ...blankFields('USD'), category: 'other', tagIds: [], ...given },
    latestDay,
  );
  return Object.fromEntries(
    FIELD_NAMES.filter((name) => name in given).map((name) => [name, fields[name]]),
  );
}
