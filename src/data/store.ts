import type { Today } from '@/domain/day';
import type { PreparedPhoto } from '@/domain/photo/photo';

import { connect, type Repair } from './connection';
import { createListeners } from './listeners';
import { emptyTrash, listAsTrash, takeUsedOffTrash } from './photoTrash';
import { todayOn, type Clock } from './ports/clock';
import type { Database, Sql } from './ports/database';
import type { PhotoStore } from './ports/photoStore';
import type { Reserve } from './ports/reserve';
import { keepSpareRoom, unlessItAdds } from './spareRoom';
import { inTransaction } from './sql';
import { explainFailedWrite } from './storageError';

/** A part of the data that a read depends on. `wardrobe` is items, tags and outfits. */
export type Area = 'wardrobe' | 'collections' | 'waiting' | 'wishes' | 'descriptors' | 'settings';

export interface StorePorts {
  database: Database;
  photos: PhotoStore;
  clock: Clock;
  newId(): string;
  isPremium(): boolean;
  /** Without one, deleting fails on full storage. */
  reserve?: Reserve;
  repair?: Repair;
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

/**
 * The one connection and its queue. Work must not call `read` or `write`: it would wait forever.
 * Work that was rolled back by damage or full storage may run a second time.
 */
export interface Store extends Omit<StorePorts, 'database' | 'reserve' | 'repair'> {
  read<T>(work: (db: Database) => Promise<T>): Promise<T>;
  write<T>(work: (tx: Transaction) => Promise<T>, options?: WriteOptions): Promise<T>;
  /** Waits for all that is queued. Like a read, it rejects if the database is damaged. */
  caughtUp(): Promise<void>;
  onCommit(listener: (touched?: readonly Area[]) => void): () => void;
  /** For damage that could not be repaired. It mostly shows once a read or write reaches it. */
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

/** Gives the store while it is still opening. If that fails, so does every read and write. */
export function createStore({ database, reserve, repair, ...ports }: StorePorts): Store {
  const damages = createListeners<unknown>();
  const commits = createListeners<readonly Area[] | undefined>();
  const connection = connect(database, ports.clock, repair, {
    onRepair: () => commits.emit(undefined),
    onDamage: damages.emit,
  });
  const spareRoom = keepSpareRoom(reserve);

  async function tidy(): Promise<void> {
    // What cannot be removed now stays listed, and goes after the next write or launch.
    await connection
      .use((db) => spareRoom.lendIfFull(() => emptyTrash(db, ports.photos)))
      .catch(() => undefined);
    await connection.use((db) => spareRoom.restock(db)).catch(() => undefined);
  }

  const opening = connection.use(() => Promise.resolve());
  let queue: Promise<unknown> = Promise.resolve();
  function enqueue<T>(job: () => Promise<T>): Promise<T> {
    const result = queue.then(() => opening).then(job);
    queue = result.catch(() => undefined);
    return result;
  }
  // The launch's cleanup goes behind the reads that the first screen has asked for by then.
  opening.then(() => enqueue(tidy)).catch(() => undefined);

  const transactionOn = (db: Sql): Transaction => ({
    run: (sql, params) => db.run(sql, params),
    all: (sql, params) => db.all(sql, params),
    exec: (sql) => db.exec(sql),
    now: ports.clock.now(),
    today: todayOn(ports.clock),
    isPremium: ports.isPremium(),
    newId: () => ports.newId(),
  });

  const commitRows = <T>(db: Sql, work: () => Promise<T>): Promise<T> =>
    spareRoom.lendIfFull(
      () => inTransaction(db, work),
      (refusal) => inTransaction(db, () => unlessItAdds(db, work, refusal)),
    );

  async function commitWithPhotos<T>(
    db: Sql,
    work: () => Promise<T>,
    photos: StagedPhotos,
  ): Promise<T> {
    // Committed before the files are written, so that a crash cannot strand them.
    await inTransaction(db, () => listAsTrash(db, photos.ids));
    await photos.writeTo(ports.photos);
    await ports.photos.flush();
    return inTransaction(db, async () => {
      const result = await work();
      // This leaves the trash empty after a plain save, which spares it one more commit.
      await takeUsedOffTrash(db);
      return result;
    });
  }

  return {
    ...ports,
    read: (work) => enqueue(() => connection.use(work)),
    write: (work, { photos, touches } = {}) =>
      enqueue(async () => {
        const result = await connection
          .use((db) => {
            const command = () => work(transactionOn(db));
            return photos?.ids.length
              ? commitWithPhotos(db, command, photos)
              : commitRows(db, command);
          })
          .catch((error: unknown) => Promise.reject(explainFailedWrite(error)))
          .finally(tidy);
        commits.emit(touches);
        return result;
      }),
    caughtUp: () => enqueue(() => connection.use(() => Promise.resolve())),
    onCommit: commits.add,
    onDamage: damages.add,
  };
}

export async function openStore(ports: StorePorts): Promise<Store> {
  const store = createStore(ports);
  await store.caughtUp();
  return store;
}
