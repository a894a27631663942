import { addDays } from '@/domain/day';
import { UserError } from '@/domain/errors';
import { checkChanges } from '@/domain/item/input';
import type { PreparedPhoto } from '@/domain/photo/photo';
import { WAIT_DAYS, wishFieldsOf, type WishDecision, type WishFields } from '@/domain/shop/wish';

import { fieldColumns } from '../items/columns';
import { AUTOMATIC_CUT_OUTS, readPreference } from '../preferences';
import { insertRows, updateRows, type Row } from '../sql';
import { stagePhotos, type Store, type Transaction } from '../store';
import { readWish } from './reads';

export type WishAnswer = 'keep' | 'wait' | 'pass';

const ONLY_WISHES = { touches: ['wishes'] } as const;

function checkedColumns(tx: Transaction, fields: WishFields): Row {
  return fieldColumns(checkChanges(wishFieldsOf(fields), tx.today.day));
}

function decisionColumns({ today }: Transaction, answer: WishAnswer | WishDecision): Row {
  if (typeof answer !== 'string') return { ask_on: answer.askOn, passed_on: answer.passedOn };
  return {
    ask_on: answer === 'wait' ? addDays(today.day, WAIT_DAYS) : null,
    passed_on: answer === 'pass' ? today.day : null,
  };
}

/** The screen chooses the id, so adding twice gives one wish. */
export function addWish(
  store: Store,
  id: string,
  fields: WishFields,
  photo: PreparedPhoto,
  answer: WishAnswer = 'keep',
): Promise<void> {
  const photoId = store.newId();
  return store.write(
    async (tx) => {
      const row = {
        id,
        ...checkedColumns(tx, fields),
        ...decisionColumns(tx, answer),
        photo_id: photoId,
        photo_fingerprint: photo.fingerprint,
        wants_cut_out: await readPreference(tx, AUTOMATIC_CUT_OUTS),
        is_sample: false,
        created_at: tx.now,
      };
      await insertRows(tx, 'wishes', [row], 'INSERT OR IGNORE');
    },
    { photos: stagePhotos(new Map([[photoId, photo]])) },
  );
}

async function changeWish(tx: Transaction, id: string, columns: Row): Promise<WishDecision> {
  const before = await readWish(tx, id);
  if (before === null) throw new UserError({ code: 'wish-gone' });
  await updateRows(tx, 'wishes', [id], columns);
  return before;
}

/** A sample that is edited is the user's own, so that clearing the samples takes nothing typed. */
export async function editWish(store: Store, id: string, fields: WishFields): Promise<void> {
  await store.write(
    (tx) => changeWish(tx, id, { ...checkedColumns(tx, fields), is_sample: false }),
    ONLY_WISHES,
  );
}

/** Gives the decision that stood before. Passing that back undoes the answer. */
export function decideWish(
  store: Store,
  id: string,
  answer: WishAnswer | WishDecision,
): Promise<WishDecision> {
  return store.write((tx) => changeWish(tx, id, decisionColumns(tx, answer)), ONLY_WISHES);
}

export async function deleteWish(store: Store, id: string): Promise<void> {
  await store.write((tx) => endWish(tx, id), ONLY_WISHES);
}

/** Removes the wish, if there is one, and gives the columns that an item takes over from it. */
export async function endWish(tx: Transaction, id: string): Promise<Row | null> {
  const [columns] = await tx.all<Row>(
    `SELECT photo_id, original_photo_id, photo_fingerprint, wants_cut_out,
       is_sample, iif(is_sample, 0, NULL) AS sample_wears FROM wishes WHERE id = ?`,
    [id],
  );
  if (columns) await tx.run('DELETE FROM wishes WHERE id = ?', [id]);
  return columns ?? null;
}
