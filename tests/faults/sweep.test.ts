import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { UnfinishedDeletion } from '@/data/deleteAllData';
import { UserError } from '@/domain/errors';

import { exportBytes } from '../support/backups';
import { fillEveryTable } from '../support/everyTable';
import { fakePhoto, testStore } from '../support/testStore';
import { DELETING, READ_ONLY, SWEPT_COMMANDS, type SweptCommand } from './commands';
import { FAULT_MODES, faultyDevice, type Conditions, type Disk, type Fault } from './faultyDevice';

const BLANK: Disk = { database: undefined, files: new Map() };
const swept = { commands: 0, recovery: 0 };

function faultsUpTo(calls: number): Fault[] {
  return FAULT_MODES.flatMap((mode) =>
    Array.from({ length: calls }, (_, index) => ({ mode, at: index + 1 })),
  );
}

/** The state after an undisturbed launch, as text, and how many calls the launch made. */
async function relaunch(disk: Disk) {
  const device = faultyDevice(disk);
  await device.launch();
  const state = JSON.stringify(await device.state());
  await device.powerOff();
  return { state, calls: device.calls() };
}

/** Fails each call of the launch in turn. The launch after that must end the same. */
async function sweepRecovery(disk: Disk): Promise<string> {
  const { state, calls } = await relaunch(disk);
  for (const fault of faultsUpTo(calls)) {
    const device = faultyDevice(disk);
    device.arm(fault);
    await device.launch().catch(() => undefined);
    const after = await relaunch(await device.powerOff());
    if (after.state !== state) throw new Error(`Recovery went wrong at ${JSON.stringify(fault)}`);
    swept.recovery++;
  }
  return state;
}

function fingerprint({ database, files }: Disk): string {
  const hash = createHash('sha1').update(database ?? '');
  for (const [name, bytes] of files) hash.update(name).update(bytes);
  return hash.digest('hex');
}

async function sweep(
  command: SweptCommand,
  backup: Uint8Array,
  conditions: Conditions = {},
): Promise<void> {
  const { before, run } = 'run' in command ? command : { before: undefined, run: command };
  const setup = faultyDevice(BLANK, 'old');
  const setupStore = await setup.launch();
  const given = { ...(await fillEveryTable(setupStore)), backup };
  await before?.(setupStore, given);
  const start = await setup.powerOff();

  async function attempt(fault: Fault | null) {
    const device = faultyDevice(start, 'new', conditions);
    const store = await device.launch();
    device.arm(fault);
    const error = await run(store, given).then(
      () => null,
      (thrown: unknown) => thrown,
    );
    const isToldNew = error === null || error instanceof UnfinishedDeletion;
    return { device, store, error, isToldNew, calls: device.calls() };
  }

  const undisturbed = await attempt(null);
  expect(undisturbed.error).toBeNull();
  const oldState = (await relaunch(start)).state;
  const newState = JSON.stringify(await undisturbed.device.state());
  expect(newState).not.toBe(oldState);
  const nameOf = (state: string) => ({ [oldState]: 'old', [newState]: 'new' })[state] ?? state;

  const recovered = new Map<string, string>();
  for (const fault of [null, ...faultsUpTo(undisturbed.calls)]) {
    const { device, isToldNew } = await attempt(fault);
    const killed = await device.powerOff();
    const endings = {
      'app killed': killed,
      'power cut': { ...killed, files: device.flushedFiles() },
    };
    // Only a crash can come between a commit and the news of it.
    const told = isToldNew ? /^new$/ : fault?.mode === 'crash' ? /^(old|new)$/ : /^old$/;
    for (const [ending, disk] of Object.entries(endings)) {
      const key = fingerprint(disk);
      if (!recovered.has(key)) recovered.set(key, nameOf(await sweepRecovery(disk)));
      expect({ fault, ending, state: recovered.get(key) }).toEqual({
        fault,
        ending,
        state: expect.stringMatching(told),
      });
    }
    swept.commands++;
  }

  // Storage may also come back while the app stays open. The next write must tidy up.
  for (const fault of faultsUpTo(undisturbed.calls).filter(({ mode }) => mode === 'for good')) {
    const { device, store, isToldNew } = await attempt(fault);
    device.arm(null);
    await store
      .write(async () => undefined)
      .catch((again) => expect(again).toBeInstanceOf(UserError));
    const state = nameOf(JSON.stringify(await device.state()));
    expect({ fault, state }).toEqual({ fault, state: isToldNew ? 'new' : 'old' });
    await device.powerOff();
    swept.commands++;
  }
}

let backup: Uint8Array;
beforeAll(async () => {
  const { store } = await testStore();
  await fillEveryTable(store, (label) => fakePhoto(`backed up ${label}`));
  backup = await exportBytes(store);
});

afterAll(() => {
  process.stdout.write(
    `Fault points swept: ${swept.commands} in commands, ${swept.recovery} in recovery\n`,
  );
});

test.each(Object.entries(SWEPT_COMMANDS))(
  '%s leaves the old or the new state, whichever call fails',
  (_, command) => sweep(command, backup),
  120_000,
);

test.each(DELETING)(
  'on a full disk %s works, and leaves the old or the new state whichever call fails',
  (name) => sweep(SWEPT_COMMANDS[name]!, backup, { isFull: true }),
  120_000,
);

test.each(['saveItem (new)', 'createTag'])('on a full disk %s is refused', async (name) => {
  await expect(sweep(SWEPT_COMMANDS[name]!, backup, { isFull: true })).rejects.toThrow(
    'storage-full',
  );
});

test.each(['saveItem (new)', 'saveItem (new photo)', 'restoreBackup'])(
  'without the flush, the sweep finds that a power cut spoils %s',
  async (name) => {
    const counted = { ...swept };
    await expect(sweep(SWEPT_COMMANDS[name]!, backup, { ignoresFlush: true })).rejects.toThrow(
      'power cut',
    );
    Object.assign(swept, counted);
  },
);

test('a first launch that fails at any call is completed by the next', async () => {
  expect(await sweepRecovery(BLANK)).toContain('"items":[]');
});

describe('no write escapes the sweep', () => {
  const root = join(__dirname, '../../src');
  const sources = readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => ({ path, text: readFileSync(join(root, path), 'utf8') }));

  test('every exported function of the data layer that takes the store is listed', () => {
    const takesStore =
      /export (?:async )?(?:function|const) (\w+)[^({]*\(\s*\w+: (?:Pick<)?Store\b/g;
    const exported = sources
      .filter(({ path }) => path.startsWith('data'))
      .flatMap(({ text }) => [...text.matchAll(takesStore)].map(([, name]) => name));
    const listed = Object.keys(SWEPT_COMMANDS).map((key) => key.split(' ')[0]);
    expect(exported.sort()).toEqual([...new Set(listed), ...READ_ONLY].sort());
  });

  test('only the data layer writes', () => {
    const writers = sources.filter(({ text }) => /\bstore\s*\.write\(/.test(text));
    expect(writers.map(({ path }) => path).filter((path) => !path.startsWith('data'))).toEqual([]);
  });
});
