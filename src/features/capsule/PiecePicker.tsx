import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { rankAdditions } from '@/domain/capsule/coverage';
import { addPiece, swapPiece } from '@/domain/capsule/draft';
import { hasEnoughHistory } from '@/domain/capsule/propose';
import { shareText } from '@/domain/insights/wording';
import { itemName, type Item } from '@/domain/item';
import { searchItems } from '@/domain/search';
import type { Tag } from '@/domain/tag';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { useFormat } from '@/state/locale';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { MAX_WIDTH, space } from '@/ui/theme';

import type { Capsule } from './useCapsule';

interface PiecePickerProps {
  capsule: Capsule;
  tags: Tag[];
  /** The piece to swap for another of its category. Without it, any piece can be added. */
  outgoing?: Item;
  onClose: () => void;
}

/** The items that could join, best first, each with what the capsule would then cover. */
export function PiecePicker({ capsule, tags, outgoing, onClose }: PiecePickerProps): ReactElement {
  const format = useFormat();
  const { material, draft } = capsule;
  const [query, setQuery] = useState('');
  const daysWith = useMemo(() => {
    const staying = draft.itemIds.filter((id) => id !== outgoing?.id);
    const options = rankAdditions(material, staying).filter(
      ({ item }) => !outgoing || (item.category === outgoing.category && item.id !== outgoing.id),
    );
    return new Map(options.map(({ item, count }) => [item, count]));
  }, [material, draft, outgoing]);
  const items = useMemo(
    () => searchItems([...daysWith.keys()], tags, query),
    [daysWith, tags, query],
  );
  const noteFor = useCallback(
    (item: Item) => `Covers ${shareText((daysWith.get(item) ?? 0) / material.days.length, format)}`,
    [daysWith, material, format],
  );

  function choose({ id }: Item): void {
    capsule.edit(outgoing ? swapPiece(draft, outgoing.id, id) : addPiece(draft, id));
    onClose();
  }

  return (
    <Sheet
      title={outgoing ? `Swap ${itemName(outgoing)} for` : 'Add a piece'}
      scroll={false}
      onClose={onClose}
    >
      <Row style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} />
      </Row>
      <ItemGrid
        items={items}
        viewKey={query}
        maxWidth={MAX_WIDTH.reading}
        noteFor={hasEnoughHistory(material) ? noteFor : undefined}
        onPress={choose}
        empty={
          <EmptyState
            icon={SearchX}
            title={daysWith.size === 0 ? 'Nothing else to choose from' : 'No matches'}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
