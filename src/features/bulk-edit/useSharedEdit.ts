import { useState } from 'react';

import {
  blankFields,
  isBlank,
  sharedFields,
  type FieldName,
  type GarmentFields,
} from '@/domain/item/fields';
import type { Item } from '@/domain/item/item';
import type { ControlProps } from '@/parts/fields/controlProps';
import { readChanges, valuesOf, type FormProblems } from '@/parts/fields/formValues';
import { useFormContext } from '@/parts/fields/useFormContext';
import { useFormValues } from '@/parts/fields/useFormValues';

interface SharedEdit {
  form: ControlProps;
  /** What the items agree on, with the changes. */
  result: GarmentFields;
  /** Only what was touched. */
  changes: Partial<GarmentFields>;
  problems: FormProblems;
  /** Whether the items differ in it, and would go on differing. */
  isMixed: (name: FieldName) => boolean;
  /** A mixed field starts blank, so emptying it on every item has to be asked for. */
  clear: (name: FieldName) => void;
}

const isUnset = (value: GarmentFields[FieldName]): boolean => isBlank(value) || value === false;

function agreedOn(items: readonly Item[]): GarmentFields {
  const shared = sharedFields(items);
  const hasOneCurrency = items.every((item) => item.currency === shared.currency);
  return hasOneCurrency ? shared : { ...shared, priceCents: null };
}

export function useSharedEdit(items: readonly Item[]): SharedEdit {
  const context = useFormContext();
  const [shared] = useState(() => agreedOn(items));
  const [start] = useState(() => valuesOf(shared, context.ownCurrency, context.decimalSeparator));
  const [values, change] = useFormValues(start);
  const [cleared, setCleared] = useState<FieldName[]>([]);

  const typed = readChanges(start, values, context);
  const blank = blankFields(shared.currency);
  const changes: Partial<GarmentFields> = {
    ...Object.fromEntries(cleared.map((name) => [name, blank[name]])),
    ...typed.changes,
  };
  return {
    form: { values, context, change },
    result: { ...shared, ...changes },
    changes,
    problems: typed.problems,
    isMixed: (name) =>
      !(name in changes) && isUnset(shared[name]) && items.some((item) => !isUnset(item[name])),
    clear: (name) => setCleared([...cleared, name]),
  };
}
