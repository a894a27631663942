import { foldForSearch } from '../text';
import { LONGEST_VALUE } from './csv';

// Lists of words are singular, lowercase and without accents. An underscore joins a phrase.

/** Lowercase words without accents or punctuation, one space apart. */
export function plainWords(text: string): string {
  return foldForSearch(text.replace(/['’]/g, ' '))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function wordList(words: string): string[] {
  return words.match(/\S+/g) ?? [];
}

/** Each value under its own name and under its everyday words. */
export function dictionary<Value extends string>(
  values: readonly Value[],
  words: Readonly<Partial<Record<Value, string>>>,
): Map<string, Value> {
  return new Map(
    values.flatMap((value) =>
      [value.replaceAll('-', '_'), ...wordList(words[value] ?? '')].map(
        (word) => [word, value] as const,
      ),
    ),
  );
}

/** Finds a word, or else its singular. */
export function lookUp<Value>(known: ReadonlyMap<string, Value>, word: string): Value | undefined {
  const found = known.get(word);
  if (found !== undefined || !word.endsWith('s')) return found;
  return known.get(word.slice(0, -1)) ?? known.get(word.replace(/es$/, ''));
}

const LETTER = /[^\d\s.-]/;

/** The words of each entry in a cell such as "coat/jacket" or "grey and green". */
export function entriesIn(cell: string): string[][] {
  return cell
    .slice(0, LONGEST_VALUE)
    .split(/[,;/|&+(]|\s(?:and|with|or|et|und|-)\s/i)
    .filter((entry) => LETTER.test(entry))
    .map((entry) => plainWords(entry).split(' '));
}
