import { listAsTrash } from '@/data/photoTrash';
import type { Database } from '@/data/ports/database';
import { countRows } from '@/data/sql';
import { createStore } from '@/data/store';
import { createTag } from '@/data/tags/commands';

import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { failureOf } from '../support/failures';
import { testStore } from '../support/testStore';

async function portsAfter(change: (database: Database) => Promise<void>) {
  const { store, database } = await testStore();
  await store.caughtUp();
  await change(database);
  return { ...store, database: openNodeDatabase(await database.serialize()) };
}

test('the first screen’s reads go before the launch’s cleanup, which still runs', async () => {
  const store = createStore(await portsAfter((database) => listAsTrash(database, ['left over'])));
  const countTrash = () => store.read((db) => countRows(db, 'photo_trash'));
  expect(await Promise.all([countTrash(), countTrash()])).toEqual([1, 1]);
  expect(await countTrash()).toBe(0);
});

test('a store that cannot open refuses every read and write with the cause', async () => {
  const store = createStore(
    await portsAfter((database) => database.exec('PRAGMA user_version = 99')),
  );
  const attempts = [store.caughtUp(), createTag(store, 'Work'), store.caughtUp()];
  expect(await Promise.all(attempts.map(failureOf))).toEqual(
    Array(3).fill(expect.stringContaining('newer')),
  );
});
