import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { FIELDS, type FieldsLike } from '@/domain/item/fields';
import { dressinessOf, warmthOf } from '@/domain/item/kinds';
import { fieldLabel, optionLabel, type OptionOf } from '@/text/fields';
import { RadioGroup } from '@/ui/RadioGroup';

import { ChoiceFrame, type ChoiceFrameProps } from './ChoiceFrame';
import { ColorPalette } from './ColorPalette';
import type { ControlProps } from './controlProps';
import type { FormValues } from './formValues';
import { chosenKind } from './kindChoice';

type ChoiceName = FieldsLike<{ type: 'choice' }>;

const FOLLOWING_THE_KIND: { [Name in ChoiceName]?: (values: FormValues) => FormValues[Name] } = {
  warmth: warmthOf,
  dressiness: dressinessOf,
};

type ChoiceControlProps = ControlProps & Pick<ChoiceFrameProps, 'guess'> & { name: ChoiceName };

export function ChoiceControl({
  name,
  values,
  context,
  change,
  ...frame
}: ChoiceControlProps): ReactElement {
  const own = values[name];
  const shown = FOLLOWING_THE_KIND[name]?.({ ...values, ...chosenKind(values, context) }) ?? own;
  const choose = (value: FormValues[ChoiceName]): void =>
    change((draft) => {
      Object.assign(draft, { [name]: value });
      if (value === null) draft.cleared.push(name);
      if (name === 'category' && value !== values.category) draft.kind = null;
      if (name === 'color') draft.moreColors = draft.moreColors.filter((color) => color !== value);
    });
  return (
    <ChoiceFrame
      name={name}
      hint={shown === own ? undefined : t`Follows the kind until you choose.`}
      onClear={own === null || name === 'category' ? undefined : () => choose(null)}
      {...frame}
    >
      {name === 'color' ? (
        <ColorPalette value={values.color} onChange={choose} />
      ) : (
        <RadioGroup<OptionOf<ChoiceName>>
          label={fieldLabel(name)}
          options={FIELDS[name].options}
          labelOf={(option) => optionLabel<ChoiceName>(name, option)}
          value={shown}
          onChange={choose}
        />
      )}
    </ChoiceFrame>
  );
}
