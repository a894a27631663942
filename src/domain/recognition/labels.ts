import type { Category } from '../item/choices';

// The model's own names, in the order of its output. A test holds them to assets/model/labels.json.

/** Each kind with its category and, after that, the broader kind that is also true of it. */
const KINDS = {
  't-shirt': ['top'],
  'tank top': ['top'],
  shirt: ['top'],
  blouse: ['top'],
  polo: ['top'],
  hoodie: ['top'],
  'long-sleeve top': ['top'],
  sweater: ['top', 'long-sleeve top'],
  sweatshirt: ['top', 'long-sleeve top'],
  cardigan: ['top', 'long-sleeve top'],
  pants: ['bottom'],
  jeans: ['bottom', 'pants'],
  leggings: ['bottom', 'pants'],
  sweatpants: ['bottom', 'pants'],
  shorts: ['bottom'],
  skirt: ['bottom'],
  dress: ['dress'],
  jacket: ['outerwear'],
  coat: ['outerwear'],
  vest: ['outerwear'],
  blazer: ['outerwear'],
  sneakers: ['shoes'],
  boots: ['shoes'],
  sandals: ['shoes'],
  heels: ['shoes'],
  flats: ['shoes'],
  'dress shoes': ['shoes'],
  hat: ['accessory'],
  cap: ['accessory', 'hat'],
  beanie: ['accessory', 'hat'],
  'baby bodysuit': ['other'],
  other: ['other'],
  handbag: ['bag'],
  backpack: ['bag'],
  clutch: ['bag', 'handbag'],
  scarf: ['accessory'],
  belt: ['accessory'],
  tie: ['accessory'],
  gloves: ['accessory'],
  sunglasses: ['accessory'],
  watch: ['accessory'],
  jewelry: ['accessory'],
  socks: ['accessory'],
} as const satisfies Record<string, [Category, string?]>;

export type KindLabel = keyof typeof KINDS;
export const KIND_LABELS = Object.keys(KINDS) as KindLabel[];

export function categoryOfLabel(kind: KindLabel): Category {
  return KINDS[kind][0];
}

export function broaderLabel(kind: KindLabel): KindLabel | undefined {
  const [, broader]: readonly [Category, KindLabel?] = KINDS[kind];
  return broader;
}

export const COLOR_LABELS = [
  'black',
  'white',
  'gray',
  'beige',
  'brown',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
] as const;

export const PATTERN_LABELS = ['plain', 'striped', 'checked', 'floral', 'print'] as const;
export type PatternLabel = (typeof PATTERN_LABELS)[number];

/** The categories that the model has labels for. Descriptors depend on their order. */
export const LABELLED_CATEGORIES = [...new Set(KIND_LABELS.map(categoryOfLabel))];
