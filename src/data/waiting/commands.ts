import { checkTagName } from '@/domain/item/tagInput';
import type { Recognition } from '@/domain/recognition/guess';
import { distinctTags, type WaitingFields } from '@/domain/waiting/entry';

import { setFields } from '../items/setFields';
import { putDescriptors } from '../recognition/describePhotos';
import { LIST, list, updateRows } from '../sql';
import type { Store, Transaction } from '../store';
import { WAITING_ONLY } from './arrivals';

/** Fields to set. Tags are added and removed, so that each entry keeps its others. */
export type WaitingChanges = Partial<Omit<WaitingFields, 'tagNames'>> & {
  addTags?: readonly string[];
  removeTags?: readonly string[];
};

async function changeTags(
  tx: Transaction,
  ids: readonly string[],
  added: readonly string[],
  removed: readonly string[],
): Promise<void> {
  // Few entries differ in their tags, so each distinct list is changed once.
  const groups = await tx.all<{ tag_names: string; ids: string }>(
    `SELECT tag_names, json_group_array(id) AS ids FROM waiting_items WHERE id IN ${LIST} GROUP BY 1`,
    [list(ids)],
  );
  for (const group of groups) {
    const names = distinctTags([...(JSON.parse(group.tag_names) as string[]), ...added], removed);
    await updateRows(tx, 'waiting_items', JSON.parse(group.ids) as string[], {
      tag_names: JSON.stringify(names),
    });
  }
}

/** Sets the given fields on each entry, under the rules of an item. */
export function changeWaiting(
  store: Store,
  ids: readonly string[],
  { addTags = [], removeTags = [], ...changes }: WaitingChanges,
): Promise<void> {
  return store.write(async (tx) => {
    await setFields(tx, 'waiting_items', ids, changes);
    for (const name of ['color', 'kind', 'pattern']) {
      if (name in changes) await updateRows(tx, 'waiting_items', ids, { [`${name}_chosen`]: true });
    }
    const confirmed = {
      ...(('category' in changes || changes.kind) && { category_from_name: false }),
      ...('color' in changes && { color_from_name: false }),
    };
    if (Object.keys(confirmed).length > 0) await updateRows(tx, 'waiting_items', ids, confirmed);
    if (addTags.length + removeTags.length > 0) {
      await changeTags(tx, ids, addTags.map(checkTagName), removeTags);
    }
  }, WAITING_ONLY);
}

/**
 * Takes guesses by photo id. A field that is chosen already is never counted as unsure.
 * The descriptors are kept, so that a saved photo is not analyzed again.
 */
export function storeGuesses(
  store: Store,
  recognized: ReadonlyMap<string, Recognition>,
): Promise<void> {
  const guesses = [...recognized].map(([id, { guess }]) => [id, guess] as const);
  const descriptors = [...recognized].map(([id, { descriptor }]) => [id, descriptor] as const);
  return store.write(async (tx) => {
    await putDescriptors(tx, new Map(descriptors));
    await tx.run(
      `UPDATE waiting_items SET guesses = json_set(guess.value,
         '$.category.sure', json(iif(category IS NULL OR category_from_name,
           guess.value -> '$.category.sure', 'true')),
         '$.color.sure', json(iif(color_chosen AND NOT color_from_name,
           'true', guess.value -> '$.color.sure')))
       FROM json_each(?) AS guess WHERE photo_id = guess.key`,
      [JSON.stringify(Object.fromEntries(guesses))],
    );
  }, WAITING_ONLY);
}

export async function dropWaiting(tx: Transaction, ids: readonly string[]): Promise<void> {
  await tx.run(`DELETE FROM waiting_items WHERE id IN ${LIST}`, [list(ids)]);
}

export function removeWaiting(store: Store, ids: readonly string[]): Promise<void> {
  return store.write((tx) => dropWaiting(tx, ids), WAITING_ONLY);
}
