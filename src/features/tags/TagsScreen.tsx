import { plural, t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import TagIcon from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createTag, deleteTag, renameTag } from '@/data/tags/commands';
import { FREE_LIMITS } from '@/domain/billing/limits';
import type { Tag } from '@/domain/item/tag';
import { NewTag } from '@/parts/fields/NewTag';
import { NameSheet } from '@/parts/NameSheet';
import { useIsPremium } from '@/state/entitlement';
import { useCommand } from '@/state/useCommand';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { useCollections, useTags } from '@/state/wardrobe';
import { itemCount } from '@/text/counts';
import { commaList, sentences } from '@/text/lists';
import { Button, IconButton } from '@/ui/Button';
import { ListRow } from '@/ui/Card';
import { ask } from '@/ui/dialog/ask';
import { EmptyState } from '@/ui/EmptyState';
import { VirtualGrid } from '@/ui/grid/VirtualGrid';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { space, themedStyles } from '@/ui/theme';

const renameLabel = (name: string): string => t`Rename ${name}`;
const deleteLabel = (name: string): string => t`Delete ${name}`;

function usage(items: number, looks: number): string {
  if (looks === 0) return itemCount(items);
  return commaList([itemCount(items), plural(looks, { one: '# look', other: '# looks' })]);
}

export function TagsScreen(): ReactElement {
  const styles = useStyles();
  const tags = useTags();
  const collections = useCollections();
  const isPremium = useIsPremium();
  const command = useCommand();
  const [renamed, setRenamed] = useState<Tag | null>(null);
  const [newTag, setNewTag] = useState('');
  useLeaveGuard(newTag.trim() !== '');
  if (tags === undefined) return <Screen title={t`Tags`} />;

  const looksWith = (id: string): number =>
    collections?.filter(({ tagIds }) => tagIds.includes(id)).length ?? 0;

  async function confirmDelete({ id, name, itemCount: items }: Tag): Promise<void> {
    const looks = looksWith(id);
    const choice = await ask({
      title: t`Delete the tag “${name}”?`,
      message: sentences(
        t`It is on ${plural(items, { one: '# item', other: '# items' })}. No item is deleted.`,
        looks > 0 &&
          plural(looks, { one: 'It also comes off # look.', other: 'It also comes off # looks.' }),
      ),
      choices: [{ id: 'delete', label: t`Delete`, destructive: true }],
    });
    if (choice) await command.run((store) => deleteTag(store, id));
  }

  const renderTag = (tag: Tag): ReactElement => (
    <View style={styles.row}>
      <ListRow
        title={tag.name}
        detail={usage(tag.itemCount, looksWith(tag.id))}
        trailing={
          <Row gap="none" style={styles.actions}>
            <IconButton
              label={renameLabel(tag.name)}
              icon={Pencil}
              tone="muted"
              onPress={() => setRenamed(tag)}
            />
            <IconButton
              label={deleteLabel(tag.name)}
              icon={Trash}
              tone="muted"
              onPress={() => confirmDelete(tag)}
            />
          </Row>
        }
      />
    </View>
  );
  const [count, limit] = [tags.length, FREE_LIMITS.tags];
  return (
    <Screen
      title={t`Tags`}
      subtitle={isPremium ? undefined : t`${count}/${limit} tags`}
      scroll={count === 0}
      footer={<NewTag Opener={Button} name={newTag} onChangeName={setNewTag} add={createTag} />}
    >
      {count === 0 ? (
        <EmptyState
          icon={TagIcon}
          title={t`No tags yet`}
          message={t`Tags group clothes your way: by season, occasion or material.`}
        />
      ) : (
        <VirtualGrid data={tags} columns={1} renderCell={renderTag} />
      )}
      {renamed && (
        <NameSheet
          title={t`Rename tag`}
          confirmLabel={t`Rename`}
          fieldLabel={t`Tag name`}
          autoCapitalize="none"
          initialName={renamed.name}
          save={(store, name) => renameTag(store, renamed.id, name)}
          onClose={() => setRenamed(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.hairline },
  actions: { marginRight: -space.md },
}));
