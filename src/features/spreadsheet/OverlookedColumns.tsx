import { plural, t } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';

import { withField, type ColumnFields } from '@/domain/spreadsheet/columns';
import { overlookedColumns, type KeyField } from '@/domain/spreadsheet/overlooked';
import type { Table } from '@/domain/spreadsheet/table';
import { quotedNames } from '@/text/lists';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { columnName } from './previewText';

const WARNINGS: Readonly<Record<KeyField, (count: number, columns: string) => string>> = {
  name: (count, columns) =>
    plural(count, {
      one: `The column ${columns} looks like names, but is left out.`,
      other: `The columns ${columns} look like names, but are left out.`,
    }),
  priceCents: (count, columns) =>
    plural(count, {
      one: `The column ${columns} looks like prices, but is left out.`,
      other: `The columns ${columns} look like prices, but are left out.`,
    }),
  earlierWears: (count, columns) =>
    plural(count, {
      one: `The column ${columns} looks like wear counts, but is left out.`,
      other: `The columns ${columns} look like wear counts, but are left out.`,
    }),
};

function actionLabel(field: KeyField): string {
  if (field === 'name') return t`Read as names`;
  return field === 'priceCents' ? t`Read as prices` : t`Read as wear counts`;
}

interface OverlookedColumnsProps {
  table: Table;
  fields: ColumnFields;
  onChange: (fields: ColumnFields) => void;
}

/** Warns of wears, prices and names that would be left behind. */
export function OverlookedColumns({
  table,
  fields,
  onChange,
}: OverlookedColumnsProps): ReactElement {
  const overlooked = useMemo(() => overlookedColumns(table, fields), [table, fields]);
  return (
    <>
      {[...new Set(overlooked.map(({ field }) => field))].map((field) => {
        const columns = overlooked.filter((one) => one.field === field).map((one) => one.column);
        const names = quotedNames(columns.map((column) => columnName(table, column)));
        return (
          <Notice key={field} icon={TriangleAlert} message={WARNINGS[field](columns.length, names)}>
            {columns.length === 1 && !fields.includes(field) && (
              <Button
                label={actionLabel(field)}
                variant="quiet"
                onPress={() => onChange(withField(fields, columns[0]!, field))}
              />
            )}
          </Notice>
        );
      })}
    </>
  );
}
