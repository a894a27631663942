import { remembered } from '../remembered';
import { isBlankCell, LONGEST_VALUE } from './csv';
import { LANGUAGES } from './languages';
import type { Term } from './languages/language';
import { plainWords, wordList, wordsOf } from './words';

export const phrasesOf = remembered(
  (term: Term): ReadonlySet<string> =>
    new Set(LANGUAGES.flatMap(({ terms }) => wordList(terms[term]))),
);

/** Whether all of a heading or cell says this, in any of the languages. */
export function isTerm(term: Term, text: string): boolean {
  return text.length <= LONGEST_VALUE && phrasesOf(term).has(plainWords(text));
}

/** Whether some of its words do. */
export function hasTerm(term: Term, text: string): boolean {
  const words = ` ${plainWords(text.slice(0, LONGEST_VALUE))} `;
  return [...phrasesOf(term)].some((phrase) => words.includes(` ${phrase} `));
}

/** A blank cell, or a word for one such as "unknown". */
export function saysNothing(cell: string): boolean {
  return isBlankCell(cell) || isTerm('nothing', cell);
}

const LETTER = /[^\d\s.-]/;
const BETWEEN_ENTRIES = new RegExp(
  `[,;/|&+(、，；／・（]|\\s(?:${[...phrasesOf('and')].join('|')}|-)\\s`,
  'i',
);

/** The words of each entry in a cell such as "coat/jacket" or "grey and green". */
export function entriesIn(cell: string): string[][] {
  return cell
    .slice(0, LONGEST_VALUE)
    .split(BETWEEN_ENTRIES)
    .filter((entry) => LETTER.test(entry))
    .map(wordsOf);
}
