import { shareAsync } from 'expo-sharing';

import { LAST_EXPORT, UNCONFIRMED_EXPORT } from '@/data/backup/reminder';
import type { OutgoingFile } from '@/data/ports/files';
import { readPreference } from '@/data/preferences';
import { createStoreGate, type StoreGate } from '@/data/storeGate';
import * as files from '@/device/files/files';
import { sendBackup } from '@/features/backup/sendBackup';
import { createJobRunner } from '@/parts/backup/jobRunner';

import { addItem, NOW, testStore } from '../support/testStore';

let mockGate: StoreGate;
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/state/storeGate', () => ({ storeGate: () => mockGate }));
jest.mock('@/ui/dialog/ask', () => ({ ask: async () => 'folder' }));
jest.mock('@/device/files/files', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@/device/files/files'),
}));
jest.mock('@/device/files/backupTools', () => ({
  backupTools:
    jest.requireActual<typeof import('../support/backups')>('../support/backups').nodeBackupTools,
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockReset();
});

async function setUp() {
  mockGate = createStoreGate((await testStore()).store, () => undefined);
  const store = mockGate.current();
  await addItem(store);
  const job = createJobRunner();
  return {
    job,
    send: () => job.run((steps) => sendBackup(store, steps)),
    noted: () =>
      store.read(async (db) => ({
        last: await readPreference(db, LAST_EXPORT),
        unconfirmed: await readPreference(db, UNCONFIRMED_EXPORT),
      })),
  };
}

test.each([
  ['Yes', NOW],
  ['No', null],
])('after a share sheet it asks, and records what “%s” says', async (answer, last) => {
  const { job, send, noted } = await setUp();
  await send();
  const status = job.status.get();
  if (status.state !== 'asking') throw new Error(`It is ${status.state} instead of asking.`);
  expect(status.message).toBe('The backup was made. Did you save or send it?');
  expect(await noted()).toEqual({ last: null, unconfirmed: NOW });
  await job.run(status.answers.find(({ label }) => label === answer)!.work);
  expect(await noted()).toEqual({ last, unconfirmed: null });
});

test('a share sheet that never reports back leaves the question open and blocks nothing', async () => {
  const { job, send, noted } = await setUp();
  await new Promise<void>((opened) => {
    jest.mocked(shareAsync).mockImplementation(() => new Promise(() => opened()));
    void send();
  });
  expect(job.status.get().state).toBe('idle');
  expect(await noted()).toEqual({ last: null, unconfirmed: NOW });
});

test('a file saved to a folder is recorded without a question', async () => {
  const { job, send, noted } = await setUp();
  jest.replaceProperty(files, 'saveToFolder', async (file: OutgoingFile) => {
    await file.writeTo(async () => undefined);
    await file.onWritten?.();
    return true;
  });
  await send();
  expect(job.status.get()).toEqual({ state: 'done', message: expect.stringMatching(/exported/) });
  expect(await noted()).toEqual({ last: NOW, unconfirmed: null });
});

test('no second job starts before a canceled one has ended, and that one shares nothing', async () => {
  const { job, send, noted } = await setUp();
  const second = jest.fn();
  const stop = job.status.subscribe(() => {
    if (job.status.get().state !== 'running') return;
    stop();
    job.cancel();
    void job.run(second);
  });
  await send();
  expect(job.status.get()).toEqual({ state: 'done', message: 'Canceled. Nothing was changed.' });
  expect(second).not.toHaveBeenCalled();
  expect(shareAsync).not.toHaveBeenCalled();
  expect(await noted()).toEqual({ last: null, unconfirmed: null });
});
