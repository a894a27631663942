import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { createCollection } from '@/data/collections/commands';
import {
  COLLECTION_KINDS,
  type CollectionKind,
  type OpenCollection,
} from '@/domain/outfit/collection';
import { NameSheet } from '@/parts/NameSheet';
import { TileGrid } from '@/parts/TileGrid';
import { label } from '@/text/label';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { RadioGroup } from '@/ui/RadioGroup';
import { Screen } from '@/ui/Screen';

import { CollectionTile } from './CollectionTile';
import { KINDS } from './kinds';
import { LookGrid } from './looks/LookGrid';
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
  const create = (): void => {
    if (kind === 'packing') setCreating(true);
    else router.push(kind === 'look' ? '/looks/new' : '/capsule');
  };
  const shown = collections?.filter((collection) => collection.kind === kind);
  const empty = (
    <EmptyState icon={words.icon} title={label(words.none)} message={label(words.purpose)} />
  );

  return (
    <Screen
      title={t`Collections`}
      actions={
        <Button label={t`Wishlist`} variant="quiet" onPress={() => router.push('/wishlist')} />
      }
      width="wide"
      scroll={false}
      toolbar={
        <RadioGroup
          label={t({ message: 'Kind', context: 'of collection' })}
          options={COLLECTION_KINDS}
          labelOf={(one) => label(KINDS[one].many)}
          value={kind}
          onChange={setKind}
        />
      }
      footer={<Button label={label(words.create)} icon={Plus} onPress={create} />}
    >
      {shown && kind === 'look' && <LookGrid looks={shown} empty={empty} />}
      {shown && kind !== 'look' && (
        <TileGrid data={shown} renderTile={renderTile} viewKey={kind} empty={empty} />
      )}
      {isCreating && kind === 'packing' && (
        <NameSheet
          title={label(words.create)}
          confirmLabel={t`Create`}
          placeholder={t`Weekend in Lisbon`}
          save={(store, name) => createCollection(store, { kind, name, itemIds: [] })}
          onSaved={(id) => router.push(`/collections/${id}`)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
