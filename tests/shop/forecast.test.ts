import { scoreOf, trialsOf } from '../../scripts/harness/heldOutPurchases';
import { SHOPPERS } from '../../scripts/harness/shoppers';

// The forecast is shown on the strength of this. `npm run forecast` gives the whole table.
test('on held-out purchases the forecast beats the category’s average, and its range holds about half', () => {
  const trials = Object.values(SHOPPERS).flatMap((live, at) => trialsOf(live(201 + at)));
  const { forecast, average, coverage } = scoreOf(trials);
  expect(trials.length).toBeGreaterThan(200);
  expect(forecast.factor).toBeLessThan(average.factor);
  expect(forecast.wears).toBeLessThan(average.wears);
  expect(coverage).toBeGreaterThan(0.45);
  expect(coverage).toBeLessThan(0.65);
});
