import { ARCHIVE_REASONS, AVAILABILITIES, COLORS, type Color } from '../item/choices';
import { type ChoiceField, FIELDS } from '../item/fields';
import { JOINING, LANGUAGES } from './languages';
import { LOOSE_COLORS } from './languages/en';
import type { Standing } from './languages/language';
import { entriesIn } from './terms';
import { dictionary, lastPart, lookUp, phrasesIn, plainWords, wordList } from './words';

const OPTION_WORDS = LANGUAGES.map(({ options }) => options);
const SURE_COLORS = dictionary(
  COLORS,
  LANGUAGES.map(({ colors }) => colors),
);
const ALL_COLORS = new Map([...dictionary(COLORS, [LOOSE_COLORS]), ...SURE_COLORS]);
const LAST_PARTS = new Set(
  JOINING.flatMap(({ colors }) => Object.values(colors).flatMap(wordList)),
);

/** One color for each entry of a text. Within one, a plain color beats a shade: "slate blue". */
function colorsAmong(known: ReadonlyMap<string, Color>, text: string): Color[] {
  const colors = entriesIn(text).flatMap((words) => {
    const found = phrasesIn(known, words, (word) => known.get(lastPart(LAST_PARTS, word) ?? ''));
    const plain = found.find(({ value, at }) => words[at] === value || words[at] === 'grey');
    return (plain ?? found[0])?.value ?? [];
  });
  return [...new Set(colors)];
}

export function colorsIn(cell: string): Color[] {
  return colorsAmong(ALL_COLORS, cell);
}

/** "Olive chinos" are green, but a "Linen shirt" need not be beige. */
export function colorsInName(name: string): Color[] {
  return colorsAmong(SURE_COLORS, name);
}

/** Finds a field's options in a cell, each by all of an entry or its last word: "brand new". */
export function optionFinder(name: ChoiceField): (cell: string) => string[] {
  const options: readonly string[] = FIELDS[name].options;
  if (options === COLORS) return colorsIn;
  const optionOf = dictionary<string>(options, OPTION_WORDS);
  return (cell) => [
    ...new Set(
      entriesIn(cell).flatMap(
        (words) => lookUp(optionOf, words.join(' ')) ?? lookUp(optionOf, words.at(-1) ?? '') ?? [],
      ),
    ),
  ];
}

const STANDINGS = dictionary<Standing>(
  ['active', 'incoming', ...ARCHIVE_REASONS, ...AVAILABILITIES],
  OPTION_WORDS,
);

/** What a Status or Availability cell says. People keep both in either column. */
export function standingIn(cell: string): Standing | undefined {
  return STANDINGS.get(plainWords(cell));
}
