import { t } from '@lingui/core/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { rankAdditions } from '@/domain/capsule/coverage';
import { addPiece, swapPiece } from '@/domain/capsule/draft';
import { hasEnoughHistory } from '@/domain/capsule/propose';
import type { Item } from '@/domain/item/item';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { useItemFinder } from '@/parts/outfit/useItemFinder';
import { useFormat } from '@/state/locale';
import { shareText } from '@/text/figures';
import { itemName } from '@/text/itemName';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';
import { MAX_WIDTH, space } from '@/ui/theme';

import type { Capsule } from './useCapsule';

interface PiecePickerProps {
  capsule: Capsule;
  /** The piece to swap for another of its category. Without it, any piece can be added. */
  outgoing?: Item;
  onClose: () => void;
}

/** The items that could join, best first, each with what the capsule would then cover. */
export function PiecePicker({ capsule, outgoing, onClose }: PiecePickerProps): ReactElement {
  const format = useFormat();
  const { material, draft } = capsule;
  const daysWith = useMemo(() => {
    const staying = draft.itemIds.filter((id) => id !== outgoing?.id);
    const options = rankAdditions(material, staying).filter(
      ({ item }) => !outgoing || (item.category === outgoing.category && item.id !== outgoing.id),
    );
    return new Map(options.map(({ item, count }) => [item, count]));
  }, [material, draft, outgoing]);
  const finder = useItemFinder(useMemo(() => [...daysWith.keys()], [daysWith]));
  const noteFor = useCallback(
    (item: Item) => {
      const share = shareText((daysWith.get(item) ?? 0) / material.days.length, format);
      return t`Covers ${share}`;
    },
    [daysWith, material, format],
  );

  function choose({ id }: Item): void {
    capsule.edit(outgoing ? swapPiece(draft, outgoing.id, id) : addPiece(draft, id));
    onClose();
  }

  const name = outgoing && itemName(outgoing);
  return (
    <Sheet title={name ? t`Swap ${name} for` : t`Add a piece`} scroll={false} onClose={onClose}>
      <View style={styles.search}>{finder.controls}</View>
      <ItemGrid
        {...finder.grid}
        maxWidth={MAX_WIDTH.reading}
        noteFor={hasEnoughHistory(material) ? noteFor : undefined}
        onPress={choose}
        empty={
          finder.grid.empty ?? <EmptyState icon={SearchX} title={t`Nothing else to choose from`} />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
