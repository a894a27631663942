import sharp from 'sharp';

import { strokesIn, withStrokes } from '@/domain/mend/keptStrokes';
import { extend, mended, type Spot, type Stroke, type Tool } from '@/domain/mend/strokes';
import { MASK_SIDE, type Outline } from '@/domain/recognition/network';

import { cutOutPng } from '../support/photos';

const SQUARE = { width: 1000, height: 1000 };

const isInMiddle = (cell: number) => cell >= MASK_SIDE / 4 && cell < (MASK_SIDE * 3) / 4;
const MIDDLE: Outline = {
  box: { x: 0.25, y: 0.25, width: 0.5, height: 0.5 },
  mask: Float32Array.from({ length: MASK_SIDE ** 2 }, (_, at) =>
    isInMiddle(at % MASK_SIDE) && isInMiddle(Math.floor(at / MASK_SIDE)) ? 12 : -12,
  ),
};

const stroke = (tool: Tool, ...spots: Spot[]): Stroke => ({ tool, radius: 0.05, spots });
const isGarment = (outline: Outline | null, x: number, y: number) =>
  outline!.mask[Math.floor(y * MASK_SIDE) * MASK_SIDE + Math.floor(x * MASK_SIDE)]! > 0;

test('without strokes the outline is the same', () => {
  expect(mended(MIDDLE, [], SQUARE)).toEqual(MIDDLE);
});

test('a quick stroke erases all along its way, and nothing beside it', () => {
  const outline = mended(MIDDLE, [stroke('erase', [-0.2, 0.5], [1.2, 0.5])], SQUARE);
  expect([0.3, 0.5, 0.7].map((x) => isGarment(outline, x, 0.53))).toEqual([false, false, false]);
  expect(isGarment(outline, 0.5, 0.57)).toBe(true);
  expect(isGarment(MIDDLE, 0.5, 0.5)).toBe(true);
});

test('the later stroke wins', () => {
  const [erase, restore] = [stroke('erase', [0.5, 0.5]), stroke('restore', [0.5, 0.5])];
  expect(isGarment(mended(MIDDLE, [erase, restore], SQUARE), 0.5, 0.5)).toBe(true);
  expect(isGarment(mended(MIDDLE, [restore, erase], SQUARE), 0.5, 0.5)).toBe(false);
});

test('the brush is round on a tall photo, and the box takes in what it restores', () => {
  const eraseAll = { ...stroke('erase', [0.5, 0.5]), radius: 1 };
  const tall = { width: 500, height: 1000 };
  expect(mended(MIDDLE, [eraseAll], tall)).toBeNull();
  const { box } = mended(MIDDLE, [eraseAll, stroke('restore', [0.2, 0.9])], tall)!;
  expect([box.x, box.y, box.width, box.height].map((edge) => Math.round(edge * 20) / 20)).toEqual([
    0.1, 0.85, 0.2, 0.1,
  ]);
});

test('a resting finger adds no spots', () => {
  const dab = extend(stroke('erase'), [0.50004, 0.5]);
  expect(extend(dab, [0.501, 0.5]).spots).toEqual([[0.5, 0.5]]);
});

test.each(['png', 'webp'] as const)('a %s keeps its strokes and its picture', async (format) => {
  const picture = await sharp(await cutOutPng())
    .toFormat(format)
    .toBuffer();
  const strokes = [stroke('erase', [0.1, 0.2], [0.3, 0.4]), stroke('restore', [1, 1])];
  const file = withStrokes(picture, strokes);
  expect(strokesIn(picture)).toEqual([]);
  expect(strokesIn(file)).toEqual(strokes);
  expect((await sharp(file).raw().toBuffer()).equals(await sharp(picture).raw().toBuffer())).toBe(
    true,
  );

  file[picture.length + 1] = 0;
  expect(strokesIn(file)).toEqual([]);
});
