import { produce } from 'immer';
import { useRef, useState } from 'react';

import { editItems } from '@/data/items/bulkCommands';
import type { Item } from '@/domain/item/item';
import type { ChangeValues, ControlProps } from '@/parts/fields/controlProps';
import {
  readChanges,
  valuesOf,
  type FormProblems,
  type FormValues,
} from '@/parts/fields/formValues';
import { useFormContext } from '@/parts/fields/useFormContext';
import { useCommand } from '@/state/useCommand';

type ById = ReadonlyMap<string, FormValues>;

export interface Answers {
  /** For the item on show. */
  form: ControlProps;
  problems: FormProblems;
  hasUnsaved: boolean;
  /** Items whose save failed. What was typed for them is kept. */
  failedIds: readonly string[];
  /** Each starts saving at once, and gives whether all of it was saved. */
  save: () => Promise<boolean>;
  saveAll: () => Promise<boolean>;
}

/** What is typed for each item. Saves run in turn behind the typing, which never waits for them. */
export function useAnswers(items: readonly Item[], shown: Item): Answers {
  const context = useFormContext(shown);
  const { run } = useCommand();
  const [typed, setTyped] = useState<ById>(new Map());
  const [stored, setStored] = useState<ById>(new Map());
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const queue = useRef({ last: Promise.resolve(true), stored });

  const startOf = (item: Item): FormValues =>
    valuesOf(item, context.ownCurrency, context.decimalSeparator);
  const values = typed.get(shown.id) ?? startOf(shown);
  const change: ChangeValues = (recipe) =>
    setTyped((before) => {
      const next = produce(before.get(shown.id) ?? values, (draft) => void recipe(draft));
      return new Map(before).set(shown.id, next);
    });

  /** Compares with what is stored when its turn comes, since an earlier save may have failed. */
  async function write(item: Item): Promise<boolean> {
    const [before, after] = [queue.current.stored.get(item.id), typed.get(item.id)];
    if (after === undefined || after === before) return true;
    const { changes } = readChanges(before ?? startOf(item), after, context);
    const { ok } = await run((store) => editItems(store, [item.id], changes));
    if (ok) setStored((queue.current.stored = new Map(queue.current.stored).set(item.id, after)));
    setFailedIds((ids) => [...ids.filter((id) => id !== item.id), ...(ok ? [] : [item.id])]);
    return ok;
  }

  function saveInTurn(some: readonly Item[]): Promise<boolean> {
    return (queue.current.last = queue.current.last.then(async () => {
      let isSaved = true;
      for (const item of some) isSaved = (await write(item)) && isSaved;
      return isSaved;
    }));
  }

  return {
    form: { values, context, change },
    problems: readChanges(startOf(shown), values, context).problems,
    hasUnsaved: [...typed].some(([id, answer]) => stored.get(id) !== answer),
    failedIds,
    save: () => saveInTurn([shown]),
    saveAll: () => saveInTurn(items.filter((item) => typed.has(item.id))),
  };
}
