import type { Sql } from './ports/database';
import type { Reserve } from './ports/reserve';
import { scalar } from './sql';
import { isOutOfSpace } from './storageError';

const MARGIN_BYTES = 4 * 1024 * 1024;

/** Deleting takes space before it frees any: SQLite first copies each page to its journal. */
export interface SpareRoom {
  /** Starts to grow the reserve to what deleting everything would need. */
  restock(db: Sql): Promise<void>;
  /** If `attempt` finds storage full, gives up the reserve and runs `again`, or else `attempt`. */
  lendIfFull<T>(attempt: () => Promise<T>, again?: (refusal: unknown) => Promise<T>): Promise<T>;
}

export function keepSpareRoom(reserve: Reserve | undefined): SpareRoom {
  let restocked = Promise.resolve();
  let held = 0;

  async function hold(bytes: number): Promise<void> {
    if (bytes <= held) return;
    await reserve?.hold(bytes);
    held = bytes;
  }

  return {
    async restock(db) {
      if (!reserve) return;
      const size = await scalar<number>(
        db,
        'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size',
      );
      // Twice, since a copy-on-write file system needs room for the changed pages as well.
      const wanted = 2 * (size ?? 0) + MARGIN_BYTES;
      restocked = restocked.then(() => hold(wanted)).catch(() => undefined);
    },
    async lendIfFull(attempt, again = attempt) {
      try {
        return await attempt();
      } catch (error) {
        if (!reserve || !isOutOfSpace(error)) throw error;
        await restocked;
        held = 0;
        await reserve.release();
        return again(error);
      }
    },
  };
}

/** The tables that hold something, which the photo trash does not. */
export async function contentTables(db: Sql): Promise<string[]> {
  const tables = await db.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'photo_trash'",
  );
  return tables.map(({ name }) => name);
}

async function countAllRows(db: Sql): Promise<number> {
  const counts = (await contentTables(db)).map((table) => `(SELECT count(*) FROM ${table})`);
  return (await scalar<number>(db, `SELECT ${counts.join(' + ')}`)) ?? 0;
}

/** The reserve is only lent: work that adds to the wardrobe would use it up, so it fails with `refusal`. */
export async function unlessItAdds<T>(
  tx: Sql,
  work: () => Promise<T>,
  refusal: unknown,
): Promise<T> {
  const before = await countAllRows(tx);
  const result = await work();
  if ((await countAllRows(tx)) > before) throw refusal;
  return result;
}
