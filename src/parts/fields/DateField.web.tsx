import type { ReactElement } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';

import { FieldFrame, useFieldStyles } from '@/ui/Field';

import { UNFINISHED_DATE, type DateFieldProps } from './dateFieldProps';

export function DateField({ value, onChange, latest, ...frame }: DateFieldProps): ReactElement {
  const styles = useFieldStyles();
  const report = ({ target }: { target: HTMLInputElement }): void => {
    const typed = target.validity.badInput ? UNFINISHED_DATE : target.value || null;
    if (typed !== value) onChange(typed);
  };
  return (
    <FieldFrame {...frame}>
      {createElement('input', {
        type: 'date',
        'aria-label': frame.label,
        'aria-invalid': frame.error !== undefined,
        value: value === UNFINISHED_DATE ? '' : (value ?? ''),
        max: latest,
        onChange: report,
        // Browsers report no change until a date is whole.
        onKeyUp: report,
        onBlur: report,
        style: [
          styles.input,
          { borderStyle: 'solid', boxSizing: 'border-box', fontFamily: 'System', width: '100%' },
          frame.error !== undefined && styles.invalid,
        ],
      })}
    </FieldFrame>
  );
}
