import fc from 'fast-check';

import { place, TILE } from '@/domain/recognition/cutOut';
import { MASK_SIDE } from '@/domain/recognition/network';

test('a garment is centered and evenly scaled, wherever it lies', () => {
  const box = { x: 0.1, y: 0.5, width: 0.2, height: 0.4 };
  const { from, to } = place(box, { width: 1200, height: 1600 });
  const scale = to.width / from.width;
  expect(to.height / from.height).toBeCloseTo(scale, 2);
  expect(to.x + (240 - from.x) * scale).toBeCloseTo(TILE.width / 2, -0.5);
  expect(to.y + (1120 - from.y) * scale).toBeCloseTo(TILE.height / 2, -0.5);
  expect((640 * scale) / TILE.height).toBeCloseTo(0.88, 2);
});

test('whatever the photo and the box, whole pixels of the photo land inside the tile', () => {
  const edge = fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 1600 }));
  const span = fc
    .uniqueArray(fc.nat(MASK_SIDE), { minLength: 2, maxLength: 2 })
    .map((ends) => [Math.min(...ends) / MASK_SIDE, Math.max(...ends) / MASK_SIDE] as const);
  fc.assert(
    fc.property(edge, edge, span, span, (width, height, [x, right], [y, bottom]) => {
      const photo = { width, height };
      const { from, to } = place({ x, y, width: right - x, height: bottom - y }, photo);
      for (const [area, bounds] of [
        [from, photo],
        [to, TILE],
      ] as const) {
        expect(Object.values(area).every(Number.isInteger)).toBe(true);
        expect(Math.min(area.x, area.y, area.width - 1, area.height - 1)).toBeGreaterThanOrEqual(0);
        expect(area.x + area.width).toBeLessThanOrEqual(bounds.width);
        expect(area.y + area.height).toBeLessThanOrEqual(bounds.height);
      }
    }),
    { numRuns: 300 },
  );
});
