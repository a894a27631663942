import type { Category, Dressiness, Warmth } from './choices';

/** A piece can go over those of an earlier layer. Shoes, bags and the like have none. */
export const LAYERS = ['base', 'mid', 'outer'] as const;
export type Layer = (typeof LAYERS)[number];

type Traits = readonly [Category, Warmth, Dressiness, Layer | null];

/** These ids are stored, so none is ever renamed or moved to another category. */
const KINDS = {
  't-shirt': ['top', 'light', 'casual', 'base'],
  'tank-top': ['top', 'light', 'casual', 'base'],
  'long-sleeve': ['top', 'medium', 'casual', 'base'],
  shirt: ['top', 'medium', 'smart', 'base'],
  blouse: ['top', 'light', 'smart', 'base'],
  polo: ['top', 'light', 'casual', 'base'],
  bodysuit: ['top', 'light', 'casual', 'base'],
  turtleneck: ['top', 'warm', 'casual', 'base'],
  sweater: ['top', 'warm', 'casual', 'mid'],
  sweatshirt: ['top', 'medium', 'sporty', 'mid'],
  hoodie: ['top', 'medium', 'sporty', 'mid'],
  cardigan: ['top', 'medium', 'casual', 'mid'],
  vest: ['top', 'medium', 'smart', 'mid'],
  jeans: ['bottom', 'medium', 'casual', 'base'],
  pants: ['bottom', 'medium', 'casual', 'base'],
  'dress-pants': ['bottom', 'medium', 'smart', 'base'],
  leggings: ['bottom', 'medium', 'sporty', 'base'],
  sweatpants: ['bottom', 'medium', 'sporty', 'base'],
  shorts: ['bottom', 'light', 'casual', 'base'],
  skirt: ['bottom', 'medium', 'casual', 'base'],
  'day-dress': ['dress', 'medium', 'casual', 'base'],
  sundress: ['dress', 'light', 'casual', 'base'],
  'knit-dress': ['dress', 'warm', 'casual', 'base'],
  'cocktail-dress': ['dress', 'medium', 'smart', 'base'],
  gown: ['dress', 'medium', 'smart', 'base'],
  jumpsuit: ['dress', 'medium', 'casual', 'base'],
  jacket: ['outerwear', 'medium', 'casual', 'outer'],
  blazer: ['outerwear', 'medium', 'smart', 'outer'],
  fleece: ['outerwear', 'medium', 'sporty', 'outer'],
  raincoat: ['outerwear', 'medium', 'casual', 'outer'],
  'trench-coat': ['outerwear', 'medium', 'smart', 'outer'],
  coat: ['outerwear', 'warm', 'casual', 'outer'],
  parka: ['outerwear', 'warm', 'casual', 'outer'],
  puffer: ['outerwear', 'warm', 'casual', 'outer'],
  sneakers: ['shoes', 'medium', 'casual', null],
  boots: ['shoes', 'warm', 'casual', null],
  sandals: ['shoes', 'light', 'casual', null],
  flats: ['shoes', 'medium', 'casual', null],
  loafers: ['shoes', 'medium', 'smart', null],
  heels: ['shoes', 'medium', 'smart', null],
  'dress-shoes': ['shoes', 'medium', 'smart', null],
  slippers: ['shoes', 'medium', 'casual', null],
  handbag: ['bag', 'medium', 'casual', null],
  tote: ['bag', 'medium', 'casual', null],
  crossbody: ['bag', 'medium', 'casual', null],
  backpack: ['bag', 'medium', 'casual', null],
  clutch: ['bag', 'medium', 'smart', null],
  hat: ['accessory', 'medium', 'casual', null],
  cap: ['accessory', 'light', 'sporty', null],
  beanie: ['accessory', 'warm', 'casual', null],
  scarf: ['accessory', 'warm', 'casual', null],
  gloves: ['accessory', 'warm', 'casual', null],
  belt: ['accessory', 'medium', 'casual', null],
  tie: ['accessory', 'medium', 'smart', null],
  sunglasses: ['accessory', 'light', 'casual', null],
  watch: ['accessory', 'medium', 'casual', null],
  jewelry: ['accessory', 'medium', 'casual', null],
  socks: ['accessory', 'medium', 'casual', null],
  swimwear: ['other', 'light', 'sporty', null],
  pajamas: ['other', 'medium', 'casual', null],
  underwear: ['other', 'light', 'casual', null],
} as const satisfies Record<string, Traits>;

export type BuiltInKind = keyof typeof KINDS;
export const BUILT_IN_KINDS = Object.keys(KINDS) as BuiltInKind[];

/** A kind that the user named. It belongs to the category of the items that have it. */
export type OwnKind = `own:${string}`;
export type Kind = BuiltInKind | OwnKind;

export const OWN_KIND_LENGTH = 24;

export function isBuiltInKind(kind: string): kind is BuiltInKind {
  return Object.hasOwn(KINDS, kind);
}

export function ownKind(name: string): OwnKind {
  return `own:${name.trim()}`;
}

export function ownKindName(kind: OwnKind): string {
  return kind.slice('own:'.length);
}

export function categoryOfKind(kind: BuiltInKind): Category {
  return KINDS[kind][0];
}

export function kindsOf(category: Category): BuiltInKind[] {
  return BUILT_IN_KINDS.filter((kind) => categoryOfKind(kind) === category);
}

/** The kind, unless it belongs to another category. */
export function kindWithin(category: Category | null, kind: Kind | null): Kind | null {
  if (kind === null || category === null) return null;
  return isBuiltInKind(kind) && categoryOfKind(kind) !== category ? null : kind;
}

interface Piece {
  category: Category;
  kind: Kind | null;
  warmth: Warmth | null;
  dressiness: Dressiness | null;
}

const CATEGORY_LAYERS: Partial<Record<Category, Layer>> = {
  top: 'base',
  bottom: 'base',
  dress: 'base',
  outerwear: 'outer',
};

function traitsOf({ kind }: Pick<Piece, 'kind'>): Traits | undefined {
  return kind !== null && isBuiltInKind(kind) ? KINDS[kind] : undefined;
}

// Warmth and dressiness follow the kind until the user sets them. Null means that nothing says.

export function warmthOf(piece: Pick<Piece, 'kind' | 'warmth'>): Warmth | null {
  return piece.warmth ?? traitsOf(piece)?.[1] ?? null;
}

export function dressinessOf(piece: Pick<Piece, 'kind' | 'dressiness'>): Dressiness | null {
  return piece.dressiness ?? traitsOf(piece)?.[2] ?? null;
}

export function layerOf(piece: Pick<Piece, 'kind' | 'category'>): Layer | null {
  return traitsOf(piece)?.[3] ?? CATEGORY_LAYERS[piece.category] ?? null;
}
