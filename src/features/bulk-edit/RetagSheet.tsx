import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { toggled } from '@/domain/toggle';
import { closeOrKeep } from '@/parts/fields/closeOrKeep';
import { TagChips } from '@/parts/fields/TagChips';
import { chosenTagIds, newTagProblem, type TagChoice } from '@/parts/fields/tagChoice';
import { TagsField } from '@/parts/fields/TagsField';
import { useCommand } from '@/state/useCommand';
import { useTags } from '@/state/wardrobe';
import { Button } from '@/ui/Button';
import { FieldFrame } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';

interface TagChanges {
  add: string[];
  remove: string[];
}

interface RetagSheetProps {
  items: readonly Item[];
  onApply: (changes: TagChanges) => unknown;
  onClose: () => void;
}

interface Choices extends TagChoice {
  removedIds: string[];
}

const without = (ids: readonly string[], others: readonly string[]): string[] =>
  ids.filter((id) => !others.includes(id));

export function RetagSheet({ items, onApply, onClose }: RetagSheetProps): ReactElement {
  const command = useCommand();
  const inUse = new Set(items.flatMap((item) => item.tagIds));
  const removable = (useTags() ?? []).filter((tag) => inUse.has(tag.id));
  const [choices, setChoices] = useState<Choices>({ tagIds: [], newTag: '', removedIds: [] });
  const [hasTried, setTried] = useState(false);
  const { tagIds, newTag, removedIds } = choices;
  const count = items.length;
  const problem = newTagProblem(newTag);
  const isChanged = tagIds.length + removedIds.length > 0 || newTag.trim() !== '';

  // A tag is either added or taken off, whichever was tapped last.
  const changeAdded = (update: (before: TagChoice) => Partial<TagChoice>): void =>
    setChoices((before) => {
      const after = { ...before, ...update(before) };
      return { ...after, removedIds: without(after.removedIds, after.tagIds) };
    });
  const toggleRemoved = (id: string): void =>
    setChoices({ newTag, tagIds: without(tagIds, [id]), removedIds: toggled(removedIds, id) });

  async function apply(): Promise<void> {
    setTried(true);
    if (problem !== undefined) return;
    const add = await command.run((store) => chosenTagIds(store, choices));
    if (add.ok) await onApply({ add: add.value, remove: removedIds });
  }

  return (
    <Sheet
      title={plural(count, { one: 'Tag # item', other: 'Tag # items' })}
      onClose={() => void closeOrKeep(isChanged, apply, onClose)}
      footer={<Button label={t`Apply`} disabled={!isChanged} busy={command.busy} onPress={apply} />}
    >
      <TagsField value={choices} error={hasTried ? problem : undefined} onChange={changeAdded} />
      {removable.length > 0 && (
        <FieldFrame label={t`Take off`}>
          <TagChips
            title={t`Take off`}
            tags={removable.map(({ id, name }) => ({ id, name: t`Remove ${name}` }))}
            chosenIds={removedIds}
            onToggle={toggleRemoved}
          />
        </FieldFrame>
      )}
    </Sheet>
  );
}
