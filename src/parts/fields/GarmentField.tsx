import { t } from '@lingui/core/macro';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement, Ref } from 'react';

import { FIELDS, type FieldName, type FieldsLike, type FieldSpec } from '@/domain/item/fields';
import type { Ranked } from '@/domain/recognition/guess';
import { fieldLabel } from '@/text/fields';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/Field';

import { ChoiceControl } from './ChoiceControl';
import type { ControlProps, InputHandle, KeyboardProps } from './controlProps';
import { DateField } from './DateField';
import type { FormProblems } from './formValues';
import { KindControl } from './KindControl';
import { MoreColorsControl } from './MoreColorsControl';
import { PriceField } from './PriceField';
import { TextControl } from './TextControl';

interface GarmentFieldProps extends Omit<ControlProps, 'error'> {
  name: FieldName;
  problems: FormProblems;
  /** Given while a choice or the kind is a guess and not the user's own. */
  guess?: Ranked<string>;
  // These four apply where `isTyped` holds.
  autoFocus?: boolean;
  /** Runs on the keyboard's return key. The keyboard stays open. */
  onSubmit?: () => unknown;
  /** What that key says. */
  submitKey?: 'next' | 'done';
  inputRef?: Ref<InputHandle>;
}

/** Whether the field's control is a text input, which can take the focus. */
export function isTyped(name: FieldName): boolean {
  return ['text', 'price', 'count'].includes(FIELDS[name].type);
}

/** Each field with its type, so that a check of the one narrows the other. */
type TypedName = {
  [Type in FieldSpec['type']]: { type: Type; name: FieldsLike<{ type: Type }> };
}[FieldSpec['type']];

/** The control for any field. The price draws the currency, and the kind needs a category. */
export function GarmentField({
  problems,
  guess,
  autoFocus,
  onSubmit,
  submitKey = 'next',
  inputRef,
  ...props
}: GarmentFieldProps): ReactElement | null {
  const { type, name } = { type: FIELDS[props.name].type, name: props.name } as TypedName;
  const { values, context, change } = props;
  const error = problems[name];
  const label = fieldLabel(name);
  const control = { values, context, change, error };
  const keyboard: KeyboardProps = {
    ref: inputRef,
    autoFocus,
    ...(onSubmit && {
      enterKeyHint: submitKey,
      blurOnSubmit: false,
      onSubmitEditing: () => void onSubmit(),
    }),
  };

  switch (type) {
    case 'text':
      return <TextControl name={name} keyboard={keyboard} {...control} />;
    case 'choice':
      return <ChoiceControl name={name} guess={guess} {...control} />;
    case 'choices':
      return <MoreColorsControl name={name} {...control} />;
    case 'kind':
      return <KindControl guess={guess} {...control} />;
    case 'price':
      return <PriceField keyboard={keyboard} {...control} />;
    case 'currency':
      return null;
    case 'count':
      return (
        <Field
          label={label}
          inputMode="numeric"
          placeholder="0"
          hint={
            name === 'earlierWears'
              ? t`Times you wore it before you started logging. A guess is fine.`
              : undefined
          }
          value={values[name]}
          error={error}
          onChangeText={(typed) => change((draft) => (draft[name] = typed))}
          {...keyboard}
        />
      );
    case 'day':
      return (
        <DateField
          label={label}
          value={values[name]}
          latest={context.latestDay}
          error={error}
          onChange={(day) => change((draft) => (draft[name] = day))}
        />
      );
    case 'flag':
      return (
        <ChipGroup>
          <Chip
            role="checkbox"
            label={label}
            icon={name === 'favorite' ? Heart : undefined}
            selected={values[name]}
            onPress={() => change((draft) => (draft[name] = !draft[name]))}
          />
        </ChipGroup>
      );
  }
}
