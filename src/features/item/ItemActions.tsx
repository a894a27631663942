import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { isActive, type Item } from '@/domain/item/item';
import { ActionRow } from '@/parts/ActionRow';
import { ArchiveSheet } from '@/parts/item/ArchiveSheet';
import { useItemDeletion } from '@/parts/item/useItemDeletion';
import { useArchiving } from '@/state/useArchiving';
import { List } from '@/ui/Card';
import { goBack } from '@/ui/Screen';

interface ItemActionsProps {
  item: Item;
  onRename: () => void;
  onArchived: () => void;
}

export function ItemActions({ item, onRename, onArchived }: ItemActionsProps): ReactElement {
  const { archive } = useArchiving();
  const deleteItems = useItemDeletion();
  const [isArchiving, setArchiving] = useState(false);

  async function confirmDelete(): Promise<void> {
    if (await deleteItems([item])) goBack();
  }

  return (
    <>
      <List>
        {item.name !== '' && <ActionRow title={t`Rename`} icon={Pencil} onPress={onRename} />}
        <ActionRow
          title={t`Duplicate`}
          icon={Copy}
          onPress={() => router.push({ pathname: '/item/new', params: { from: item.id } })}
        />
        {isActive(item) && (
          <ActionRow
            title={t({ message: 'Archive', context: 'verb' })}
            icon={Archive}
            onPress={() => setArchiving(true)}
          />
        )}
        <ActionRow title={t`Delete`} icon={Trash} danger onPress={confirmDelete} />
      </List>
      {isArchiving && (
        <ArchiveSheet
          onClose={() => setArchiving(false)}
          onChoose={async (reason) => {
            setArchiving(false);
            if (await archive([item], reason)) onArchived();
          }}
        />
      )}
    </>
  );
}
