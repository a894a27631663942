import type { ReactElement } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';

import { FieldFrame, useFieldStyles } from '@/ui/Field';

import type { DateFieldProps } from './dateFieldProps';

export function DateField({ value, onChange, latest, ...frame }: DateFieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <FieldFrame {...frame}>
      {createElement('input', {
        type: 'date',
        'aria-label': frame.label,
        'aria-invalid': frame.error !== undefined,
        value: value ?? '',
        max: latest,
        onChange: (event: { target: HTMLInputElement }) => onChange(event.target.value || null),
        style: [
          styles.input,
          { borderStyle: 'solid', boxSizing: 'border-box', fontFamily: 'System', width: '100%' },
          frame.error !== undefined && styles.invalid,
        ],
      })}
    </FieldFrame>
  );
}
