import { t } from '@lingui/core/macro';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import type { Item } from '@/domain/item/item';
import { areSameIds } from '@/domain/lists';
import { toggled } from '@/domain/toggle';
import { PiecePicker } from '@/parts/canvas/PiecePicker';
import { ask } from '@/ui/dialog/ask';
import { haptics } from '@/ui/haptics';
import { Sheet } from '@/ui/Sheet';

interface ItemPickerSheetProps {
  title: string;
  /** These come first in the grid, even if archived. */
  initialIds: readonly string[];
  footer: (pickedIds: readonly string[]) => ReactNode;
  onClose: () => void;
}

export function ItemPickerSheet({
  title,
  initialIds,
  footer,
  onClose,
}: ItemPickerSheetProps): ReactElement {
  const [memberIds] = useState(initialIds);
  const [pickedIds, setPickedIds] = useState(initialIds);
  const toggle = useCallback((item: Item) => {
    haptics.select();
    setPickedIds((ids) => toggled(ids, item.id));
  }, []);

  const leave = async (): Promise<void> => {
    const mayLeave =
      areSameIds(pickedIds, memberIds) ||
      (await ask({
        title: t`Discard what you picked?`,
        choices: [{ id: 'discard', label: t`Discard`, destructive: true }],
        cancelLabel: t`Keep picking`,
      }));
    if (mayLeave) onClose();
  };
  return (
    <Sheet title={title} scroll={false} footer={footer(pickedIds)} onClose={() => void leave()}>
      <PiecePicker pickedIds={pickedIds} onToggle={toggle} />
    </Sheet>
  );
}
