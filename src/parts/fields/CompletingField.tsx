import type { ReactElement } from 'react';
import { View } from 'react-native';

import { readTypedValues } from '@/data/items/reads';
import { capitalize, foldForSearch } from '@/domain/text';
import { useRead } from '@/state/useRead';
import { Chip, ChipStrip } from '@/ui/Chip';
import { Field } from '@/ui/Field';

const MOST_COMPLETIONS = 8;

interface CompletingFieldProps {
  field: 'brand' | 'size';
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

/** Brand or size, with what the user has typed before one tap away. */
export function CompletingField({ field, ...props }: CompletingFieldProps): ReactElement {
  const known = useRead(['typed', field], (db) => readTypedValues(db, field)) ?? [];
  const typed = foldForSearch(props.value);
  const completions = known
    .filter((value) => value !== props.value && foldForSearch(value).includes(typed))
    .slice(0, MOST_COMPLETIONS);
  return (
    <View>
      <Field
        label={capitalize(field)}
        autoCapitalize={field === 'size' ? 'characters' : 'words'}
        autoCorrect={false}
        {...props}
      />
      {completions.length > 0 && (
        <ChipStrip>
          {completions.map((value) => (
            <Chip key={value} label={value} onPress={() => props.onChangeText(value)} />
          ))}
        </ChipStrip>
      )}
    </View>
  );
}
