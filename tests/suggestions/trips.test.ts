import fc from 'fast-check';

import { isAtHand } from '@/domain/item/availability';
import { itemsWithIds } from '@/domain/item/lookup';
import { outfitCount } from '@/domain/outfit/outfit';
import { WEATHERS } from '@/domain/suggestions/climate';
import { OCCASIONS } from '@/domain/suggestions/occasions';
import { proposeTrip } from '@/domain/trip/propose';
import { swapsFor } from '@/domain/trip/swaps';
import { outfitsThatHold, piecesOf, slotsOf, type Trip } from '@/domain/trip/trip';

import { absurdities, dressedWorld, garments, isOneOf } from './closets';
import { habitsOf, worn } from './dressFor';

const AFRESH = { kept: {}, listedIds: [], round: 0 };
const WEEKEND: Trip = { startsOn: '2026-06-20', days: 2, weather: 'hot', occasions: [] };
const habits = habitsOf(
  garments(
    't-shirt polo tank-top shirt sweater jeans pants dress-pants gown sneakers flats heels boots swimwear',
  ),
  [
    ...[3, 5, 8].map((daysAgo) => worn(daysAgo, ['t-shirt', 'jeans', 'sneakers'])),
    worn(4, ['polo', 'pants', 'flats']),
  ],
);
const packed = (trip: Partial<Trip>, listedIds: string[] = []) =>
  piecesOf(proposeTrip(habits, { ...WEEKEND, ...trip }, { ...AFRESH, listedIds })).sort();

test('every day of any trip gets a whole outfit that suits it, from what is at hand', () => {
  const anyTrip = fc.record({
    startsOn: fc.constant(null),
    days: fc.integer({ min: 1, max: 60 }),
    weather: fc.constantFrom(...WEATHERS),
    occasions: fc.subarray([...OCCASIONS]),
  });
  fc.assert(
    fc.property(dressedWorld, anyTrip, ({ habits, log }, trip) => {
      const outfits = proposeTrip(habits, trip, AFRESH);
      for (const { key, dayNumber, occasion } of slotsOf(trip)) {
        const items = itemsWithIds(habits.itemsById, outfits[key]!);
        expect(items.every(isAtHand)).toBe(true);
        if (occasion !== 'swim') expect(absurdities(items, trip.weather, log)).toEqual([]);
        if (occasion !== 'formal') expect(items.some((item) => isOneOf('gown', item))).toBe(false);
        if (dayNumber !== null) expect(outfitCount(items)).toBeGreaterThan(0);
      }
      expect(piecesOf(outfits).length).toBeLessThan(30);
    }),
    { numRuns: 80 },
  );
});

test('a weekend takes two tops that are worn, one bottom and one pair of shoes', () => {
  expect(packed({})).toEqual(['jeans', 'polo', 'sneakers', 't-shirt']);
});

test('occasions and the user’s own picks bring what habit would not', () => {
  expect(packed({ occasions: ['formal', 'swim'] })).toEqual(
    expect.arrayContaining(['gown', 'heels', 'swimwear']),
  );
  expect(packed({ days: 1, occasions: ['work'] })).toEqual(['dress-pants', 'heels', 'shirt']);
  expect(packed({ days: 1 }, ['tank-top'])).toContain('tank-top');
});

test('an evening gets the good shirt, even if work has it too', () => {
  const trip: Trip = { ...WEEKEND, days: 1, occasions: ['work', 'evening'] };
  expect(proposeTrip(habits, trip, AFRESH).evening).toContain('shirt');
});

test('a longer trip keeps the outfits it had, and other weather does not', () => {
  const details = {
    trip: WEEKEND,
    outfits: { 1: ['tank-top', 'pants'] },
    proposedIds: [],
    lines: [],
  };
  const longer = { ...WEEKEND, days: 3 };
  const outfits = proposeTrip(habits, longer, {
    ...AFRESH,
    kept: outfitsThatHold(details, longer),
  });
  expect(outfits[1]).toEqual(['tank-top', 'pants']);
  expect([...outfits[2]!, ...outfits[3]!]).toEqual(expect.arrayContaining(['t-shirt', 'polo']));
  expect(outfitsThatHold(details, { ...WEEKEND, weather: 'cold' })).toEqual({});
});

test('a swap offers the whole category, with what suits the day first', () => {
  const sneakers = habits.itemsById.get('sneakers')!;
  const offer = swapsFor(habits, sneakers, ['t-shirt', 'jeans', 'sneakers'], { weather: 'hot' });
  expect(offer.map(({ id }) => id)).toEqual(['flats', 'heels', 'boots']);
});
