import Pencil from 'lucide-react-native/icons/pencil';
import TagIcon from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { deleteTag, renameTag } from '@/data/tags/commands';
import { FREE_LIMITS } from '@/domain/plan';
import type { Tag } from '@/domain/tag';
import { countOf } from '@/domain/text';
import { NewTag } from '@/parts/fields/NewTag';
import { useIsPremium } from '@/state/entitlement';
import { useCommand } from '@/state/useCommand';
import { useTags } from '@/state/wardrobe';
import { Button, IconButton } from '@/ui/Button';
import { List, ListRow } from '@/ui/Card';
import { ask } from '@/ui/dialog/ask';
import { EmptyState } from '@/ui/EmptyState';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { space } from '@/ui/theme';

function RenameSheet({ tag, onClose }: { tag: Tag; onClose: () => void }): ReactElement {
  const [name, setName] = useState(tag.name);
  const command = useCommand(['name']);
  const rename = async (): Promise<void> => {
    if ((await command.run((store) => renameTag(store, tag.id, name))).ok) onClose();
  };
  return (
    <Sheet title="Rename tag" onClose={onClose} footer={<Button label="Rename" onPress={rename} />}>
      <Field
        label="Tag name"
        autoFocus
        autoCapitalize="none"
        value={name}
        error={command.fields.name}
        onChangeText={setName}
        onSubmitEditing={() => void rename()}
      />
    </Sheet>
  );
}

export function TagsScreen(): ReactElement {
  const tags = useTags();
  const isPremium = useIsPremium();
  const command = useCommand();
  const [renamed, setRenamed] = useState<Tag | null>(null);
  if (tags === undefined) return <Screen title="Tags" />;

  async function confirmDelete({ id, name, itemCount }: Tag): Promise<void> {
    const choice = await ask({
      title: `Delete the tag “${name}”?`,
      message: `It is on ${countOf(itemCount, 'item')}. No item is deleted.`,
      choices: ['Delete'],
      destructive: 'Delete',
    });
    if (choice) await command.run((store) => deleteTag(store, id));
  }

  return (
    <Screen
      title="Tags"
      subtitle={isPremium ? countOf(tags.length, 'tag') : `${tags.length}/${FREE_LIMITS.tags} tags`}
      footer={<NewTag Opener={Button} />}
    >
      {tags.length === 0 ? (
        <EmptyState
          icon={TagIcon}
          title="No tags yet"
          message="Tags group clothes your way: by season, occasion or material."
        />
      ) : (
        <List>
          {tags.map((tag) => (
            <ListRow
              key={tag.id}
              title={tag.name}
              detail={countOf(tag.itemCount, 'item')}
              trailing={
                <Row gap="none" style={{ marginRight: -space.md }}>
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
          ))}
        </List>
      )}
      {renamed && <RenameSheet tag={renamed} onClose={() => setRenamed(null)} />}
    </Screen>
  );
}
