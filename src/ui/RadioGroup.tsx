import type { ReactElement, ReactNode } from 'react';

import { Chip, ChipGroup } from './Chip';

interface RadioGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  /** None is chosen while this is not one of the options. */
  value: NoInfer<Value> | null | undefined;
  /** Also called for the option that is already chosen. */
  onChange: (option: Value) => unknown;
  /** More chips after the options, such as one that adds an option. */
  children?: ReactNode;
}

/** Chips of which one can be chosen. */
export function RadioGroup<const Value extends string | number | boolean | null>({
  label,
  options,
  labelOf,
  value,
  onChange,
  children,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
