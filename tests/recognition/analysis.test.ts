import { analyze } from '@/domain/recognition/analysis';
import { readOutput } from '@/domain/recognition/network';

import { anOutput, type Said } from '../support/fakeNetwork';

const view = { width: 1, height: 1, data: new Uint8Array(4), order: 'RGBA' };
const analyzed = (said: Said) => analyze(view, view, async () => anOutput(said).buffer);

test('a category has the odds of all its kinds', async () => {
  const { categories } = await analyzed({ kinds: { jeans: 0.5, skirt: 0.25, clutch: 0.125 } });
  expect(categories).toMatchObject({ bottom: 0.75, bag: 0.125, top: 0 });
});

test('a clear mask gives an outline', async () => {
  expect((await analyzed({})).outline?.box).toEqual({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 });
});

test.each<[string, Said]>([
  ['no garment in the mask', { area: 0 }],
  ['no background', { area: 1 }],
  ['a doubtful mask', { doubt: 0.2 }],
  ['a thing that is not worn', { kinds: { hat: 0.1 } }],
])('there is no outline for a photo with %s', async (_, said) => {
  expect(await analyzed(said)).not.toHaveProperty('outline');
});

test('another model’s output is refused', () => {
  expect(() => readOutput(new Float32Array(7))).toThrow('7 numbers');
});
