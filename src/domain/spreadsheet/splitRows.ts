import type { SheetLimit } from '../problems/spreadsheet';
import { LONGEST_CELL, unguarded } from './csv';
import { SHEET_LIMITS } from './limits';

// Papa Parse is not used to read: it builds every empty row, cannot stop within a row, and takes
// a name such as `"Lucky" jeans` for a quote that is never closed.

export interface TableRow {
  /** As a spreadsheet program numbers it. */
  number: number;
  cells: string[];
}

/** Why the rest of the text was not read. */
export type Stop = SheetLimit | 'open-quote';

export function tidied(cell: string): string {
  if (cell.length > LONGEST_CELL) return cell.slice(0, LONGEST_CELL + 1);
  return unguarded(cell.includes('\r') ? cell.replace(/\r\n?/g, '\n') : cell);
}

/** Where a sticky pattern ends when it starts at `at`, or -1. */
function endOf(pattern: RegExp, text: string, at: number): number {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : -1;
}

/**
 * At most `limit` rows that hold something, without their empty last cells. Patterns pass over
 * whatever is empty or long, so that the time depends on the number of cells and not on the size.
 */
export function splitRows(
  text: string,
  delimiter: string,
  limit: number,
): { rows: TableRow[]; stop?: Stop; lastRow: number } {
  const sticky = (source: string): RegExp => new RegExp(source, 'y');
  const gap = `[ \\t\\u00a0${delimiter}]*`;
  const plainCell = sticky(`[^${delimiter}\\r\\n]*`);
  const delimiters = sticky(`[${delimiter}]*`);
  const afterQuote = sticky(`[ \\t]*?(?=[${delimiter}\\r\\n]|$)`);
  const emptyCells = sticky(`${gap}(?:""[${delimiter}]${gap}){0,100}(?:"")?(?:\\r\\n?|\\n)?`);
  const nothing = sticky(`[\\s"${delimiter}]*`);
  const { cells: cellLimit, columns, lines, quotes } = SHEET_LIMITS;
  const rows: TableRow[] = [];
  let [at, number, cellCount, quoteCount, nextContent] = [0, 0, 0, 0, -1];
  let stop: Stop | undefined;

  /** Where the next row starts if the rest of this one is empty, or -1. */
  function nextRowIfEmpty(): number {
    // The pattern always matches, because failing would step back through all that it passed.
    const end = endOf(emptyCells, text, at);
    const last = end > at ? text[end - 1] : '';
    return last === '\n' || last === '\r' || end === text.length ? end : -1;
  }

  function readPlain(): string {
    const start = at;
    at = endOf(plainCell, text, start);
    return text.slice(start, at);
  }

  function readQuoted(): string {
    const quotesBefore = quoteCount;
    let close = text.indexOf('"', at + 1);
    while (close !== -1 && text[close + 1] === '"' && ++quoteCount <= quotes) {
      close = text.indexOf('"', close + 2);
    }
    if (close === -1 || quoteCount > quotes) {
      stop = close === -1 ? 'open-quote' : 'quotes';
      return '';
    }

    const end = text[close + 1] === delimiter ? close + 1 : endOf(afterQuote, text, close + 1);
    if (end === -1) {
      // Text goes on after the quote. That is a quoted word, unless it spans cells or rows.
      const cell = readPlain();
      if (at < close) stop = 'open-quote';
      return cell;
    }
    const cell = text.slice(at + 1, close);
    at = end;
    return quoteCount === quotesBefore ? cell : cell.replaceAll('""', '"');
  }

  function readRow(): string[] {
    const cells: string[] = [];
    let column = 0;
    while (stop === undefined) {
      if (cellCount + column >= cellLimit) stop = 'cells';
      const cell = (text[at] === '"' ? readQuoted() : readPlain()).trim();
      if (cell !== '') {
        if (column >= columns) stop = 'columns';
        else while (cells.length < column) cells.push('');
        cells.push(tidied(cell));
      }
      const isFirstGap = cell === '' && column === cells.length;
      const end = isFirstGap || text[at] !== delimiter ? nextRowIfEmpty() : -1;
      if (end !== -1) {
        at = end;
        break;
      }
      const next = cell === '' ? endOf(delimiters, text, at) : at + 1;
      column += next - at;
      at = next;
    }
    cellCount += column + 1;
    return cells;
  }

  while (stop === undefined && rows.length < limit) {
    if (nextContent < at) nextContent = endOf(nothing, text, at);
    if (nextContent === text.length) break;
    if (++number > lines) stop = 'lines';
    const end = nextRowIfEmpty();
    if (end !== -1) at = end;
    else {
      const cells = readRow();
      if (cells.length > 0) rows.push({ number, cells });
    }
  }
  return { rows, stop, lastRow: number };
}
