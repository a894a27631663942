import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { fieldLabel } from '@/text/fields';

import { AmountField } from './AmountField';
import type { ControlProps, KeyboardProps } from './controlProps';

export function PriceField({
  values,
  context,
  change,
  error,
  keyboard,
}: ControlProps & { keyboard: KeyboardProps }): ReactElement {
  return (
    <AmountField
      label={fieldLabel('priceCents')}
      hint={t`For the cost per wear.`}
      value={values}
      onChange={(typed) => change((draft) => Object.assign(draft, typed))}
      {...{ context, error, keyboard }}
    />
  );
}
