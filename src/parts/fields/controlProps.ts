import type { ComponentRef, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { FormContext, FormValues } from './formValues';

/** Takes an Immer recipe. */
export type ChangeValues = (recipe: (values: FormValues) => unknown) => void;

/** What a field's control needs of its form. */
export interface ControlProps {
  values: FormValues;
  context: FormContext;
  change: ChangeValues;
  error?: string;
}

export type InputHandle = ComponentRef<typeof TextInput>;

/** How a text input takes the focus and hands it on. */
export type KeyboardProps = Pick<
  TextInputProps,
  'autoFocus' | 'enterKeyHint' | 'onSubmitEditing' | 'blurOnSubmit'
> & { ref?: Ref<InputHandle> };
