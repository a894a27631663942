import { PATTERNS } from '../item/choices';
import { isBuiltInKind, ownKindName } from '../item/kinds';
import { indexBy } from '../lists';
import { remembered } from '../remembered';
import { LANGUAGES } from '../spreadsheet/languages';
import { categoryIn, categoryNamed, isCategoryName, kindIn } from '../spreadsheet/nouns';
import { colorsIn, colorsInName, optionFinder } from '../spreadsheet/optionWords';
import { phrasesOf } from '../spreadsheet/terms';
import { wordList, wordsOf } from '../spreadsheet/words';
import { foldName, type Garment, type Mention } from './garment';

/** How well a name fits a garment, from the least. */
export const FIT = {
  /** One of the two names adds a number, a color or a brand. */
  loose: 1,
  /** What it adds is a number in a list, or true of the other. */
  described: 2,
  exact: 3,
} as const;

export interface NameFit {
  garment: Garment;
  fit: number;
}

/** With more garments than this under one name, none of them is looked for. */
const MOST_ALIKE = 100;
const NUMBER = /^\d+$/;
const LIST_NUMBER = /^#?\d+/;
/** Starts what is set apart from a name: "Boots - Black", "Boots (Acme)". */
const ASIDE = /\s[-–—|]\s|[(,[（]/;

/** Japanese and Chinese come apart into characters. This puts a color or a pattern together again. */
const UNSPACED = /[\u3041-\u9fff]/;
const LOOKS = LANGUAGES.flatMap(({ colors, options }) => [
  ...Object.values(colors),
  ...PATTERNS.map((pattern) => options[pattern]),
])
  .filter((list) => UNSPACED.test(list))
  .flatMap(wordList)
  .sort((a, b) => b.length - a.length);
const LOOK_OR_WORD = new RegExp(`(${LOOKS.join('|')})(?: [色柄の的])*(?= |$)|\\S+`, 'g');

function nameWords(name: string): string[] {
  const words = wordsOf(foldName(name));
  if (!UNSPACED.test(name)) return words;
  return [...words.join(' ').matchAll(LOOK_OR_WORD)].map(([word, look]) => look ?? word);
}

export const nameKey = (name: string): string => nameWords(name).join(' ') || foldName(name);

export function listNumber(name: string): string | undefined {
  return LIST_NUMBER.exec(name)?.[0].replace('#', '');
}

export interface NameParts {
  /** The words that name the garment. */
  core: string[];
  /** Numbers, colors and a brand. */
  added: string[];
}

/** Takes names apart. Any of these brands can stand in one. */
export function nameSplitter(brands: readonly string[]): (name: string) => NameParts {
  const brandsFrom = indexBy([...new Set(brands)].map(nameWords), (words) => [words[0] ?? '']);
  const isAdded = remembered((word: string) => NUMBER.test(word) || colorsInName(word).length > 0);
  return remembered((name: string) => {
    const words = nameWords(name);
    const aside = name.search(ASIDE);
    const asideFrom = aside > 0 ? nameWords(name.slice(0, aside)).length : Infinity;
    const parts: NameParts = { core: [], added: [] };
    let brandEnd = 0;
    words.forEach((word, at) => {
      for (const brand of brandsFrom.get(word) ?? []) {
        const isHere = brand.every((one, index) => words[at + index] === one);
        if (isHere) brandEnd = Math.max(brandEnd, at + brand.length);
      }
      // "Linen" is a color only where it is set apart.
      const isShade = at >= asideFrom && parts.core.length > 0 && colorsIn(word).length > 0;
      parts[at < brandEnd || isShade || isAdded(word) ? 'added' : 'core'].push(word);
    });
    return parts.core.length > 0 ? parts : { core: words, added: [] };
  });
}

/** How a name with these extra words fits a garment that lacks them. 0 if it does not. */
function fitWith(extra: readonly string[], longer: Mention, other: Mention): number {
  const isOtherColor = (text: string): boolean => {
    const colors = colorsInName(text);
    return other.color !== null && colors.length > 0 && !colors.includes(other.color);
  };
  // "Black boots" are not the brown "Boots". "Boots - Black" may be, since photos mislead.
  const inName = nameWords(longer.name.split(ASIDE)[0] ?? '');
  if (isOtherColor(extra.filter((word) => inName.includes(word)).join(','))) return 0;
  const brand = nameWords(other.brand);
  const isTrue = (word: string): boolean =>
    word === listNumber(longer.name) || brand.includes(word) || colorsIn(word).length > 0;
  return extra.every(isTrue) && !isOtherColor(extra.join(',')) ? FIT.described : FIT.loose;
}

/** What a garment without a name is called after its color, now or in an earlier version. */
function nounsOf({ kind, category }: Garment): string[] {
  const ofKind = kind && (isBuiltInKind(kind) ? kind : nameKey(ownKindName(kind)));
  return [ofKind ?? '', category === 'other' ? 'item' : (category ?? '')];
}

/** The same for words that are a garment's noun and no more. */
function nounsNamed(words: readonly string[]): string[] {
  const text = words.join(' ');
  const noun = (isCategoryName(text) ? categoryIn(text) : kindIn(text, null)) ?? '';
  const isOfNoun = (word: string) => noun.split('-').includes(word) || categoryIn(word);
  return categoryNamed(text) !== null || words.every(isOfNoun) ? [text, noun] : [text];
}

/** Finds the garments that a name can mean. Exact ones hide the rest. */
export function nameFinder(
  garments: readonly Garment[],
  mentions: readonly Mention[],
): (mention: Mention) => NameFit[] {
  const split = nameSplitter([...garments, ...mentions].map(({ brand }) => brand));
  const patternsIn = optionFinder('pattern');
  const byName = indexBy(garments, ({ name }) => [nameKey(name)]);
  const byCore = indexBy(garments, ({ name }) => [split(name).core.join(' ')]);
  const byLooks = indexBy(garments, (one) => (one.name === '' ? nounsOf(one) : []));

  function withAdditions(mention: Mention): NameFit[] {
    const { core, added } = split(mention.name);
    const alike = byCore.get(core.join(' ')) ?? [];
    return (alike.length > MOST_ALIKE ? [] : alike).flatMap((garment) => {
      const own = split(garment.name).added;
      const more = added.filter((word) => !own.includes(word));
      const fewer = own.filter((word) => !added.includes(word));
      if (more.length > 0 && fewer.length > 0) return [];
      const fit =
        more.length > 0 ? fitWith(more, mention, garment) : fitWith(fewer, garment, mention);
      return fit > 0 ? { garment, fit } : [];
    });
  }

  function withLooks({ name }: Mention): NameFit[] {
    if (byLooks.size === 0) return [];
    const { core } = split(name);
    const color = colorsInName(name)[0] ?? null;
    const [pattern] = core.flatMap(patternsIn);
    const nouns = nounsNamed(
      core.filter((word) => !patternsIn(word)[0] && !(pattern && phrasesOf('of').has(word))),
    );
    return [...new Set(nouns.flatMap((noun) => byLooks.get(noun) ?? []))]
      .filter((one) => one.color === color && (pattern === undefined || one.pattern === pattern))
      .map((garment) => ({ garment, fit: FIT.described }));
  }

  return (mention) => {
    const exact = byName.get(nameKey(mention.name));
    if (exact === undefined) return [...withAdditions(mention), ...withLooks(mention)];
    return exact.length > MOST_ALIKE ? [] : exact.map((garment) => ({ garment, fit: FIT.exact }));
  };
}
