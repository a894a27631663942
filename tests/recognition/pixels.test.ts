import fc from 'fast-check';

import { cutOut, findOutline } from '@/domain/recognition/cutOut';
import {
  closeUp,
  garmentBox,
  maskOverPhoto,
  viewOf,
  wholePhoto,
} from '@/domain/recognition/framing';
import { readOutput, VIEW_SIDE } from '@/domain/recognition/network';
import { shrink, type Pixels } from '@/domain/recognition/pixels';

import { paint, seeRed, type Rgb } from '../support/fakeNetwork';

const RED: Rgb = [230, 20, 20];
const BLUE: Rgb = [20, 20, 230];
const run = async (view: Float32Array) => seeRed(view);
const inside = (x: number, y: number) => x >= 60 && x < 200 && y >= 100 && y < 320;
const garment = paint(300, 400, (x, y) => (inside(x, y) ? RED : BLUE));

function colorAt({ width, data }: Pixels, x: number, y: number): number[] {
  const at = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [...data.subarray(at, at + 3)];
}

describe('preparing a view', () => {
  test('shrinking averages fine stripes instead of picking one', () => {
    const small = shrink(
      paint(40, 20, (x) => (x % 2 ? RED : BLUE)),
      10,
    );
    expect(small).toMatchObject({ width: 10, height: 5 });
    expect(colorAt(small, 3, 3)).toEqual([125, 20, 125]);
  });

  test('a photo of any shape gives a view of numbers from -1 to 1', () => {
    const edge = fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 400 }));
    fc.assert(
      fc.property(edge, edge, (width, height) => {
        const photo = shrink(
          paint(width, height, () => [255, 0, 9]),
          176,
        );
        return viewOf(photo, wholePhoto(photo)).every((value) => Math.abs(value) <= 1.0001);
      }),
      { numRuns: 25 },
    );
  });

  test('a tall photo is padded with gray, not stretched', () => {
    const view = viewOf(garment, wholePhoto(garment));
    expect([...view.subarray(0, 3)]).toEqual([0, 0, 0]);
    expect(view[(VIEW_SIDE / 2) * 3 + 2]).toBeCloseTo(230 / 127.5 - 1);
  });

  test.each(
    [0, 1, 2, 3].flatMap((turns) => [false, true].map((mirrored) => ({ turns, mirrored }))),
  )('a mask lands back on the garment from a view with %j', (pose) => {
    const framing = { centerX: 140, centerY: 190, side: 300, ...pose };
    const { mask } = readOutput(seeRed(viewOf(garment, framing)));
    const box = garmentBox(maskOverPhoto(mask, framing, garment));
    const near = (value: number): unknown => expect.closeTo(value, -1);
    expect(box).toEqual({ left: near(60), top: near(100), right: near(200), bottom: near(320) });
  });

  test('with no garment in the mask, the close-up is the whole photo', () => {
    const mask = { width: 3, height: 4, values: new Float32Array(12).fill(-5) };
    expect(closeUp(mask, 1.1)).toEqual(wholePhoto(mask));
  });

  test('another model’s output is refused', () => {
    expect(() => readOutput(new Float32Array(7))).toThrow('7 numbers');
  });
});

describe('cutting out', () => {
  test('centers the garment on a 4:5 tile, with no rim of background and no speck', async () => {
    const speck = (x: number, y: number) => x > 220 && x < 232 && y > 200 && y < 212;
    const photo = paint(300, 400, (x, y) => (inside(x, y) || speck(x, y) ? RED : BLUE));
    const tile = await cutOut(photo, (await findOutline(photo, run))!, async () => undefined);

    expect(tile.width / tile.height).toBeCloseTo(0.8, 1);
    expect(colorAt(tile, tile.width / 2, tile.height / 2)).toEqual(RED);
    expect(colorAt(tile, tile.width / 2 + 96, tile.height / 2 - 4)).toEqual(colorAt(tile, 0, 0));
    const bluish = tile.data.filter((red, at) => at % 4 === 0 && tile.data[at + 2]! > red + 40);
    expect(bluish).toHaveLength(0);
  });

  test.each([
    ['no garment', paint(300, 400, () => BLUE)],
    ['no background', paint(300, 400, () => RED)],
  ])('is refused for a photo with %s', async (_, photo) => {
    expect(await findOutline(photo, run)).toBeUndefined();
  });

  test('is refused when the network is unsure', async () => {
    expect(await findOutline(garment, async (view) => seeRed(view, 1))).toBeUndefined();
  });

  test('is refused when the views disagree', async () => {
    let views = 0;
    const losesHalf = async (view: Float32Array) =>
      seeRed(views++ === 0 ? view.fill(0, 0, view.length / 2) : view);
    expect(await findOutline(garment, losesHalf)).toBeUndefined();
  });
});
