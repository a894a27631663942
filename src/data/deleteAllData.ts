import { ONBOARDED, putPreference } from './preferences';
import type { Store } from './store';

export async function deleteAllData(store: Store): Promise<void> {
  await store.write(async (tx) => {
    const tables = await tx.all<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'photo_trash'",
    );
    for (const { name } of tables) await tx.run(`DELETE FROM ${name}`);
    await putPreference(tx, ONBOARDED, true);
  });
}
