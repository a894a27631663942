import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import { editWish } from '@/data/wishes/commands';
import { asIfOwned, type Wish } from '@/domain/shop/wish';
import { GUESSED_NAMES } from '@/domain/recognition/fieldGuesses';
import { closeOrKeep } from '@/parts/fields/closeOrKeep';
import { readValues, valuesOf } from '@/parts/fields/formValues';
import { GarmentField } from '@/parts/fields/GarmentField';
import { useFormContext } from '@/parts/fields/useFormContext';
import { useFormValues } from '@/parts/fields/useFormValues';
import { useCommand } from '@/state/useCommand';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

const NAMES = ['name', 'priceCents', 'notes', ...GUESSED_NAMES] as const;

interface WishSheetProps {
  wish: Wish;
  /** For a wish that has no price yet. */
  currency: string;
  onClose: () => void;
}

export function WishSheet({ wish, currency, onClose }: WishSheetProps): ReactElement {
  const context = useFormContext();
  const command = useCommand();
  const [start] = useState(() => valuesOf(asIfOwned(wish), currency, context.decimalSeparator));
  const [values, change] = useFormValues(start);
  const [hasTried, setTried] = useState(false);
  const isChanged = JSON.stringify(values) !== JSON.stringify(start);
  useLeaveGuard(isChanged);
  const { input, problems } = readValues(values, context);

  async function save(): Promise<void> {
    const { category } = input;
    if (category === null || Object.keys(problems).length > 0) return setTried(true);
    const saved = await command.run((store) => editWish(store, wish.id, { ...input, category }));
    if (saved.ok) onClose();
  }

  return (
    <Sheet
      title={t`Edit wish`}
      onClose={() => void closeOrKeep(isChanged, save, onClose)}
      footer={<Button label={t`Save`} busy={command.busy} onPress={save} />}
    >
      {NAMES.map((name) => (
        <GarmentField
          key={name}
          problems={hasTried ? problems : {}}
          {...{ name, values, context, change }}
        />
      ))}
    </Sheet>
  );
}
