import { foldForSearch } from '../text';
import type { Item } from './item';
import type { Tag } from './tag';

/** Punctuation, symbols and emoji. Each counts as a word of its own. */
const SIGNS =
  /[!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u2bff\u3001-\u3004\u3008-\u3020]|[\ud83c-\ud83e]./g;
/** Thai to Khmer, kana and Chinese characters. Korean compounds have no spaces either. */
const WITHOUT_SPACES = /[\u0e00-\u109f\u1100-\u11ff\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;
const SHORTEST_INSIDE_MATCH = 4;

/** Folded, with a space on both sides of every word. */
function spaced(text: string): string {
  return ` ${foldForSearch(text).replace(/\s/g, ' ').replace(SIGNS, ' $& ').trim()} `;
}

let searchable = new WeakMap<Item | Tag, string>();

/** For when the same items get other words. */
export function forgetWords(): void {
  searchable = new WeakMap();
}

function textOf<Entry extends Item | Tag>(entry: Entry, wordsOf: (entry: Entry) => string): string {
  let text = searchable.get(entry);
  if (text === undefined) searchable.set(entry, (text = spaced(wordsOf(entry))));
  return text;
}

type WordsOf = (item: Item) => string;

export function gatherWords(items: readonly Item[], wordsOf: WordsOf): void {
  for (const item of items) textOf(item, wordsOf);
}

function matcher(needle: string, tags: readonly Tag[], wordsOf: WordsOf): (item: Item) => boolean {
  const matching = tags.filter((tag) => textOf(tag, ({ name }) => name).includes(needle));
  const tagIds = new Set(matching.map((tag) => tag.id));
  return (item) =>
    textOf(item, wordsOf).includes(needle) ||
    (tagIds.size > 0 && item.tagIds.some((id) => tagIds.has(id)));
}

/** A short word matches only at the start of one, so "red" finds no flared jeans. */
function needleFor(word: string): string {
  const matchesInside = word.length >= SHORTEST_INSIDE_MATCH || WITHOUT_SPACES.test(word);
  return `${matchesInside ? '' : ' '}${spaced(word).trim()}`;
}

/** The items that match every typed word, in any field or tag. Whole-word matches come first. */
export function searchIn(
  items: Item[],
  tags: readonly Tag[],
  query: string,
  wordsOf: WordsOf,
): Item[] {
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  const inPart = words.map((word) => matcher(needleFor(word), tags, wordsOf));
  const inWhole = words.map((word) => matcher(spaced(word), tags, wordsOf));
  const whole: Item[] = [];
  const partial: Item[] = [];
  for (const item of items) {
    if (!inPart.every((matches) => matches(item))) continue;
    (inWhole.every((matches) => matches(item)) ? whole : partial).push(item);
  }
  return whole.concat(partial);
}
