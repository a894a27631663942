import { FIELD_NAMES } from '@/domain/item/fields';
import { checkChanges } from '@/domain/item/input';
import { STANDING_NAMES } from '@/domain/spreadsheet/updates/known';
import { importKey, marksOf } from '@/domain/spreadsheet/updates/marks';
import type { Update } from '@/domain/spreadsheet/updates/update';
import { distinctTags, isLeftToPhoto } from '@/domain/waiting/entry';

import { fieldColumns } from '../items/columns';
import { relinkTags } from '../items/commands';
import { applyPatches, writePatches, type Patch } from '../items/patches';
import { LIST, list, selectJson, type Row } from '../sql';
import type { Transaction } from '../store';
import { provideTags } from '../tags/commands';
import { IS_UNUSED_TAG } from '../tags/reads';
import { originColumns, standingColumns } from '../waiting/arrivals';

type Link = readonly [itemId: string, tagId: string];

/** How garments stood before their rows updated them. */
export interface Updated {
  items: Patch[];
  entries: Patch[];
  retaggedIds: string[];
  links: Link[];
  madeTagIds: string[];
}

function sharedColumns(tx: Transaction, { row, garment, next, changed }: Update): Patch {
  const marks = { ...garment.marks, ...marksOf(row) };
  // Tags that found no room are tried again at the next import.
  const isShort =
    next.tagNames !== garment.tagNames && distinctTags(row.item.tagNames, next.tagNames)[0];
  if (isShort) delete marks.tagNames;
  const names = FIELD_NAMES.filter((name) => changed.includes(name));
  const fields = Object.fromEntries(names.map((name) => [name, next[name]]));
  return {
    id: garment.id,
    ...(names.length > 0 && fieldColumns(checkChanges(fields, tx.today.day))),
    ...(STANDING_NAMES.some((name) => changed.includes(name)) && standingColumns(next)),
    stated_wears: JSON.stringify(next.tally.stated),
    import_key: importKey(row.cells),
    import_marks: JSON.stringify(marks),
  };
}

function itemColumns(tx: Transaction, { next, changed }: Update): Row {
  return {
    ...(changed.length > 0 && { updated_at: tx.now }),
    ...(changed.includes('archiveReason') && {
      status: next.archiveReason ? 'archived' : 'active',
    }),
    ...(changed.includes('availability') && {
      away_since: next.availability === 'at-hand' ? null : tx.today.day,
    }),
  };
}

function entryColumns({ row, next }: Update): Row {
  return {
    ...originColumns(next),
    tag_names: JSON.stringify(next.tagNames),
    ...(next.photoId === null && row.item.fileName !== '' && { file_name: row.item.fileName }),
    // Had such a row come before its photo, the photo would never have been asked.
    ...(next.importKey === null && !isLeftToPhoto(row.item) && { guesses: null }),
  };
}

async function retag(
  tx: Transaction,
  updates: readonly Update[],
): Promise<Omit<Updated, 'items' | 'entries'>> {
  const items = updates
    .filter(({ changed }) => changed.includes('tagNames'))
    .map(({ next }) => next);
  const retaggedIds = items.map(({ id }) => id);
  if (items.length === 0) return { retaggedIds, links: [], madeTagIds: [] };
  const links = await selectJson<Link[]>(
    tx,
    `SELECT json_group_array(json_array(item_id, tag_id)) FROM item_tags WHERE item_id IN ${LIST}`,
    [list(retaggedIds)],
  );
  const tags = await provideTags(
    tx,
    items.flatMap(({ tagNames }) => tagNames),
  );
  const newLinks = items.flatMap(({ id, tagNames }) =>
    tags.idsOf(tagNames).map((tagId): Link => [id, tagId]),
  );
  await relinkTags(tx, retaggedIds, newLinks);
  return { retaggedIds, links, madeTagIds: tags.madeIds };
}

/** `more` gives further columns for a garment. */
export async function applyUpdates(
  tx: Transaction,
  updates: readonly Update[],
  more: (update: Update) => Row,
): Promise<Updated> {
  const saved = updates.filter(({ garment }) => !garment.isWaiting);
  const waiting = updates.filter(({ garment }) => garment.isWaiting);
  const patch = (update: Update): Patch => ({
    ...(update.garment.isWaiting ? entryColumns(update) : itemColumns(tx, update)),
    ...more(update),
    ...sharedColumns(tx, update),
  });
  return {
    items: await applyPatches(tx, 'items', saved.map(patch)),
    entries: await applyPatches(tx, 'waiting_items', waiting.map(patch)),
    ...(await retag(tx, saved)),
  };
}

export async function takeBackUpdates(tx: Transaction, before: Updated): Promise<void> {
  await writePatches(tx, 'items', before.items);
  await writePatches(tx, 'waiting_items', before.entries);
  await relinkTags(tx, before.retaggedIds, before.links);
  await tx.run(`DELETE FROM tags WHERE id IN ${LIST} AND ${IS_UNUSED_TAG}`, [
    list(before.madeTagIds),
  ]);
}
