import type { Category } from '../item/choices';
import { colorHarmony, isNeutral } from '../outfit/colorHarmony';
import { traitsOf, type Piece, type Traits } from './traits';

export type { Piece };

type Pairs = readonly (readonly [keyof Traits, keyof Traits])[];

const AT_ODDS: Pairs = [
  ['summer', 'warm'],
  ['sporty', 'smart'],
  ['relaxed', 'sharp'],
  ['evening', 'rugged'],
  ['tie', 'collarless'],
  ['belt', 'beltless'],
];
const JARRING: Pairs = [['athletic', 'dainty']];

function meet(pairs: Pairs, first: Piece, second: Piece): boolean {
  const one = traitsOf(first);
  const other = traitsOf(second);
  return pairs.some((pair) => (one[pair[0]] && other[pair[1]]) || (one[pair[1]] && other[pair[0]]));
}

/** Absurd together, by warmth or dressiness: sandals and a parka, a hoodie and heels. */
export function areAtOdds(first: Piece, second: Piece): boolean {
  return meet(AT_ODDS, first, second);
}

const isBusy = ({ pattern, category }: Piece): boolean =>
  pattern !== null && pattern !== 'plain' && category !== 'shoes';
const isLarge = ({ category }: Piece): boolean =>
  category === 'top' || category === 'bottom' || category === 'outerwear';

/** A matter of taste: two strong colors, one of them from head to toe, or two patterns. */
export function clash(first: Piece, second: Piece): boolean {
  const { color } = first;
  return (
    colorHarmony(color, second.color) === 'clash' ||
    (color === second.color && !!color && !isNeutral(color) && isLarge(first) && isLarge(second)) ||
    (isBusy(first) && isBusy(second)) ||
    meet(JARRING, first, second)
  );
}

/** What is not known about a piece agrees with anything. */
function piecesAgree(first: Piece, second: Piece): boolean {
  return !areAtOdds(first, second) && !clash(first, second);
}

/** Whether one would take the other's place in an outfit. Accessories add up. */
export function competes(first: Category, second: Category): boolean {
  if (first === second) return first !== 'accessory' && first !== 'other';
  const other = first === 'dress' ? second : second === 'dress' ? first : null;
  return other === 'top' || other === 'bottom';
}

/** Like `competes`, but a cardigan goes over a shirt or a dress. */
export function takesPlaceOf(first: Piece, second: Piece): boolean {
  return (
    competes(first.category, second.category) && !meet([['midLayer', 'baseLayer']], first, second)
  );
}

/** Whether the two could be parts of one outfit, and would look right in it. */
export function goesWith(first: Piece, second: Piece): boolean {
  return !takesPlaceOf(first, second) && piecesAgree(first, second);
}
