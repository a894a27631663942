import { indexBy } from '../lists';
import { remembered } from '../remembered';
import { categoryIn, kindIn } from '../spreadsheet/nouns';
import { colorsInName } from '../spreadsheet/optionWords';
import type { Garment, Mention } from './garment';
import { nameSplitter } from './names';

/** "Linen shrit" is this close to "Linen shirt", and "Denim shirt" is not. */
const CLOSE = 0.65;
/** How many garments one name is compared with. */
const MOST_COMPARED = 200;

const startsOf = (words: readonly string[]): string[] => words.map((word) => word.slice(0, 2));

function letterPairs(words: readonly string[]): Set<string> {
  const text = ` ${words.join(' ')} `;
  return new Set(Array.from({ length: text.length - 1 }, (_, at) => text.slice(at, at + 2)));
}

interface Spelling {
  words: string[];
  pairs: Set<string>;
}

/** From 0 to 1. A name is close to a longer one that has all its words. */
function closeness(first: Spelling, second: Spelling): number {
  let shared = 0;
  for (const pair of first.pairs) if (second.pairs.has(pair)) shared++;
  const isWithin = (a: Spelling, b: Spelling) => a.words.every((word) => b.words.includes(word));
  const least = isWithin(first, second) || isWithin(second, first) ? CLOSE : 0;
  return Math.max(least, (2 * shared) / (first.pairs.size + second.pairs.size));
}

/** Finds what an unmatched name may mean, the likeliest first: close names, then nameless looks. */
export function likelyFinder(all: readonly Garment[]): (mention: Mention) => Garment[] {
  const garments = all.filter(({ isSample }) => !isSample);
  const split = nameSplitter(garments.map(({ brand }) => brand));
  const spelled = remembered((name: string): Spelling => {
    const words = split(name).core;
    return { words, pairs: letterPairs(words) };
  });
  const byStart = indexBy(garments, ({ name }) => startsOf(split(name).core));
  const nameless = indexBy(garments, ({ name, category }) => (name === '' ? [category ?? ''] : []));

  return (mention) => {
    if (mention.name === '') return [];
    const spelling = spelled(mention.name);
    const category = mention.category ?? categoryIn(mention.name);
    const kind = mention.kind ?? kindIn(mention.name, category);
    const color = mention.color ?? colorsInName(mention.name)[0] ?? null;
    const rarestFirst = startsOf(spelling.words)
      .map((start) => byStart.get(start) ?? [])
      .sort((a, b) => a.length - b.length)
      .flatMap((alike) => alike.slice(0, MOST_COMPARED));
    const close = [...new Set(rarestFirst.slice(0, MOST_COMPARED))]
      .map((garment) => ({ garment, score: closeness(spelling, spelled(garment.name)) }))
      .filter(({ score }) => score >= CLOSE);
    const alike = (nameless.get(category ?? '') ?? [])
      .filter((one) => (!kind || !one.kind || one.kind === kind) && (!color || one.color === color))
      .map((garment) => ({ garment, score: garment.kind === kind ? CLOSE / 2 : 0 }));
    const rank = ({ garment, score }: (typeof close)[number]): number =>
      score + (garment.color === color ? 0.1 : 0);
    return [...close, ...alike].sort((a, b) => rank(b) - rank(a)).map(({ garment }) => garment);
  };
}
