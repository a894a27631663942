import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { archiveItems, deleteItems } from '@/data/items/commands';
import { isActive, itemName, type Item } from '@/domain/item';
import { countOf } from '@/domain/text';
import { ArchiveSheet } from '@/parts/item/ArchiveSheet';
import { useCommand } from '@/state/useCommand';
import { List, ListRow } from '@/ui/Card';
import { ask } from '@/ui/dialog/ask';
import { goBack } from '@/ui/Screen';
import { toast } from '@/ui/toast';

export function ItemActions({ item }: { item: Item }): ReactElement {
  const command = useCommand();
  const [isArchiving, setArchiving] = useState(false);

  async function confirmDelete(): Promise<void> {
    const history =
      item.loggedWears > 0
        ? `It will be taken out of ${countOf(item.loggedWears, 'outfit')}. To keep that history, archive it instead. `
        : '';
    const choice = await ask({
      title: `Delete ${itemName(item)}?`,
      message: `${history}This cannot be undone.`,
      choices: ['Delete'],
      destructive: 'Delete',
    });
    if (choice === null) return;
    if (!(await command.run((store) => deleteItems(store, [item.id]))).ok) return;
    goBack();
    toast('Item deleted');
  }

  return (
    <>
      <List>
        <ListRow
          title="Duplicate"
          icon={Copy}
          onPress={() => router.push({ pathname: '/item/new', params: { from: item.id } })}
        />
        {isActive(item) && (
          <ListRow
            title="Archive"
            icon={Archive}
            trailing={null}
            onPress={() => setArchiving(true)}
          />
        )}
        <ListRow title="Delete" icon={Trash} danger trailing={null} onPress={confirmDelete} />
      </List>
      {isArchiving && (
        <ArchiveSheet
          onClose={() => setArchiving(false)}
          onChoose={(reason) => {
            setArchiving(false);
            return command.run((store) => archiveItems(store, [item.id], reason));
          }}
        />
      )}
    </>
  );
}
