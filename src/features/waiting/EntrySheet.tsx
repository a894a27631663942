import { produce } from 'immer';
import { useState, type ReactElement } from 'react';

import { changeWaiting, type WaitingChanges } from '@/data/waiting/commands';
import type { Tag } from '@/domain/tag';
import { countOf } from '@/domain/text';
import { toggled } from '@/domain/toggle';
import type { WaitingItem } from '@/domain/waiting';
import { CategoryField, ColorField } from '@/parts/fields/choices';
import { DetailFields } from '@/parts/fields/DetailFields';
import { readValues, valuesOf } from '@/parts/fields/formValues';
import { Photo } from '@/parts/photo/Photo';
import { PhotoSourceButtons } from '@/parts/photo/PhotoSourceButtons';
import { useLocale } from '@/state/locale';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { useStore } from '@/state/useStore';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { ask } from '@/ui/dialog/ask';
import { FieldError, FieldFrame } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { RADIUS, themedStyles } from '@/ui/theme';

import { sharedInput, typedChanges, unmadeTags } from './entryForm';
import { entryName } from './entryText';
import { takeIn } from './photoIntake';

const FIELDS_FOR_SEVERAL = ['brand', 'size'];

interface EntrySheetProps {
  entries: readonly WaitingItem[];
  tags: readonly Tag[];
  onRemove: () => unknown;
  onApplied: () => void;
  onClose: () => void;
}

/** Edits one waiting garment in full, or what several can have in common. */
export function EntrySheet({
  entries,
  tags,
  onRemove,
  onApplied,
  onClose,
}: EntrySheetProps): ReactElement {
  const styles = useStyles();
  const store = useStore();
  const command = useCommand();
  const { decimalSeparator } = useLocale();
  const today = useToday().day;
  const only = entries.length === 1 ? entries[0] : undefined;
  // A guess can arrive while the sheet is open, so these two follow the list until they are picked.
  const present = sharedInput(entries, tags);
  const [picked, setPicked] = useState<Pick<WaitingChanges, 'category' | 'color'>>({});
  const { category, color } = { ...present, ...picked };
  const [initial] = useState(present);
  const [initialValues] = useState(() => valuesOf(initial, initial.currency, decimalSeparator));
  const [values, setValues] = useState(initialValues);
  const [unmade] = useState(() => unmadeTags(entries, tags));
  const [dropped, setDropped] = useState<string[]>([]);
  const [hasTried, setTried] = useState(false);

  // An entry may go on waiting without a category.
  const { input, problems } = readValues({ ...values, category: 'other' }, decimalSeparator, today);
  const [problem] = hasTried ? Object.values(problems) : [];

  async function apply(): Promise<void> {
    setTried(true);
    if (Object.keys(problems).length > 0) return;
    const typed = typedChanges(initial, input, tags);
    const changes = {
      // Having looked at one garment, the user has confirmed its guesses.
      ...(only && { ...(category && { category }), ...(color && { color }) }),
      ...picked,
      ...typed,
      removeTags: [...typed.removeTags, ...dropped],
    };
    const ids = entries.map((entry) => entry.id);
    if (!(await command.run(() => changeWaiting(store, ids, changes))).ok) return;
    onApplied();
    onClose();
  }

  async function leave(): Promise<void> {
    if (values === initialValues && dropped.length + Object.keys(picked).length === 0) {
      return onClose();
    }
    const choice = await ask({
      title: 'Keep your changes?',
      choices: ['Keep', 'Discard'],
      destructive: 'Discard',
    });
    if (choice === 'Keep') await apply();
    else if (choice === 'Discard') onClose();
  }

  const guessed = (field: 'category' | 'color'): string | undefined => {
    const choices = only?.guess?.[field].choices;
    return choices && `Likeliest from the photo: ${choices.join(', ')}`;
  };
  return (
    <Sheet
      title={only ? entryName(only) : `Edit ${countOf(entries.length, 'garment')}`}
      onClose={() => void leave()}
      footer={
        <>
          {problem !== undefined && <FieldError message="Check the marked field above." />}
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
        <PhotoSourceButtons onPicked={(photos) => takeIn(store, photos, only.id)} />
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
        latestDay={today}
        change={(recipe) => setValues((before) => produce(before, (draft) => void recipe(draft)))}
        anchor={(field, content) => (only || FIELDS_FOR_SEVERAL.includes(field) ? content : <></>)}
      />
      {unmade.length > 0 && (
        <FieldFrame label="New tags from your spreadsheet">
          <ChipGroup>
            {unmade.map((name) => (
              <Chip
                key={name}
                role="checkbox"
                label={name}
                selected={!dropped.includes(name)}
                onPress={() => setDropped(toggled(dropped, name))}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { height: 168, borderRadius: RADIUS, backgroundColor: colors.tile },
}));
