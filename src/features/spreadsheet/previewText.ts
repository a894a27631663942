import { plural, t } from '@lingui/core/macro';

import type { Format } from '@/domain/format';
import {
  type ChoiceField,
  FIELD_NAMES,
  type FieldName,
  FIELDS,
  type FieldSpec,
} from '@/domain/item/fields';
import { isGarmentField, type SheetField } from '@/domain/spreadsheet/fields';
import { categoryIn, kindIn } from '@/domain/spreadsheet/nouns';
import { optionFinder } from '@/domain/spreadsheet/optionWords';
import type { SheetRow } from '@/domain/spreadsheet/reading';
import { columnCells, type Table } from '@/domain/spreadsheet/table';
import { foldCase } from '@/domain/text';
import type { Arrival } from '@/domain/waiting/entry';
import { availabilityLabel } from '@/text/availability';
import { archiveLabel, fieldLabel } from '@/text/fields';
import { valueLabel } from '@/text/fieldValues';
import { commaList } from '@/text/lists';

const LONGEST_QUOTE = 80;

/** A cell can be as long as the file, and have many lines. */
export function clipped(cell: string): string {
  const text = cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell;
  return text.replace(/\s*\n\s*/g, ' ');
}

export function columnName(table: Table, column: number): string {
  const number = column + 1;
  return clipped(table.headings[column] || t`Column ${number}`);
}

export function rowTitle({ number, item }: SheetRow): string {
  return item.name || t`Row ${number}`;
}

/** Finds the app's own values in a cell, for a field that has such. */
function valueFinder(name: FieldName): (cell: string) => readonly (string | null)[] {
  const { type } = FIELDS[name] as FieldSpec;
  if (name === 'category') return (cell) => [categoryIn(cell)];
  if (type === 'kind') return (cell) => [kindIn(cell, null)];
  if (type !== 'choice' && type !== 'choices') return () => [];
  const optionsIn = optionFinder(name as ChoiceField);
  const takesSeveral = type === 'choices' || name === 'color';
  return takesSeveral ? optionsIn : (cell) => optionsIn(cell).slice(0, 1);
}

function translations(name: FieldName, cells: readonly string[]): string[] {
  const valuesIn = valueFinder(name);
  return cells.flatMap((cell) => {
    const words = commaList(valuesIn(cell).flatMap((one) => (one ? valueLabel(name, one) : [])));
    return words && foldCase(words) !== foldCase(cell) ? `${clipped(cell)} → ${words}` : [];
  });
}

/** A column's first few values. Words that the app turns into its own come first, with theirs. */
export function columnSample(
  table: Table,
  column: number,
  field: SheetField | null,
  count: number,
): string[] {
  const cells = [...new Set(columnCells(table, column, 500))];
  const translated = field && isGarmentField(field) ? translations(field, cells) : [];
  return (translated.length > 0 ? translated : cells.map(clipped)).slice(0, count);
}

function fieldSummary(item: Arrival, name: FieldName, format: Format): string {
  const value = item[name];
  if (value === null) return name === 'category' ? t`No category` : '';
  switch ((FIELDS[name] as FieldSpec).type) {
    case 'text':
      return name === 'name' ? '' : clipped(value as string);
    case 'choice':
    case 'kind':
      return valueLabel(name, value as string);
    case 'choices':
      return commaList((value as string[]).map((one) => valueLabel(name, one)));
    case 'count': {
      const count = value as number;
      return count > 0 ? plural(count, { one: '# earlier wear', other: '# earlier wears' }) : '';
    }
    case 'price':
      return format.money(value as number, item.currency);
    case 'currency':
      return '';
    case 'day':
      return format.day(value as string);
    case 'flag':
      return value ? fieldLabel(name) : '';
  }
}

/** Everything that was read from a row but its name. */
export function arrivalSummary(item: Arrival, format: Format): string {
  const price =
    item.saleCents !== null && format.money(item.saleCents, item.saleCurrency ?? item.currency);
  const day = item.archivedOn && format.day(item.archivedOn);
  return [
    ...FIELD_NAMES.map((name) => fieldSummary(item, name, format)),
    commaList(item.tagNames),
    price ? t`Sold for ${price}` : item.archiveReason && archiveLabel(item.archiveReason),
    day && t`Removed on ${day}`,
    item.availability !== 'at-hand' && availabilityLabel(item.availability),
    item.storedIn,
  ]
    .filter(Boolean)
    .join(' · ');
}
