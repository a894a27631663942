import { analyze } from '@/domain/recognition/analysis';

import { paint, seeRed } from '../support/fakeNetwork';

const photo = paint(60, 80, (x, y) => (x > 15 && x < 45 && y > 20 ? [220, 0, 0] : [0, 0, 220]));
const DRESS = 11;

test('a plain case takes two looks', async () => {
  const run = jest.fn(async (view: Float32Array) => seeRed(view));
  expect((await analyze(photo, run)).categories.top).toBeGreaterThan(0.99);
  expect(run).toHaveBeenCalledTimes(2);
});

test('a third look decides between two that disagree', async () => {
  const dressLogits = [0, 18, 18];
  const { categories } = await analyze(photo, async (view) =>
    seeRed(view).fill(dressLogits.shift()!, DRESS, DRESS + 1),
  );
  expect(categories.dress).toBeCloseTo(2 / 3);
});
