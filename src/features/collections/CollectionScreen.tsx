import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { deleteCollection, renameCollection } from '@/data/collections/commands';
import { isActive, type Item } from '@/domain/item/item';
import { inDressingOrder } from '@/domain/outfit/collage';
import type { OpenCollection } from '@/domain/outfit/collection';
import { NameSheet } from '@/parts/NameSheet';
import { Collage } from '@/parts/outfit/Collage';
import { ItemList } from '@/parts/outfit/ItemList';
import { useOutfitCommands } from '@/state/outfits';
import { useCommand } from '@/state/useCommand';
import { label } from '@/text/label';
import { Button, IconButton } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { ask } from '@/ui/dialog/ask';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/layout';
import { goBack, Screen } from '@/ui/Screen';

import { AddCollectionButton } from './AddCollectionButton';
import { ByCategory } from './ByCategory';
import { ChooseItemsButton } from './ChooseItemsButton';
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

function Actions({ collection: { id, kind, name } }: { collection: OpenCollection }): ReactElement {
  const [isRenaming, setRenaming] = useState(false);
  const { run } = useCommand();
  const remove = async (): Promise<void> => {
    const choice = await ask({
      title: t`Delete “${name}”?`,
      message: t`The clothes stay in your wardrobe.`,
      choices: [{ id: 'delete', label: t`Delete`, destructive: true }],
    });
    if (choice && (await run((store) => deleteCollection(store, id))).ok) goBack();
  };
  return (
    <>
      <IconButton label={t`Rename`} icon={Pencil} onPress={() => setRenaming(true)} />
      <IconButton label={t`Delete`} icon={Trash} onPress={remove} />
      {isRenaming && (
        <NameSheet
          title={label(KINDS[kind].rename)}
          confirmLabel={t`Save`}
          initialName={name}
          save={(store, typed) => renameCollection(store, id, typed)}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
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
  const archived = items.filter((item) => !isActive(item));
  return (
    <Screen
      title={name}
      subtitle={`${label(KINDS[kind].one)} · ${summarize(collection)}`}
      actions={<Actions collection={collection} />}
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
      {archived.length > 0 && (
        <Section
          title={t`Archived`}
          footnote={t`These are left out until they return to your wardrobe.`}
        >
          <ItemList items={archived} />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ collage: { width: '76%', maxWidth: 360, alignSelf: 'center' } });
