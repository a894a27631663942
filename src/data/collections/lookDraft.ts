import { readItems } from '../items/reads';
import type { Sql } from '../ports/database';
import { putPreference, readPreference, type Preference } from '../preferences';
import type { Store } from '../store';
import type { LookPieces } from './looks';

/** The unsaved look, and the editor that it belongs to. */
const LOOK_DRAFT: Preference<{ editor: string; look: LookPieces } | null> = {
  table: 'device_state',
  key: 'look-draft',
  initial: null,
};

async function readOwn(db: Sql, editor: string): Promise<LookPieces | null> {
  const draft = await readPreference(db, LOOK_DRAFT);
  return draft?.editor === editor ? draft.look : null;
}

/** Null also once all of its pieces have been deleted. */
export async function readLookDraft(db: Sql, editor: string): Promise<LookPieces | null> {
  const look = await readOwn(db, editor);
  return look && (await readItems(db, look.itemIds)).length > 0 ? look : null;
}

async function dropDraft(tx: Sql, editor: string): Promise<void> {
  if (await readOwn(tx, editor)) await putPreference(tx, LOOK_DRAFT, null);
}

/** Null drops this editor's draft, and no other's. No read follows it, so nothing is refreshed. */
export function keepLookDraft(
  store: Store,
  editor: string,
  look: LookPieces | null,
): Promise<void> {
  return store.write(
    (tx) => (look ? putPreference(tx, LOOK_DRAFT, { editor, look }) : dropDraft(tx, editor)),
    { touches: [] },
  );
}

/** A store whose writes drop the draft in the same commit, so a saved look never comes back. */
export function endingLookDraft(store: Store, editor: string): Store {
  return {
    ...store,
    write: (work, options) =>
      store.write(async (tx) => {
        await dropDraft(tx, editor);
        return work(tx);
      }, options),
  };
}
