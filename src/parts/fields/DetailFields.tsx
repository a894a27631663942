import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import type { FieldMessages } from '@/domain/errors';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Column } from '@/ui/layout';

import { CompletingField } from './CompletingField';
import { DateField } from './DateField';
import type { FormContext, FormValues } from './formValues';
import { PriceField } from './PriceField';
import { TagsField } from './TagsField';

export type ChangeValues = (recipe: (values: FormValues) => unknown) => void;

interface DetailFieldsProps {
  values: FormValues;
  problems: FieldMessages;
  context: FormContext;
  change: ChangeValues;
  /** Wraps a field so that the form can scroll to it. */
  anchor: (field: string, content: ReactElement) => ReactElement;
}

/** The optional fields. */
export function DetailFields({
  values,
  problems,
  context,
  change,
  anchor,
}: DetailFieldsProps): ReactElement {
  const text = (key: 'name' | 'brand' | 'size' | 'earlierWears') => ({
    value: values[key],
    error: problems[key],
    onChangeText: (typed: string) => change((draft) => (draft[key] = typed)),
  });
  return (
    <>
      {anchor('name', <Field label="Name" placeholder="Optional" {...text('name')} />)}
      {anchor('brand', <CompletingField field="brand" {...text('brand')} />)}
      {anchor('size', <CompletingField field="size" {...text('size')} />)}
      {anchor(
        'priceCents',
        <PriceField
          value={values}
          context={context}
          error={problems.priceCents}
          onChange={(typed) => change((draft) => Object.assign(draft, typed))}
        />,
      )}
      {anchor(
        'purchaseDate',
        <DateField
          label="Purchase date"
          value={values.purchaseDate}
          latest={context.latestDay}
          error={problems.purchaseDate}
          onChange={(day) => change((draft) => (draft.purchaseDate = day))}
        />,
      )}
      {anchor(
        'earlierWears',
        <Field
          label="Earlier wears"
          inputMode="numeric"
          placeholder="0"
          hint="Times you wore it before you started logging. A guess is fine."
          {...text('earlierWears')}
        />,
      )}
      {anchor(
        'newTag',
        <Column gap="sm">
          <TagsField
            value={values}
            error={problems.newTag}
            onChange={(update) => change((draft) => Object.assign(draft, update(draft)))}
          />
          <ChipGroup>
            <Chip
              role="checkbox"
              label="Favorite"
              icon={Heart}
              selected={values.favorite}
              onPress={() => change((draft) => (draft.favorite = !draft.favorite))}
            />
          </ChipGroup>
        </Column>,
      )}
    </>
  );
}
