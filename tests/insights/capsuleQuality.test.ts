import fc from 'fast-check';

import { countByCategory, type Balance } from '@/domain/capsule/balance';
import { measureCoverage, rankAdditions } from '@/domain/capsule/coverage';
import { MIN_CAPSULE_DAYS, proposeCapsule } from '@/domain/capsule/propose';
import { CATEGORIES } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';

import { anItem } from '../../scripts/harness/items';

const smallWardrobe = fc.integer({ min: 8, max: 15 }).chain((count) => {
  const index = fc.noBias(fc.nat(count - 1));
  // The lower of two draws makes some pieces favorites, as in a real log.
  const piece = fc.oneof(
    index,
    fc.tuple(index, index).map((pair) => Math.min(...pair)),
  );
  return fc.record({
    pool: fc
      .array(fc.noBias(fc.constantFrom('top', 'top', 'bottom', 'shoes', 'dress', 'outerwear')), {
        minLength: count,
        maxLength: count,
      })
      .map((categories) => categories.map((category, id) => anItem({ id: String(id), category }))),
    days: fc.array(fc.uniqueArray(piece.map(String), { minLength: 2, maxLength: 4 }), {
      minLength: MIN_CAPSULE_DAYS,
      maxLength: 50,
      size: 'max',
    }),
    daysWithArchived: fc.constant(0),
    size: fc.integer({ min: 3, max: 8 }),
  });
});

const NO_WISHES = { pinnedIds: [], droppedIds: [] };
const covered = (days: string[][], ids: string[]) =>
  days.filter((day) => day.every((id) => ids.includes(id))).length;

function isBalanced(items: Item[], { least, most }: Balance): boolean {
  const counts = countByCategory(items);
  return CATEGORIES.every((key) => counts[key] >= least[key] && counts[key] <= most[key]);
}

function subsets<T>(values: T[], size: number): T[][] {
  if (size === 0) return [[]];
  return values.flatMap((value, at) =>
    subsets(values.slice(at + 1), size - 1).map((rest) => [value, ...rest]),
  );
}

test('a capsule averages 97% of the exhaustive best, and never trails the most-worn pieces', () => {
  const ratios = fc.sample(fc.noBias(smallWardrobe), 200).map(({ size, ...material }) => {
    const { pool, days } = material;
    const { itemIds, balance } = proposeCapsule(material, { ...NO_WISHES, size });
    const allowed = subsets(pool, size)
      .filter((items) => isBalanced(items, balance))
      .map(idsOf);
    const wears = pool.map(({ id }) => days.filter((day) => day.includes(id)).length);
    const totalWears = (ids: string[]) => ids.reduce((total, id) => total + wears[+id]!, 0);
    const mostWorn = allowed.reduce((a, b) => (totalWears(b) > totalWears(a) ? b : a));
    const best = Math.max(...allowed.map((ids) => covered(days, ids)));

    expect(allowed).toContainEqual([...itemIds].sort((a, b) => +a - +b));
    expect(covered(days, itemIds)).toBeGreaterThanOrEqual(covered(days, mostWorn));
    return best === 0 ? 1 : covered(days, itemIds) / best;
  });
  const mean = ratios.reduce((a, b) => a + b) / ratios.length;
  expect(mean).toBeGreaterThanOrEqual(0.97);
});

test('pins stay in, dropped pieces stay out, and the size and balance hold', () => {
  const someIds = fc.uniqueArray(fc.nat(7).map(String), { maxLength: 6 });
  fc.assert(
    fc.property(smallWardrobe, someIds, someIds, fc.boolean(), (wardrobe, pins, dropped, isNew) => {
      const { size, pool } = wardrobe;
      const material = { ...wardrobe, days: wardrobe.days.slice(0, isNew ? 2 : undefined) };
      const pinnedIds = pins.filter((id) => !dropped.includes(id));
      const { itemIds, balance } = proposeCapsule(material, {
        size,
        pinnedIds,
        droppedIds: dropped,
      });

      expect(itemIds).toEqual(expect.arrayContaining(pinnedIds));
      expect(itemIds.filter((id) => dropped.includes(id))).toEqual([]);
      expect(new Set(itemIds).size).toBe(
        Math.min(pool.length - dropped.length, Math.max(size, pinnedIds.length)),
      );
      const chosen = pool.filter((item) => itemIds.includes(item.id));
      expect(isBalanced(chosen, balance)).toBe(true);
    }),
  );
});

test('the figures for a capsule, its pieces and each addition agree with a plain count', () => {
  fc.assert(
    fc.property(smallWardrobe, ({ size, ...material }) => {
      const ids = idsOf(material.pool.slice(0, size));
      const coverage = measureCoverage(material, ids);
      expect(coverage.days).toBe(covered(material.days, ids));
      for (const id of ids) {
        const without = ids.filter((other) => other !== id);
        expect(coverage.daysByItem.get(id) ?? 0).toBe(
          coverage.days - covered(material.days, without),
        );
      }
      const additions = rankAdditions(material, ids);
      expect(additions).toHaveLength(material.pool.length - size);
      for (const { item, count } of additions) {
        expect(count).toBe(covered(material.days, [...ids, item.id]));
      }
    }),
  );
});
