import { listAsTrash } from './photoTrash';
import { ONBOARDED, putPreference } from './preferences';
import type { Store } from './store';

/** SQLite's `secure_delete` overwrites the rows, so nothing stays readable in the file. */
export async function deleteAllData(store: Store): Promise<void> {
  await store.write(async (tx) => {
    const tables = await tx.all<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'photo_trash'",
    );
    for (const { name } of tables) await tx.run(`DELETE FROM ${name}`);
    // A database that a recovery set aside leaves photos that no row here knows of.
    await listAsTrash(tx, await store.photos.list());
    await putPreference(tx, ONBOARDED, true);
  });
}
