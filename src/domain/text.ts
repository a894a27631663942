/** Length in Unicode characters, so that an emoji or an accented letter counts once. */
export function characterCount(text: string): number {
  return [...text.normalize('NFC')].length;
}

/** The start of a text, within a limit that `characterCount` measures. */
export function firstCharacters(text: string, limit: number): string {
  return [...text.normalize('NFC')].slice(0, limit).join('').trim();
}

/** The round trip through upper case also folds pairs such as ß and ss. */
export function foldCase(text: string): string {
  return text.trim().normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
}

const PLAIN_ASCII = /^[ -&(-_a-~]*$/;
const UNDECOMPOSED_LETTERS: Readonly<Record<string, string>> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** Drops case, accents and apostrophes. */
export function foldForSearch(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.trim().toLowerCase();
  return foldCase(text.replace(/['’‘ʼ`´′]/g, ''))
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđæœς]/g, (letter) => UNDECOMPOSED_LETTERS[letter] ?? letter);
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** For days and codes. Names take the locale's order, from `Format`. */
export function compareCodes(a: string, b: string): number {
  return a === b ? 0 : a < b ? -1 : 1;
}
