import fc from 'fast-check';

import { addMonths, monthOf, weekdayOf } from '@/domain/day';
import { CATEGORIES } from '@/domain/item/choices';
import { layOutCollage } from '@/domain/outfit/collage';
import { daysOfMonth, weeksOf } from '@/domain/outfit/monthGrid';

import { anItem } from '../../scripts/harness/items';

test('week start: each day of a month appears once, under its weekday', () => {
  fc.assert(
    fc.property(fc.nat(1200), fc.nat(6), (offset, firstWeekday) => {
      const month = addMonths('1990-01', offset);
      const weeks = weeksOf(month, firstWeekday);
      const days = weeks.flat().filter((day) => day !== null);
      expect(new Set(days).size).toBe(Number(daysOfMonth(month).last.slice(8)));
      for (const day of days) {
        expect(monthOf(day)).toBe(month);
        expect((firstWeekday + weeks.flat().indexOf(day)) % 7).toBe(weekdayOf(day));
      }
    }),
  );
});

test('a collage keeps its pieces in frame, and shows every category that it has room for', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...CATEGORIES)), (categories) => {
      const items = categories.map((category, index) => anItem({ id: String(index), category }));
      const pieces = layOutCollage(items);
      expect(pieces).toHaveLength(Math.min(6, items.length));
      expect(new Set(pieces.map(({ item }) => item.category)).size).toBe(
        Math.min(6, new Set(categories).size),
      );
      for (const [left, top, width, height] of pieces.map(({ frame }) => frame)) {
        expect(Math.max(left + width, top + height)).toBeLessThanOrEqual(100);
      }
    }),
  );
});

test('a top lies above its bottom, whichever was picked first', () => {
  const [first, second] = layOutCollage([
    anItem({ id: 'jeans', category: 'bottom' }),
    anItem({ id: 'shirt' }),
  ]);
  expect([first?.item.id, second?.item.id]).toEqual(['shirt', 'jeans']);
  expect(first?.frame[1]).toBeLessThan(second?.frame[1] ?? NaN);
});
