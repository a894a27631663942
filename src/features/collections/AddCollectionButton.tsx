import { plural, t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { setCollectionItems } from '@/data/collections/commands';
import { isActive } from '@/domain/item/item';
import type { Collection, OpenCollection } from '@/domain/outfit/collection';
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
    ).length;
    const itemIds = [...list.itemIds, ...source.itemIds];
    return (
      <CollectionTile
        collection={source}
        note={
          missing === 0
            ? t`✓ On the list`
            : plural(missing, { one: 'Adds # piece', other: 'Adds # pieces' })
        }
        onPress={() => run((store) => setCollectionItems(store, list.id, itemIds))}
      />
    );
  };
  return (
    <Sheet
      title={t`Add a look or capsule`}
      scroll={false}
      footer={<Button label={t`Done`} onPress={onClose} />}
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
              title={t`No looks or capsules yet`}
              message={t`Keep an outfit as a look from the Log or the Calendar.`}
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
      <Button
        label={t`Look or capsule`}
        icon={Plus}
        variant="secondary"
        grow
        onPress={() => setOpen(true)}
      />
      {isOpen && <AddCollectionSheet list={list} onClose={() => setOpen(false)} />}
    </>
  );
}
