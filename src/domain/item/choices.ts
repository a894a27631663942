export const CATEGORIES = [
  'top',
  'bottom',
  'dress',
  'outerwear',
  'shoes',
  'bag',
  'accessory',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const COLORS = [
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
export type Color = (typeof COLORS)[number];

export const COLOR_SWATCHES: Readonly<Record<Color, string>> = {
  black: '#1C1B1A',
  white: '#FFFFFF',
  gray: '#9A9896',
  beige: '#DCC9A8',
  brown: '#7A5236',
  red: '#B9352F',
  orange: '#E2833A',
  yellow: '#EBC74A',
  green: '#4C7F55',
  blue: '#3C66A6',
  purple: '#7B5AA6',
  pink: '#E9A3B8',
};

export const PATTERNS = ['plain', 'striped', 'checked', 'dotted', 'floral', 'print'] as const;
export type Pattern = (typeof PATTERNS)[number];

export const WARMTHS = ['light', 'medium', 'warm'] as const;
export type Warmth = (typeof WARMTHS)[number];

export const DRESSINESSES = ['sporty', 'casual', 'smart'] as const;
export type Dressiness = (typeof DRESSINESSES)[number];

export const SOURCES = ['new', 'second-hand', 'gift', 'handmade'] as const;
export type Source = (typeof SOURCES)[number];

export const ARCHIVE_REASONS = ['donated', 'sold', 'discarded'] as const;
export type ArchiveReason = (typeof ARCHIVE_REASONS)[number];

/** Decided on, but still owned. */
export const PILES = ['to-donate', 'to-sell'] as const;
export type Pile = (typeof PILES)[number];

export const AVAILABILITIES = ['at-hand', 'wash', 'lent', 'repair', 'stored', ...PILES] as const;
export type Availability = (typeof AVAILABILITIES)[number];
