import { plural, t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';

import { readTags } from '@/data/tags/reads';
import { changeWaiting } from '@/data/waiting/commands';
import { FIELD_NAMES, fieldsThatAre } from '@/domain/item/fields';
import type { Tag } from '@/domain/item/tag';
import { toggled } from '@/domain/toggle';
import { distinctTags, type WaitingItem } from '@/domain/waiting/entry';
import { closeOrKeep } from '@/parts/fields/closeOrKeep';
import { readValues, type FormProblems } from '@/parts/fields/formValues';
import { GarmentFields } from '@/parts/fields/GarmentFields';
import { withGuesses } from '@/parts/fields/guessedValues';
import { TagChips } from '@/parts/fields/TagChips';
import { chosenTagIds } from '@/parts/fields/tagChoice';
import { useFormContext } from '@/parts/fields/useFormContext';
import { useFormValues } from '@/parts/fields/useFormValues';
import { useCurrency } from '@/state/preferences';
import { useCommand } from '@/state/useCommand';
import { fieldLabel } from '@/text/fields';
import { Button } from '@/ui/Button';
import { FieldError, FieldFrame } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';

import {
  fieldChanges,
  sharedGuesses,
  sharedValues,
  tagChanges,
  unmadeTags,
  type EntryEdits,
} from './entryForm';
import { EntryPhoto } from './EntryPhoto';
import { entryTitle } from './entryText';

const SHARED = fieldsThatAre('shared');

interface EntrySheetProps {
  /** From before Android destroyed the sheet behind the camera. */
  resumed?: EntryEdits;
  entries: readonly WaitingItem[];
  tags: readonly Tag[];
  onRemove: () => unknown;
  /** Opens the entry after this one, if there is one. */
  onNext?: () => void;
  onApplied: () => void;
  onClose: () => void;
}

/** Edits one waiting garment in full, or what several can have in common. */
export function EntrySheet(props: EntrySheetProps): ReactElement | null {
  // A garment without a price starts in the currency of Settings, so that must be known first.
  return useCurrency() === undefined ? null : <EntryForm {...props} />;
}

/** For the footer, since a bad field may be out of view. */
function pointerTo(problems: FormProblems): string | undefined {
  const name = FIELD_NAMES.find((field) => field in problems);
  if (name === undefined) return problems.newTag && t`Check the tag name.`;
  const field = fieldLabel(name);
  return t`Check “${field}”.`;
}

function EntryForm({
  resumed,
  entries,
  tags,
  onRemove,
  onNext,
  onApplied,
  onClose,
}: EntrySheetProps): ReactElement {
  const command = useCommand();
  const context = useFormContext();
  const count = entries.length;
  const only = count === 1 ? entries[0] : undefined;
  const [initial] = useState(() => sharedValues(entries, tags, context));
  const [values, change] = useFormValues(resumed?.values ?? initial);
  const [unmade] = useState(() => unmadeTags(entries, tags));
  const [dropped, setDropped] = useState(resumed?.dropped ?? []);
  const [hasTried, setTried] = useState(false);
  // A guess can arrive while the sheet is open.
  const shown = withGuesses(
    values,
    useMemo(() => sharedGuesses(entries), [entries]),
  );

  const { problems } = readValues(shown.values, context);
  // An entry may go on waiting without a category.
  delete problems.category;
  const shownProblems = hasTried ? problems : {};

  async function apply(then: () => void): Promise<void> {
    setTried(true);
    if (Object.keys(problems).length > 0) return;
    const ids = entries.map((entry) => entry.id);
    const applied = await command.run(async (store) => {
      const tagIds = await chosenTagIds(store, values);
      // A tag made a moment ago is not in `tags` yet.
      const { addTags, removeTags } = tagChanges(
        initial.tagIds,
        tagIds,
        await store.read(readTags),
      );
      await changeWaiting(store, ids, {
        ...fieldChanges(entries, initial, values, context),
        addTags,
        removeTags: [...removeTags, ...dropped],
      });
    });
    if (!applied.ok) return;
    onApplied();
    then();
  }

  const isTyped = values !== initial;
  const done = (): Promise<void> => apply(onClose);
  return (
    <Sheet
      title={
        only ? entryTitle(only) : plural(count, { one: 'Edit # garment', other: 'Edit # garments' })
      }
      onClose={() => void closeOrKeep(isTyped || dropped.length > 0, done, onClose)}
      footer={
        <>
          <FieldError message={pointerTo(shownProblems)} />
          <Row wrap>
            {only && <Button label={t`Remove`} variant="danger" onPress={onRemove} />}
            <Button
              grow
              label={t`Done`}
              variant={onNext ? 'secondary' : 'primary'}
              busy={command.busy && !onNext}
              onPress={done}
            />
            {onNext && (
              <Button grow label={t`Next`} busy={command.busy} onPress={() => apply(onNext)} />
            )}
          </Row>
        </>
      }
    >
      {only && <EntryPhoto entry={only} edits={{ dropped, ...(isTyped && { values }) }} />}
      <GarmentFields
        names={only ? FIELD_NAMES : SHARED}
        problems={shownProblems}
        {...shown}
        {...{ context, change }}
        afterTags={
          unmade.length > 0 && (
            <FieldFrame label={t`New tags from your spreadsheet`}>
              <TagChips
                title={t`New tags`}
                tags={unmade.map((name) => ({ id: name, name }))}
                chosenIds={distinctTags(unmade, dropped)}
                onToggle={(name) => setDropped(toggled(dropped, name))}
              />
            </FieldFrame>
          )
        }
      />
    </Sheet>
  );
}
