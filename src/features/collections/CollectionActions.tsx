import { t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { deleteCollection, renameCollection } from '@/data/collections/commands';
import type { OpenCollection } from '@/domain/outfit/collection';
import { NameSheet } from '@/parts/NameSheet';
import { useCommand } from '@/state/useCommand';
import { collectionName } from '@/text/collectionName';
import { label } from '@/text/label';
import { IconButton } from '@/ui/Button';
import { ask } from '@/ui/dialog/ask';
import { goBack } from '@/ui/Screen';

import { KINDS } from './kinds';

/** Rename and Delete, for a screen's header. */
export function CollectionActions({ collection }: { collection: OpenCollection }): ReactElement {
  const { id, kind } = collection;
  const name = collectionName(collection);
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
          initialName={collection.name}
          placeholder={kind === 'look' ? collectionName({ ...collection, name: '' }) : undefined}
          save={(store, typed) => renameCollection(store, id, typed)}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
