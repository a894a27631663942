import { addDays, type Day } from '@/domain/day';
import type { Item } from '@/domain/item/item';
import { indexById } from '@/domain/item/lookup';
import type { Outfit } from '@/domain/outfit/outfit';
import { storagePlaces } from '@/domain/storage/places';
import { evidenceStart, mayBeDue, seasonSign, type Snoozes } from '@/domain/storage/season';

import { anItem } from '../../scripts/harness/items';
import { wardrobeOf, wornEvery } from '../insights/wardrobes';

const AT_HAND = [
  anItem({ id: 'tee', kind: 't-shirt' }),
  anItem({ id: 'sweater', kind: 'sweater' }),
];

/** The first day, in the year after an item was stored, on which it is called back. */
function firstCall(kind: Item['kind'], storedOn: Day, logs: Outfit[][], snoozes: Snoozes = []) {
  const stored = anItem({
    id: 'stored',
    kind,
    availability: 'stored',
    awaySince: storedOn,
    storedIn: 'Attic',
  });
  const { catalog, outfits } = wardrobeOf([stored, ...AT_HAND], ...logs);
  const place = storagePlaces(catalog)[0]!;
  for (let day = storedOn; day < addDays(storedOn, 365); day = addDays(day, 1)) {
    const start = evidenceStart(day);
    const known = outfits.filter(({ date }) => date >= start && date <= day);
    const sign = mayBeDue(place, snoozes, day) && seasonSign(place, indexById(catalog), known, day);
    if (sign) return [day, sign];
  }
  return null;
}

const lastWinter = wornEvery(2, '2025-11-01', '2026-03-20', 'stored');

test('it is called back shortly before the days on which it was worn a year ago', () => {
  expect(firstCall(null, '2026-04-01', [lastWinter])).toEqual(['2026-10-23', 'worn-a-year-ago']);
  const southern = wornEvery(2, '2025-05-01', '2025-09-20', 'stored');
  expect(firstCall(null, '2025-10-01', [southern])).toEqual(['2026-04-22', 'worn-a-year-ago']);
});

test('the end of the season in which it was stored does not call it back', () => {
  expect(
    firstCall('coat', '2026-04-01', [wornEvery(1, '2025-03-25', '2025-05-10', 'stored')]),
  ).toBeNull();
});

test('with no year of history, warm things are called back by a week in sweaters', () => {
  const logs = [
    wornEvery(1, '2026-04-01', '2026-12-31', 'tee'),
    wornEvery(1, '2026-07-10', '2026-07-12', 'sweater'),
    wornEvery(1, '2026-10-10', '2026-12-31', 'sweater'),
  ];
  expect(firstCall('parka', '2026-04-01', logs)).toEqual(['2026-10-16', 'warm']);
  expect(firstCall('gown', '2026-04-01', logs)).toBeNull();
});

test('light things wait for as long as the tee is under a sweater', () => {
  const logs = [
    wornEvery(1, '2025-10-01', '2026-08-01', 'tee'),
    wornEvery(1, '2025-10-01', '2026-04-30', 'sweater'),
  ];
  expect(firstCall('shorts', '2025-10-01', logs)).toEqual(['2026-05-07', 'light']);
});

test('where it is always hot, or nothing is logged, no season comes', () => {
  expect(
    firstCall('shorts', '2026-01-01', [wornEvery(1, '2026-01-01', '2026-12-31', 'tee')]),
  ).toBeNull();
  expect(firstCall('parka', '2026-01-01', [])).toBeNull();
});

test('"Not yet" holds for 30 days, for that place only', () => {
  const after = (key: string) =>
    firstCall(null, '2026-04-01', [lastWinter], [[key, '2026-10-23']])?.[0];
  expect([after('attic'), after('cellar')]).toEqual(['2026-11-22', '2026-10-23']);
});
