import { t } from '@lingui/core/macro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';

import { FIELD_NAMES, FIELDS, type FieldName } from '@/domain/item/fields';
import { toggled } from '@/domain/toggle';
import { useHandedItems } from '@/parts/item/handedItems';
import { itemCount } from '@/text/counts';
import { fieldLabel } from '@/text/fields';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { FieldFrame } from '@/ui/Field';
import { Screen } from '@/ui/Screen';

import { Walk } from './Walk';

/** The price's control holds the currency. */
const OFFERED = FIELD_NAMES.filter((name) => FIELDS[name].type !== 'currency');
const USUAL: FieldName[] = ['name', 'priceCents'];

/** Asks which fields to fill in, then walks the selected items. */
export function FillInScreen(): ReactElement {
  const items = useHandedItems('/fill-in');
  const [chosen, setChosen] = useState(USUAL);
  const [hasBegun, setBegun] = useState(false);
  const [first, ...others] = items;

  if (first === undefined) {
    return (
      <Screen title={t`Fill in`}>
        <EmptyState
          icon={ListChecks}
          title={t`Nothing is selected`}
          message={t`Select items in the Wardrobe, then tap Fill in.`}
        />
      </Screen>
    );
  }
  if (hasBegun) {
    return (
      <Walk items={[first, ...others]} names={OFFERED.filter((name) => chosen.includes(name))} />
    );
  }
  return (
    <Screen
      title={t`Fill in`}
      subtitle={itemCount(items.length)}
      footer={
        <Button label={t`Begin`} disabled={chosen.length === 0} onPress={() => setBegun(true)} />
      }
    >
      <FieldFrame
        label={t`What do you want to fill in?`}
        hint={t`Each item is saved as you go on.`}
      >
        <ChipGroup>
          {OFFERED.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={fieldLabel(name)}
              selected={chosen.includes(name)}
              onPress={() => setChosen(toggled(chosen, name))}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
    </Screen>
  );
}
