import { foldForSearch } from '../text';

// Japanese and Chinese have no spaces, so each character is a word, and each of their words a phrase.
const WORD = /[a-z\u00df-\u1fff\uac00-\ud7af]+|\d+|[\u3005\u3041-\u30fa\u30fc\u3400-\u9fff]/g;
const ASCII = /^[ -~]*$/;

/** Lowercase words and numbers, without accents or punctuation. */
export function wordsOf(text: string): string[] {
  const folded = ASCII.test(text)
    ? text.toLowerCase()
    : foldForSearch(text.replace(/['’]/g, ' ')).normalize('NFC');
  return folded.match(WORD) ?? [];
}

/** The same, one space apart. Dictionaries hold their phrases in this form. */
export function plainWords(text: string): string {
  return wordsOf(text).join(' ');
}

/** The phrases of a list, which is written as `Language` describes. */
export function wordList(list: string): string[] {
  return (list.match(/\S+/g) ?? []).flatMap((entry) => {
    const [start = '', choices = '', end = ''] = entry.split(/[{}]/);
    return choices.split(',').map((choice) => plainWords(start + choice + end));
  });
}

/** Each value under its own name and under its words in each table. The first to claim one keeps it. */
export function dictionary<Value extends string>(
  values: readonly Value[],
  tables: readonly Readonly<Partial<Record<NoInfer<Value>, string>>>[],
): Map<string, Value> {
  const known = new Map(values.map((value) => [plainWords(value), value]));
  for (const table of tables) {
    for (const value of values) {
      for (const word of wordList(table[value] ?? '')) if (!known.has(word)) known.set(word, value);
    }
  }
  return known;
}

/** Finds a word, or else its singular. */
export function lookUp<Value>(known: ReadonlyMap<string, Value>, word: string): Value | undefined {
  const found = known.get(word);
  if (found !== undefined || !word.endsWith('s')) return found;
  return known.get(word.slice(0, -1)) ?? known.get(word.replace(/es$/, ''));
}

/** The known end of a joined word. A short start is none: a parrot is not "rot". */
export function lastPart(parts: ReadonlySet<string>, word: string): string | undefined {
  for (let at = 4; at <= word.length - 3; at++) {
    if (parts.has(word.slice(at))) return word.slice(at);
  }
  return undefined;
}

const LONGEST_PHRASE = 9;

/** Each known phrase with its first word's place, in order. The longest wins, counted from the end. */
export function phrasesIn<Value>(
  known: ReadonlyMap<string, Value>,
  words: readonly string[],
  ofUnknown: (word: string) => Value | undefined,
): { value: Value; at: number }[] {
  const found: { value: Value; at: number }[] = [];
  for (let end = words.length - 1; end >= 0; end--) {
    let longest: (typeof found)[number] | undefined;
    let phrase = '';
    for (let at = end; at >= 0 && at > end - LONGEST_PHRASE; at--) {
      phrase = at === end ? `${words[at]}` : `${words[at]} ${phrase}`;
      const value = lookUp(known, phrase) ?? (at === end ? ofUnknown(phrase) : undefined);
      if (value !== undefined) longest = { value, at };
    }
    if (longest === undefined) continue;
    found.unshift(longest);
    end = longest.at;
  }
  return found;
}
