import type { Format } from '@/domain/format';
import type { SheetField } from '@/domain/spreadsheet/fields';
import { columnCells, type Table } from '@/domain/spreadsheet/table';
import { categoryIn, colorIn } from '@/domain/spreadsheet/words';
import { capitalize, countOf } from '@/domain/text';
import type { Arrival } from '@/domain/waiting/entry';

const LONGEST_QUOTE = 80;
const TRANSLATORS: Partial<Record<SheetField, (cell: string) => string | null>> = {
  category: categoryIn,
  color: colorIn,
};

/** A cell can be as long as the file. */
export function clipped(text: string): string {
  return text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
}

export function columnName(table: Table, column: number): string {
  return clipped(table.headings[column] || `Column ${column + 1}`);
}

/** A column's first few values. Words that the app turns into its own come first, with theirs. */
export function columnSample(
  table: Table,
  column: number,
  field: SheetField | null,
  count: number,
): string[] {
  const cells = [...new Set(columnCells(table, column, 500))];
  const translate = field && TRANSLATORS[field];
  const translated = cells.flatMap((cell) => {
    const word = translate?.(cell);
    return word && word !== cell.toLowerCase() ? `${clipped(cell)} → ${capitalize(word)}` : [];
  });
  return (translated.length > 0 ? translated : cells.map(clipped)).slice(0, count);
}

/** Everything that was read from a row but its name. */
export function arrivalSummary(item: Arrival, format: Format): string {
  return [
    capitalize(item.category ?? 'no category'),
    capitalize(item.color ?? ''),
    item.brand,
    item.size,
    item.priceCents !== null && format.money(item.priceCents, item.currency),
    item.purchaseDate && format.day(item.purchaseDate),
    item.earlierWears > 0 && countOf(item.earlierWears, 'earlier wear'),
    item.tagNames.join(', '),
    item.favorite && 'Favorite',
    capitalize(item.archiveReason ?? ''),
  ]
    .filter(Boolean)
    .join(' · ');
}
