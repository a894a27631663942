import { t } from '@lingui/core/macro';
import Shirt from 'lucide-react-native/icons/shirt';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isActive, type Item } from '@/domain/item/item';
import { useCatalog } from '@/state/wardrobe';
import { EmptyState } from '@/ui/EmptyState';
import { MAX_WIDTH, space } from '@/ui/theme';

import { ItemGrid } from '../item/ItemGrid';
import { useItemFinder } from '../outfit/useItemFinder';

interface PiecePickerProps {
  /** Those picked when it opens come first in the grid, even if archived. */
  pickedIds: readonly string[];
  /** Keep it stable, so that untouched tiles skip drawing. */
  onToggle: (item: Item) => void;
}

/** The wardrobe as tiles to tick, with a search box and categories. */
export const PiecePicker = memo(function PiecePicker({
  pickedIds,
  onToggle,
}: PiecePickerProps): ReactElement {
  const catalog = useCatalog();
  const [members] = useState(() => new Set(pickedIds));
  const onOffer = useMemo(
    () => [
      ...(catalog ?? []).filter(({ id }) => members.has(id)),
      ...(catalog ?? []).filter((item) => isActive(item) && !members.has(item.id)),
    ],
    [catalog, members],
  );
  const finder = useItemFinder(onOffer);
  const selectedIds = useMemo(() => new Set(pickedIds), [pickedIds]);
  if (catalog && onOffer.length === 0) {
    return <EmptyState icon={Shirt} title={t`Add some clothes to your wardrobe first`} />;
  }
  return (
    <>
      <View style={styles.controls}>{finder.controls}</View>
      <ItemGrid
        {...finder.grid}
        dense
        maxWidth={MAX_WIDTH.reading}
        selectedIds={selectedIds}
        onPress={onToggle}
      />
    </>
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
