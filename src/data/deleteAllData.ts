import { UserError } from '@/domain/errors';

import { listAsTrash } from './photoTrash';
import { ONBOARDED, putPreference } from './preferences';
import { contentTables } from './spareRoom';
import { countRows } from './sql';
import type { Store } from './store';

/** The rows are gone, but not every file is. Deleting again takes up the rest. */
export class UnfinishedDeletion extends UserError {
  constructor(left: 'photos' | 'copies', cause?: unknown) {
    super({ code: 'deletion-unfinished', left }, { cause });
  }
}

/** SQLite's `secure_delete` overwrites the rows, so nothing stays readable in the file. */
export async function deleteAllData(store: Store): Promise<void> {
  await store.write(async (tx) => {
    for (const table of await contentTables(tx)) await tx.run(`DELETE FROM ${table}`);
    // A database that a recovery set aside leaves photos that no row here knows of.
    await listAsTrash(tx, await store.photos.list());
    await putPreference(tx, ONBOARDED, true);
  });
  const isErased = await store
    .read(async (db) => (await countRows(db, 'photo_trash')) === 0)
    .catch(() => false);
  if (!isErased) throw new UnfinishedDeletion('photos');
}
