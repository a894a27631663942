import { t } from '@lingui/core/macro';
import Shirt from 'lucide-react-native/icons/shirt';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isActive, type Item } from '@/domain/item/item';
import { toggled } from '@/domain/toggle';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { useItemFinder } from '@/parts/outfit/useItemFinder';
import { useCatalog } from '@/state/wardrobe';
import { ask } from '@/ui/dialog/ask';
import { EmptyState } from '@/ui/EmptyState';
import { haptics } from '@/ui/haptics';
import { Sheet } from '@/ui/Sheet';
import { MAX_WIDTH, space } from '@/ui/theme';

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
  const catalog = useCatalog();
  const [members] = useState(() => new Set(initialIds));
  const [pickedIds, setPickedIds] = useState(initialIds);
  const onOffer = useMemo(
    () => [
      ...(catalog ?? []).filter(({ id }) => members.has(id)),
      ...(catalog ?? []).filter((item) => isActive(item) && !members.has(item.id)),
    ],
    [catalog, members],
  );
  const finder = useItemFinder(onOffer);
  const selectedIds = useMemo(() => new Set(pickedIds), [pickedIds]);
  const toggle = useCallback((item: Item) => {
    haptics.select();
    setPickedIds((ids) => toggled(ids, item.id));
  }, []);

  const leave = async (): Promise<void> => {
    const isChanged = pickedIds.length !== members.size || pickedIds.some((id) => !members.has(id));
    const mayLeave =
      !isChanged ||
      (await ask({
        title: t`Discard what you picked?`,
        choices: [{ id: 'discard', label: t`Discard`, destructive: true }],
        cancelLabel: t`Keep picking`,
      }));
    if (mayLeave) onClose();
  };
  return (
    <Sheet title={title} scroll={false} footer={footer(pickedIds)} onClose={() => void leave()}>
      {catalog && onOffer.length === 0 ? (
        <EmptyState icon={Shirt} title={t`Add some clothes to your wardrobe first`} />
      ) : (
        <>
          <View style={styles.controls}>{finder.controls}</View>
          <ItemGrid
            {...finder.grid}
            maxWidth={MAX_WIDTH.reading}
            selectedIds={selectedIds}
            onPress={toggle}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
