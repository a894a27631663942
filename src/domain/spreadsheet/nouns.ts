import { CATEGORIES, type Category } from '../item/choices';
import { BUILT_IN_KINDS, categoryOfKind, type BuiltInKind } from '../item/kinds';
import { JOINING, LANGUAGES } from './languages';
import { ONLY_DESCRIBING } from './languages/en';
import type { Language } from './languages/language';
import { entriesIn, phrasesOf } from './terms';
import { dictionary, lastPart, lookUp, phrasesIn, plainWords, wordList } from './words';

interface Noun {
  category: Category;
  kind: BuiltInKind | null;
  /** It says no more than its category. */
  isCategory: boolean;
  alsoDescribes: boolean;
  language: Language;
}

const DESCRIBING = new Set(LANGUAGES.flatMap(({ alsoDescribing }) => wordList(alsoDescribing)));

function nounsOfLanguage(language: Language): [string, Noun][] {
  const entry = (word: string, category: Category, more?: Partial<Noun>): [string, Noun] => [
    word,
    {
      category,
      kind: null,
      isCategory: false,
      alsoDescribes: DESCRIBING.has(word),
      language,
      ...more,
    },
  ];
  return [
    ...[...dictionary(CATEGORIES, [language.categories])].map(([word, category]) =>
      entry(word, category, { isCategory: true }),
    ),
    ...[...dictionary(BUILT_IN_KINDS, [language.kinds])].map(([word, kind]) =>
      entry(word, categoryOfKind(kind), { kind }),
    ),
    ...[...dictionary(CATEGORIES, [language.otherGarments])].map((pair) => entry(...pair)),
  ];
}

const ENTRIES = LANGUAGES.flatMap(nounsOfLanguage);
const NOUNS = new Map<string, Noun | 'no-garment'>([
  ...[...ENTRIES].reverse(),
  ...wordList(ONLY_DESCRIBING).map((phrase) => [phrase, 'no-garment'] as const),
]);
const LAST_PARTS = new Set(
  ENTRIES.filter(([word, noun]) => NOUNS.get(word) === noun && JOINING.includes(noun.language)).map(
    ([word]) => word,
  ),
);

/** The end of a word is weak evidence: a shamrock is no skirt. */
function nounAtEnd(word: string): Noun | undefined {
  const noun = NOUNS.get(lastPart(LAST_PARTS, word) ?? '');
  return typeof noun === 'object' ? { ...noun, alsoDescribes: true } : undefined;
}

/** The head noun first: a dress shirt is a top, and neither a shirt dress nor a "robe polo" is. */
function nounsOfEntry(words: readonly string[]): Noun[] {
  const nouns = phrasesIn(NOUNS, words, nounAtEnd).flatMap(({ value, at }) => {
    if (value === 'no-garment') return [];
    return phrasesOf('of').has(words[at - 1] ?? '') ? { ...value, alsoDescribes: true } : value;
  });
  const first = nouns.find((noun) => !noun.alsoDescribes) ?? nouns[0];
  if (first?.language.noun !== 'first') nouns.reverse();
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

function nounNamed(text: string): Noun | undefined {
  const noun = lookUp(NOUNS, plainWords(text));
  return noun === 'no-garment' ? undefined : noun;
}

/** The category of a text that is a garment's word and nothing else: "boots", not "Boots Ltd". */
export function categoryNamed(text: string): Category | null {
  const noun = nounNamed(text);
  return noun && (noun.isCategory || !noun.alsoDescribes) ? noun.category : null;
}

/** "Linen shirt" names one garment. "Shirt" may as well be its category. */
export function isGarmentName(text: string): boolean {
  return categoryIn(text) !== null && categoryNamed(text) === null;
}

/** "Tops" and "Footwear" say no more than a category. */
export function isCategoryName(text: string): boolean {
  return nounNamed(text)?.isCategory === true;
}

export interface Group {
  category: Category;
  isCategory: boolean;
  /** It cannot be one garment, as "Jeans" or "Earrings" can. */
  isPlural: boolean;
  /** "Dresses and skirts" holds more than its first category. */
  isMixed: boolean;
}

/** What a text of nothing but garments' words names: "Shoes", "Coats & jackets (12)". */
export function groupNamed(text: string): Group | null {
  const phrases = entriesIn(text.replace(/\(\d+\)/, '')).map((words) => words.join(' '));
  const nouns = phrases.map(nounNamed);
  const [first] = nouns;
  if (first === undefined || nouns.includes(undefined)) return null;
  const { category, isCategory, kind } = first;
  const isWornSingly = category !== 'accessory' && kind !== null && !kind.endsWith('s');
  const hasEnding = /[^s]s$/.test(phrases[0] ?? '');
  return {
    category,
    isCategory,
    isPlural: nouns.length > 1 || (hasEnding && (isCategory || isWornSingly)),
    isMixed: nouns.some((noun) => noun?.category !== category),
  };
}
