import pLimit from 'p-limit';

import { UserError } from '@/domain/errors';

import type { Database } from './ports/database';
import type { Store } from './store';

export class WardrobeReplaced extends UserError {
  constructor() {
    super({ code: 'wardrobe-replaced' });
  }
}

/** Stands between the screens and the store, so that they can carry on beside a long job. */
export interface StoreGate {
  /** The store for screens. It writes only to the wardrobe that it was handed out for. */
  current(): Store;
  /** Runs a job that only reads. Screens read alongside it, and their writes wait for it. */
  readAlongside<T>(job: (store: Store) => Promise<T>): Promise<T>;
  /**
   * Runs a job that replaces the wardrobe. Writes asked for meanwhile wait: they go through if it
   * fails, and are refused if it succeeds.
   */
  replace(job: (store: Store) => Promise<void>): Promise<void>;
}

export function createStoreGate(store: Store, onReplaced: () => void): StoreGate {
  const oneReadAtATime = pLimit(1);
  /** The connection, while a job that only reads holds the queue. */
  let lent: Database | undefined;
  let replacing: Promise<unknown> | undefined;

  function afterReplacing<T>(next: () => Promise<T>): Promise<T> {
    return replacing ? replacing.then(() => afterReplacing(next)) : next();
  }

  function handOut(): Store {
    const handle: Store = {
      ...store,
      read(work) {
        const db = lent;
        return db ? oneReadAtATime(() => work(db)) : afterReplacing(() => store.read(work));
      },
      caughtUp: () => handle.read(() => Promise.resolve()),
      write: (work, options) =>
        afterReplacing(() =>
          handle === current ? store.write(work, options) : Promise.reject(new WardrobeReplaced()),
        ),
    };
    return handle;
  }
  let current = handOut();

  const lending: Store = {
    ...store,
    read: (work) =>
      store.read(async (db) => {
        lent = db;
        try {
          return await work(db);
        } finally {
          lent = undefined;
          // The next in the queue may open a transaction, which no read must see half done.
          await oneReadAtATime(() => undefined);
        }
      }),
  };

  return {
    current: () => current,
    readAlongside: (job) => job(lending),
    replace: (job) =>
      afterReplacing(() => {
        const replaced = job(store)
          .then(() => {
            current = handOut();
            onReplaced();
          })
          .finally(() => (replacing = undefined));
        replacing = replaced.catch(() => undefined);
        return replaced;
      }),
  };
}
