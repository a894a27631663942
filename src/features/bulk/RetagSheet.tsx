import { useState, type ReactElement } from 'react';

import type { Item } from '@/domain/item';
import { countOf } from '@/domain/text';
import { toggled } from '@/domain/toggle';
import { TagsField } from '@/parts/fields/TagsField';
import { useTags } from '@/state/wardrobe';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FieldFrame } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';

export interface TagChanges {
  add: string[];
  remove: string[];
}

interface RetagSheetProps {
  items: readonly Item[];
  onApply: (changes: TagChanges) => unknown;
  onClose: () => void;
}

export function RetagSheet({ items, onApply, onClose }: RetagSheetProps): ReactElement {
  const inUse = new Set(items.flatMap((item) => item.tagIds));
  const removable = (useTags() ?? []).filter((tag) => inUse.has(tag.id));
  const [changes, setChanges] = useState<TagChanges>({ add: [], remove: [] });
  const toggle = (side: keyof TagChanges, id: string): void =>
    setChanges((before) => {
      const without = (ids: string[]): string[] => ids.filter((other) => other !== id);
      const neither = { add: without(before.add), remove: without(before.remove) };
      return { ...neither, [side]: toggled(before[side], id) };
    });

  return (
    <Sheet
      title={`Tag ${countOf(items.length, 'item')}`}
      onClose={onClose}
      footer={
        <Button
          label="Apply"
          disabled={changes.add.length + changes.remove.length === 0}
          onPress={() => onApply(changes)}
        />
      }
    >
      <TagsField tagIds={changes.add} onToggle={(id) => toggle('add', id)} />
      {removable.length > 0 && (
        <FieldFrame label="Take off">
          <ChipGroup>
            {removable.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={`Remove ${name}`}
                selected={changes.remove.includes(id)}
                onPress={() => toggle('remove', id)}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
      )}
    </Sheet>
  );
}
