import fc from 'fast-check';

import { createFormat } from '@/domain/format';
import { groupItems } from '@/domain/item/groups';
import { orderNames } from '@/domain/item/nameOrder';
import { sortItems } from '@/domain/item/sort';
import { itemName } from '@/text/itemName';
import { rowsOf } from '@/ui/grid/rows';

import { anItem } from '../../scripts/harness/items';

const { compare } = createFormat('en-US');
const context = { currency: 'USD', nameOf: itemName, compare };

describe('names', () => {
  test('sort as the locale sorts them, with numbers by value and made-up names among them', () => {
    const typed = ['Zip top', 'Shirt 10', 'écharpe', 'Shirt 2', 'Anorak', 'Shirt 2'];
    const items = [...typed.map((name) => anItem({ name })), anItem({ name: '', color: 'blue' })];
    expect(sortItems(items, 'name', context)).toEqual([4, 6, 2, 3, 5, 1, 0].map((at) => items[at]));
  });

  test('come out whole and in order, whatever they are', () => {
    const name = fc.string({ unit: fc.constantFrom(...'aAäbZ019 -é'), maxLength: 5 });
    const swedish = createFormat('sv-SE').compare;
    fc.assert(
      fc.property(fc.array(name, { maxLength: 60, size: 'max' }), (names) => {
        const ordered = orderNames(names, swedish);
        expect([...ordered].sort()).toEqual([...new Set(names)].sort());
        expect([...ordered].sort(swedish)).toEqual(ordered);
      }),
    );
  });

  test('take a few comparisons each, which phones pay for one by one', () => {
    const nouns = ['Shirt', 'coat', 'Écharpe', 'Jeans', 'linen dress'];
    const names = Array.from({ length: 5000 }, (_, at) => `${nouns[at % 5]} ${(at * 7919) % 5003}`);
    const counted = jest.fn(compare);
    orderNames(names, counted);
    expect(counted.mock.calls.length / names.length).toBeLessThan(6);
  });
});

test('colors sort in the palette’s order, and no color comes last', () => {
  const items = (['pink', null, 'black', 'red', 'black'] as const).map((color) =>
    anItem({ color }),
  );
  expect(sortItems(items, 'color', context)).toEqual([2, 4, 3, 0, 1].map((at) => items[at]));
});

describe('groups', () => {
  const items = [
    anItem({ name: 'a', category: 'bottom', kind: null }),
    anItem({ name: 'b', category: 'bottom', kind: 'own:Kilt' }),
    anItem({ name: 'c', category: 'bottom', kind: 'skirt' }),
    anItem({ name: 'd', category: 'top', kind: null }),
    anItem({ name: 'e', category: 'bottom', kind: 'own:Culottes' }),
    anItem({ name: 'f', category: 'bottom', kind: 'jeans' }),
    anItem({ name: 'g', category: 'bottom', kind: 'skirt' }),
  ];
  test.each([
    ['category', ['d', 'abcefg']],
    ['kind', ['d', 'f', 'cg', 'e', 'b', 'a']],
  ] as const)('by %s are %j', (by, expected) => {
    const groups = groupItems(items, by, compare);
    expect(groups.map((group) => group.items.map(itemName).join(''))).toEqual(expected);
  });

  test('have their headings on rows of their own', () => {
    const { count, entriesAt } = rowsOf([...'AbcdeFgH'], 3, (entry) => entry < 'a');
    const rows = Array.from({ length: count }, (_, row) => entriesAt(row).join(''));
    expect(rows).toEqual(['A', 'bcd', 'e', 'F', 'g', 'H']);
  });
});
