import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { filesIn } from '../../../scripts/project';
import type { Platform } from './phone';

const FOLDERS = {
  ios: { documents: 'Documents', cache: 'Library/Caches', temporary: 'tmp' },
  android: { documents: 'files', cache: 'cache', temporary: 'cache' },
};
const PROVIDER = 'content://com.android.externalstorage.documents';

export const fileUri = (path: string) => pathToFileURL(path).href;

/** A phone's storage, in a real temporary folder. */
export class Disk {
  private readonly root = mkdtempSync(join(tmpdir(), 'wardrobe-phone-'));
  /** The user's own files, outside the app. */
  readonly shared = join(this.root, 'shared');
  /** Everything that belongs to the app. */
  container = join(this.root, randomUUID().toUpperCase());
  /** The image manipulator then cuts its files short without an error, as it does on Android. */
  isNearlyFull = false;

  constructor(
    private readonly platform: Platform,
    private readonly clock: { now: number },
  ) {
    for (const path of [this.shared, this.documents, this.cache, this.temporary]) {
      mkdirSync(path, { recursive: true });
    }
  }

  get documents(): string {
    return join(this.container, FOLDERS[this.platform].documents);
  }

  get cache(): string {
    return join(this.container, FOLDERS[this.platform].cache);
  }

  get temporary(): string {
    return join(this.container, FOLDERS[this.platform].temporary);
  }

  /** The app's files outside its documents, but for its copies of what it ships with. */
  get leftovers(): string[] {
    const documents = `${FOLDERS[this.platform].documents}/`;
    return filesIn(this.container).filter(
      (file) => !file.startsWith(documents) && !file.includes('ExponentAsset-'),
    );
  }

  /** Writes a file and the folders above it, and gives its path. */
  put(path: string, bytes: Uint8Array): string {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
    this.touch(path);
    return path;
  }

  /** Dates a change by the phone's clock. */
  touch(path: string): void {
    utimesSync(path, new Date(this.clock.now), new Date(this.clock.now));
  }

  /** iOS does this when it updates an app. */
  moveContainer(): void {
    const moved = join(this.root, randomUUID().toUpperCase());
    renameSync(this.container, moved);
    this.container = moved;
  }

  /** Android reaches the user's files through a document provider, and the app's by their paths. */
  uriOf(path: string): string {
    if (this.platform === 'ios' || !path.startsWith(this.shared)) return fileUri(path);
    const id = `primary:${path.slice(this.shared.length + 1)}`;
    return `${PROVIDER}/document/${encodeURIComponent(id)}`;
  }

  pathOf(uri: string): string {
    if (!uri.startsWith(PROVIDER)) return fileURLToPath(uri).replace(/\/$/, '');
    return join(this.shared, decodeURIComponent(uri).split('primary:').at(-1)!);
  }

  erase(): void {
    rmSync(this.root, { recursive: true, force: true });
  }
}
