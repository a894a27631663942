import type { Category } from '../item/choices';
import { categoryIn, groupNamed } from './nouns';
import type { TableRow } from './splitRows';

const LONGEST_HEADING = 40;
const DECORATED = /^[-–—=*#~_■●◆【[<]+.*[-–—=*#~_■●◆】\]>]$|^#+ |[:：]$/;
/** How many rows under a heading are asked whether they belong there. */
const WITNESSES = 3;

const isInCapitals = (text: string): boolean =>
  text === text.toUpperCase() && text !== text.toLowerCase();

/** Rows have no empty last cells. */
const isAlone = ({ cells }: TableRow): boolean => cells.findIndex(Boolean) === cells.length - 1;

/**
 * The rows that only head a section, each with its category if it names one. A garment may have
 * nothing but its name either, so a heading must look like one ("WINTER") or name a group ("Tops").
 */
export function sectionHeadings(rows: readonly TableRow[]): Map<TableRow, Category | null> {
  const isList = rows.every(isAlone);
  const candidates = rows.flatMap((row, index) => {
    const column = row.cells.length - 1;
    const text = row.cells[column] ?? '';
    if (!isAlone(row) || text.length > LONGEST_HEADING) return [];
    const below = rows.slice(index + 1, index + 1 + WITNESSES);
    const standsOut =
      isInCapitals(text) && below.length > 0 && !isInCapitals(below[0]?.cells[column] ?? '');
    return { row, text, below, standsOut };
  });
  // One name in capitals, such as "UGG", is no habit.
  const usesCapitals = candidates.filter(({ standsOut }) => standsOut).length > 1;

  const headings = new Map<TableRow, Category | null>();
  for (const { row, text, below, standsOut } of candidates) {
    const group = groupNamed(text);
    const isBorneOut = (): boolean => {
      const witnesses = below.filter((one) => isList || !isAlone(one));
      const named = witnesses.flatMap(({ cells }) =>
        cells.flatMap((cell) => categoryIn(cell) ?? []),
      );
      return named.some((one) => one === group?.category) || (!named[0] && witnesses.length > 0);
    };
    const isHeading =
      DECORATED.test(text) || (standsOut && (usesCapitals || group !== null))
        ? group !== null || categoryIn(text) === null
        : group !== null && (group.isPlural || (group.isCategory && !isList)) && isBorneOut();
    if (isHeading) headings.set(row, group?.isMixed ? null : (group?.category ?? null));
  }
  return headings;
}
