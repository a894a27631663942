import { countByCategory } from '@/domain/capsule/balance';
import { measureCoverage } from '@/domain/capsule/coverage';
import { hasEnoughHistory, proposeCapsule, reachableSize } from '@/domain/capsule/propose';
import {
  gatherMaterial,
  usableTagIds,
  YEAR_PARTS,
  type CapsuleMaterial,
} from '@/domain/capsule/scope';
import { AVAILABILITIES, type Category } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';

import { anItem } from '../../scripts/harness/items';
import { outfit, wardrobeOf, wornEvery } from './wardrobes';

const ALL = { tagId: null, months: null };
const some = (category: Category, count: number, fields: Partial<Item> = {}) =>
  Array.from({ length: count }, (_, n) => anItem({ id: `${category}${n}`, category, ...fields }));
const propose = (material: CapsuleMaterial, size: number) =>
  proposeCapsule(material, { size, pinnedIds: [], droppedIds: [] }).itemIds;
const categoriesOf = (material: CapsuleMaterial, ids: string[]) =>
  countByCategory(material.pool.filter((item) => ids.includes(item.id)));

test('it prefers pieces that are worn together to pieces that are worn often', () => {
  const { catalog, outfits } = wardrobeOf(
    [...some('top', 13), ...some('bottom', 2)],
    some('top', 12).map(({ id }, n) => outfit(`2026-01-${10 + n}`, id, 'bottom0')),
    wornEvery(1, '2026-02-01', '2026-02-05', 'top12', 'bottom1'),
  );
  const material = gatherMaterial(catalog, outfits, ALL);
  expect(propose(material, 2).sort()).toEqual(['bottom1', 'top12']);
  expect(measureCoverage(material, propose(material, 2)).days).toBe(5);
});

test('no category takes more than half, and one worn regularly is never left out', () => {
  const { catalog, outfits } = wardrobeOf(
    [...some('dress', 10), ...some('top', 4), ...some('bottom', 4)],
    some('dress', 10).flatMap(({ id }, n) =>
      wornEvery(1, `${2010 + n}-01-01`, `${2010 + n}-01-02`, id),
    ),
    [0, 1, 2, 3].map((n) => outfit(`2026-02-0${n + 1}`, `top${n}`, `bottom${n}`)),
  );
  const material = gatherMaterial(catalog, outfits, ALL);
  expect(categoriesOf(material, propose(material, 6))).toMatchObject({ dress: 3 });
  expect(categoriesOf(material, propose(material, 4))).toMatchObject({ top: 1, bottom: 1 });
});

test('a part of the year counts only its own days, across New Year too', () => {
  const { catalog, outfits } = wardrobeOf(
    some('top', 2),
    wornEvery(7, '2025-12-01', '2026-02-28', 'top0'),
    wornEvery(1, '2026-03-01', '2026-06-01', 'top1'),
  );
  const material = gatherMaterial(catalog, outfits, { ...ALL, months: YEAR_PARTS[0] });
  expect(material.days).toHaveLength(13);
  expect(propose(material, 1)).toEqual(['top0']);
});

test('a tag limits the pieces, and a day with an archived piece counts with the rest', () => {
  const { catalog, outfits } = wardrobeOf(
    [
      anItem({ id: 'shirt', tagIds: ['work'] }),
      anItem({ id: 'tee' }),
      anItem({ id: 'gone', tagIds: ['work'], status: 'archived' }),
    ],
    [outfit('2026-01-01', 'shirt', 'tee'), outfit('2026-01-02', 'tee')],
    [outfit('2026-01-03', 'shirt', 'gone')],
  );
  expect(gatherMaterial(catalog, outfits, { ...ALL, tagId: 'work' })).toEqual({
    pool: [catalog[0]],
    days: [['shirt'], ['shirt']],
    daysWithArchived: 1,
  });
});

test('with little history it falls back on favorites and a classic mix', () => {
  const { catalog, outfits } = wardrobeOf(
    [
      ...some('top', 20),
      anItem({ id: 'loved', favorite: true }),
      ...some('bottom', 9),
      ...some('shoes', 9),
    ],
    wornEvery(1, '2026-01-01', '2026-01-03', 'top19'),
  );
  const material = gatherMaterial(catalog, outfits, ALL);
  expect(hasEnoughHistory(material)).toBe(false);
  expect(propose(material, 1)).toEqual(['loved']);
  expect(categoriesOf(material, propose(material, 10))).toMatchObject({
    top: 5,
    bottom: 3,
    shoes: 2,
  });
});

test('a wardrobe smaller than the size is proposed whole', () => {
  expect(propose(gatherMaterial(some('top', 3), [], ALL), 24)).toHaveLength(3);
  expect(propose(gatherMaterial([], [], ALL), 24)).toEqual([]);
});

test('a pin outlasts a tag that it lacks, and a size that is too small for the pins', () => {
  const catalog = [...some('top', 6), ...some('bottom', 3, { tagIds: ['work'] })];
  const pinnedIds = ['top0', 'top1', 'top2', 'top3', 'top4'];
  const material = gatherMaterial(catalog, [], { ...ALL, tagId: 'work', pinnedIds });
  for (const [size, reached] of [
    [4, 5],
    [6, 6],
    [24, 7],
  ] as const) {
    const wishes = { size, pinnedIds, droppedIds: ['bottom0', 'top5'] };
    const { itemIds } = proposeCapsule(material, wishes);
    expect(itemIds).toEqual(expect.arrayContaining(pinnedIds));
    expect([itemIds.length, reachableSize(material, wishes)]).toEqual([reached, reached]);
  }
});

test('what is on a pile or archived is not proposed, and its tags are not offered', () => {
  const catalog = [
    ...AVAILABILITIES.map((id) => anItem({ id, availability: id, tagIds: [id] })),
    anItem({ id: 'gone', status: 'archived', tagIds: ['gone'] }),
  ];
  const staying = new Set(['at-hand', 'wash', 'lent', 'repair', 'stored']);
  expect(new Set(propose(gatherMaterial(catalog, [], ALL), 24))).toEqual(staying);
  expect(usableTagIds(catalog)).toEqual(staying);
});
