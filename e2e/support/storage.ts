import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { restoreBytes } from '../../tests/support/backups';
import { portableState } from '../../tests/support/storedState';
import { testStore } from '../../tests/support/testStore';
import { button, expect } from './app';

/** The browser's SQLite begins each file with its name, in a header of this size. */
const FILE_HEADER = 4096;

/** Presses "Export backup" in Settings and gives the download. */
export async function downloadBackup(page: Page): Promise<{ name: string; bytes: Buffer }> {
  const started = page.waitForEvent('download');
  await button(page, 'Export backup').click();
  const download = await started;
  await expect(page.getByText('Backup exported')).toBeVisible();
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Every row and photo in a backup, in a form that can be compared. */
export async function stateIn(backup: Buffer) {
  const { store, database, photos } = await testStore();
  await restoreBytes(store, backup);
  return portableState(database, photos);
}

export function countPhotoFiles(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('photos');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('files').objectStore('files').count();
          counting.onsuccess = () => resolve(counting.result);
          opening.result.close();
        };
      }),
  );
}

/** Loads Settings and gives all that the app holds. Stray photo files count too. */
export async function stateOf(page: Page) {
  await page.goto('/settings');
  const { tables } = await stateIn((await downloadBackup(page)).bytes);
  return { tables, fileCount: await countPhotoFiles(page) };
}

/** Leaves the app for a plain file of its origin, and waits until SQLite lets go of its files. */
export async function leaveApp(page: Page): Promise<void> {
  await page.goto('/sw.js');
  await expect.poll(() => page.workers().length).toBe(0);
}

function readPrivateFiles(page: Page): Promise<{ path: string; text: string }[]> {
  return page.evaluate(async () => {
    const found: { path: string; text: string }[] = [];
    const folders = [{ path: '', handle: await navigator.storage.getDirectory() }];
    for (const folder of folders) {
      for await (const [name, handle] of folder.handle) {
        const path = `${folder.path}${name}`;
        // Megabytes of zeros.
        if (path === 'reserve') continue;
        if (handle.kind === 'directory') {
          folders.push({ path: `${path}/`, handle });
          continue;
        }
        const bytes = await (await handle.getFile()).arrayBuffer();
        found.push({ path, text: new TextDecoder('latin1').decode(bytes) });
      }
    }
    return found;
  });
}

/** Every file in the origin's private file system, as Latin-1 text. */
export async function privateFiles(page: Page) {
  let files: Awaited<ReturnType<typeof readPrivateFiles>> = [];
  // The launch's sweep can remove a folder in the middle of the walk.
  await expect(async () => (files = await readPrivateFiles(page))).toPass();
  return files;
}

/** One of SQLite's files, by the name that SQLite knows it under. */
export async function sqliteFile(page: Page, name: string) {
  const files = await privateFiles(page);
  return files.find(({ text }) => text.slice(0, text.indexOf('\0')).endsWith(`/${name}`));
}

/** The bytes of the database file, as SQLite sees them. */
export async function databaseBytes(page: Page): Promise<Buffer> {
  const { path } = (await sqliteFile(page, 'wardrobe.db'))!;
  const bytes = await page.evaluate(async ([pool, name]) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(pool!);
    const file = await (await folder.getFileHandle(name!)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  }, path.split('/'));
  return Buffer.from(bytes).subarray(FILE_HEADER);
}

export async function overwriteDatabase(
  page: Page,
  at: number,
  bytes: Iterable<number>,
): Promise<void> {
  const file = await sqliteFile(page, 'wardrobe.db');
  const write = () =>
    page.evaluate(
      async ({ path, position, data }) => {
        let folder = await navigator.storage.getDirectory();
        const names = path.split('/');
        for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
        const handle = await folder.getFileHandle(names.at(-1)!);
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position, data });
        await stream.close();
      },
      { path: file!.path, position: FILE_HEADER + at, data: Uint8Array.from(bytes) },
    );
  // The browser lifts the worker's lock a moment after the worker has gone.
  await expect(write).toPass();
}

/**
 * Lets SQLite write the first page that holds `marker` into one of its files, and keeps its worker
 * busy from then on. That leaves half a commit on disk, as a crash would.
 */
export async function stallDatabaseAt(
  page: Page,
  marker: string,
): Promise<{ cut: Promise<unknown> }> {
  const worker = page.workers().find((candidate) => !/recogni/i.test(candidate.url()))!;
  const cut = worker.waitForEvent('console', (message) => message.text() === 'power cut');
  await worker.evaluate((text) => {
    type Write = (bytes: Uint8Array, options: object) => number;
    const { prototype } = Reflect.get(self, 'FileSystemSyncAccessHandle') as {
      prototype: { write: Write };
    };
    const write = prototype.write;
    prototype.write = function (bytes, options) {
      const written = write.call(this, bytes, options);
      if (new TextDecoder().decode(bytes.slice()).includes(text)) {
        console.log('power cut');
        for (;;);
      }
      return written;
    };
  }, marker);
  return { cut };
}
