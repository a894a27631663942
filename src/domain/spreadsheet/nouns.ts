import { CATEGORIES, type Category } from '../item/choices';
import { BUILT_IN_KINDS, categoryOfKind, type BuiltInKind } from '../item/kinds';
import {
  ALSO_DESCRIBING,
  CATEGORY_WORDS,
  KIND_WORDS,
  ONLY_DESCRIBING,
  OTHER_GARMENTS,
} from './garmentWords';
import { dictionary, entriesIn, lookUp, plainWords, wordList } from './words';

interface Noun {
  category: Category;
  kind: BuiltInKind | null;
  alsoDescribes: boolean;
}

const CATEGORY_OF = dictionary(CATEGORIES, CATEGORY_WORDS);
const DESCRIBING = new Set(wordList(ALSO_DESCRIBING));

function entry(word: string, category: Category, kind: BuiltInKind | null): [string, Noun] {
  return [word, { category, kind, alsoDescribes: DESCRIBING.has(word) }];
}

const NOUNS = new Map<string, Noun | 'no-garment'>([
  ...[...CATEGORY_OF, ...dictionary(CATEGORIES, OTHER_GARMENTS)].map(([word, category]) =>
    entry(word, category, null),
  ),
  ...[...dictionary(BUILT_IN_KINDS, KIND_WORDS)].map(([word, kind]) =>
    entry(word, categoryOfKind(kind), kind),
  ),
  ...wordList(ONLY_DESCRIBING).map((phrase) => [phrase, 'no-garment'] as const),
]);

/** The head noun first, which is the last: a dress shirt is a top, and a shirt dress is not. */
function nounsOfEntry(words: readonly string[]): Noun[] {
  const nouns: Noun[] = [];
  for (let at = words.length - 1; at >= 0; at--) {
    const word = words[at] ?? '';
    const phrase = at > 0 ? lookUp(NOUNS, `${words[at - 1]}_${word}`) : undefined;
    if (phrase !== undefined) at--;
    const noun = phrase ?? lookUp(NOUNS, word);
    if (typeof noun === 'object') nouns.push(noun);
  }
  return nouns.sort((a, b) => Number(a.alsoDescribes) - Number(b.alsoDescribes));
}

function nounsIn(text: string): Noun[] {
  return entriesIn(text).flatMap(nounsOfEntry);
}

export function categoryIn(text: string): Category | null {
  return nounsIn(text)[0]?.category ?? null;
}

/** The kind that a text states within a category, or else within that of its head noun. */
export function kindIn(text: string, category: Category | null): BuiltInKind | null {
  const nouns = nounsIn(text);
  const within = category ?? nouns[0]?.category;
  return nouns.find((noun) => noun.kind !== null && noun.category === within)?.kind ?? null;
}

/** "Tops" and "Footwear" say no more than a category. */
export function isCategoryName(text: string): boolean {
  return lookUp(CATEGORY_OF, plainWords(text).replaceAll(' ', '_')) !== undefined;
}
