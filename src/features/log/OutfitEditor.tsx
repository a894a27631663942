import { t } from '@lingui/core/macro';
import { produce } from 'immer';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { isActive, type Item } from '@/domain/item/item';
import { changesOf, fromChanges } from '@/domain/outfit/changes';
import { inDressingOrder } from '@/domain/outfit/collage';
import type { Outfit } from '@/domain/outfit/outfit';
import { changeTitle } from '@/parts/day/changeTitle';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { useItemFinder } from '@/parts/outfit/useItemFinder';
import { useFormat } from '@/state/locale';
import { useOutfitCommands } from '@/state/outfits';
import { usePlanCommands } from '@/state/plans';
import { useHabits } from '@/state/useHabits';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { IconButton } from '@/ui/Button';
import { RadioGroup } from '@/ui/RadioGroup';
import { goBack, Screen } from '@/ui/Screen';

import { SAVE_BAR_FIELDS, SaveBar } from './SaveBar';
import { Tray } from './Tray';
import { useDraft, type EditFields } from './useDraft';

interface OutfitEditorProps {
  title: string;
  outfit: Outfit;
  /** A plan has no changes of clothes. */
  isPlan: boolean;
  catalog: Item[];
}

const contentOf = (outfit: Outfit): string =>
  JSON.stringify([outfit.note, changesOf(outfit).map((ids) => [...ids].sort())]);

export function OutfitEditor({ title, outfit, isPlan, catalog }: OutfitEditorProps): ReactElement {
  const format = useFormat();
  // What was worn comes first, archived or not.
  const onOffer = useMemo(() => {
    const ids = new Set(outfit.itemIds);
    const worn = inDressingOrder(catalog.filter(({ id }) => ids.has(id)));
    return [...worn, ...catalog.filter((item) => isActive(item) && !ids.has(item.id))];
  }, [outfit, catalog]);
  const finder = useItemFinder(onOffer);
  const [{ note, changes }, setFields] = useState({
    note: outfit.note,
    changes: changesOf(outfit),
  });
  const [shown, setShown] = useState(0);
  const edit = useCallback<EditFields>(
    (recipe) =>
      setFields(
        produce((all) => {
          const fields = { note: all.note, itemIds: all.changes[shown] ?? [] };
          recipe(fields);
          all.note = fields.note;
          all.changes[shown] = fields.itemIds;
        }),
      ),
    [shown],
  );
  const draft = useDraft(onOffer, { note, itemIds: changes[shown] ?? [] }, edit);
  const habits = useHabits(catalog, outfit.date);
  const outfits = useOutfitCommands(SAVE_BAR_FIELDS);
  const plans = usePlanCommands(SAVE_BAR_FIELDS);
  const commands = isPlan ? plans : outfits;
  const edited = { date: outfit.date, note, ...fromChanges(changes) };
  const allowLeaving = useLeaveGuard(contentOf(edited) !== contentOf(outfit));

  const addChange = (): void => {
    setFields({ note, changes: [...changes, []] });
    setShown(changes.length);
  };
  const save = async (): Promise<void> => {
    if (!(await commands.edit(edited))) return;
    allowLeaving();
    goBack();
  };
  return (
    <Screen
      title={title}
      subtitle={format.day(outfit.date, 'full')}
      width="wide"
      scroll={false}
      actions={
        !isPlan && (
          <IconButton
            label={t`Add a change of clothes`}
            icon={CopyPlus}
            disabled={changes.some((ids) => ids.length === 0)}
            onPress={addChange}
          />
        )
      }
      toolbar={
        <>
          {changes.length > 1 && (
            <RadioGroup
              label={t`Changes of clothes`}
              options={[...changes.keys()]}
              labelOf={changeTitle}
              value={shown}
              onChange={setShown}
            />
          )}
          {finder.controls}
        </>
      }
      footer={
        <>
          <Tray draft={draft} habits={habits} isPlan={isPlan} />
          <SaveBar
            draft={draft}
            problems={commands.fields}
            busy={commands.busy}
            isPlan={isPlan}
            onSave={save}
          />
        </>
      }
    >
      <ItemGrid {...finder.grid} dense selectedIds={draft.selectedIds} onPress={draft.toggle} />
    </Screen>
  );
}
