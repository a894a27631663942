import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import { readStoragePlaceNames } from '@/data/items/reads';
import { FIELDS } from '@/domain/item/fields';
import type { Item } from '@/domain/item/item';
import { characterCount } from '@/domain/text';
import { useRead } from '@/state/useRead';
import { availabilityAction } from '@/text/availability';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { RadioGroup } from '@/ui/RadioGroup';
import { Sheet } from '@/ui/Sheet';

import { closeOrKeep } from '../fields/closeOrKeep';

const MOST_PLACES = 8;

interface StoreAwaySheetProps {
  items: readonly Item[];
  onStore: (place: string) => Promise<unknown>;
  onClose: () => void;
}

function sharedText(items: readonly Item[], key: 'storedIn' | 'place'): string {
  const first = items[0]?.[key] ?? '';
  return items.every((item) => item[key] === first) ? first : '';
}

export function StoreAwaySheet({ items, onStore, onClose }: StoreAwaySheetProps): ReactElement {
  const [start] = useState(() => sharedText(items, 'storedIn'));
  const [place, setPlace] = useState(start);
  const known = useRead(['storage-places'], readStoragePlaceNames) ?? [];
  const { limit } = FIELDS.place;
  const fits = characterCount(place.trim()) <= limit;
  const store = async (): Promise<unknown> => fits && onStore(place);
  return (
    <Sheet
      title={t`Where does it go?`}
      onClose={() => void closeOrKeep(place.trim() !== start, store, onClose)}
      footer={<Button label={availabilityAction('stored')} onPress={store} />}
    >
      <Field
        label={t`Storage place`}
        hint={t`Optional. Everything in one place can be brought back together.`}
        placeholder={sharedText(items, 'place')}
        enterKeyHint="done"
        value={place}
        error={fits ? undefined : t`A place’s name can be up to ${limit} characters.`}
        onChangeText={setPlace}
        onSubmitEditing={() => void store()}
      />
      {known.length > 0 && (
        <RadioGroup
          label={t`Places used before`}
          options={known.slice(0, MOST_PLACES)}
          labelOf={(name) => name}
          value={place}
          onChange={setPlace}
        />
      )}
    </Sheet>
  );
}
