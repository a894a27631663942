import type { Color } from '../item/choices';

/** Blue is here for denim and navy. */
const NEUTRALS: readonly Color[] = ['black', 'white', 'gray', 'beige', 'brown', 'blue'];

const CLASSIC_PAIRS: Readonly<Partial<Record<Color, readonly Color[]>>> = {
  black: ['white', 'gray', 'beige', 'red', 'pink'],
  white: ['blue', 'beige', 'green', 'brown', 'red'],
  gray: ['blue', 'pink', 'purple', 'yellow'],
  beige: ['blue', 'brown', 'green'],
  brown: ['blue', 'green', 'orange'],
  blue: ['yellow', 'orange', 'pink'],
};

export function isNeutral(color: Color): boolean {
  return NEUTRALS.includes(color);
}

export type Harmony = 'classic' | 'easy' | 'clash';

/** How two colors sit together. An unset color goes with anything. */
export function colorHarmony(first: Color | null, second: Color | null): Harmony {
  if (first === null || second === null || first === second) return 'easy';
  if (CLASSIC_PAIRS[first]?.includes(second) || CLASSIC_PAIRS[second]?.includes(first)) {
    return 'classic';
  }
  return isNeutral(first) || isNeutral(second) ? 'easy' : 'clash';
}
