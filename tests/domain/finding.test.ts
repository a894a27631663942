import { createFormat } from '@/domain/format';
import {
  ARCHIVED,
  FAVORITES,
  filterItems,
  filterOptions,
  type Filter,
} from '@/domain/item/filters';
import type { Item } from '@/domain/item/item';
import { sortItems, type Sort } from '@/domain/item/sort';
import { itemName } from '@/text/itemName';
import { searchItems } from '@/text/search';

import { anItem } from '../../scripts/harness/items';

const names = (items: Item[]) => items.map((item) => item.name);

describe('search', () => {
  const tags = [{ id: 'summer', name: 'Été', itemCount: 1 }];
  const items = [
    anItem({ name: 'Écharpe', category: 'accessory', tagIds: ['summer'] }),
    anItem({ name: 'Blue shirt', size: 'XL' }),
    anItem({ name: '100% wool', color: 'blue' }),
    anItem({ name: '501', brand: 'Levi’s', category: 'bottom' }),
    anItem({ name: 'Größe Søren' }),
    anItem({ name: 'Flared sweatshirt' }),
    anItem({ name: 'T-shirt (red)' }),
    anItem({ name: '白いシャツ' }),
  ];
  test.each([
    ['echarpe', ['Écharpe']],
    ['E\u0301CHARPE', ['Écharpe']],
    ['shirt blue', ['Blue shirt']],
    ['red', ['T-shirt (red)']],
    ['shirt', ['Blue shirt', 'T-shirt (red)', 'Flared sweatshirt']],
    ['t-shirt', ['T-shirt (red)']],
    ['fla sw', ['Flared sweatshirt']],
    ['シャツ', ['白いシャツ']],
    ['levis', ['501']],
    ['%', ['100% wool']],
    ['_', []],
    ['.*', []],
    ["levi's", ['501']],
    ['ete accessory', ['Écharpe']],
    ['blue', ['Blue shirt', '100% wool']],
    ['xl', ['Blue shirt']],
    ['grosse soren', ['Größe Søren']],
    ['  ', names(items)],
  ])('"%s" finds %j', (query, found) => {
    expect(names(searchItems(items, tags, query))).toEqual(found);
  });
});

describe('filters', () => {
  const items = [
    anItem({ name: 'a', color: 'blue', brand: 'ZARA', favorite: true, tagIds: ['work'] }),
    anItem({ name: 'b', color: 'red', brand: 'Zara', category: 'dress', size: 'M' }),
    anItem({ name: 'c', color: 'green', brand: 'Peak', size: 'm' }),
    anItem({ name: 'd', color: 'blue', status: 'archived' }),
  ];
  const blue: Filter = { by: 'color', value: 'blue' };
  const red: Filter = { by: 'color', value: 'red' };
  test.each<[Filter[], string]>([
    [[], 'abc'],
    [[blue, red], 'ab'],
    [[blue, red, { by: 'category', value: 'dress' }], 'b'],
    [[{ by: 'brand', value: 'Zara' }], 'ab'],
    [[{ by: 'size', value: 'M' }], 'bc'],
    [[{ by: 'tag', value: 'work' }], 'a'],
    [[FAVORITES], 'a'],
    [[ARCHIVED, blue], 'd'],
  ])('%j shows %s', (filters, shown) => {
    expect(names(filterItems(items, filters)).join('')).toBe(shown);
  });

  test('a brand is offered once, however it was capitalized', () => {
    expect(filterOptions('brand', items, []).map(({ value }) => value)).toEqual(['Zara', 'Peak']);
  });
});

describe('sorting', () => {
  const items = [
    anItem({
      name: 'a',
      loggedWears: 1,
      lastWorn: '2026-01-01',
      priceCents: 600_000,
      currency: 'JPY',
    }),
    anItem({ name: 'b' }),
    anItem({ name: 'c', loggedWears: 9, lastWorn: '2026-03-01', priceCents: 4500 }),
    anItem({ name: 'd', earlierWears: 1, priceCents: 1000 }),
  ];
  test.each<[Sort, string]>([
    ['newest', 'abcd'],
    ['most-worn', 'cadb'],
    ['least-worn', 'badc'],
    ['last-worn', 'cabd'],
    ['price', 'cdab'],
    ['cost-per-wear', 'dcab'],
  ])('by %s gives %s, and never compares currencies', (sort, order) => {
    expect(
      names(
        sortItems(items, sort, {
          currency: 'USD',
          nameOf: itemName,
          compare: createFormat('en-US').compare,
        }),
      ).join(''),
    ).toBe(order);
  });
});

test('an item with no name is called by its color and category', () => {
  expect(itemName(anItem({ color: 'blue' }))).toBe('Blue top');
  expect(itemName(anItem({ category: 'shoes' }))).toBe('Shoes');
});
