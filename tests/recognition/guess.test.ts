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

test.each<[Analysis['kinds'], string[], boolean]>([
  [{ jeans: 0.9, pants: 0.06, skirt: 0.04 }, ['jeans', 'pants', 'skirt'], true],
  [{ jeans: 0.55, leggings: 0.3, pants: 0.1, skirt: 0.05 }, ['pants', 'jeans', 'leggings'], true],
  [{ shorts: 0.5, skirt: 0.4, pants: 0.1 }, ['shorts', 'skirt', 'pants'], false],
])('a kind is only as fine as it is sure: %j', (kinds, choices, sure) => {
  expect(guess(analysis({ categories: { bottom: 1 }, kinds }), []).kind).toEqual({ choices, sure });
});

test('kinds are of the guessed category, and only clothes have a pattern', () => {
  const kinds = { handbag: 0.6, hat: 0.3, backpack: 0.1 };
  const patterns = { striped: 1 };
  const bag = guess(analysis({ categories: { bag: 0.7, accessory: 0.3 }, kinds, patterns }), []);
  expect(bag.kind?.choices).toEqual(['handbag', 'backpack', 'clutch']);
  expect(bag).not.toHaveProperty('pattern');
  expect(guess(analysis({ patterns }), []).pattern?.choices[0]).toBe('striped');
});

test('nothing is sure in a photo that probably shows no garment, whatever is filed', () => {
  const photo = analysis({
    categories: { top: 0.4 },
    kinds: { polo: 0.4 },
    patterns: { plain: 1 },
  });
  const fields = Object.values(guess(photo, filed('top', 1, 20))) as { sure: boolean }[];
  expect(fields.map((field) => field.sure)).toEqual([false, false, false, false]);
});

test('things like the photo that were filed as bags tip a close call', () => {
  const photo = analysis({ categories: { accessory: 0.7, bag: 0.3 } });
  expect(guess(photo, []).category.choices[0]).toBe('accessory');
  const wardrobe = [...filed('bag', 1, 3), ...filed('accessory', 2, 30)];
  expect(guess(photo, wardrobe).category.choices[0]).toBe('bag');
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
