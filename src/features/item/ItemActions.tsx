import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { isActive, type Item } from '@/domain/item/item';
import { ArchiveSheet } from '@/parts/item/ArchiveSheet';
import { useItemDeletion } from '@/parts/item/useItemDeletion';
import { useArchiving } from '@/state/useArchiving';
import { List, ListRow } from '@/ui/Card';
import { goBack } from '@/ui/Screen';

export function ItemActions({ item }: { item: Item }): ReactElement {
  const { archive } = useArchiving();
  const deleteItems = useItemDeletion();
  const [isArchiving, setArchiving] = useState(false);

  async function confirmDelete(): Promise<void> {
    if (await deleteItems([item])) goBack();
  }

  return (
    <>
      <List>
        <ListRow
          title={t`Duplicate`}
          icon={Copy}
          onPress={() => router.push({ pathname: '/item/new', params: { from: item.id } })}
        />
        {isActive(item) && (
          <ListRow
            title={t({ message: 'Archive', context: 'verb' })}
            icon={Archive}
            trailing={null}
            onPress={() => setArchiving(true)}
          />
        )}
        <ListRow title={t`Delete`} icon={Trash} danger trailing={null} onPress={confirmDelete} />
      </List>
      {isArchiving && (
        <ArchiveSheet
          onClose={() => setArchiving(false)}
          onChoose={(reason) => {
            setArchiving(false);
            return archive([item], reason);
          }}
        />
      )}
    </>
  );
}
