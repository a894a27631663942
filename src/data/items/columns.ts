import { FIELD_NAMES, FIELDS, mapFields, type GarmentFields } from '@/domain/item/fields';

import { jsonFlag, type Row } from '../sql';

/** The expression that gives each field as JSON, in `items` and `waiting_items` alike. */
export const FIELD_EXPRESSIONS = mapFields(({ type, column }) => {
  if (type === 'flag') return jsonFlag(column);
  return type === 'choices' ? `json(${column})` : column;
});

/** True of a row in which nothing has been filled in. */
export const HAS_NO_FIELD = FIELD_NAMES.filter((name) => name !== 'currency')
  .map((name) => {
    const { type, column } = FIELDS[name];
    return type === 'price' ? `${column} IS NULL` : `ifnull(${column}, '') IN ('', '[]', 0)`;
  })
  .join(' AND ');

/** The columns for whichever fields are given. */
export function fieldColumns(fields: Partial<GarmentFields>): Row {
  const row: Record<string, Row[string]> = {};
  for (const name of FIELD_NAMES) {
    const value = fields[name];
    if (value === undefined) continue;
    row[FIELDS[name].column] = Array.isArray(value) ? JSON.stringify(value) : value;
  }
  return row;
}
