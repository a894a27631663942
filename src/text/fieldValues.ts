import { type ChoiceField, type FieldName, FIELDS } from '@/domain/item/fields';
import type { Kind } from '@/domain/item/kinds';

import { optionLabel, type OptionOf } from './fields';
import { kindLabel } from './kinds';

/** One of the values that `valuesIn` gives, as the user reads it. */
export function valueLabel(name: FieldName, value: string): string {
  const spec = FIELDS[name];
  if ('options' in spec) return optionLabel(name as ChoiceField, value as OptionOf<ChoiceField>);
  return spec.type === 'kind' ? kindLabel(value as Kind) : value;
}
