import { SUBSCRIPTIONS } from '@/domain/billing/entitlement';
import { createFormat } from '@/domain/format';
import { categoryShares } from '@/domain/insights/shares';
import { coverageText, shortHistoryText } from '@/features/capsule/figureText';
import { unwornReason } from '@/features/declutter/unwornReason';
import { categoryCountFinding, monthsFinding } from '@/features/insights/findingText';
import { unwornNote } from '@/features/insights/notes';
import { reasonText } from '@/features/log/reasonText';
import { billingSummary } from '@/features/paywall/offerText';
import { reasonFor } from '@/features/paywall/reasons';
import { label } from '@/text/label';

import { anItem } from '../../scripts/harness/items';

const format = createFormat('en-US');
const today = { day: '2026-07-01', timeZone: 'UTC' };

test.each([
  [[0, 0], 'Not worn in these twelve months.'],
  [[1, 0], 'Worn once in January.'],
  [[1, 1], 'Worn twice in twelve months.'],
  [[1, 2], 'Worn 3 times in twelve months, most in February.'],
])('wears by month of %j', (counts, text) => {
  const months = counts.map((wears, index) => ({ month: `2026-0${index + 1}`, wears }));
  expect(monthsFinding(months, format)).toBe(text);
});

test.each([
  ['top', 'Tops are 2 of your 3 items.'],
  ['outerwear', 'Outerwear is 2 of your 3 items.'],
  ['other', 'Other items are 2 of your 3 items.'],
] as const)('the verb agrees with the category %s', (category, text) => {
  const items = [anItem({ category }), anItem({ category }), anItem({ category: 'bag' })];
  expect(categoryCountFinding(categoryShares(items), format)).toBe(text);
});

test.each([
  ['2026-06-30', '1 day'],
  ['2026-04-03', '89 days'],
  ['2026-04-02', '3 months'],
  ['2023-06-01', '3 years'],
])('an item last worn on %s has lain for %s', (lastWorn, span) => {
  expect(unwornNote(anItem({ lastWorn }), today)).toBe(`For ${span}`);
  expect(unwornReason(anItem({ lastWorn }), today)).toBe(`Not worn for ${span}.`);
});

test('a suggestion names its colors', () => {
  expect(reasonText({ code: 'colors', first: 'blue', second: 'gray' }, format)).toBe(
    'Blue goes with gray',
  );
  expect(reasonText({ code: 'colors', first: 'red', second: 'red' }, format)).toBe('All in red');
});

test('a capsule says which days it counts, and only the limits that apply', () => {
  const range = { from: 'Mar', to: 'May' };
  expect(shortHistoryText({ days: 1, range: null, tag: undefined, hasArchived: false })).toMatch(
    /\. There is 1 logged day; from \d+ on,/,
  );
  expect(shortHistoryText({ days: 2, range, tag: '#work', hasArchived: true })).toMatch(
    /There are 2 logged days from Mar to May with “#work” in clothes you are keeping; from/,
  );
  expect(coverageText(1, '5%', null)).toBe('This piece covers 5% of your logged days.');
  expect(coverageText(12, '80%', range)).toBe(
    'These 12 pieces cover 80% of your logged days from Mar to May.',
  );
});

test('the paywall states the limit, the trial and the price', () => {
  const offer = { planId: 'weekly', price: '$2.99', amount: 2.99, trialDays: 3 } as const;
  expect(label(reasonFor('tags').detail)).toBe('The free plan holds 5 tags.');
  expect(billingSummary(SUBSCRIPTIONS.weekly, offer)).toBe(
    'Free for 3 days, then $2.99 per week. Renews automatically until you cancel.',
  );
});
