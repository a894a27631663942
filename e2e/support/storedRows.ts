import { expect, type Page } from '@playwright/test';
import Sqlite from 'better-sqlite3';

export type StoredRows = Record<string, Record<string, unknown>[]>;

/** The database's bytes in base64, or null during a commit. */
function readDatabaseFile(page: Page): Promise<string | null> {
  return page.evaluate(async () => {
    // The browser's SQLite begins each file with its name, in a header of this size.
    const HEADER = 4096;
    const files = new Map<string, Blob>();
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      if (handle.kind !== 'file') continue;
      const file = await handle.getFile();
      const [path] = (await file.slice(0, 512).text()).split('\0');
      files.set(path!.split('/').at(-1)!, file.slice(HEADER));
    }
    const database = files.get('wardrobe.db');
    // A journal gets its first byte just before the database is written to.
    const journal = await files.get('wardrobe.db-journal')?.slice(0, 1).bytes();
    if (!database || journal?.[0]) return null;
    const bytes = new Uint8Array(await database.arrayBuffer());
    return (bytes as Uint8Array & { toBase64(): string }).toBase64();
  });
}

/** Every table as the browser's file has it, read past the app once no commit is under way. */
export async function storedRows(page: Page): Promise<StoredRows> {
  let latest: string | null = null;
  const isSteady = async () => {
    const before = latest;
    // A file that changes while it is read fails the read.
    latest = await readDatabaseFile(page).catch(() => null);
    return latest !== null && latest === before;
  };
  await expect.poll(isSteady, { intervals: [30] }).toBe(true);
  const db = new Sqlite(Buffer.from(latest!, 'base64'));
  const tables = db
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all() as string[];
  const rows = tables.map((table) => [table, db.prepare(`SELECT * FROM ${table}`).all()]);
  db.close();
  return Object.fromEntries(rows) as StoredRows;
}
