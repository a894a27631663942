import type { PickedPhoto } from '@/data/ports/photoPicker';
import { createIntake, IDLE_INTAKE } from '@/data/waiting/intake';
import { readWaiting } from '@/data/waiting/reads';
import { intakeStorage } from '@/data/waiting/unread';
import { UserError } from '@/domain/errors';
import { describeProblem } from '@/text/failures';

import { fakePhoto, testStore } from '../support/testStore';

const turn = () => new Promise((resolve) => setImmediate(resolve));

async function setUp(count: number) {
  const { store, photos } = await testStore();
  const seen = { state: IDLE_INTAKE, read: 0, released: 0, mostHeld: 0 };
  const files = Array.from({ length: count }, (_, at): PickedPhoto => ({
    name: `${at}.jpg`,
    async prepare() {
      seen.mostHeld = Math.max(seen.mostHeld, ++seen.read - seen.released);
      // Later files often finish first.
      for (let turns = 3 - (at % 3); turns > 0; turns--) await turn();
      if (at === 1) throw new UserError({ code: 'not-a-photo', name: '1.jpg' });
      return fakePhoto();
    },
    release: async () => void seen.released++,
  }));
  const storage = intakeStorage(store, () => 'USD');
  const launch = () => createIntake(storage, (state) => (seen.state = state));
  const waiting = async () => (await store.read(readWaiting)).map((entry) => entry.fileName);
  return { intake: launch(), launch, store, storage, files, seen, photos, waiting };
}

test('files arrive in order, a few at a time, and an unreadable one is named and skipped', async () => {
  const { intake, files, seen, waiting } = await setUp(100);
  void intake.add(files.slice(0, 60));
  const done = intake.add(files.slice(60));
  expect(seen.state.total).toBe(100);
  await done;
  await turn();
  expect(await waiting()).toEqual(files.map(({ name }) => name).filter((name) => name !== '1.jpg'));
  expect(seen.state).toEqual({
    ...IDLE_INTAKE,
    failures: [{ code: 'not-a-photo', name: '1.jpg' }],
  });
  expect(seen.released).toBe(100);
  expect(seen.mostHeld).toBeLessThan(20);
});

test('Cancel keeps what has arrived, reads no further and releases every file', async () => {
  const { intake, files, seen, waiting } = await setUp(100);
  const done = intake.add(files);
  while (seen.state.pending.length > 90) await turn();
  const arrived = await waiting();
  intake.cancel();
  await done;
  while (seen.released < 100) await turn();
  expect((await waiting()).slice(0, arrived.length)).toEqual(arrived);
  expect(seen.read).toBeLessThan(30);

  await intake.add(files.slice(-1));
  expect((await waiting()).at(-1)).toBe('99.jpg');
});

test('full storage stops the queue and says where', async () => {
  const { intake, files, seen, photos, waiting } = await setUp(50);
  photos.write = () => Promise.reject(new Error('ENOSPC'));
  await intake.add(files.slice(2));
  expect(seen.state.pending).toEqual([]);
  expect(seen.state.failures.map(describeProblem)).toEqual([
    expect.stringMatching(/stopped at “2.jpg”.*full/),
  ]);
  expect(await waiting()).toEqual([]);
});

test('after every commit, each picked file is either stored or noted as unread', async () => {
  const { intake, store, storage, files, waiting } = await setUp(42);
  const picked = files.slice(2);
  const moments: Promise<(readonly string[])[]>[] = [];
  store.onCommit(() => moments.push(Promise.all([waiting(), storage.readUnread()])));
  await intake.add(picked);
  expect(moments.length).toBeGreaterThan(3);
  for (const moment of moments) {
    expect((await moment).flat()).toEqual(picked.map(({ name }) => name));
  }
});

test('the next launch names what was not read, until it is picked again or dismissed', async () => {
  const { intake, launch, storage, files, seen, waiting } = await setUp(42);
  const picked = files.slice(2);
  const done = intake.add(picked);
  while (seen.state.pending.length > 31) await turn();
  intake.close();
  await done;
  const left = picked.slice((await waiting()).length);
  expect(left.length).toBeGreaterThan(10);

  const next = launch();
  await next.add(left.slice(0, -2));
  expect(seen.state.missed).toEqual(['40.jpg', '41.jpg']);
  expect(await storage.readUnread()).toEqual(['40.jpg', '41.jpg']);
  next.dismissMissed();
  expect(await storage.readUnread()).toEqual([]);
});

test('photos without names count off one another', async () => {
  const { launch, storage, files, seen } = await setUp(4);
  await storage.noteUnread(['Photo 10', 'Photo 11', 'Photo 12']);
  await launch().add(files.slice(2).map((file, at) => ({ ...file, name: `Photo ${at + 1}` })));
  expect(seen.state.missed).toEqual(['Photo 12']);
});

test('files that are canceled or skipped are not asked for again', async () => {
  const { intake, storage, files } = await setUp(30);
  await intake.add(files.slice(1, 2));
  expect(await storage.readUnread()).toEqual([]);
  const done = intake.add(files);
  await turn();
  intake.cancel();
  await done;
  expect(await storage.readUnread()).toEqual([]);
});
