import { produce } from 'immer';
import { useMemo, useState, type ReactElement } from 'react';

import { readTags } from '@/data/tags/reads';
import { changeWaiting, type WaitingChanges } from '@/data/waiting/commands';
import type { Tag } from '@/domain/item/tag';
import { countOf } from '@/domain/text';
import { toggled } from '@/domain/toggle';
import { distinctTags, type WaitingItem } from '@/domain/waiting/entry';
import { CategoryField, ColorField } from '@/parts/fields/choices';
import { closeOrKeep } from '@/parts/fields/closeOrKeep';
import { DetailFields } from '@/parts/fields/DetailFields';
import { readValues, valuesOf, type FormValues } from '@/parts/fields/formValues';
import { TagChips } from '@/parts/fields/TagChips';
import { chosenTagIds } from '@/parts/fields/tagChoice';
import { useFormContext } from '@/parts/fields/useFormContext';
import { Photo } from '@/parts/photo/Photo';
import { PhotoSourceButtons } from '@/parts/photo/PhotoSourceButtons';
import { useCurrency } from '@/state/preferences';
import { useCommand } from '@/state/useCommand';
import { useStore } from '@/state/useStore';
import { Button } from '@/ui/Button';
import { FieldError, FieldFrame } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { RADIUS, themedStyles } from '@/ui/theme';

import { sharedInput, typedChanges, unmadeTags } from './entryForm';
import { entryName } from './entryText';
import { takeIn } from './photoIntake';

const FIELDS_FOR_SEVERAL = ['brand', 'size', 'newTag'];
/** For the footer, since a bad field may be out of view. */
const FIELD_NAMES: Readonly<Record<string, string>> = {
  priceCents: 'price',
  purchaseDate: 'purchase date',
  earlierWears: 'earlier wears',
  newTag: 'tag name',
};

/** What the user has changed in the sheet so far. */
export interface EntryEdits {
  picked: Pick<WaitingChanges, 'category' | 'color'>;
  values?: FormValues;
  dropped: string[];
}

interface EntrySheetProps {
  /** From before Android destroyed the sheet behind the camera. */
  resumed?: EntryEdits;
  entries: readonly WaitingItem[];
  tags: readonly Tag[];
  onRemove: () => unknown;
  onApplied: () => void;
  onClose: () => void;
}

/** Edits one waiting garment in full, or what several can have in common. */
export function EntrySheet(props: EntrySheetProps): ReactElement | null {
  // A garment without a price starts in the currency of Settings, so that must be known first.
  return useCurrency() === undefined ? null : <EntryForm {...props} />;
}

function EntryForm({
  resumed,
  entries,
  tags,
  onRemove,
  onApplied,
  onClose,
}: EntrySheetProps): ReactElement {
  const styles = useStyles();
  const store = useStore();
  const command = useCommand();
  const context = useFormContext();
  const only = entries.length === 1 ? entries[0] : undefined;
  // A guess can arrive while the sheet is open, so these two follow the list until they are picked.
  const present = useMemo(() => sharedInput(entries, tags), [entries, tags]);
  const [picked, setPicked] = useState(resumed?.picked ?? {});
  const { category, color } = { ...present, ...picked };
  const [initial] = useState(present);
  const [initialValues] = useState(() =>
    valuesOf(initial, context.ownCurrency, context.decimalSeparator),
  );
  const [values, setValues] = useState(resumed?.values ?? initialValues);
  const [unmade] = useState(() => unmadeTags(entries, tags));
  const [dropped, setDropped] = useState(resumed?.dropped ?? []);
  const [hasTried, setTried] = useState(false);

  // An entry may go on waiting without a category.
  const { input, problems } = readValues({ ...values, category: 'other' }, context);
  const [problem] = hasTried ? Object.keys(problems) : [];

  async function apply(): Promise<void> {
    setTried(true);
    if (Object.keys(problems).length > 0) return;
    const ids = entries.map((entry) => entry.id);
    const applied = await command.run(async () => {
      const tagIds = await chosenTagIds(store, values);
      // A tag made a moment ago is not in `tags` yet.
      const typed = typedChanges(initial, { ...input, tagIds }, await store.read(readTags));
      await changeWaiting(store, ids, {
        // Having looked at one garment, the user has confirmed its guesses.
        ...(only && { ...(category && { category }), ...(color && { color }) }),
        ...picked,
        ...typed,
        removeTags: [...typed.removeTags, ...dropped],
      });
    });
    if (!applied.ok) return;
    onApplied();
    onClose();
  }

  const isChanged = values !== initialValues || dropped.length + Object.keys(picked).length > 0;
  const edits: EntryEdits = { picked, dropped, ...(values !== initialValues && { values }) };
  const guessed = (field: 'category' | 'color'): string | undefined => {
    const choices = only?.guess?.[field].choices;
    return choices && `Likeliest from the photo: ${choices.join(', ')}`;
  };
  return (
    <Sheet
      title={only ? entryName(only) : `Edit ${countOf(entries.length, 'garment')}`}
      onClose={() => void closeOrKeep(isChanged, apply, onClose)}
      footer={
        <>
          {problem !== undefined && (
            <FieldError message={`Check the ${FIELD_NAMES[problem] ?? problem}.`} />
          )}
          <Row>
            {only && <Button label="Remove" variant="danger" onPress={onRemove} />}
            <Button grow label="Done" busy={command.busy} onPress={apply} />
          </Row>
        </>
      }
    >
      {only?.photoId && (
        <Photo photoId={only.photoId} variant="thumb" fit="contain" style={styles.photo} />
      )}
      {only?.photoId === null && (
        <PhotoSourceButtons
          entry={{ entryId: only.id, edits }}
          onPicked={(photos) => takeIn(store, photos, only.id)}
        />
      )}
      <CategoryField
        value={category}
        hint={guessed('category')}
        onChange={(choice) => setPicked({ ...picked, category: choice })}
      />
      <ColorField
        value={color}
        hint={guessed('color')}
        onChange={(choice) => setPicked({ ...picked, color: choice })}
      />
      <DetailFields
        values={values}
        problems={hasTried ? problems : {}}
        context={context}
        change={(recipe) => setValues((before) => produce(before, (draft) => void recipe(draft)))}
        anchor={(field, content) => (only || FIELDS_FOR_SEVERAL.includes(field) ? content : <></>)}
      />
      {unmade.length > 0 && (
        <FieldFrame label="New tags from your spreadsheet">
          <TagChips
            title="New tags"
            tags={unmade.map((name) => ({ id: name, name }))}
            chosenIds={distinctTags(unmade, dropped)}
            onToggle={(name) => setDropped(toggled(dropped, name))}
          />
        </FieldFrame>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { height: 168, borderRadius: RADIUS, backgroundColor: colors.tile },
}));
