import { useState, type ReactElement } from 'react';

import { withField, type ColumnFields } from '@/domain/spreadsheet/columns';
import { FIELD_LABELS, SHEET_FIELDS, type SheetField } from '@/domain/spreadsheet/fields';
import type { Table } from '@/domain/spreadsheet/table';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FieldFrame } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { LongList } from './LongList';
import { columnName, columnSample } from './previewText';

const labelOf = (field: SheetField | null): string => (field ? FIELD_LABELS[field] : 'Left out');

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
        title="Columns"
        footnote="Tap a column to change what it is read as."
        entries={fields.map((field, column) => ({ field, column }))}
        shown={20}
        rowFor={({ field, column }) => ({
          title: columnName(table, column),
          detail: columnSample(table, column, field, 2).join(' · ') || 'Empty',
          value: labelOf(field),
          onPress: () => setOpen(column),
        })}
      />
      {open !== null && (
        <Sheet title={columnName(table, open)} onClose={() => setOpen(null)}>
          <FieldFrame label="Read this column as">
            <ChipGroup role="radiogroup" aria-label="Read this column as">
              {[...SHEET_FIELDS, null].map((field) => (
                <Chip
                  key={field}
                  role="radio"
                  label={labelOf(field)}
                  selected={field === fields[open]}
                  onPress={() => {
                    onChange(withField(fields, open, field));
                    setOpen(null);
                  }}
                />
              ))}
            </ChipGroup>
          </FieldFrame>
          <FieldFrame label="It holds">
            <Text variant="detail" tone="muted">
              {columnSample(table, open, fields[open] ?? null, 100).join('\n') || 'Nothing'}
            </Text>
          </FieldFrame>
        </Sheet>
      )}
    </>
  );
}
