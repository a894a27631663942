import fc from 'fast-check';

import { layOut } from '@/domain/canvas/layOut';
import { outlineOf, overlap } from '@/domain/canvas/outline';
import { arrangementOf, CANVAS, TILE_HEIGHT } from '@/domain/canvas/pose';
import { checkArrangement } from '@/domain/canvas/poseInput';
import { BUILT_IN_KINDS } from '@/domain/item/kinds';
import { TILE_FILL } from '@/domain/recognition/cutOut';

import { cutOut } from './cutOut';

const outfits = fc
  .array(fc.tuple(fc.constantFrom(...BUILT_IN_KINDS), fc.boolean(), fc.boolean()), {
    maxLength: 16,
    size: 'max',
  })
  .map((all) =>
    all.map(([kind, hasKind, isCutOut], index) => ({
      ...cutOut(kind),
      id: `${kind} ${index}`,
      kind: hasKind ? kind : null,
      originalPhotoId: isCutOut ? 'taken' : null,
    })),
  );

test('any pieces are all laid out whole, and none hides another', () => {
  fc.assert(
    fc.property(outfits, (items) => {
      const pieces = layOut(items);
      expect(pieces.map(({ item }) => item.id).sort()).toEqual(items.map(({ id }) => id).sort());
      expect(() => checkArrangement(arrangementOf(pieces))).not.toThrow();
      for (const [level, piece] of pieces.entries()) {
        const { x, y, size } = piece.pose;
        const reach = (size * TILE_FILL) / 2 - 1;
        expect(Math.min(x, CANVAS.width - x)).toBeGreaterThan(reach);
        expect(Math.min(y, CANVAS.height - y)).toBeGreaterThan(reach * TILE_HEIGHT);
        const own = outlineOf(piece);
        const covers = pieces.slice(level + 1).map((other) => overlap(own, outlineOf(other)));
        expect(Math.max(0, ...covers) / (own.width * own.height)).toBeLessThan(0.5);
      }
    }),
    { numRuns: 300 },
  );
});

test('the order of picking changes nothing', () => {
  fc.assert(
    fc.property(outfits, (items) => {
      expect(arrangementOf(layOut([...items].reverse()))).toEqual(arrangementOf(layOut(items)));
    }),
  );
});

test('an outfit lies as it is worn, and to scale', () => {
  const laid = arrangementOf(
    layOut((['loafers', 'jeans', 'coat', 'shirt', 'watch'] as const).map(cutOut)),
  );
  const from = (measure: 'y' | 'size' | 'level', ...ids: string[]) =>
    ids.sort((a, b) => laid[a]![measure] - laid[b]![measure]);
  expect(from('y', 'loafers', 'jeans', 'shirt')).toEqual(['shirt', 'jeans', 'loafers']);
  expect(from('size', 'coat', 'loafers', 'watch')).toEqual(['watch', 'loafers', 'coat']);
  expect(from('level', 'shirt', 'jeans', 'coat')).toEqual(['coat', 'jeans', 'shirt']);
});

test('a piece added to an arranged look takes the free place, and moves no other', () => {
  const arranged = {
    shirt: { x: 250, y: 1000, size: 520, turn: 30, level: 0 },
    jeans: { x: 750, y: 950, size: 500, turn: 0, level: 1 },
  };
  const pieces = layOut((['shirt', 'jeans', 'boots'] as const).map(cutOut), arranged);
  expect(arrangementOf(pieces)).toMatchObject(arranged);
  const [shirt, jeans, boots] = pieces.map(outlineOf);
  expect(overlap(boots!, shirt!) + overlap(boots!, jeans!)).toBe(0);
});

test('poses of pieces that have left the look count for nothing', () => {
  const items = [cutOut('shirt'), cutOut('jeans')];
  expect(layOut(items, { gone: { x: 1, y: 1, size: 99, turn: 0, level: 0 } })).toEqual(
    layOut(items),
  );
});
