import type { Day } from '@/domain/day';

import { migrate } from './migrations';
import { TRASH_TRIGGERS } from './photoTrash';
import { todayOn, type Clock } from './ports/clock';
import type { Database } from './ports/database';
import { confirmDamage, isDamage } from './storageError';
import { TIDY_TRIGGERS } from './tidy/storage';
import { setToday, WEARS_VIEW } from './wears';

/** Gives a sound database with all that the damaged one held, or null if that cannot be done. */
export type Repair = () => Promise<Database | null>;

export interface Connection {
  /** Work that meets damage runs again on the repaired database. One call at a time. */
  use<T>(work: (db: Database) => Promise<T>): Promise<T>;
}

interface ConnectionEvents {
  onRepair(): void;
  onDamage(error: unknown): void;
}

async function prepare(db: Database): Promise<void> {
  // Deleting the journal is what commits, and only EXTRA flushes that. Apple's drives keep what
  // was flushed in a cache, unless fullfsync is on.
  await db.exec(`
    PRAGMA synchronous = EXTRA;
    PRAGMA fullfsync = ON;
    PRAGMA secure_delete = ON;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -32000`);
  await migrate(db);
  await db.exec(`PRAGMA foreign_keys = ON; ${TRASH_TRIGGERS} ${TIDY_TRIGGERS} ${WEARS_VIEW}`);
}

export function connect(
  database: Database,
  clock: Clock,
  repair: Repair | undefined,
  events: ConnectionEvents,
): Connection {
  let db = database;
  let isPrepared = false;
  let today: Day | undefined;
  let damage: unknown;

  async function attempt<T>(work: (db: Database) => Promise<T>): Promise<T> {
    try {
      if (!isPrepared) await prepare(db);
      isPrepared = true;
      const { day } = todayOn(clock);
      if (day !== today) await setToday(db, day);
      today = day;
      return await work(db);
    } catch (error) {
      throw await confirmDamage(db, error);
    }
  }

  async function attemptAgain<T>(work: (db: Database) => Promise<T>, error: unknown): Promise<T> {
    // A repair that fails is offered again on the recovery screen, which can say why.
    const repaired = isDamage(error) && (await repair?.().catch(() => null));
    if (!repaired) throw error;
    [db, isPrepared, today] = [repaired, false, undefined];
    events.onRepair();
    return attempt(work);
  }

  return {
    async use(work) {
      // Once damage has shown, nothing more runs: writing on could spread it.
      if (damage) throw damage as Error;
      try {
        return await attempt(work).catch((error: unknown) => attemptAgain(work, error));
      } catch (error) {
        if (isDamage(error)) events.onDamage((damage = error));
        throw error;
      }
    },
  };
}
