import type { Today } from '@/domain/day';
import type { PreparedPhoto } from '@/domain/photo/photo';

import { migrate } from './migrations';
import { emptyTrash, listAsTrash, takeUsedOffTrash, TRASH_TRIGGERS } from './photoTrash';
import { todayOn, type Clock } from './ports/clock';
import type { Database, Sql } from './ports/database';
import type { PhotoStore } from './ports/photoStore';
import { inTransaction } from './sql';
import { explainFailedWrite, isDamage } from './storageError';

/** A part of the data that a read depends on. `wardrobe` is items, tags and outfits. */
export type Area = 'wardrobe' | 'collections' | 'waiting' | 'descriptors' | 'settings';

export interface StorePorts {
  database: Database;
  photos: PhotoStore;
  clock: Clock;
  newId(): string;
  isPremium(): boolean;
}

/** What a command works with inside its transaction. */
export interface Transaction extends Sql {
  now: number;
  today: Today;
  isPremium: boolean;
  newId(): string;
}

/** Files to write before a transaction. Those that no row uses after it are removed. */
export interface StagedPhotos {
  ids: readonly string[];
  writeTo(photos: PhotoStore): Promise<void>;
}

export interface WriteOptions {
  photos?: StagedPhotos;
  /** Limits which reads refresh. Without it, all do. */
  touches?: readonly Area[];
}

/** The one connection and its queue. Work must not call `read` or `write`: it would wait forever. */
export interface Store extends Omit<StorePorts, 'database'> {
  read<T>(work: (db: Database) => Promise<T>): Promise<T>;
  write<T>(work: (tx: Transaction) => Promise<T>, options?: WriteOptions): Promise<T>;
  onCommit(listener: (touched?: readonly Area[]) => void): () => void;
  /** Damage mostly shows after a successful open, once a read or write reaches it. */
  onDamage(listener: (error: unknown) => void): () => void;
}

export function stagePhotos(photosById: ReadonlyMap<string, PreparedPhoto>): StagedPhotos {
  return {
    ids: [...photosById.keys()],
    async writeTo(photos) {
      for (const [id, photo] of photosById) {
        await photos.write(id, 'full', photo.full);
        await photos.write(id, 'thumb', photo.thumb);
      }
    },
  };
}

export async function openStore({ database: db, ...ports }: StorePorts): Promise<Store> {
  await db.exec(`
    PRAGMA secure_delete = ON;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -32000`);
  await migrate(db);
  await db.exec(`PRAGMA foreign_keys = ON; ${TRASH_TRIGGERS}`);

  const damageListeners = new Set<(error: unknown) => void>();
  const listeners = new Set<(touched?: readonly Area[]) => void>();
  // What cannot be removed now stays listed, and goes after the next write or launch.
  const tidy = (): Promise<void> => emptyTrash(db, ports.photos).catch(() => undefined);
  let queue: Promise<unknown> = tidy();
  let damage: Error | undefined;
  const enqueue = <T>(job: () => Promise<T>): Promise<T> => {
    // Once damage has shown, nothing more runs: writing on could spread it.
    const result = queue.then(() => (damage ? Promise.reject(damage) : job()));
    queue = result.catch((error: Error) => {
      if (!isDamage(error)) return;
      damage = error;
      for (const listener of damageListeners) listener(error);
    });
    return result;
  };

  const transaction = (): Transaction => ({
    run: (sql, params) => db.run(sql, params),
    all: (sql, params) => db.all(sql, params),
    exec: (sql) => db.exec(sql),
    now: ports.clock.now(),
    today: todayOn(ports.clock),
    isPremium: ports.isPremium(),
    newId: () => ports.newId(),
  });

  return {
    ...ports,
    read: (work) => enqueue(() => work(db)),
    write: (work, { photos, touches } = {}) =>
      enqueue(async () => {
        let result;
        try {
          if (photos && photos.ids.length > 0) {
            // Committed before the files are written, so that a crash cannot strand them.
            await inTransaction(db, () => listAsTrash(db, photos.ids));
            await photos.writeTo(ports.photos);
          }
          result = await inTransaction(db, async () => {
            const value = await work(transaction());
            // This leaves the trash empty after a plain save, which spares it one more commit.
            if (photos) await takeUsedOffTrash(db);
            return value;
          });
        } catch (error) {
          throw explainFailedWrite(error);
        } finally {
          await tidy();
        }
        for (const listener of listeners) listener(touches);
        return result;
      }),
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onDamage(listener) {
      damageListeners.add(listener);
      return () => damageListeners.delete(listener);
    },
  };
}
