import Papa from 'papaparse';

// A leading apostrophe keeps a cell from being run as a formula. Text that already starts with
// apostrophes before such a sign gets one more, so that reading can always take one off.
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** Only one character past this is kept of a cell, such as an embedded picture, that is longer. */
export const LONGEST_CELL = 4000;
/** Of a heading, a date, a count, a color and the like. */
export const LONGEST_VALUE = 200;

const BLANK_SIGN = String.raw`(?:[-–—－?？]+|#?n/a|n\.a\.)`;
const BLANK = new RegExp(`^${BLANK_SIGN}?$`, 'i');
const LIKE_BLANK = new RegExp(`^“*${BLANK_SIGN}”*$`, 'i');

/** An empty cell, or a sign for one: `-`, `?`, `n/a`. */
export function isBlankCell(cell: string): boolean {
  return BLANK.test(cell);
}

/** A note that really is `n/a` goes in quotation marks. Those that it has already get one more. */
export function keptFromBlank(text: string): string {
  return LIKE_BLANK.test(text) ? `“${text}”` : text;
}

/** Undoes `keptFromBlank`. */
export function textOfCell(cell: string): string {
  const isQuoted = cell.startsWith('“') && cell.endsWith('”');
  return isQuoted && LIKE_BLANK.test(cell) ? cell.slice(1, -1) : cell;
}

// Quoted cells stay whole in a program that guesses another separator.
const quotes = (cell: string): boolean => /[,;\t]/.test(cell);

/** UTF-8 with the byte-order mark that Excel needs, in which no cell can become a formula. */
export function writeCsv(rows: string[][], delimiter: string): string {
  return `\ufeff${Papa.unparse(rows, { delimiter, quotes, escapeFormulae: FORMULA_START })}\r\n`;
}

/** Undoes the guard that `writeCsv` puts before a formula. */
export function unguarded(cell: string): string {
  return cell[0] === "'" && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

const LIST_ENTRY = /\s*"((?:[^"]|"")*)"\s*(?=[,;|\n]|$)|[^,;|\n]+/g;

/** Several names in one cell. One that holds a separator, or looks blank, is quoted. */
export function joinList(names: readonly string[]): string {
  return names
    .map((name) =>
      /[,;|\n"]/.test(name) || isBlankCell(name) ? `"${name.replaceAll('"', '""')}"` : name,
    )
    .join(', ');
}

export function splitList(cell: string): string[] {
  return [...cell.matchAll(LIST_ENTRY)]
    .filter(([entry]) => !isBlankCell(entry.trim()))
    .map(([entry, quoted]) => (quoted?.replaceAll('""', '"') ?? entry).trim())
    .filter((name) => name !== '');
}
