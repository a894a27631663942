import { execFileSync } from 'node:child_process';

import sharp from 'sharp';

import { garmentScene } from '../support/garmentScenes';

// LiteRT needs Node's own globals, which Jest hides, so the real models run in a child process.
const LIFT_OUT = `
  const recognizer = require('./scripts/evaluate/nodeRecognizer').nodeRecognizer();
  const photo = require('node:fs').readFileSync(0);
  recognizer.analyze(photo).then(async ({ outline }) => {
    if (outline) process.stdout.write(await recognizer.liftOut(photo, outline));
  });`;

const liftOut = (input: Buffer) =>
  execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', LIFT_OUT], { input });

test('a garment is lifted off its floor, and centered on a clear 4:5 tile', async () => {
  const shirt = await garmentScene({ garment: 'tShirt', fill: '#b3202a' });
  const offCenter = await sharp(shirt).extend({ left: 200, background: '#c9a878' }).toBuffer();
  const tile = sharp(liftOut(offCenter));
  expect(await tile.metadata()).toMatchObject({ format: 'png', width: 768, height: 960 });

  const data = await tile.raw().toBuffer();
  const pixel = (x: number, y: number) => [...data.subarray((y * 768 + x) * 4).subarray(0, 4)];
  const near = (value: number): unknown => expect.closeTo(value, -1);
  expect(pixel(384, 480)).toEqual([near(0xb3), near(0x20), near(0x2a), 255]);
  // The corner, and the floor under a sleeve.
  expect([pixel(0, 0)[3], pixel(90, 700)[3]]).toEqual([0, 0]);
  const solid = [...Array(768).keys()].filter((x) => pixel(x, 700)[3] === 255);
  expect(Math.abs((solid[0]! + solid.at(-1)!) / 2 - 384)).toBeLessThan(16);
  expect(solid.filter((x) => pixel(x, 700)[1]! > 110)).toEqual([]);
}, 120_000);

test('a bare floor has no outline', async () => {
  expect(liftOut(await garmentScene({ garment: 'tShirt', fill: 'none' }))).toHaveLength(0);
}, 120_000);
