import { t } from '@lingui/core/macro';
import { produce } from 'immer';
import { useState, type ReactElement } from 'react';

import { editItems, retagItems } from '@/data/items/bulkCommands';
import type { Store } from '@/data/store';
import { FIELDS, type FieldName } from '@/domain/item/fields';
import type { Item } from '@/domain/item/item';
import { closeOrKeep } from '@/parts/fields/closeOrKeep';
import type { ChangeValues } from '@/parts/fields/controlProps';
import { readChanges, valuesOf, type FormValues } from '@/parts/fields/formValues';
import { GarmentField } from '@/parts/fields/GarmentField';
import { chosenTagIds } from '@/parts/fields/tagChoice';
import { TagsField } from '@/parts/fields/TagsField';
import { useFormContext } from '@/parts/fields/useFormContext';
import { useCommand } from '@/state/useCommand';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { itemName } from '@/text/itemName';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

export type Fact = FieldName | 'tags';

interface FactSheetProps {
  item: Item;
  fact: Fact;
  onClose: () => void;
}

/** Changes one fact over Item detail, which cannot step on meanwhile. A choice saves at once. */
export function FactSheet({ item, fact, onClose }: FactSheetProps): ReactElement {
  const context = useFormContext(item);
  const command = useCommand();
  const [start] = useState(() => valuesOf(item, context.ownCurrency, context.decimalSeparator));
  const [values, setValues] = useState(start);
  const [hasTried, setTried] = useState(false);
  const isChanged = JSON.stringify(values) !== JSON.stringify(start);
  useLeaveGuard(isChanged);
  const type = fact === 'tags' ? fact : FIELDS[fact].type;
  const problems = hasTried ? readChanges(start, values, context).problems : {};

  async function saveTags(store: Store, typed: FormValues): Promise<void> {
    const add = await chosenTagIds(store, typed);
    const remove = start.tagIds.filter((id) => !add.includes(id));
    await retagItems(store, [item.id], { add, remove });
  }

  async function save(typed = values): Promise<void> {
    if (typed === start) return onClose();
    const read = readChanges(start, typed, context);
    if (Object.keys(read.problems).length > 0) return setTried(true);
    const saved = await command.run((store) =>
      fact === 'tags' ? saveTags(store, typed) : editItems(store, [item.id], read.changes),
    );
    if (saved.ok) onClose();
  }

  const changeText: ChangeValues = (recipe) =>
    setValues((before) => produce(before, (draft) => void recipe(draft)));
  const choose: ChangeValues = (recipe) => {
    if (command.busy) return;
    const next = produce(values, (draft) => void recipe(draft));
    setValues(next);
    if (type === 'choice' || next.kind !== values.kind) void save(next);
  };

  return (
    <Sheet
      title={itemName(item)}
      onClose={() => void closeOrKeep(isChanged, save, onClose)}
      footer={type !== 'choice' && <Button label={t`Done`} busy={command.busy} onPress={save} />}
    >
      {fact === 'tags' ? (
        <TagsField
          value={values}
          error={problems.newTag}
          onChange={(update) => changeText((draft) => Object.assign(draft, update(draft)))}
        />
      ) : (
        <GarmentField
          name={fact}
          values={values}
          context={context}
          problems={problems}
          change={type === 'choice' || type === 'kind' ? choose : changeText}
          autoFocus
          submitKey="done"
          onSubmit={save}
        />
      )}
    </Sheet>
  );
}
