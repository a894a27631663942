import { t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import TagIcon from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createTag, deleteTag } from '@/data/tags/commands';
import { FREE_LIMITS } from '@/domain/billing/limits';
import type { Tag } from '@/domain/item/tag';
import { countOf } from '@/domain/text';
import { NewTag } from '@/parts/fields/NewTag';
import { useIsPremium } from '@/state/entitlement';
import { useCommand } from '@/state/useCommand';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { useTags } from '@/state/wardrobe';
import { Button, IconButton } from '@/ui/Button';
import { ListRow } from '@/ui/Card';
import { ask } from '@/ui/dialog/ask';
import { EmptyState } from '@/ui/EmptyState';
import { VirtualGrid } from '@/ui/grid/VirtualGrid';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { space, themedStyles } from '@/ui/theme';

import { RenameSheet } from './RenameSheet';

export function TagsScreen(): ReactElement {
  const styles = useStyles();
  const tags = useTags();
  const isPremium = useIsPremium();
  const command = useCommand();
  const [renamed, setRenamed] = useState<Tag | null>(null);
  const [newTag, setNewTag] = useState('');
  useLeaveGuard(newTag.trim() !== '');
  if (tags === undefined) return <Screen title="Tags" />;

  async function confirmDelete({ id, name, itemCount }: Tag): Promise<void> {
    const choice = await ask({
      title: `Delete the tag “${name}”?`,
      message: `It is on ${countOf(itemCount, 'item')}. No item is deleted.`,
      choices: [{ id: 'delete', label: t`Delete`, destructive: true }],
    });
    if (choice) await command.run((store) => deleteTag(store, id));
  }

  const renderTag = (tag: Tag): ReactElement => (
    <View style={styles.row}>
      <ListRow
        title={tag.name}
        detail={countOf(tag.itemCount, 'item')}
        trailing={
          <Row gap="none" style={styles.actions}>
            <IconButton
              label={`Rename ${tag.name}`}
              icon={Pencil}
              onPress={() => setRenamed(tag)}
            />
            <IconButton
              label={`Delete ${tag.name}`}
              icon={Trash}
              tone="danger"
              onPress={() => confirmDelete(tag)}
            />
          </Row>
        }
      />
    </View>
  );
  return (
    <Screen
      title="Tags"
      subtitle={isPremium ? countOf(tags.length, 'tag') : `${tags.length}/${FREE_LIMITS.tags} tags`}
      scroll={tags.length === 0}
      footer={<NewTag Opener={Button} name={newTag} onChangeName={setNewTag} add={createTag} />}
    >
      {tags.length === 0 ? (
        <EmptyState
          icon={TagIcon}
          title="No tags yet"
          message="Tags group clothes your way: by season, occasion or material."
        />
      ) : (
        <VirtualGrid data={tags} columns={1} renderCell={renderTag} />
      )}
      {renamed && <RenameSheet tag={renamed} onClose={() => setRenamed(null)} />}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.hairline },
  actions: { marginRight: -space.md },
}));
