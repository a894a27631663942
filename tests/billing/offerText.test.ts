import type { Offer } from '@/data/ports/entitlementService';
import { offerNote } from '@/features/paywall/offerText';

const offer = (planId: Offer['planId'], amount: number | null): Offer => ({
  planId,
  amount,
  price: '',
  trialDays: 0,
});

test.each([
  [29.99, 1.99, 'Save 71%'],
  [26.01, 1, 'Save 49%'],
  [52, 1, null],
  [60, 1, null],
  [null, 1, null],
  [30, null, null],
])('a year at %p beside a week at %p never overstates its saving', (year, week, note) => {
  const yearly = offer('yearly', year);
  expect(offerNote(yearly, [yearly, offer('weekly', week)])).toBe(note);
});
