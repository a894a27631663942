import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openStore } from '@/data/store';
import { isTidyOffered } from '@/data/tidy/reads';

import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { restoreBytes } from '../support/backups';
import { testStore } from '../support/testStore';

const fixture = (name: string) => readFileSync(join(__dirname, '../fixtures', name));

test.each([
  [1, true],
  [2, false],
])('a database or backup of format %i is offered a tidy: %s', async (format, isOffered) => {
  const { store } = await testStore();
  const database = openNodeDatabase(fixture(`format-${format}.db`));
  expect(await (await openStore({ ...store, database })).read(isTidyOffered)).toBe(isOffered);

  await restoreBytes(store, fixture(`format-${format}.zip`));
  expect(await store.read(isTidyOffered)).toBe(isOffered);
});
