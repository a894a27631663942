import type { FieldGuesses } from '@/domain/recognition/fieldGuesses';
import { blankFields, fieldsOf, type GarmentFields } from '@/domain/item/fields';
import {
  readChanges,
  readValues,
  valuesOf,
  type FormContext,
  type FormValues,
} from '@/parts/fields/formValues';
import { withGuesses } from '@/parts/fields/guessedValues';

const context: FormContext = {
  decimalSeparator: '.',
  ownCurrency: 'USD',
  latestDay: '2026-06-15',
  ownKinds: { top: ['own:Kimono'] },
};

const form = (fields: Partial<GarmentFields> = {}): FormValues =>
  valuesOf({ ...blankFields('USD'), ...fields }, 'USD', '.');

function changesTo(fields: Partial<GarmentFields>, typed: Partial<FormValues>) {
  return readChanges(form(fields), { ...form(fields), ...typed }, context);
}

test('a garment comes through the form as it went in', () => {
  const garment: GarmentFields = {
    ...blankFields('EUR'),
    ...{ category: 'top', kind: 'own:Kimono', color: 'red', moreColors: ['blue', 'white'] },
    ...{ name: 'Silk', priceCents: 2450, purchaseDate: '2024-02-29', earlierWears: 7 },
    ...{ favorite: true, pattern: 'floral', warmth: 'light', notes: 'One\nTwo', place: 'Attic' },
  };
  const { input, problems } = readValues(form(garment), context);
  expect(problems).toEqual({});
  expect(fieldsOf(input)).toEqual(garment);
});

test.each([
  [' Wrap   top ', 'top', 'own:Wrap top'],
  ['KIMONO', 'top', 'own:Kimono'],
  ['t shirt', 'top', 't-shirt'],
  ['jeans', 'bottom', 'jeans'],
  ['  ', 'top', 'blouse'],
])('the typed kind "%s" is saved as %s, %s', (newKind, category, kind) => {
  const values = { ...form({ category: 'top', kind: 'blouse' }), newKind };
  expect(readValues(values, context).input).toMatchObject({ category, kind });
});

describe('the changes to a form', () => {
  test('are only what differs, and need no category', () => {
    expect(changesTo({ brand: 'Acme' }, { size: 'M' })).toEqual({
      changes: { size: 'M' },
      problems: {},
    });
  });

  test('hold a price with its currency, and no currency without a price', () => {
    expect(changesTo({}, { price: '5' }).changes).toEqual({ priceCents: 500, currency: 'USD' });
    expect(changesTo({ priceCents: 500 }, { currency: 'EUR' }).changes).toEqual({
      priceCents: 500,
      currency: 'EUR',
    });
    expect(changesTo({}, { currency: 'EUR' }).changes).toEqual({});
  });

  test('hold a kind with its category', () => {
    expect(changesTo({ category: 'bag' }, { newKind: 'Basket' }).changes).toEqual({
      category: 'bag',
      kind: 'own:Basket',
    });
  });

  test('name what cannot be read', () => {
    const typed = { price: 'lots', earlierWears: '1.5', newKind: 'x'.repeat(25) };
    const { problems } = changesTo({ category: 'bag' }, typed);
    expect(Object.keys(problems).sort()).toEqual(['earlierWears', 'kind', 'priceCents']);
  });
});

describe('guesses', () => {
  const offered: FieldGuesses = {
    category: { choices: ['bottom'], sure: true },
    kind: { choices: ['jeans'], sure: true },
    color: { choices: ['blue'], sure: true },
    pattern: { choices: ['plain'], sure: true },
  };
  const shownIn = (own: FormValues) => Object.keys(withGuesses(own, offered).guesses);

  test('fill the gaps', () => {
    expect(withGuesses(form({ color: 'red' }), offered).values).toMatchObject({
      category: 'bottom',
      kind: 'jeans',
      color: 'red',
      pattern: 'plain',
    });
  });

  test('stay out of what was cleared or typed, and of another category', () => {
    expect(shownIn({ ...form(), cleared: ['color', 'pattern'] })).toEqual(['category', 'kind']);
    expect(shownIn({ ...form(), newKind: 'Culottes' })).not.toContain('kind');
    expect(shownIn(form({ category: 'top' }))).toEqual(['color', 'pattern']);
  });
});
