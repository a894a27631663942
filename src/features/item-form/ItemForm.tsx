import { t } from '@lingui/core/macro';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { saveItem } from '@/data/items/commands';
import type { DraftKeeper } from '@/data/items/draftKeeper';
import type { Item } from '@/domain/item/item';
import { readValues, type FormValues } from '@/parts/fields/formValues';
import { GarmentFields } from '@/parts/fields/GarmentFields';
import { chosenTagIds } from '@/parts/fields/tagChoice';
import { useFormContext } from '@/parts/fields/useFormContext';
import { useFormValues } from '@/parts/fields/useFormValues';
import type { Purchase } from '@/parts/item/handedPurchase';
import { usePhotoChoice } from '@/parts/photo/usePhotoChoice';
import { PauseReads } from '@/state/PauseReads';
import { useCommand } from '@/state/useCommand';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { useStore } from '@/state/useStore';
import { describeProblem } from '@/text/failures';
import { Button } from '@/ui/Button';
import { haptics } from '@/ui/haptics';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';

import { MorePhotosField } from './MorePhotosField';
import { PhotoField } from './PhotoField';
import { SimilarStrip } from './SimilarStrip';
import { useFieldAnchors } from './useFieldAnchors';
import { useGuesses } from './useGuesses';
import { useMorePhotos } from './useMorePhotos';

interface ItemFormProps {
  /** The item to change. Without it the form adds one. */
  edited?: Item;
  /** The item whose photo a new one starts with. */
  copied?: Item;
  /** The wish that a new one was. The item takes over its id, and with that its photo. */
  wished?: Item;
  /** What was entered in the shop. */
  bought?: Purchase;
  /** Those of the edited item. A copy starts with none. */
  morePhotoIds?: readonly string[];
  /** What counts as unchanged. */
  initial: FormValues;
  draft: DraftKeeper<FormValues>;
  onSaved: (id: string, then: 'open' | 'add-another') => void;
}

export function ItemForm({
  edited,
  copied,
  wished,
  bought,
  draft,
  ...props
}: ItemFormProps): ReactElement {
  const store = useStore();
  const context = useFormContext(edited);
  const [id] = useState(() => (edited ?? wished)?.id ?? store.newId());
  const [initial] = useState(props.initial);
  // A draft from an earlier version may lack some values.
  const [values, change] = useFormValues({ ...initial, ...draft.resumed, ...bought?.values });
  const [hasTried, setTried] = useState(false);
  // The item's own screen should not wait behind a refresh of the look-alikes and choices here.
  const [isLeaving, setLeaving] = useState(false);
  const choice = usePhotoChoice(bought?.photo);
  const more = useMorePhotos(props.morePhotoIds ?? []);
  const guessed = useGuesses(values, edited ? null : choice.photo);
  const command = useCommand();
  const { anchor, scrollToFirst, setScrollView } = useFieldAnchors();
  const stored = edited ?? copied ?? wished;
  const isTyped = JSON.stringify(values) !== JSON.stringify(initial);
  const allowLeaving = useLeaveGuard(choice.photo !== null || more.isChanged || isTyped);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void draft.keep(isTyped ? values : null);
  }, [draft, isFocused, isTyped, values]);

  const check = (shown: FormValues, hasPhoto: boolean) => {
    const { input, problems } = readValues(shown, context);
    const photo = describeProblem({ code: 'photo-required' });
    return { input, problems: hasPhoto ? problems : { photo, ...problems } };
  };
  const hasPhoto = choice.photo !== null || choice.isPreparing || stored !== undefined;
  const problems = hasTried ? check(guessed.values, hasPhoto).problems : {};

  async function save(then: 'open' | 'add-another'): Promise<void> {
    const saved = await command.run(async () => {
      const photo = await choice.settled();
      const morePhotos = await more.settled();
      const shown = await guessed.valuesToSave(photo === 'failed' || edited ? null : photo);
      const checked = check(shown, photo !== 'failed' && (photo !== null || stored !== undefined));
      if (
        photo === 'failed' ||
        morePhotos === 'failed' ||
        Object.keys(checked.problems).length > 0
      ) {
        setTried(true);
        scrollToFirst([
          ...Object.keys(checked.problems),
          ...(morePhotos === 'failed' ? ['morePhotos'] : []),
        ]);
        return false;
      }
      const copy = photo ?? (copied ? { itemId: copied.id } : null);
      const tagIds = await chosenTagIds(store, shown);
      setLeaving(true);
      await saveItem(draft.endedByWrite, id, { ...checked.input, tagIds }, copy, morePhotos);
      return true;
    });
    if (!saved.ok || !saved.value) return setLeaving(false);
    haptics.success();
    allowLeaving();
    props.onSaved(id, then);
  }

  return (
    <Screen
      title={edited ? t`Edit item` : t`Add item`}
      scrollRef={setScrollView}
      footer={
        <Row wrap>
          {!edited && (
            <Button
              label={t`Save and add another`}
              variant="quiet"
              onPress={() => save('add-another')}
            />
          )}
          <Button label={t`Save`} grow busy={command.busy} onPress={() => save('open')} />
        </Row>
      }
    >
      {anchor(
        'photo',
        <PhotoField
          choice={choice}
          stored={stored}
          error={problems.photo}
          beforeCamera={() => draft.keep(values)}
        />,
      )}
      <PauseReads when={isLeaving}>
        <GarmentFields
          values={guessed.values}
          guesses={guessed.guesses}
          {...{ problems, context, change, anchor }}
          afterColor={guessed.descriptor && <SimilarStrip descriptor={guessed.descriptor} />}
          extra={{
            hasValue: more.photos.length > 0,
            hasProblem: more.error !== undefined,
            control: anchor(
              'morePhotos',
              <MorePhotosField more={more} beforeCamera={() => draft.keep(values)} />,
            ),
          }}
        />
      </PauseReads>
    </Screen>
  );
}
