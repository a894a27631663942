import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { createCollection } from '@/data/collections/commands';
import {
  COLLECTION_KINDS,
  type CollectionKind,
  type OpenCollection,
} from '@/domain/outfit/collection';
import { capitalize } from '@/domain/text';
import { NameSheet } from '@/parts/outfit/NameSheet';
import { TileGrid } from '@/parts/TileGrid';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { CollectionTile } from './CollectionTile';
import { KINDS } from './kinds';
import { NewLookSheet } from './NewLookSheet';
import { useOpenCollections } from './useOpenCollections';

const renderTile = (collection: OpenCollection) => <CollectionTile collection={collection} />;

/** The one home of looks, capsules and packing lists. */
export function CollectionsScreen(): ReactElement {
  const collections = useOpenCollections();
  const [chosenKind, setKind] = useState<CollectionKind>();
  const [isCreating, setCreating] = useState(false);
  // It opens on what was made last, which before a trip is the packing list.
  if (chosenKind === undefined && collections?.[0]) setKind(collections[0].kind);
  const kind = chosenKind ?? 'look';
  const words = KINDS[kind];
  const close = (): void => setCreating(false);

  return (
    <Screen
      title="Collections"
      width="wide"
      scroll={false}
      toolbar={
        <ChipGroup role="radiogroup" aria-label="Kind">
          {COLLECTION_KINDS.map((one) => (
            <Chip
              key={one}
              role="radio"
              label={capitalize(KINDS[one].many)}
              selected={one === kind}
              onPress={() => setKind(one)}
            />
          ))}
        </ChipGroup>
      }
      footer={
        <Button
          label={words.create}
          icon={Plus}
          onPress={() => (kind === 'capsule' ? router.push('/capsule') : setCreating(true))}
        />
      }
    >
      {collections && (
        <TileGrid
          data={collections.filter((collection) => collection.kind === kind)}
          renderTile={renderTile}
          viewKey={kind}
          empty={
            <EmptyState icon={words.icon} title={`No ${words.many} yet`} message={words.purpose} />
          }
        />
      )}
      {isCreating && kind === 'look' && <NewLookSheet onClose={close} />}
      {isCreating && kind === 'packing' && (
        <NameSheet
          title={words.create}
          confirmLabel="Create"
          placeholder="Weekend in Lisbon"
          save={(store, name) => createCollection(store, { kind, name, itemIds: [] })}
          onSaved={(id) => router.push(`/collections/${id}`)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
