import type { Category, Color } from '../item/choices';
import type { BuiltInKind } from '../item/kinds';
import { remembered } from '../remembered';
import { foldCase } from '../text';
import { SAMPLE_SIZE, share, type ColumnFields } from './columns';
import { splitList } from './csv';
import { headingScores, OWN_HEADING } from './headings';
import { categoryIn, categoryNamed, isCategoryName, kindIn } from './nouns';
import { colorsInName } from './optionWords';
import { columnCells, type Table } from './table';
import { entriesIn } from './terms';

/** What one cell or tag says that a garment is. */
export interface Clue {
  category: Category;
  kind: BuiltInKind | null;
  /** "Tops" is how the user files it, which beats what a blazer usually is. */
  isFiling: boolean;
}

/** How many of the columns that are left out are searched for clues. */
const MOST_SEARCHED = 50;

function cluesOf(text: string, category: Category | null): Clue[] {
  if (category === null) return [];
  // "Coats and jackets" does not say which.
  const kind = entriesIn(text).length === 1 ? kindIn(text, category) : null;
  return [{ category, kind, isFiling: isCategoryName(text) }];
}

/** Finders that remember, since a column repeats a few words. */
export function clueFinders(): Record<'inLabel' | 'inList', (cell: string) => Clue[]> {
  return {
    inLabel: remembered((cell: string) => cluesOf(cell, categoryIn(cell))),
    // Elsewhere only a garment's word by itself counts, and "goes with jeans" does not.
    inList: remembered((cell: string) =>
      splitList(cell).flatMap((entry) => cluesOf(entry, categoryNamed(entry))),
    ),
  };
}

/** The columns that are not imported and yet say what the garments are, such as "Class". */
export function clueColumns(table: Table, fields: ColumnFields): number[] {
  const { inList } = clueFinders();
  const sample = table.rows.slice(0, SAMPLE_SIZE);
  const named = sample.map(({ cells }) => categoryIn(cells[fields.indexOf('name')] ?? ''));
  const leftOut = fields.flatMap((field, column) => (field === null ? column : []));
  return leftOut.slice(0, MOST_SEARCHED).filter((column) => {
    // Only the user leaves out a column that is called "Category".
    if (headingScores(table.headings[column] ?? '').category === OWN_HEADING) return false;
    const cells = columnCells(table, column, SAMPLE_SIZE);
    if (share(cells, (cell) => inList(cell).length > 0) < 0.25) return false;
    // A column such as "Wear with" names other garments.
    const votes = sample.flatMap((row, at) => {
      const [clue] = inList(row.cells[column] ?? '');
      return clue && named[at] ? clue.isFiling || clue.category === named[at] : [];
    });
    return votes.filter(Boolean).length * 2 >= votes.length;
  });
}

/**
 * The category by the first of these groups of clues that has any. Sheets file bags and shoes under
 * accessories, so there a finer clue counts, and for a bag even the name.
 */
export function categoryFrom(groups: readonly Clue[][], name: string): Category | null {
  const clues = groups.find((group) => group.length > 0) ?? [];
  const category = (clues.find(({ isFiling }) => isFiling) ?? clues[0])?.category ?? null;
  if (category !== 'accessory') return category;
  const finer = groups.flat().find((clue) => clue.category === 'bag' || clue.category === 'shoes');
  return finer?.category ?? (categoryIn(name) === 'bag' ? 'bag' : category);
}

/** "Red Wing boots" by Red Wing need not be red. */
export function colorFromName(name: string, brand: string): Color | null {
  return (
    colorsInName(brand === '' ? name : foldCase(name).replace(foldCase(brand), ' '))[0] ?? null
  );
}
