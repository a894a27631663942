import { openDB, type IDBPDatabase } from 'idb';

import { STRICT } from '../photo/blobs.web';

const KEY = 'databases-set-aside';

// Not localStorage, which reaches the disk seconds late: a power cut would bring the old file back.
async function withCounts<T>(work: (db: IDBPDatabase) => Promise<T>): Promise<T> {
  const db = await openDB('recovery', 1, { upgrade: (made) => made.createObjectStore('counts') });
  return work(db).finally(() => db.close());
}

/** How many databases a recovery has replaced. */
export async function countSetAside(): Promise<number> {
  // Opening would create it, which full storage refuses.
  const isRecorded = (await indexedDB.databases()).some(({ name }) => name === 'recovery');
  const count: unknown = isRecorded ? await withCounts((db) => db.get('counts', KEY)) : undefined;
  // Version 0.1 counted in localStorage.
  return Number(count ?? localStorage.getItem(KEY));
}

export async function markSetAside(): Promise<void> {
  const count = (await countSetAside()) + 1;
  await withCounts(async (db) => {
    const tx = db.transaction('counts', 'readwrite', STRICT);
    await Promise.all([tx.store.put(count, KEY), tx.done]);
  });
}
