import { useIsFocused } from 'expo-router';
import { produce } from 'immer';
import { useEffect, useState, type ReactElement } from 'react';

import { saveItem } from '@/data/items/commands';
import { readStoredPhoto } from '@/data/items/photos';
import type { Item } from '@/domain/item/item';
import { CategoryField, ColorField } from '@/parts/fields/choices';
import { DetailFields, type ChangeValues } from '@/parts/fields/DetailFields';
import { readValues, type FormValues } from '@/parts/fields/formValues';
import { chosenTagIds } from '@/parts/fields/tagChoice';
import { useFormContext } from '@/parts/fields/useFormContext';
import { usePhotoChoice } from '@/parts/photo/usePhotoChoice';
import { useCommand } from '@/state/useCommand';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { useStore } from '@/state/useStore';
import { describeProblem } from '@/text/failures';
import { Button } from '@/ui/Button';
import { haptics } from '@/ui/haptics';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';

import type { DraftKeeper } from './draftKeeper';
import { PhotoField } from './PhotoField';
import { SimilarStrip } from './SimilarStrip';
import { useFieldAnchors } from './useFieldAnchors';
import { useGuesses } from './useGuesses';

interface ItemFormProps {
  /** The item to change. Without it the form adds one. */
  edited?: Item;
  /** The item whose photo a new one starts with. */
  copied?: Item;
  /** What counts as unchanged. */
  initial: FormValues;
  draft: DraftKeeper;
  onSaved: (id: string, then: 'open' | 'add-another') => void;
}

export function ItemForm({ edited, copied, draft, ...props }: ItemFormProps): ReactElement {
  const store = useStore();
  const context = useFormContext(edited);
  const [id] = useState(() => edited?.id ?? store.newId());
  const [initial] = useState(props.initial);
  // A draft from an earlier version may lack some values.
  const [values, setValues] = useState({ ...initial, ...draft.resumed });
  const [hasTried, setTried] = useState(false);
  const choice = usePhotoChoice();
  const guesses = useGuesses(values, edited ? null : choice.photo);
  const command = useCommand();
  const { anchor, scrollToFirst, setScrollView } = useFieldAnchors();
  const storedId = (edited ?? copied)?.photoId;
  const isTyped = JSON.stringify(values) !== JSON.stringify(initial);
  const allowLeaving = useLeaveGuard(choice.photo !== null || isTyped);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void draft.keep(isTyped ? values : null);
  }, [draft, isFocused, isTyped, values]);

  const change: ChangeValues = (recipe) =>
    setValues((before) => produce(before, (next) => void recipe(next)));
  const check = (shown: FormValues, hasPhoto: boolean) => {
    const { input, problems } = readValues(shown, context);
    const photo = describeProblem({ code: 'photo-required' });
    return { input, problems: hasPhoto ? problems : { photo, ...problems } };
  };
  const hasPhoto = choice.photo !== null || choice.isPreparing || storedId !== undefined;
  const problems = hasTried ? check(guesses.values, hasPhoto).problems : {};

  async function save(then: 'open' | 'add-another'): Promise<void> {
    const saved = await command.run(async () => {
      const photo = await choice.settled();
      const shown = await guesses.valuesToSave(photo === 'failed' || edited ? null : photo);
      const checked = check(
        shown,
        photo !== 'failed' && (photo !== null || storedId !== undefined),
      );
      if (photo === 'failed' || Object.keys(checked.problems).length > 0) {
        setTried(true);
        scrollToFirst(Object.keys(checked.problems));
        return false;
      }
      const copy = photo ?? (copied ? await readStoredPhoto(store, copied.photoId) : null);
      const tagIds = await chosenTagIds(store, shown);
      await saveItem(draft.endedByWrite, id, { ...checked.input, tagIds }, copy);
      return true;
    });
    if (!saved.ok || !saved.value) return;
    haptics.success();
    allowLeaving();
    props.onSaved(id, then);
  }

  return (
    <Screen
      title={edited ? 'Edit item' : 'Add item'}
      scrollRef={setScrollView}
      footer={
        <Row wrap>
          {!edited && (
            <Button
              label="Save and add another"
              variant="quiet"
              onPress={() => save('add-another')}
            />
          )}
          <Button label="Save" grow busy={command.busy} onPress={() => save('open')} />
        </Row>
      }
    >
      {anchor(
        'photo',
        <PhotoField
          choice={choice}
          storedId={storedId}
          error={problems.photo}
          beforeCamera={() => draft.keep(values)}
        />,
      )}
      {anchor(
        'category',
        <CategoryField
          value={guesses.values.category}
          guess={guesses.category}
          error={problems.category}
          onChange={(category) => change((next) => (next.category = category))}
        />,
      )}
      <ColorField
        value={guesses.values.color}
        guess={guesses.color}
        onChange={(color) => {
          guesses.dismissColor();
          change((next) => (next.color = color));
        }}
      />
      {guesses.descriptor && <SimilarStrip descriptor={guesses.descriptor} />}
      <DetailFields {...{ values, problems, context, change, anchor }} />
    </Screen>
  );
}
