import { exportBackup } from '@/data/backup/export';
import { Cancelled } from '@/data/backup/job';
import { deleteAllData } from '@/data/deleteAllData';
import { readCatalog } from '@/data/items/reads';
import type { Store } from '@/data/store';
import { createStoreGate, WardrobeReplaced } from '@/data/storeGate';

import { nodeBackupTools } from '../support/backups';
import { addItem, testStore } from '../support/testStore';

const names = async (store: Store) => (await store.read(readCatalog)).map(({ name }) => name);

async function setUp() {
  const { store, photos } = await testStore();
  await addItem(store, { name: 'Hat' });
  const onReplaced = jest.fn();
  let letGo!: () => void;
  const held = new Promise<void>((resolve) => (letGo = resolve));
  return { gate: createStoreGate(store, onReplaced), photos, onReplaced, held, letGo };
}

test('screens read during an export, and what they save waits for its end', async () => {
  const { gate, held, letGo } = await setUp();
  let exporting!: Promise<unknown>;
  await new Promise<void>((started) => {
    exporting = gate.readAlongside((store) =>
      exportBackup(store, nodeBackupTools, () => (started(), held)),
    );
  });
  const saving = addItem(gate.current(), { name: 'Scarf' });
  expect(await names(gate.current())).toEqual(['Hat']);
  letGo();
  await Promise.all([exporting, saving]);
  expect((await names(gate.current())).sort()).toEqual(['Hat', 'Scarf']);
});

test('a write for a wardrobe that has gone is refused, however early or late it comes', async () => {
  const { gate, photos, onReplaced, held, letGo } = await setUp();
  const before = gate.current();
  const replacing = gate.replace((store) => held.then(() => deleteAllData(store)));
  const meanwhile = expect(addItem(before)).rejects.toThrow(WardrobeReplaced);
  letGo();
  await Promise.all([replacing, meanwhile]);
  await expect(addItem(before)).rejects.toThrow(WardrobeReplaced);
  expect(photos.files.size).toBe(0);
  expect(onReplaced).toHaveBeenCalledTimes(1);

  await addItem(gate.current(), { name: 'Scarf' });
  expect(await names(gate.current())).toEqual(['Scarf']);
});

test('a write that waited for a canceled restore goes through', async () => {
  const { gate, onReplaced, held, letGo } = await setUp();
  const replacing = gate.replace(() => held.then(() => Promise.reject(new Cancelled())));
  const saving = addItem(gate.current(), { name: 'Scarf' });
  letGo();
  await expect(replacing).rejects.toThrow(Cancelled);
  await saving;
  expect((await names(gate.current())).sort()).toEqual(['Hat', 'Scarf']);
  expect(onReplaced).not.toHaveBeenCalled();
});
