import Papa from 'papaparse';

// A leading apostrophe keeps a cell from being run as a formula. Text that already starts with
// apostrophes before such a sign gets one more, so that reading can always take one off.
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** Only one character past this is kept of a cell, such as an embedded picture, that is longer. */
export const LONGEST_CELL = 4000;
/** Of a heading, a date, a count, a color and the like. */
export const LONGEST_VALUE = 200;

const NOTHING = /^(?:[-–—?]*|n\/a|none|null|nan|unknown|#n\/a)$/i;

/** An empty cell, or one that says it is empty. */
export function saysNothing(cell: string): boolean {
  return NOTHING.test(cell);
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

/** Several names in one cell. One that holds a separator is quoted. */
export function joinList(names: readonly string[]): string {
  return names
    .map((name) => (/[,;|\n"]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name))
    .join(', ');
}

export function splitList(cell: string): string[] {
  return [...cell.matchAll(LIST_ENTRY)]
    .map(([entry, quoted]) => (quoted?.replaceAll('""', '"') ?? entry).trim())
    .filter((name) => name !== '');
}
