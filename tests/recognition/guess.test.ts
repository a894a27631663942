import fc from 'fast-check';

import type { Category } from '@/domain/item/choices';
import type { Analysis } from '@/domain/recognition/analysis';
import { closest, lookSimilarity } from '@/domain/recognition/descriptor';
import { guess } from '@/domain/recognition/guess';

import { aDescriptor } from '../support/fakeNetwork';

const analysis = (fields: Partial<Analysis>): Analysis => ({
  categories: { top: 0.95, dress: 0.03, outerwear: 0.019, bottom: 0.001 },
  colors: { blue: 0.8, black: 0.15, gray: 0.05 },
  descriptor: aDescriptor(1),
  ...fields,
});
const filed = (category: Category, family: number, count: number) =>
  Array.from({ length: count }, (_, index) => ({
    category,
    descriptor: aDescriptor(family, 0.5 + index / 100),
  }));

test('gives the best guess and two runners-up', () => {
  expect(guess(analysis({}), [])).toEqual({
    category: { choices: ['top', 'dress', 'outerwear'], sure: true },
    color: { choices: ['blue', 'black', 'gray'], sure: true },
  });
});

test('a close call is unsure', () => {
  const { category, color } = guess(
    analysis({
      categories: { top: 0.45, dress: 0.55 },
      colors: { gray: 0.4, white: 0.35, beige: 0.25 },
    }),
    [],
  );
  expect([category.choices[0], category.sure, color.sure]).toEqual(['dress', false, false]);
});

test('after a few bags are filed, a thing like them is suggested as a bag', () => {
  const photo = analysis({ categories: { top: 0.5, shoes: 0.4, accessory: 0.1 } });
  expect(guess(photo, []).category.choices).not.toContain('bag');
  expect(guess(photo, [...filed('bag', 1, 3), ...filed('top', 2, 30)]).category.choices[0]).toBe(
    'bag',
  );
});

test('filed items that are nothing like the photo change nothing', () => {
  expect(guess(analysis({}), filed('bottom', 2, 40))).toEqual(guess(analysis({}), []));
});

test('the closest items are those that a full sort gives', () => {
  const variations = fc.array(fc.integer({ min: 0, max: 30 }), { maxLength: 20 });
  fc.assert(
    fc.property(variations, (steps) => {
      const wanted = aDescriptor(1);
      const items = steps.map((step, id) => ({ id, descriptor: aDescriptor(1, step / 10) }));
      const score = (item: (typeof items)[number]) => lookSimilarity(wanted, item.descriptor);
      const sorted = [...items].sort((a, b) => score(b) - score(a)).slice(0, 5);
      expect(closest(wanted, items, 5).map(({ id }) => id)).toEqual(sorted.map(({ id }) => id));
    }),
    { numRuns: 30 },
  );
});
