import { type, type Type } from 'arktype';

import type { Day } from '../day';
import { InvalidInput } from '../errors';
import { MAX_PRICE_CENTS } from '../money/price';
import type { InputProblem } from '../problems/input';
import type { FieldProblems } from '../problems/problem';
import { characterCount } from '../text';
import { accepted, boundedText, calendarDay, problemsIn, refusal } from '../validate';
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

const wholeNumberUpTo = (most: number, problem: InputProblem) =>
  type('number').narrow(
    (value, ctx) =>
      (Number.isInteger(value) && value >= 0 && value <= most) || ctx.reject(refusal(problem)),
  );

const kindRule = type('string').narrow((kind, ctx) => {
  const [, ownName] = /^own:(\S.*)$/.exec(kind) ?? [];
  return (
    (ownName === undefined ? isBuiltInKind(kind) : characterCount(ownName) <= OWN_KIND_LENGTH) ||
    ctx.reject(refusal({ code: 'kind-too-long', limit: OWN_KIND_LENGTH }))
  );
});

function ruleFor(spec: FieldSpec, field: FieldName): type.Any {
  switch (spec.type) {
    case 'text':
      return boundedText({ code: 'field-too-long', field, limit: spec.limit });
    case 'choice':
      return type.enumerated(...spec.options, null);
    case 'choices':
      return type
        .enumerated(...spec.options)
        .array()
        .narrow(
          (chosen, ctx) =>
            chosen.length <= spec.most ||
            ctx.reject(refusal({ code: 'too-many-choices', field, most: spec.most })),
        );
    case 'count':
      return wholeNumberUpTo(spec.most, { code: 'count-out-of-range', field, most: spec.most });
    case 'kind':
      return kindRule.or('null');
    case 'price':
      return wholeNumberUpTo(MAX_PRICE_CENTS, {
        code: 'price-out-of-range',
        mostCents: MAX_PRICE_CENTS,
      }).or('null');
    case 'currency':
      return type(/^[A-Z]{3}$/).configure({ refusal: { code: 'not-a-currency' } });
    case 'day':
      return calendarDay.or('null');
    case 'flag':
      return type('boolean');
  }
}

/** Each field's own rule, for forms, spreadsheets and backups alike. */
export const itemRules = {
  ...(mapFields(ruleFor) as { [Name in FieldName]: Type<GarmentFields[Name]> }),
  category: type.enumerated(...CATEGORIES).configure({ refusal: { code: 'category-required' } }),
  tagIds: type('string[]'),
};

const itemFields = type(itemRules);

/** Today, unless travel westward has put an item's stored date in the future. */
export function latestPurchaseDay(stored: ItemFields | undefined, today: Day): Day {
  return stored?.purchaseDate && stored.purchaseDate > today ? stored.purchaseDate : today;
}

function problemsWith(input: ItemInput, result: unknown, latestDay: Day): FieldProblems {
  const inFuture = input.purchaseDate !== null && input.purchaseDate > latestDay;
  return {
    ...(inFuture && { purchaseDate: { code: 'purchase-in-future' } }),
    ...problemsIn(result),
  };
}

/** What is wrong with each bad field. `latestDay` is the last allowed purchase date. */
export function itemProblems(input: ItemInput, latestDay: Day): FieldProblems {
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
