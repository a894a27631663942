import { useState, type ReactElement } from 'react';

import { setCollectionItems } from '@/data/collections/commands';
import { isActive } from '@/domain/item/item';
import type { Collection, OpenCollection } from '@/domain/outfit/collection';
import { countOf } from '@/domain/text';
import { TileGrid } from '@/parts/TileGrid';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';
import { MAX_WIDTH } from '@/ui/theme';

import { CollectionTile } from './CollectionTile';
import { KINDS } from './kinds';
import { useOpenCollections } from './useOpenCollections';

interface AddCollectionSheetProps {
  list: Collection;
  onClose: () => void;
}

/** Adds whole looks and capsules to a packing list. It stays open, to add several. */
function AddCollectionSheet({ list, onClose }: AddCollectionSheetProps): ReactElement {
  const sources = useOpenCollections()?.filter(
    ({ kind, items }) => kind !== 'packing' && items.some(isActive),
  );
  const { run } = useCommand();

  const renderTile = (source: OpenCollection): ReactElement => {
    const missing = source.items.filter(
      (item) => isActive(item) && !list.itemIds.includes(item.id),
    );
    const itemIds = [...list.itemIds, ...source.itemIds];
    return (
      <CollectionTile
        collection={source}
        note={missing.length === 0 ? '✓ On the list' : `Adds ${countOf(missing.length, 'piece')}`}
        onPress={() => run((store) => setCollectionItems(store, list.id, itemIds))}
      />
    );
  };
  return (
    <Sheet
      title="Add a look or capsule"
      scroll={false}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {sources && (
        <TileGrid
          data={sources}
          renderTile={renderTile}
          maxWidth={MAX_WIDTH.reading}
          empty={
            <EmptyState
              icon={KINDS.look.icon}
              title="No looks or capsules yet"
              message="Keep an outfit as a look from the Log or the Calendar."
            />
          }
        />
      )}
    </Sheet>
  );
}

export function AddCollectionButton({ list }: { list: Collection }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Look or capsule" variant="secondary" grow onPress={() => setOpen(true)} />
      {isOpen && <AddCollectionSheet list={list} onClose={() => setOpen(false)} />}
    </>
  );
}
