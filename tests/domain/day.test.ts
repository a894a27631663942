import fc from 'fast-check';

import { addDays, addMonths, dayAt, daysBetween, isDay, startOfDay, weekdayOf } from '@/domain/day';
import { newSince, unwornState } from '@/domain/item/item';

import { anItem } from '../../scripts/harness/items';

test('evening: 20:25 in New York is still that day', () => {
  expect(dayAt(Date.parse('2026-06-16T00:25:00Z'), 'America/New_York')).toBe('2026-06-15');
});

test('calendar arithmetic crosses leap days and years', () => {
  expect(addDays('2024-02-28', 2)).toBe('2024-03-01');
  expect(daysBetween('2025-12-31', '2026-01-30')).toBe(30);
  expect(addMonths('2026-01', -1)).toBe('2025-12');
  expect([weekdayOf('2026-06-14'), weekdayOf('1969-12-27')]).toEqual([0, 6]);
  expect(['2024-02-29', '2025-02-29', '2025-2-1', '0001-01-01'].map(isDay)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('a day starts at its first instant in every time zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(zones, fc.nat(3650), (zone, offset) => {
      const day = addDays('2020-01-01', offset);
      const start = startOfDay(day, zone);
      expect([dayAt(start - 1, zone), dayAt(start, zone)]).toEqual([addDays(day, -1), day]);
    }),
  );
});

test('an unworn item is new for 14 calendar days, then never worn', () => {
  const since = newSince({ day: '2026-06-15', timeZone: 'America/New_York' });
  const state = (created: string, fields = {}) =>
    unwornState(anItem({ createdAt: Date.parse(created), ...fields }), since);
  expect(state('2026-06-01T00:00:00-04:00')).toBe('new');
  expect(state('2026-05-31T23:59:59-04:00')).toBe('never-worn');
  expect(state('2020-01-01', { earlierWears: 1 })).toBeNull();
  expect(state('2020-01-01', { status: 'archived' })).toBeNull();
});
