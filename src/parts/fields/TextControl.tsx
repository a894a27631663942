import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { readTypedValues } from '@/data/items/reads';
import { FIELDS, type FieldsLike } from '@/domain/item/fields';
import { foldForSearch } from '@/domain/text';
import { useRead } from '@/state/useRead';
import { fieldLabel } from '@/text/fields';
import { itemName } from '@/text/itemName';
import { Chip, ChipStrip } from '@/ui/Chip';
import { Field, useFieldStyles } from '@/ui/Field';

import type { ControlProps, KeyboardProps } from './controlProps';
import type { FormContext, FormValues } from './formValues';
import { chosenKind } from './kindChoice';

const MOST_COMPLETIONS = 8;

type TextControlProps = ControlProps & {
  name: FieldsLike<{ type: 'text' }>;
  keyboard: KeyboardProps;
};

function automaticName(values: FormValues, context: FormContext): string | undefined {
  const { category, kind } = chosenKind(values, context);
  return category === null ? undefined : itemName({ ...values, category, kind, name: '' });
}

export function TextControl({
  name,
  values,
  context,
  change,
  error,
  keyboard,
}: TextControlProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const onChangeText = (typed: string): void => change((draft) => (draft[name] = typed));
  const field = { label: fieldLabel(name), value: values[name], error, onChangeText };
  if ('lines' in FIELDS[name]) {
    // Its return key starts a new line.
    const { ref, autoFocus } = keyboard;
    const style = [fieldStyles.input, styles.lines, error !== undefined && fieldStyles.invalid];
    return <Field multiline style={style} {...field} {...{ ref, autoFocus }} />;
  }
  if (!('repeats' in FIELDS[name])) {
    const placeholder = name === 'name' ? automaticName(values, context) : undefined;
    return <Field placeholder={placeholder} {...field} {...keyboard} />;
  }
  return (
    <View>
      <Field
        autoCapitalize={name === 'size' ? 'characters' : 'words'}
        autoCorrect={false}
        {...field}
        {...keyboard}
      />
      <Completions
        name={name as FieldsLike<{ repeats: true }>}
        value={values[name]}
        onChoose={onChangeText}
      />
    </View>
  );
}

interface CompletionsProps {
  name: FieldsLike<{ repeats: true }>;
  value: string;
  onChoose: (text: string) => void;
}

/** What the user has typed in this field before, one tap away. */
function Completions({ name, value, onChoose }: CompletionsProps): ReactElement | null {
  const known = useRead(['typed', name], (db) => readTypedValues(db, name)) ?? [];
  const typed = foldForSearch(value);
  const completions = known
    .filter((text) => text !== value && foldForSearch(text).includes(typed))
    .slice(0, MOST_COMPLETIONS);
  if (completions.length === 0) return null;
  return (
    <ChipStrip>
      {completions.map((text) => (
        <Chip key={text} label={text} onPress={() => onChoose(text)} />
      ))}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({ lines: { minHeight: 96, textAlignVertical: 'top' } });
