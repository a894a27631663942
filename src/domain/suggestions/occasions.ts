import { traitsOf, type Piece, type Traits } from './traits';

/** These ids are stored with trips. */
export const OCCASIONS = ['work', 'evening', 'formal', 'sport', 'swim'] as const;
export type Occasion = (typeof OCCASIONS)[number];

interface DressCode {
  admits: (traits: Traits) => boolean;
  /** From 0 to 1. */
  favors: (traits: Traits) => number;
}

const isPresentable = ({ sporty, relaxed, indoors }: Traits): boolean =>
  !sporty && !relaxed && !indoors;

const EVERY_DAY: DressCode = { admits: (is) => !is.evening && !is.indoors, favors: () => 0 };

const DRESS_CODES: Readonly<Record<Occasion, DressCode>> = {
  work: { admits: (is) => isPresentable(is) && !is.evening, favors: (is) => (is.smart ? 0.3 : 0) },
  evening: {
    admits: (is) => isPresentable(is) && !is.gown,
    favors: (is) => (is.evening ? 0.45 : is.smart ? 0.4 : 0),
  },
  formal: {
    admits: (is) => isPresentable(is) && !is.rugged && !is.active,
    favors: (is) => (is.evening ? 1 : is.smart ? 0.6 : 0),
  },
  sport: { admits: (is) => is.active && !is.indoors, favors: (is) => (is.sporty ? 0.3 : 0) },
  swim: EVERY_DAY,
};

export function suitsOccasion(piece: Piece, occasion: Occasion | undefined): boolean {
  return (occasion ? DRESS_CODES[occasion] : EVERY_DAY).admits(traitsOf(piece));
}

/** How much the occasion calls for the piece, from 0 to 1. */
export function calledFor(piece: Piece, occasion: Occasion | undefined): number {
  return occasion ? DRESS_CODES[occasion].favors(traitsOf(piece)) : 0;
}
