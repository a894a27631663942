import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import type { Day } from '@/domain/day';
import type { FieldMessages } from '@/domain/errors';
import { toggled } from '@/domain/toggle';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Column } from '@/ui/layout';

import { CompletingField } from './CompletingField';
import { DateField } from './DateField';
import { TagsField } from './TagsField';
import type { FormValues } from './formValues';

export type ChangeValues = (recipe: (values: FormValues) => unknown) => void;

interface DetailFieldsProps {
  values: FormValues;
  problems: FieldMessages;
  latestDay: Day;
  change: ChangeValues;
  /** Wraps a field so that the form can scroll to it. */
  anchor: (field: string, content: ReactElement) => ReactElement;
}

/** The optional fields. */
export function DetailFields({
  values,
  problems,
  latestDay,
  change,
  anchor,
}: DetailFieldsProps): ReactElement {
  const text = (
    key: 'name' | 'brand' | 'size' | 'price' | 'earlierWears',
    field: string = key,
  ) => ({
    value: values[key],
    error: problems[field],
    onChangeText: (typed: string) => change((draft) => (draft[key] = typed)),
  });
  return (
    <>
      {anchor('name', <Field label="Name" placeholder="Optional" {...text('name')} />)}
      {anchor('brand', <CompletingField field="brand" {...text('brand')} />)}
      {anchor('size', <CompletingField field="size" {...text('size')} />)}
      {anchor(
        'priceCents',
        <Field
          label="Price"
          inputMode="decimal"
          hint={`In ${values.currency}, for the cost per wear.`}
          {...text('price', 'priceCents')}
        />,
      )}
      {anchor(
        'purchaseDate',
        <DateField
          label="Purchase date"
          value={values.purchaseDate}
          latest={latestDay}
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
      <Column gap="sm">
        <TagsField
          tagIds={values.tagIds}
          onToggle={(id) => change((draft) => (draft.tagIds = toggled(draft.tagIds, id)))}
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
      </Column>
    </>
  );
}
