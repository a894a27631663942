import { FIELDS } from '@/domain/item/fields';
import type { Item } from '@/domain/item/item';
import { changesFor, TIDIED_FIELDS, type Proposal } from '@/domain/tidy/proposal';

import { readItems } from '../items/reads';
import { putPreference, readPreference, type Preference } from '../preferences';
import { setCutOut } from '../recognition/commands';
import { list, scalar, selectJson } from '../sql';
import type { Store, Transaction } from '../store';
import { readProposals, TIDY_OFFERED, UNTIDY_ITEMS } from './reads';
import { IN_TIDY, KEY_PREFIX, REPLACED_PREFIX } from './storage';

/** `photoId` and `updatedAt` are from before the tidy. */
type TidiedItem = Proposal & Pick<Item, 'id' | 'photoId' | 'updatedAt'>;

interface AppliedTidy {
  at: number;
  items: TidiedItem[];
}

export const LAST_TIDY: Preference<AppliedTidy | null> = {
  table: 'device_state',
  key: 'lastTidy',
  initial: null,
};

const DETAILS = TIDIED_FIELDS.map((name) => ({
  column: FIELDS[name].column,
  filled: `(value ->> '$.details.${name}')`,
}));

async function dropProposals(tx: Transaction): Promise<void> {
  await tx.run(`DELETE FROM device_state WHERE ${IN_TIDY}`);
}

async function swapCutOut(tx: Transaction, item: Item, cutOutId: string): Promise<void> {
  await setCutOut(tx, item, cutOutId);
  if (item.originalPhotoId === null) return;
  // While a duplicate shows the old cut-out, it is not the tidy's to keep.
  const isKept = await tx.run(
    `INSERT INTO device_state SELECT ?, json_object('cutOutId', ?)
     WHERE NOT EXISTS (SELECT 1 FROM items WHERE photo_id = ?)`,
    [REPLACED_PREFIX + item.id, item.photoId, item.photoId],
  );
  if (isKept) await tx.run('DELETE FROM photo_trash WHERE photo_id = ?', [item.photoId]);
}

/** Lists the items to examine. No item changes before `applyTidy`. */
export function startTidy(store: Store): Promise<void> {
  return store.write(
    async (tx) => {
      await putPreference(tx, TIDY_OFFERED, false);
      await tx.run(
        `INSERT OR IGNORE INTO device_state SELECT '${KEY_PREFIX}' || id, 'null' FROM ${UNTIDY_ITEMS}`,
      );
    },
    { touches: ['settings'] },
  );
}

export function discardTidy(store: Store): Promise<void> {
  return store.write(dropProposals, { touches: ['settings'] });
}

/** Makes the changes proposed for these items, ends the tidy, and counts the items that changed. */
export function applyTidy(store: Store, itemIds: readonly string[]): Promise<number> {
  return store.write(async (tx) => {
    const changes = changesFor(await readItems(tx, itemIds), await readProposals(tx));
    await dropProposals(tx);
    if (changes.length === 0) return 0;

    const items = changes.map(({ item: { id, photoId, updatedAt }, ...proposal }) => ({
      ...proposal,
      id,
      photoId,
      updatedAt,
    }));
    await tx.run(`DELETE FROM device_state WHERE key GLOB '${REPLACED_PREFIX}*'`);
    for (const { item, cutOutId } of changes) if (cutOutId) await swapCutOut(tx, item, cutOutId);
    const fills = DETAILS.map(({ column, filled }) => `${column} = coalesce(${column}, ${filled})`);
    await tx.run(
      `UPDATE items SET ${fills.join(', ')}, updated_at = ?
       FROM json_each(?) WHERE items.id = value ->> 'id'`,
      [tx.now, list(items)],
    );
    await putPreference(tx, LAST_TIDY, { at: tx.now, items });
    return items.length;
  });
}

/** Takes back the last tidy. An item that has changed since is left as it is, and counted. */
export function undoTidy(store: Store): Promise<{ changedSince: number }> {
  return store.write(async (tx) => {
    const applied = await readPreference(tx, LAST_TIDY);
    if (applied === null) return { changedSince: 0 };

    const unchanged = await selectJson<TidiedItem[]>(
      tx,
      `SELECT json_group_array(json(value))
       FROM json_each(?) CROSS JOIN items ON items.id = value ->> 'id'
       WHERE updated_at = ? AND photo_id = coalesce(value ->> 'cutOutId', value ->> 'photoId')`,
      [list(applied.items), applied.at],
    );
    for (const { id, cutOutId } of unchanged) {
      if (!cutOutId) continue;
      const replaced = await scalar<string>(
        tx,
        "SELECT value ->> 'cutOutId' FROM device_state WHERE key = ?",
        [REPLACED_PREFIX + id],
      );
      await setCutOut(tx, { id, photoId: cutOutId }, replaced ?? null);
    }
    const blanks = DETAILS.map(
      ({ column, filled }) => `${column} = iif(${filled} IS NULL, ${column}, NULL)`,
    );
    await tx.run(
      `UPDATE items SET ${blanks.join(', ')}, updated_at = value ->> 'updatedAt'
       FROM json_each(?) WHERE items.id = value ->> 'id'`,
      [list(unchanged)],
    );
    await tx.run('DELETE FROM device_state WHERE key = ?', [LAST_TIDY.key]);
    return { changedSince: applied.items.length - unchanged.length };
  });
}
