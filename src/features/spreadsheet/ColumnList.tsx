import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import { withField, type ColumnFields } from '@/domain/spreadsheet/columns';
import { SHEET_FIELDS, type SheetField } from '@/domain/spreadsheet/fields';
import type { Table } from '@/domain/spreadsheet/table';
import { columnLabel } from '@/text/sheetWords';
import { FieldFrame } from '@/ui/Field';
import { RadioGroup } from '@/ui/RadioGroup';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { LongList } from './LongList';
import { columnName, columnSample } from './previewText';

const labelOf = (field: SheetField | null): string => (field ? columnLabel(field) : t`Left out`);

interface ColumnListProps {
  table: Table;
  fields: ColumnFields;
  onChange: (fields: ColumnFields) => void;
}

/** What each column is read as, and the sheet that changes it. */
export function ColumnList({ table, fields, onChange }: ColumnListProps): ReactElement {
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
          detail:
            columnSample(table, column, field, 2).join(' · ') ||
            t({ message: 'Empty', context: 'column' }),
          value: labelOf(field),
          onPress: () => setOpen(column),
        })}
      />
      {open !== null && (
        <Sheet title={columnName(table, open)} onClose={() => setOpen(null)}>
          <FieldFrame label={t`Read this column as`}>
            <RadioGroup
              label={t`Read this column as`}
              options={[...SHEET_FIELDS, null]}
              labelOf={labelOf}
              value={fields[open]}
              onChange={(field) => {
                onChange(withField(fields, open, field));
                setOpen(null);
              }}
            />
          </FieldFrame>
          <FieldFrame label={t`It holds`}>
            <Text variant="detail" tone="muted">
              {columnSample(table, open, fields[open] ?? null, 100).join('\n') || t`Nothing`}
            </Text>
          </FieldFrame>
        </Sheet>
      )}
    </>
  );
}
