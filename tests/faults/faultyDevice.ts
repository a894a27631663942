import type { Database } from '@/data/ports/database';
import type { PhotoStore } from '@/data/ports/photoStore';
import { openStore } from '@/data/store';

import { memoryPhotos } from '../support/memoryPhotos';
import { openNodeDatabase } from '../support/nodeDatabase';
import { storedState } from '../support/storedState';
import { NOW } from '../support/testStore';

/** What outlives the app. */
export interface Disk {
  database: Uint8Array | undefined;
  files: ReadonlyMap<string, Uint8Array>;
}

/**
 * `once`: the call fails and the next ones work. `for good`: they all fail. `crash`: the call takes
 * effect and nothing after it does. A file call that fails or crashes gets halfway.
 */
export const FAULT_MODES = ['once', 'for good', 'crash'] as const;

export interface Fault {
  mode: (typeof FAULT_MODES)[number];
  /** Which storage call, counting from 1. */
  at: number;
}

/** Real SQLite and a photo folder behind a counter. Its ids repeat, so runs can be compared. */
export function faultyDevice(disk: Disk, idPrefix = 'new') {
  const database = openNodeDatabase(disk.database);
  const photos = memoryPhotos(new Map(disk.files));
  let fault: Fault | null = null;
  let calls = 0;
  let ids = 0;

  async function call<T>(whole: () => Promise<T>, half?: () => unknown): Promise<T> {
    calls++;
    if (!fault || calls < fault.at || (calls > fault.at && fault.mode === 'once')) return whole();
    if (calls === fault.at) await (half ?? (fault.mode === 'crash' ? whole : undefined))?.();
    throw new Error('ENOSPC: no space left on device');
  }

  const faultyDatabase: Database = {
    run: (sql, params) => call(() => database.run(sql, params)),
    all: (sql, params) => call(() => database.all(sql, params)),
    exec: (sql) => call(() => database.exec(sql)),
    serialize: () => call(() => database.serialize()),
    close: async () => undefined,
  };
  const faultyPhotos: PhotoStore = {
    list: () => call(() => photos.list()),
    read: (id, variant) => call(() => photos.read(id, variant)),
    write: (id, variant, bytes) =>
      call(
        () => photos.write(id, variant, bytes),
        () => photos.write(id, variant, bytes.subarray(0, bytes.length / 2)),
      ),
    remove: (photoIds) =>
      call(
        () => photos.remove(photoIds),
        () => photos.files.delete(`${photoIds[0]}/full`),
      ),
  };

  return {
    /** Opens the store and waits for its cleanup. */
    async launch() {
      const store = await openStore({
        database: faultyDatabase,
        photos: faultyPhotos,
        clock: { now: () => NOW + (idPrefix === 'new' ? 1000 : 0), timeZone: () => 'UTC' },
        newId: () => `${idPrefix}-${++ids}`,
        isPremium: () => true,
      });
      await store.read(async () => undefined);
      return store;
    },
    /** Starts counting again. */
    arm(next: Fault | null) {
      [fault, calls] = [next, 0];
    },
    calls: () => calls,
    state: () => storedState(database, photos),
    /** Ends the process. What was not committed is gone, as SQLite's journal ensures. */
    async powerOff(): Promise<Disk> {
      await database.exec('ROLLBACK').catch(() => undefined);
      const bytes = await database.serialize();
      await database.close();
      return { database: bytes.length > 0 ? bytes : undefined, files: photos.files };
    },
  };
}
