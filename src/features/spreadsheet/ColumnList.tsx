import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import { withField } from '@/domain/spreadsheet/columns';
import { SHEET_FIELDS, type SheetField } from '@/domain/spreadsheet/fields';
import type { Table } from '@/domain/spreadsheet/table';
import { columnLabel } from '@/text/sheetWords';
import { FieldFrame } from '@/ui/Field';
import { RadioGroup } from '@/ui/RadioGroup';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { LongList } from './LongList';
import { columnName, columnSample } from './previewText';

/** What the columns of a closet, or of a log, can be read as. */
export interface ColumnKind<Field extends string> {
  options: readonly Field[];
  labelOf: (field: Field) => string;
  /** The garment's field that it stands for, if any. */
  fieldOf: (field: Field) => SheetField | null;
  assign: (
    fields: readonly (Field | null)[],
    column: number,
    field: Field | null,
  ) => readonly (Field | null)[];
}

export const CLOSET_COLUMNS: ColumnKind<SheetField> = {
  options: SHEET_FIELDS,
  labelOf: columnLabel,
  fieldOf: (field) => field,
  assign: withField,
};

interface ColumnListProps<Field extends string> {
  table: Table;
  kind: ColumnKind<Field>;
  fields: readonly (Field | null)[];
  onChange: (fields: readonly (Field | null)[]) => void;
}

/** What each column is read as, and the sheet that changes it. */
export function ColumnList<Field extends string>({
  table,
  kind,
  fields,
  onChange,
}: ColumnListProps<Field>): ReactElement {
  const labelOf = (field: Field | null): string => (field ? kind.labelOf(field) : t`Left out`);
  const sampleOf = (column: number, count: number): string[] => {
    const field = fields[column];
    return columnSample(table, column, field ? kind.fieldOf(field) : null, count);
  };
  const [open, setOpen] = useState<number | null>(null);
  return (
    <>
      <LongList
        title={t`Columns`}
        footnote={t`Tap a column to change what it is read as.`}
        entries={fields.map((field, column) => ({ field, column }))}
        shown={20}
        rowFor={({ field, column }) => ({
          title: columnName(table, column),
          detail: sampleOf(column, 2).join(' · ') || t({ message: 'Empty', context: 'column' }),
          value: labelOf(field),
          onPress: () => setOpen(column),
        })}
      />
      {open !== null && (
        <Sheet title={columnName(table, open)} onClose={() => setOpen(null)}>
          <FieldFrame label={t`Read this column as`}>
            <RadioGroup
              label={t`Read this column as`}
              options={[...kind.options, null]}
              labelOf={labelOf}
              value={fields[open]}
              onChange={(field) => {
                onChange(kind.assign(fields, open, field));
                setOpen(null);
              }}
            />
          </FieldFrame>
          <FieldFrame label={t`It holds`}>
            <Text variant="detail" tone="muted">
              {sampleOf(open, 100).join('\n') || t`Nothing`}
            </Text>
          </FieldFrame>
        </Sheet>
      )}
    </>
  );
}
