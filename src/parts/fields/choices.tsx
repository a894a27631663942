import type { ReactElement } from 'react';

import { CATEGORIES, COLOR_SWATCHES, COLORS, type Category, type Color } from '@/domain/item';
import { capitalize } from '@/domain/text';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FieldFrame, type Labelled } from '@/ui/Field';

interface ChoiceProps<T> extends Omit<Labelled, 'label'> {
  value: T | null;
  onChange: (value: T) => void;
}

function Radios<T extends string>({
  options,
  swatches,
  value,
  onChange,
  ...frame
}: ChoiceProps<T> & {
  label: string;
  options: readonly T[];
  swatches?: Readonly<Record<T, string>>;
}): ReactElement {
  return (
    <FieldFrame {...frame}>
      <ChipGroup role="radiogroup" aria-label={frame.label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={capitalize(option)}
            swatch={swatches?.[option]}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function CategoryField(props: ChoiceProps<Category>): ReactElement {
  return <Radios label="Category" options={CATEGORIES} {...props} />;
}

const NO_COLOR = 'none';
const SWATCHES = { ...COLOR_SWATCHES, [NO_COLOR]: 'transparent' };

export function ColorField({ onChange, ...props }: ChoiceProps<Color | null>): ReactElement {
  return (
    <Radios<Color | typeof NO_COLOR>
      label="Color"
      options={props.value === null ? COLORS : [...COLORS, NO_COLOR]}
      swatches={SWATCHES}
      onChange={(choice) => onChange(choice === NO_COLOR ? null : choice)}
      {...props}
    />
  );
}
