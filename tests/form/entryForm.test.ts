import { blankArrival, runnersUp, standing, type WaitingItem } from '@/domain/waiting/entry';
import { fieldChanges, sharedValues } from '@/features/add-many/entryForm';
import { entryLooks } from '@/features/add-many/entryText';
import type { FormContext, FormValues } from '@/parts/fields/formValues';

const context: FormContext = {
  decimalSeparator: '.',
  ownCurrency: 'USD',
  latestDay: '2026-06-15',
  ownKinds: {},
};

const entry = (fields: Partial<WaitingItem> = {}): WaitingItem => ({
  ...blankArrival('USD'),
  id: 'entry',
  cutOutId: null,
  kindChosen: false,
  patternChosen: false,
  photoId: 'photo',
  isRepeat: false,
  guess: {
    category: { choices: ['dress', 'top'], sure: false },
    color: { choices: ['blue', 'black'], sure: false },
  },
  ...fields,
});

function changesTo(entries: WaitingItem[], typed: Partial<FormValues>) {
  const before = sharedValues(entries, [], context);
  return fieldChanges(entries, before, { ...before, ...typed }, context);
}

test('the editor confirms the guesses of one garment, and not those of several', () => {
  expect(changesTo([entry()], {})).toEqual({ category: 'dress', color: 'blue' });
  expect(changesTo([entry(), entry()], { brand: 'Acme' })).toEqual({ brand: 'Acme' });
  expect(changesTo([entry(), entry()], { category: 'dress' })).toEqual({ category: 'dress' });
});

test('a guessed color that is cleared is stored as no color', () => {
  expect(changesTo([entry()], { cleared: ['color'] })).toEqual({ category: 'dress', color: null });
  expect(changesTo([entry(), entry()], { cleared: ['color'] })).toEqual({ color: null });
});

test('an own kind does not follow its garment to another category', () => {
  const kimono = entry({ category: 'top', kind: 'own:Kimono', colorChosen: true });
  expect(changesTo([kimono], { category: 'dress', kind: null })).toEqual({
    category: 'dress',
    kind: null,
  });
});

test('confirmed guesses offer no runners-up', () => {
  expect(runnersUp(entry())).toEqual({ category: 'top', color: 'black' });
  expect(runnersUp(entry({ ...standing(entry()), colorChosen: true }))).toEqual({});
});

test('a tile gives the category, kind and color as they stand', () => {
  expect(entryLooks(entry({ category: 'bottom', kind: 'skirt' }))).toEqual([
    'Bottom, Skirt',
    'Blue',
  ]);
});
