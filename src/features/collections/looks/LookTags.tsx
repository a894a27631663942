import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';

import { tagLook } from '@/data/collections/looks';
import { areSameIds } from '@/domain/lists';
import type { Collection } from '@/domain/outfit/collection';
import { closeOrKeep } from '@/parts/fields/closeOrKeep';
import { chosenTagIds, newTagProblem, type TagChoice } from '@/parts/fields/tagChoice';
import { TagsField } from '@/parts/fields/TagsField';
import { useCommand } from '@/state/useCommand';
import { useTags } from '@/state/wardrobe';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Sheet } from '@/ui/Sheet';

function TagSheet({ look, onClose }: { look: Collection; onClose: () => void }): ReactElement {
  const [choice, setChoice] = useState<TagChoice>({ tagIds: look.tagIds, newTag: '' });
  const { run, busy } = useCommand();
  const problem = newTagProblem(choice.newTag);
  const isChanged = choice.newTag.trim() !== '' || !areSameIds(choice.tagIds, look.tagIds);
  const save = async (): Promise<void> => {
    if (problem !== undefined) return;
    const saved =
      !isChanged ||
      (await run(async (store) => tagLook(store, look.id, await chosenTagIds(store, choice)))).ok;
    if (saved) onClose();
  };
  return (
    <Sheet
      title={t`Tag this look`}
      footer={<Button label={t`Done`} busy={busy} onPress={save} />}
      onClose={() => void closeOrKeep(isChanged, save, onClose)}
    >
      <TagsField
        value={choice}
        error={problem}
        onChange={(update) => setChoice((before) => ({ ...before, ...update(before) }))}
      />
    </Sheet>
  );
}

/** A look's tags, which are the same ones that items have. Any of them opens the choice. */
export function LookTags({ look }: { look: Collection }): ReactElement {
  const tags = useTags()?.filter(({ id }) => look.tagIds.includes(id)) ?? [];
  const [isOpen, setOpen] = useState(false);
  return (
    <ChipGroup>
      {tags.map(({ id, name }) => (
        <Chip key={id} label={name} icon={TagIcon} onPress={() => setOpen(true)} />
      ))}
      <Chip label={t`Add tags`} icon={Plus} onPress={() => setOpen(true)} />
      {isOpen && <TagSheet look={look} onClose={() => setOpen(false)} />}
    </ChipGroup>
  );
}
