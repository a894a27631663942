import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/ui/Chip';

interface RadioChipsProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange: (value: T) => void;
}

export function RadioChips<T>({
  label,
  options,
  value,
  onChange,
}: RadioChipsProps<T>): ReactElement {
  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
