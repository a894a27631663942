import Heart from 'lucide-react-native/icons/heart';
import { Fragment, type ReactElement } from 'react';

import type { FieldMessages } from '@/domain/errors';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Column } from '@/ui/layout';

import type { FormContext, FormValues } from './formValues';
import { GarmentField } from './GarmentField';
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
  return (
    <>
      {(['name', 'brand', 'size', 'priceCents', 'purchaseDate', 'earlierWears'] as const).map(
        (name) => (
          <Fragment key={name}>
            {anchor(name, <GarmentField {...{ name, values, problems, context, change }} />)}
          </Fragment>
        ),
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
