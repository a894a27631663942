import type { ReactElement } from 'react';

import { useTags } from '@/state/wardrobe';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FieldFrame } from '@/ui/Field';

import { NewTag } from './NewTag';

interface TagsFieldProps {
  tagIds: readonly string[];
  /** Also called with a tag that was just made. */
  onToggle: (tagId: string) => void;
}

export function TagsField({ tagIds, onToggle }: TagsFieldProps): ReactElement {
  const tags = useTags() ?? [];
  return (
    <FieldFrame label="Tags">
      <ChipGroup>
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            role="checkbox"
            label={tag.name}
            selected={tagIds.includes(tag.id)}
            onPress={() => onToggle(tag.id)}
          />
        ))}
        <NewTag Opener={Chip} onCreated={onToggle} />
      </ChipGroup>
    </FieldFrame>
  );
}
