import fc from 'fast-check';

import { addMonths, monthOf, weekdayOf } from '@/domain/day';
import { CATEGORIES } from '@/domain/item/choices';
import { mainPieces } from '@/domain/outfit/collage';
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

test('a small collage shows every category that it has room for', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...CATEGORIES)), (categories) => {
      const items = categories.map((category, index) => anItem({ id: String(index), category }));
      const shown = mainPieces(items, 6);
      expect(shown).toHaveLength(Math.min(6, items.length));
      expect(new Set(shown.map(({ category }) => category)).size).toBe(
        Math.min(6, new Set(categories).size),
      );
    }),
  );
});
