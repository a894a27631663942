import Info from 'lucide-react-native/icons/info';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { roomFor } from '@/domain/billing/limits';
import type { SheetReading } from '@/domain/spreadsheet/reading';
import type { Table } from '@/domain/spreadsheet/table';
import { countOf } from '@/domain/text';
import { distinctTags } from '@/domain/waiting/entry';
import { useIsPremium } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { useTags } from '@/state/wardrobe';
import { Notice } from '@/ui/Notice';

import { LongList } from './LongList';
import { arrivalSummary, clipped, columnName } from './previewText';

/** What the user should know before importing: limits, guesses and unread cells. */
export function ReadingWarnings({
  table,
  reading,
}: {
  table: Table;
  reading: SheetReading;
}): ReactElement {
  const tags = useTags() ?? [];
  const room = roomFor('tags', tags.length, useIsPremium());
  const newTags = distinctTags(
    reading.rows.flatMap((row) => row.item.tagNames),
    tags.map((tag) => tag.name),
  );
  return (
    <>
      {newTags.length > room && (
        <Notice
          icon={Tags}
          message={`This file has ${countOf(newTags.length, 'new tag')} and the free plan has room for ${room}. All are kept for now, and you decide when you save.`}
        />
      )}
      {reading.categoriesFromNames > 0 && (
        <Notice
          icon={Info}
          message={`The category of ${countOf(reading.categoriesFromNames, 'row')} was taken from the name.`}
        />
      )}
      <LongList
        title={`${countOf(reading.problems.length, 'cell')} could not be read`}
        footnote="The rest of each row is kept."
        entries={reading.problems}
        shown={10}
        rowFor={({ row, column, cell, message }) => ({
          title: `“${clipped(cell)}”`,
          detail: `Row ${row}, ${columnName(table, column)}. ${message}`,
        })}
      />
    </>
  );
}

/** Each row as it was read, and the rows that are no items. */
export function ReadRows({ reading }: { reading: SheetReading }): ReactElement {
  const format = useFormat();
  return (
    <>
      <LongList
        title="Rows"
        entries={reading.rows}
        shown={10}
        rowFor={({ number, item }) => ({
          title: item.name || `Row ${number}`,
          detail: arrivalSummary(item, format),
        })}
      />
      <LongList
        title="Rows left out"
        footnote="Titles, totals, and rows with nothing in the chosen columns."
        entries={reading.skipped}
        shown={3}
        rowFor={({ number, cells }) => ({
          title: clipped(cells.filter(Boolean).join(', ')),
          detail: `Row ${number}`,
        })}
      />
    </>
  );
}
