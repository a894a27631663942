import { mostly, SAMPLE_SIZE, WORDS, type ColumnFields } from './columns';
import { isYearNumber } from './dates';
import { headingScores, isLookalike } from './headings';
import { isGarmentName } from './nouns';
import { parseSheetPrice } from './prices';
import { columnCells, type Table } from './table';
import { hasTerm, saysNothing } from './terms';

/** What it would hurt most to lose without a word. */
export type KeyField = 'earlierWears' | 'priceCents' | 'name';

export interface OverlookedColumn {
  column: number;
  field: KeyField;
}

const WHOLE_NUMBER = /^\d{1,4}$/;

function resemblance(heading: string, cells: string[], fields: ColumnFields): KeyField | null {
  const lacks = (field: KeyField): boolean => !fields.includes(field);
  const scores = headingScores(heading);

  if (!mostly(cells, (cell) => parseSheetPrice(cell, '.') !== null)) {
    if (new Set(cells).size < 0.7 * cells.length) return null;
    const isName = lacks('name') ? (cell: string) => WORDS.test(cell) : isGarmentName;
    return mostly(cells, isName) ? 'name' : null;
  }
  const isWhole = mostly(cells, (cell) => WHOLE_NUMBER.test(cell));
  const hasMoney = cells.some((cell) => /\D/.test(cell) && parseSheetPrice(cell, '.') !== null);
  const saysWears = scores.earlierWears !== undefined || hasTerm('wears', heading);
  // "Cost per wear" is worked out from the others, but "Retail value" may be the only price.
  if (isLookalike(heading)) return !saysWears && lacks('priceCents') ? 'priceCents' : null;
  if (saysWears) return 'earlierWears';
  if (scores.priceCents !== undefined || hasMoney) return 'priceCents';
  const isNumbering = cells.every((cell, at) => Number(cell) === Number(cells[0]) + at);
  if (!isWhole || isNumbering || mostly(cells, isYearNumber)) return null;
  return (['earlierWears', 'priceCents'] as const).find(lacks) ?? null;
}

/** The columns that are left out though they look like wears, prices or names. */
export function overlookedColumns(table: Table, fields: ColumnFields): OverlookedColumn[] {
  return table.headings.flatMap((heading, column) => {
    if (fields[column]) return [];
    const cells = columnCells(table, column, SAMPLE_SIZE).filter((cell) => !saysNothing(cell));
    const field = cells.length > 0 ? resemblance(heading, cells, fields) : null;
    return field === null ? [] : { column, field };
  });
}
