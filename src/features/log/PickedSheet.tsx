import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { inDressingOrder } from '@/domain/outfit/collage';
import { ItemRow } from '@/parts/item/ItemRow';
import { itemName } from '@/text/itemName';
import { Button } from '@/ui/Button';
import { List } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';

import type { Draft } from './useDraft';

const takeOffLabel = (name: string): string => t`Take off ${name}`;

/** Everything picked, since in a long grid most of it is out of sight. */
export function PickedSheet({
  draft,
  onClose,
}: {
  draft: Draft;
  onClose: () => void;
}): ReactElement {
  const startOver = (): void => {
    draft.change({ itemIds: [] });
    onClose();
  };
  const takeOff = (item: Item): void =>
    draft.items.length === 1 ? startOver() : draft.toggle(item);
  return (
    <Sheet
      title={t`Your outfit`}
      onClose={onClose}
      footer={<Button label={t`Start over`} variant="secondary" onPress={startOver} />}
    >
      <List>
        {inDressingOrder(draft.items).map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            label={takeOffLabel(itemName(item))}
            trailing={<Icon icon={X} tone="muted" />}
            onPress={() => takeOff(item)}
          />
        ))}
      </List>
    </Sheet>
  );
}
