import type { ReactElement } from 'react';

import { ListRow } from '@/ui/Card';
import { RadioGroup } from '@/ui/RadioGroup';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { SearchSheet, Tick } from './SearchSheet';

const MOST_CHIPS = 30;

export interface ChoiceSheetProps<T> {
  title: string;
  hint?: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  onClose: () => void;
}

/** Takes one choice and closes. Many options become a list that can be searched. */
export function ChoiceSheet<T>({
  title,
  hint,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<T>): ReactElement {
  const choose = (chosen: T): void => {
    onClose();
    onChange(chosen);
  };
  if (options.length > MOST_CHIPS) {
    return (
      <SearchSheet
        title={title}
        options={options.map((option) => ({ ...option, id: String(option.value) }))}
        textOf={({ label }) => label}
        renderOption={(option) => (
          <ListRow
            title={option.label}
            trailing={option.value === value && <Tick />}
            onPress={() => choose(option.value)}
          />
        )}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {hint !== undefined && (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      )}
      <RadioGroup
        label={title}
        options={options.map((_, at) => at)}
        labelOf={(at) => options[at]!.label}
        value={options.findIndex((option) => option.value === value)}
        onChange={(at) => choose(options[at]!.value)}
      />
    </Sheet>
  );
}
