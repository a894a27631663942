import { produce } from 'immer';
import { useState } from 'react';

import type { ChangeValues } from './controlProps';
import type { FormValues } from './formValues';

/** A form's values, and the `change` that its fields take. */
export function useFormValues(start: FormValues | (() => FormValues)): [FormValues, ChangeValues] {
  const [values, setValues] = useState(start);
  return [values, (recipe) => setValues((before) => produce(before, (next) => void recipe(next)))];
}
