import type { Sql } from '../ports/database';
import { putPreference, readPreference } from '../preferences';
import type { Store } from '../store';
import { DRAFT, hrefOf, wasLeft, type BrowserTab, type Draft, type FormAddress } from './formDraft';

export interface DraftKeeper<Values> {
  /** What was typed in this form before a restart. An earlier version's lacks the newer fields. */
  resumed: Partial<Values> | undefined;
  /** Null drops the draft. Never rejects: the form works without one. */
  keep(values: Values | null): Promise<void>;
  /** A store whose writes also drop the draft, so a saved form cannot come back. */
  endedByWrite: Store;
}

export async function openDraft<Values extends object>(
  store: Store,
  form: FormAddress,
  tab: BrowserTab | null = null,
): Promise<DraftKeeper<Values>> {
  // One form can lie on another, and only the front one's draft is stored.
  async function readOwn(db: Sql): Promise<Draft | null> {
    const draft = await readPreference(db, DRAFT);
    return draft && hrefOf(draft) === hrefOf(form) ? draft : null;
  }

  const found = await store.read(readOwn);
  let mayBeStored = found !== null;
  let latest: Values | null = null;
  let waiting: Promise<void> | undefined;

  async function putLatest(tx: Sql): Promise<void> {
    if (latest) await putPreference(tx, DRAFT, { ...form, values: latest, tabId: tab?.id });
    else if (await readOwn(tx)) await putPreference(tx, DRAFT, null);
  }

  return {
    resumed: found && !wasLeft(found, tab) ? found.values : undefined,
    keep(values) {
      latest = values;
      mayBeStored ||= values !== null;
      if (!mayBeStored) return Promise.resolve();
      // A write takes the newest values when its turn comes, so fast typing builds no queue.
      const write = (tx: Sql): Promise<void> => {
        waiting = undefined;
        return putLatest(tx);
      };
      return (waiting ??= store.write(write, { touches: [] }).catch(() => (waiting = undefined)));
    },
    endedByWrite: {
      ...store,
      async write(work, options) {
        const result = await store.write(async (tx) => {
          const done = await work(tx);
          latest = null;
          await putLatest(tx);
          return done;
        }, options);
        mayBeStored = latest !== null;
        return result;
      },
    },
  };
}
