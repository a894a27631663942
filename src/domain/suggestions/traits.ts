import type { Item } from '../item/item';
import { dressinessOf, isBuiltInKind, layerOf, warmthOf, type BuiltInKind } from '../item/kinds';

/** All that the rules of dress need to know, so that a garment not yet owned can be judged too. */
export type Piece = Pick<Item, 'category' | 'kind' | 'warmth' | 'dressiness' | 'color' | 'pattern'>;

function deriveTraits(piece: Piece) {
  const { category } = piece;
  const [warmth, dressiness, layer] = [warmthOf(piece), dressinessOf(piece), layerOf(piece)];
  const is = (...kinds: BuiltInKind[]): boolean => kinds.some((kind) => kind === piece.kind);
  const [light, warm] = [warmth === 'light', warmth === 'warm'];
  const [sporty, smart] = [dressiness === 'sporty', dressiness === 'smart'];
  const baresSkin = ['bottom', 'dress', 'shoes'].includes(category) || is('tank-top');
  return {
    light,
    warm,
    unknownWarmth: warmth === null,
    /** Shorts, a sundress, sandals, a straw hat. A T-shirt is light, but goes under things. */
    summer: light && (baresSkin || is('hat', 'swimwear')),
    /** A parka or gloves. A sweater and boots are warm, but do for a mild day. */
    winter: warm && (category === 'outerwear' || category === 'accessory') && !is('scarf'),
    lightTop: light && category === 'top' && !is('tank-top'),
    baseLayer: layer === 'base' && category !== 'bottom',
    midLayer: layer === 'mid',
    covering: (layer === 'mid' || layer === 'outer') && !light,
    open: is('cardigan', 'vest'),
    sporty,
    smart,
    /** Leggings are sporty, but are worn with everything casual. */
    athletic: sporty && !is('leggings', 'cap') && category !== 'shoes',
    active: sporty || (!smart && is('t-shirt', 'tank-top', 'long-sleeve', 'shorts', 'sneakers')),
    dainty: !sporty && (category === 'dress' || is('skirt', 'flats', 'cardigan')),
    relaxed: !smart && is('shorts', 'slippers'),
    rugged: !smart && is('sneakers', 'parka', 'puffer', 'raincoat', 'backpack', 'beanie'),
    sharp: smart && is('heels', 'dress-shoes', 'blazer', 'trench-coat', 'vest', 'tie', 'clutch'),
    evening: smart && is('gown', 'cocktail-dress', 'clutch'),
    gown: smart && is('gown'),
    indoors: is('slippers', 'pajamas', 'underwear', 'swimwear'),
    airy: !warm && (category === 'dress' || is('skirt', 'flats', 'heels')),
    tie: is('tie'),
    collarless:
      category === 'dress' || (category === 'top' && piece.kind !== null && !is('shirt', 'vest')),
    belt: is('belt'),
    beltless: sporty && category === 'bottom',
  };
}

/** What a piece's kind, warmth, dressiness and layer say about wearing it. */
export type Traits = Readonly<ReturnType<typeof deriveTraits>>;

const byKind = new Map<string, { category: Piece['category']; traits: Traits }>();

/** Worked out once for each sort of garment, as thousands of items are of a few dozen sorts. */
export function traitsOf(piece: Piece): Traits {
  const { category, kind, warmth, dressiness } = piece;
  const sort = kind === null ? category : isBuiltInKind(kind) ? kind : `own ${category}`;
  const key = warmth === null && dressiness === null ? sort : `${sort} ${warmth} ${dressiness}`;
  const known = byKind.get(key);
  if (known?.category === category) return known.traits;
  const traits = deriveTraits(piece);
  byKind.set(key, { category, traits });
  return traits;
}
