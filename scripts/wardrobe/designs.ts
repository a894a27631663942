import type { SampleKey } from '@/data/samples/garments';
import type { Color } from '@/domain/item/choices';

export type Season = 'summer' | 'winter';

/** A garment that comes in several colors. Its drawing, kind and price are the sample's of that key. */
export interface Design {
  key: SampleKey;
  noun: string;
  /** How many of these a wardrobe of about a hundred has. */
  share: number;
  colors: readonly Color[];
  season?: Season;
}

// prettier-ignore
export const DESIGNS: readonly Design[] = [
  { key: 'tee', noun: 'tee', share: 11, colors: ['white', 'black', 'gray', 'green', 'orange', 'pink'], season: 'summer' },
  { key: 'oxford', noun: 'shirt', share: 8, colors: ['blue', 'pink', 'green', 'gray'] },
  { key: 'blouse', noun: 'blouse', share: 5, colors: ['pink', 'white', 'black', 'purple'] },
  { key: 'breton', noun: 'striped top', share: 3, colors: ['blue', 'red'] },
  { key: 'sweater', noun: 'sweater', share: 6, colors: ['white', 'gray', 'green', 'red'], season: 'winter' },
  { key: 'cardigan', noun: 'cardigan', share: 4, colors: ['yellow', 'beige', 'blue'] },
  { key: 'turtleneck', noun: 'turtleneck', share: 3, colors: ['black', 'brown'], season: 'winter' },
  { key: 'jeans', noun: 'jeans', share: 7, colors: ['blue', 'black'] },
  { key: 'trousers', noun: 'trousers', share: 6, colors: ['black', 'beige', 'gray'] },
  { key: 'skirt', noun: 'skirt', share: 4, colors: ['green', 'black', 'pink'] },
  { key: 'shorts', noun: 'shorts', share: 3, colors: ['beige', 'blue'], season: 'summer' },
  { key: 'wrapDress', noun: 'wrap dress', share: 5, colors: ['red', 'blue', 'green', 'yellow'], season: 'summer' },
  { key: 'slipDress', noun: 'slip dress', share: 3, colors: ['purple', 'black'] },
  { key: 'trench', noun: 'coat', share: 2, colors: ['beige', 'black'] },
  { key: 'blazer', noun: 'blazer', share: 3, colors: ['gray', 'brown'] },
  { key: 'denimJacket', noun: 'jacket', share: 2, colors: ['blue'] },
  { key: 'puffer', noun: 'puffer', share: 2, colors: ['orange', 'black'], season: 'winter' },
  { key: 'sneakers', noun: 'sneakers', share: 5, colors: ['white', 'gray'] },
  { key: 'boots', noun: 'boots', share: 4, colors: ['brown', 'black'], season: 'winter' },
  { key: 'pumps', noun: 'pumps', share: 3, colors: ['red', 'black', 'beige'] },
  { key: 'tote', noun: 'tote', share: 3, colors: ['brown', 'black'] },
  { key: 'crossbody', noun: 'saddle bag', share: 3, colors: ['green', 'red'] },
  { key: 'scarf', noun: 'scarf', share: 3, colors: ['red', 'beige'], season: 'winter' },
  { key: 'hat', noun: 'sun hat', share: 2, colors: ['beige'], season: 'summer' },
];
