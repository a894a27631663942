import type { Database } from '@/data/ports/database';
import type { PhotoStore } from '@/data/ports/photoStore';
import { openStore } from '@/data/store';
import type { PhotoVariant } from '@/domain/photo/photo';

import { memoryPhotos } from '../../scripts/harness/memoryPhotos';
import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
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

export interface Conditions {
  /** Nothing can be written, SQLite's journal included, while the reserve is held. */
  isFull?: boolean;
  /** A flush that does nothing, to show that the sweep would notice. */
  ignoresFlush?: boolean;
}

const NO_SPACE = 'ENOSPC: no space left on device';

/** Real SQLite and a photo folder behind a counter. Its ids repeat, so runs can be compared. */
export function faultyDevice(disk: Disk, idPrefix = 'new', conditions: Conditions = {}) {
  const database = openNodeDatabase(disk.database);
  const photos = memoryPhotos(new Map(disk.files));
  const unflushed = new Set<string>();
  let isReserveHeld = true;
  let fault: Fault | null = null;
  let calls = 0;
  let ids = 0;
  let idsAtBegin = 0;

  async function call<T>(whole: () => Promise<T>, half?: () => unknown): Promise<T> {
    calls++;
    if (!fault || calls < fault.at || (calls > fault.at && fault.mode === 'once')) return whole();
    if (calls === fault.at) await (half ?? (fault.mode === 'crash' ? whole : undefined))?.();
    throw new Error(NO_SPACE);
  }

  async function needingRoom<T>(write: () => Promise<T>): Promise<T> {
    if (conditions.isFull && isReserveHeld) throw new Error(NO_SPACE);
    return write();
  }

  async function exec(sql: string): Promise<void> {
    return sql === 'COMMIT' ? needingRoom(() => database.exec(sql)) : database.exec(sql);
  }

  function writeFile(id: string, variant: PhotoVariant, bytes: Uint8Array): Promise<void> {
    unflushed.add(`${id}/${variant}`);
    return needingRoom(() => photos.write(id, variant, bytes));
  }

  const faultyDatabase: Database = {
    run(sql, params) {
      const write = () => database.run(sql, params);
      // Temporary tables are in memory.
      return call(sql.startsWith('UPDATE temp.') ? write : () => needingRoom(write));
    },
    all: (sql, params) => call(() => database.all(sql, params)),
    exec(sql) {
      if (sql.startsWith('BEGIN')) idsAtBegin = ids;
      return call(() => exec(sql));
    },
    serialize: () => call(() => database.serialize()),
    close: async () => undefined,
  };
  const faultyPhotos: PhotoStore = {
    list: () => call(() => photos.list()),
    read: (id, variant) => call(() => photos.read(id, variant)),
    write: (id, variant, bytes) =>
      call(
        () => writeFile(id, variant, bytes),
        () => writeFile(id, variant, bytes.subarray(0, bytes.length / 2)),
      ),
    flush: () => call(async () => void (conditions.ignoresFlush || unflushed.clear())),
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
        reserve: {
          hold: async () => void (isReserveHeld = true),
          release() {
            // The work runs again, and must draw the same ids.
            ids = idsAtBegin;
            return call(async () => void (isReserveHeld = false));
          },
        },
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
    /** The files that a power cut would leave: those never flushed have lost their bytes. */
    flushedFiles: (): Disk['files'] =>
      new Map(
        [...photos.files].map(([name, bytes]) => [
          name,
          unflushed.has(name) ? new Uint8Array() : bytes,
        ]),
      ),
    /** Ends the process. What was not committed is gone, as SQLite's journal ensures. */
    async powerOff(): Promise<Disk> {
      await database.exec('ROLLBACK').catch(() => undefined);
      const bytes = await database.serialize();
      await database.close();
      return { database: bytes.length > 0 ? bytes : undefined, files: photos.files };
    },
  };
}
