import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { findOrCreateTag } from '@/data/tags/commands';
import { toggled } from '@/domain/toggle';
import { useTags } from '@/state/wardrobe';
import { Chip } from '@/ui/Chip';
import { FieldFrame } from '@/ui/Field';

import { NewTag } from './NewTag';
import { TagChips } from './TagChips';
import type { TagChoice } from './tagChoice';

interface TagsFieldProps {
  value: TagChoice;
  /** What is wrong with the typed name. */
  error?: string;
  /** Takes a function, because a new tag arrives later and the form may have changed by then. */
  onChange: (update: (before: TagChoice) => Partial<TagChoice>) => void;
}

export function TagsField({ value, error, onChange }: TagsFieldProps): ReactElement {
  return (
    <FieldFrame label={t`Tags`}>
      <TagChips
        title={t`Tags`}
        tags={useTags() ?? []}
        chosenIds={value.tagIds}
        onToggle={(id) => onChange(({ tagIds }) => ({ tagIds: toggled(tagIds, id) }))}
      >
        <NewTag
          Opener={Chip}
          name={value.newTag}
          error={error}
          onChangeName={(newTag) => onChange(() => ({ newTag }))}
          add={findOrCreateTag}
          onAdded={(id) => onChange(({ tagIds }) => ({ tagIds: [...new Set([...tagIds, id])] }))}
        />
      </TagChips>
    </FieldFrame>
  );
}
