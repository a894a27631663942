import { plural, t } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { roomFor } from '@/domain/billing/limits';
import type { CellProblem, SheetReading, SheetRow } from '@/domain/spreadsheet/reading';
import type { Table } from '@/domain/spreadsheet/table';
import { distinctTags } from '@/domain/waiting/entry';
import { useIsPremium } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { useTags } from '@/state/wardrobe';
import { describeProblem } from '@/text/failures';
import type { ListRowProps } from '@/ui/Card';
import { Notice } from '@/ui/Notice';

import { LongList } from './LongList';
import { arrivalSummary, clipped, columnName, rowTitle } from './previewText';

const rowName = (number: number): string => t`Row ${number}`;

function problemRow(table: Table, { row, column, cell, problem }: CellProblem): ListRowProps {
  const [text, heading, why] = [clipped(cell), columnName(table, column), describeProblem(problem)];
  return { title: t`“${text}”`, detail: t`Row ${row}, ${heading}. ${why}` };
}

/** Unknown words are left to their own list. */
export function UnreadCells({
  table,
  problems,
  footnote,
}: {
  table: Table;
  problems: readonly CellProblem[];
  footnote: string;
}): ReactElement {
  const unread = problems.filter(({ wordKey }) => wordKey === undefined);
  const problemCount = unread.length;
  return (
    <LongList
      title={plural(problemCount, {
        one: '# cell could not be read',
        other: '# cells could not be read',
      })}
      footnote={footnote}
      entries={unread}
      shown={10}
      rowFor={(problem) => problemRow(table, problem)}
    />
  );
}

export function SkippedRows({
  rows,
  footnote,
}: {
  rows: SheetReading['skipped'];
  footnote: string;
}): ReactElement {
  return (
    <LongList
      title={t`Rows left out`}
      footnote={footnote}
      entries={rows}
      shown={3}
      rowFor={({ number, cells }) => ({
        title: clipped(cells.filter(Boolean).join(', ')),
        detail: rowName(number),
      })}
    />
  );
}

/** What the user should know before importing: limits, guesses and unread cells. */
export function ReadingWarnings({
  table,
  reading,
  added,
}: {
  table: Table;
  reading: SheetReading;
  /** The rows that will wait. */
  added: readonly SheetRow[];
}): ReactElement {
  const tags = useTags() ?? [];
  const room = roomFor('tags', tags.length, useIsPremium());
  const { categoriesFromNames } = reading;
  const newTagCount = distinctTags(
    added.flatMap((row) => row.item.tagNames),
    tags.map((tag) => tag.name),
  ).length;
  return (
    <>
      {newTagCount > room && (
        <Notice
          icon={Tags}
          message={plural(newTagCount, {
            one: `This file has # new tag and the free plan has room for ${room}. All are kept for now, and you decide when you save.`,
            other: `This file has # new tags and the free plan has room for ${room}. All are kept for now, and you decide when you save.`,
          })}
        />
      )}
      {categoriesFromNames > 0 && (
        <Notice
          icon={Info}
          message={plural(categoriesFromNames, {
            one: 'The category of # row was taken from its name or section.',
            other: 'The category of # rows was taken from their name or section.',
          })}
        />
      )}
      <UnreadCells
        table={table}
        problems={reading.problems}
        footnote={t`The rest of each row is kept.`}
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
        title={t`Rows`}
        entries={reading.rows}
        shown={10}
        rowFor={(row) => ({
          title: rowTitle(row),
          detail: arrivalSummary(row.item, format),
        })}
      />
      <SkippedRows
        rows={reading.skipped}
        footnote={t`Headings, totals, what you do not own yet, and rows with nothing in the chosen columns.`}
      />
    </>
  );
}
