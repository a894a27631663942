import { InvalidInput, UserError } from '@/domain/errors';
import { checkItem, latestPurchaseDay, type ItemInput } from '@/domain/item/input';
import { takenPhotoId, type Item } from '@/domain/item/item';
import type { MorePhoto } from '@/domain/item/morePhotos';
import type { PreparedPhoto } from '@/domain/photo/photo';

import { requireRoom } from '../limits';
import { DROP_EMPTY_PLANS } from '../plans/planEntry';
import { AUTOMATIC_CUT_OUTS, readPreference } from '../preferences';
import { insertRows, list, LIST, type Row, updateRows } from '../sql';
import { stagePhotos, type Store, type Transaction } from '../store';
import { endWish } from '../wishes/commands';
import { fieldColumns } from './columns';
import { readPhotoColumns, setMorePhotos } from './photos';
import { readItem } from './reads';

/** An item to insert whose photo is stored or staged. */
export interface NewItem {
  id: string;
  input: ItemInput;
  photoId: string;
  photoFingerprint: string | null;
  isSample?: boolean;
  createdAt?: number;
}

/** Takes `[itemId, tagId]` pairs. A tag or item deleted in the meantime is skipped. */
export async function linkTags(
  tx: Transaction,
  pairs: (readonly [string, string])[],
): Promise<void> {
  if (pairs.length === 0) return;
  await tx.run(
    `INSERT OR IGNORE INTO item_tags SELECT items.id, tags.id FROM json_each(?)
     CROSS JOIN items ON items.id = value ->> 0 CROSS JOIN tags ON tags.id = value ->> 1`,
    [list(pairs)],
  );
}

/** Like `linkTags`, after these items have lost the tags that they had. */
export async function relinkTags(
  tx: Transaction,
  itemIds: readonly string[],
  pairs: (readonly [string, string])[],
): Promise<void> {
  if (itemIds.length === 0) return;
  await tx.run(`DELETE FROM item_tags WHERE item_id IN ${LIST}`, [list(itemIds)]);
  await linkTags(tx, pairs);
}

/** The one way in for new items: it checks their fields and the plan's limit. */
export async function insertItems(tx: Transaction, items: readonly NewItem[]): Promise<void> {
  const rows = items.map((item) => ({
    id: item.id,
    ...fieldColumns(checkItem(item.input, tx.today.day)),
    photo_id: item.photoId,
    photo_fingerprint: item.photoFingerprint,
    is_sample: item.isSample ?? false,
    sample_wears: item.isSample ? item.input.earlierWears : null,
    created_at: item.createdAt ?? tx.now,
    updated_at: item.createdAt ?? tx.now,
  }));
  await requireRoom(tx, 'items', items.length);
  await insertRows(tx, 'items', rows);
  await linkTags(
    tx,
    items.flatMap(({ id, input }) => input.tagIds.map((tagId) => [id, tagId] as const)),
  );
}

/** A copy of an item shares its photo and cut-out. */
interface PhotoOf {
  itemId: string;
}

interface StagedPhoto {
  id: string;
  fingerprint: string;
}

async function columnsForPhoto(
  tx: Transaction,
  photo: StagedPhoto | PhotoOf,
  before: Item | null,
): Promise<Row> {
  if ('itemId' in photo) return readPhotoColumns(tx, photo.itemId);
  const taken = {
    photo_id: photo.id,
    original_photo_id: null,
    photo_fingerprint: photo.fingerprint,
  };
  const held = before && (await readPhotoColumns(tx, before.id));
  if (held && photo.fingerprint === (held.photo_fingerprint ?? takenPhotoId(before))) {
    // It was only turned or cropped, so it is cut out again if it was, and otherwise left alone.
    return { ...taken, wants_cut_out: before.originalPhotoId !== null || held.wants_cut_out };
  }
  // A sample that gets the user's own photo is theirs from then on.
  return {
    ...taken,
    is_sample: false,
    wants_cut_out: await readPreference(tx, AUTOMATIC_CUT_OUTS),
  };
}

async function putItem(
  tx: Transaction,
  id: string,
  input: ItemInput,
  photo: StagedPhoto | PhotoOf | null,
): Promise<void> {
  const before = await readItem(tx, id);
  const photoColumns = photo && (await columnsForPhoto(tx, photo, before));
  if (before === null) {
    const wished = await endWish(tx, id);
    const columns = photoColumns ?? wished;
    if (columns === null) throw new InvalidInput({ photo: { code: 'photo-required' } });
    const photoId = String(columns.photo_id);
    await insertItems(tx, [{ id, input, photoId, photoFingerprint: null }]);
    return changeItems(tx, [id], columns);
  }
  const fields = checkItem(input, latestPurchaseDay(before, tx.today.day));
  await changeItems(tx, [id], { ...fieldColumns(fields), ...photoColumns });
  await relinkTags(
    tx,
    [id],
    fields.tagIds.map((tagId) => [id, tagId] as const),
  );
}

/**
 * Adds the item with this id, or changes it. The form chooses the id when it opens, so saving
 * twice gives one item. A null photo keeps the present one, and so do absent `morePhotos`.
 * An item with a wish's id takes the wish's place, and its photo.
 */
export function saveItem(
  store: Store,
  id: string,
  input: ItemInput,
  photo: PreparedPhoto | PhotoOf | null,
  morePhotos?: readonly MorePhoto[],
): Promise<void> {
  const staged = new Map<string, PreparedPhoto>();
  const stage = (prepared: PreparedPhoto): string => {
    const photoId = store.newId();
    staged.set(photoId, prepared);
    return photoId;
  };
  const main =
    photo && 'full' in photo ? { id: stage(photo), fingerprint: photo.fingerprint } : photo;
  const moreIds = morePhotos?.map((more) => (typeof more === 'string' ? more : stage(more)));
  return store.write(
    async (tx) => {
      await putItem(tx, id, input, main);
      if (moreIds) await setMorePhotos(tx, id, moreIds, staged);
    },
    staged.size > 0 ? { photos: stagePhotos(staged) } : {},
  );
}

export async function changeItems(
  tx: Transaction,
  ids: readonly string[],
  columns: Row,
): Promise<void> {
  const changed = await updateRows(tx, 'items', ids, { ...columns, updated_at: tx.now });
  if (changed === 0 && ids.length > 0) throw new UserError({ code: 'item-deleted' });
}

export function setFavorite(
  store: Store,
  ids: readonly string[],
  favorite: boolean,
): Promise<void> {
  return store.write((tx) => changeItems(tx, ids, { favorite }));
}

/** Takes the items out of every outfit and collection. An outfit or look left empty goes too. */
export async function removeItems(tx: Transaction, ids: readonly string[]): Promise<void> {
  await tx.run(`DELETE FROM items WHERE id IN ${LIST}`, [list(ids)]);
  await tx.exec(`
    DELETE FROM outfits WHERE NOT EXISTS (SELECT 1 FROM outfit_items WHERE outfit_id = outfits.id);
    ${DROP_EMPTY_PLANS};
    DELETE FROM collections WHERE kind <> 'packing'
      AND NOT EXISTS (SELECT 1 FROM collection_items WHERE collection_id = collections.id)`);
}

export function deleteItems(store: Store, ids: readonly string[]): Promise<void> {
  return store.write((tx) => removeItems(tx, ids));
}
