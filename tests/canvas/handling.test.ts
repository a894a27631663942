import fc from 'fast-check';

import { cornerOf, followed, pieceAt, stepped } from '@/domain/canvas/handling';
import { arrangementOf, type Piece } from '@/domain/canvas/pose';
import { checkArrangement } from '@/domain/canvas/poseInput';
import type { BuiltInKind } from '@/domain/item/kinds';

import { cutOut } from './cutOut';

const at = (x: number, y: number) => ({ x, y });
const piece = (kind: BuiltInKind, x: number, y: number, turn = 0): Piece => ({
  item: cutOut(kind),
  pose: { x, y, size: 400, turn },
});
const order = (pieces: readonly Piece[]) => pieces.map(({ item }) => item.id).join(' ');
const { pose } = piece('shirt', 500, 500);

test('a touch goes to the front piece, but through its clear corner to the one behind', () => {
  const pieces = [piece('coat', 350, 320), piece('shirt', 500, 500)];
  const touched = (x: number, y: number) => pieceAt(pieces, at(x, y))?.item.id;
  expect(touched(440, 420)).toBe('shirt');
  expect(touched(340, 360)).toBe('coat');
  expect(touched(680, 720)).toBe('shirt');
  expect(touched(900, 1100)).toBeUndefined();
});

test('a turned piece is touched where it now lies', () => {
  expect(pieceAt([piece('jeans', 500, 500)], at(715, 500))).toBeUndefined();
  expect(pieceAt([piece('jeans', 500, 500, 90)], at(715, 500))?.item.id).toBe('jeans');
});

test('one finger moves a piece, and two keep it pinned under both', () => {
  expect(followed(pose, [at(450, 450)], [at(480, 400)])).toEqual({ ...pose, x: 530, y: 450 });
  expect(followed(pose, [at(450, 500), at(550, 500)], [at(600, 400), at(600, 600)])).toEqual({
    x: 600,
    y: 500,
    size: 800,
    turn: 90,
  });
});

test('the corner sizes a piece about its center, and a slight twist leaves it upright', () => {
  const corner = cornerOf(piece('shirt', 500, 500));
  const halfway = at((500 + corner.x) / 2 + 2, (500 + corner.y) / 2 - 2.3);
  expect(followed(pose, [pose, corner], [pose, halfway])).toEqual({ ...pose, size: 200 });
});

test('a change of layer passes a piece that it touches', () => {
  const pieces = [piece('coat', 300, 300), piece('boots', 800, 1100), piece('shirt', 400, 300)];
  expect(order(stepped(pieces, 'coat', 'forward'))).toBe('boots shirt coat');
  expect(order(stepped(pieces, 'shirt', 'backward'))).toBe('shirt coat boots');
  expect(order(stepped(pieces, 'shirt', 'forward'))).toBe('coat boots shirt');
});

test('no fingers or keys put a piece where it could not be saved', () => {
  const point = fc.record({
    x: fc.integer({ min: -3000, max: 3000 }),
    y: fc.constantFrom(-9000, 0, 1, 9000),
  });
  const fingers = fc.array(point, { maxLength: 2 });
  const step = fc.constantFrom('left', 'down', 'smaller', 'larger', 'turn-left', 'turn-right');
  fc.assert(
    fc.property(fingers, fingers, step, fc.nat(80), (from, to, how, presses) => {
      let pieces: readonly Piece[] = [{ item: cutOut('shirt'), pose: followed(pose, from, to) }];
      for (let press = 0; press < presses; press++) pieces = stepped(pieces, 'shirt', how);
      expect(checkArrangement(arrangementOf(pieces)).shirt).toEqual({
        ...pieces[0]!.pose,
        level: 0,
      });
    }),
  );
});
