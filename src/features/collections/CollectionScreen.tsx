import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isActive, type Item } from '@/domain/item/item';
import { inDressingOrder } from '@/domain/outfit/collage';
import { Collage } from '@/parts/outfit/Collage';
import { ItemList } from '@/parts/outfit/ItemList';
import { useOutfitCommands } from '@/state/outfits';
import { label } from '@/text/label';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';

import { AddCollectionButton } from './AddCollectionButton';
import { ArchivedPieces } from './ArchivedPieces';
import { ByCategory } from './ByCategory';
import { ChooseItemsButton } from './ChooseItemsButton';
import { CollectionActions } from './CollectionActions';
import { KINDS, summarize } from './kinds';
import { PackingList } from './PackingList';
import { useOpenCollections } from './useOpenCollections';

function WearTodayButton({ items }: { items: readonly Item[] }): ReactElement {
  const { wearToday, busy } = useOutfitCommands();
  const wear = async (): Promise<void> => {
    const date = await wearToday(items);
    if (date !== null) router.dismissTo({ pathname: '/calendar', params: { date } });
  };
  return (
    <Button
      label={t`Wear today`}
      grow
      busy={busy}
      disabled={!items.some(isActive)}
      onPress={wear}
    />
  );
}

export function CollectionScreen({ id }: { id: string }): ReactElement {
  const found = useOpenCollections({ id });
  const collection = found?.[0];
  if (collection === undefined) {
    return (
      <Screen title={t`Collections`}>
        {found && (
          <EmptyState icon={SearchX} title={t`This one has been deleted`}>
            <Button label={t`See the others`} onPress={() => router.dismissTo('/collections')} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const { kind, name, items } = collection;
  const active = items.filter(isActive);
  return (
    <Screen
      title={name}
      subtitle={`${label(KINDS[kind].one)} · ${summarize(collection)}`}
      actions={<CollectionActions collection={collection} />}
      footer={
        <Row wrap>
          <ChooseItemsButton collection={collection} />
          {kind === 'look' && <WearTodayButton items={items} />}
          {kind === 'packing' && <AddCollectionButton list={collection} />}
          {kind === 'capsule' && (
            <Button
              label={t`Show in Wardrobe`}
              grow
              onPress={() => router.dismissTo({ pathname: '/', params: { collection: id } })}
            />
          )}
        </Row>
      }
    >
      {kind !== 'packing' && active.length > 0 && (
        <Collage items={active} variant="full" style={styles.collage} />
      )}
      {kind === 'look' && active.length > 0 && <ItemList items={inDressingOrder(active)} />}
      {kind === 'capsule' && (
        <ByCategory items={active}>{(group) => <ItemList items={group} />}</ByCategory>
      )}
      {kind === 'packing' && <PackingList list={collection} active={active} />}
      <ArchivedPieces items={items} />
    </Screen>
  );
}

const styles = StyleSheet.create({ collage: { width: '76%', maxWidth: 360, alignSelf: 'center' } });
