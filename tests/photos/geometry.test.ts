import fc from 'fast-check';

import { moveCorner, moveCrop, NO_EDIT, turnClockwise, type Corner } from '@/domain/photo/edit';
import { cropInPixels, fullSize, thumbSize } from '@/domain/photo/size';
import { WHOLE_PHOTO, zoomed } from '@/parts/photo/zoom';

test.each([
  [
    [4032, 3024],
    [1600, 1200],
    [400, 300],
  ],
  [
    [3024, 4032],
    [1200, 1600],
    [300, 400],
  ],
  [
    [200, 250],
    [200, 250],
    [200, 250],
  ],
  [
    [20_000, 4],
    [1600, 1],
    [1600, 1],
  ],
] as const)('%j is stored as %j with a thumbnail of %j', ([width, height], full, thumb) => {
  const stored = fullSize({ width, height });
  expect([Object.values(stored), Object.values(thumbSize(stored))]).toEqual([full, thumb]);
});

test('a crop turns with the photo', () => {
  const topLeft = { x: 0, y: 0, width: 0.5, height: 0.25 };
  expect(turnClockwise({ quarterTurns: 3, crop: topLeft })).toEqual({
    quarterTurns: 0,
    crop: { x: 0.75, y: 0, width: 0.25, height: 0.5 },
  });
});

test('any series of drags and turns leaves a crop inside the photo', () => {
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  const corner = fc.record<Corner>({
    side: fc.constantFrom('left', 'right'),
    end: fc.constantFrom('top', 'bottom'),
  });
  const step = fc.tuple(fc.oneof(corner, fc.constantFrom('move', 'turn')), distance, distance);
  const edge = fc.integer({ min: 1, max: 1600 });
  fc.assert(
    fc.property(fc.array(step), edge, edge, (steps, width, height) => {
      let edit = NO_EDIT;
      for (const [what, dx, dy] of steps) {
        if (what === 'turn') edit = turnClockwise(edit);
        else if (what === 'move') edit = { ...edit, crop: moveCrop(edit.crop, dx, dy) };
        else edit = { ...edit, crop: moveCorner(edit.crop, what, dx, dy) };
      }
      const crop = cropInPixels({ width, height }, edit);
      const [across, down] = edit.quarterTurns % 2 ? [height, width] : [width, height];
      expect(Math.min(edit.crop.width, edit.crop.height)).toBeGreaterThan(0.149);
      expect(Math.min(crop.x, crop.y, crop.width - 1, crop.height - 1)).toBeGreaterThanOrEqual(0);
      expect(crop.x + crop.width).toBeLessThanOrEqual(across);
      expect(crop.y + crop.height).toBeLessThanOrEqual(down);
    }),
  );
});

test('zooming keeps the touched point still and the photo on the stage', () => {
  const stage = { width: 400, height: 600 };
  const closer = zoomed(WHOLE_PHOTO, { x: 0, y: 0, scale: 2 }, { x: 100, y: -50 }, stage, 1);
  expect(closer).toEqual({ x: -100, y: 50, scale: 2 });
  const dragged = zoomed(closer, { x: -999, y: 999, scale: 1 }, WHOLE_PHOTO, stage, 1);
  expect(dragged).toEqual({ x: -200, y: 100, scale: 2 });
});
