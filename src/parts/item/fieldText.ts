import { t } from '@lingui/core/macro';

import type { Format } from '@/domain/format';
import { FIELDS, type FieldName, type GarmentFields } from '@/domain/item/fields';
import { valueLabel } from '@/text/fieldValues';
import { commaList } from '@/text/lists';

/** A field's value as the user reads it. Empty when nothing is filled in. */
export function fieldText(garment: GarmentFields, name: FieldName, format: Format): string {
  const value = garment[name];
  const { type } = FIELDS[name];
  if (value === null) return '';
  if (Array.isArray(value)) return commaList(value.map((option) => valueLabel(name, option)));
  if (typeof value === 'boolean') return value ? t`Yes` : '';
  if (typeof value === 'string')
    return type === 'day' ? format.day(value) : valueLabel(name, value);
  if (type === 'price') return format.money(value, garment.currency);
  return value === 0 ? '' : format.number(value);
}
