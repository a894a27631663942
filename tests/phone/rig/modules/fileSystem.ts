import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { AppProcess } from '../appProcess';
import { fileUri } from '../disk';
import { expoModule, SharedObject } from '../expo';
import { documentPickers } from './documentPickers';

interface CreateOptions {
  intermediates?: boolean;
  overwrite?: boolean;
  idempotent?: boolean;
}

const statOf = (path: string) => fs.statSync(path, { throwIfNoEntry: false });

export function FileSystem(app: AppProcess) {
  const { disk } = app.phone;
  const pathOf = ({ uri }: { uri: string }) => disk.pathOf(uri);
  const descriptors = new Set<number>();
  app.cleanups.push(() => descriptors.forEach((descriptor) => fs.closeSync(descriptor)));

  class FileSystemFileHandle extends SharedObject {
    #path: string;
    #descriptor: number;
    offset = 0;

    constructor(path: string, mode: string) {
      super();
      this.#path = path;
      this.#descriptor = fs.openSync(path, mode === 'r' ? 'r' : 'r+');
      descriptors.add(this.#descriptor);
    }

    get size() {
      return fs.fstatSync(this.#descriptor).size;
    }

    async readBytes(length: number) {
      const bytes = Buffer.alloc(length);
      const count = fs.readSync(this.#descriptor, bytes, 0, length, this.offset);
      this.offset += count;
      return bytes.subarray(0, count);
    }

    async writeBytes(bytes: Uint8Array) {
      this.offset += fs.writeSync(this.#descriptor, bytes, 0, bytes.length, this.offset);
      disk.touch(this.#path);
    }

    close() {
      if (descriptors.delete(this.#descriptor)) fs.closeSync(this.#descriptor);
    }
  }

  class FileSystemFile extends SharedObject {
    #uri: string;

    constructor(uri: string) {
      super();
      this.#uri = uri;
    }

    get uri() {
      return this.#uri;
    }

    get exists() {
      return statOf(pathOf(this))?.isFile() ?? false;
    }

    get size() {
      return statOf(pathOf(this))?.size ?? 0;
    }

    get lastModified() {
      return statOf(pathOf(this))?.mtimeMs ?? null;
    }

    validatePath() {}

    create({ intermediates, overwrite }: CreateOptions = {}) {
      if (intermediates) fs.mkdirSync(dirname(pathOf(this)), { recursive: true });
      fs.writeFileSync(pathOf(this), '', { flag: overwrite ? 'w' : 'wx' });
      disk.touch(pathOf(this));
    }

    delete() {
      fs.unlinkSync(pathOf(this));
    }

    open(mode: string) {
      return new FileSystemFileHandle(pathOf(this), mode);
    }

    async bytes() {
      return fs.readFileSync(pathOf(this));
    }

    async text() {
      return fs.readFileSync(pathOf(this), 'utf8');
    }

    async write(content: string | Uint8Array) {
      fs.writeFileSync(pathOf(this), content);
      disk.touch(pathOf(this));
    }

    async copy(to: FileSystemFile | FileSystemDirectory) {
      const name = to instanceof FileSystemDirectory ? basename(pathOf(this)) : '';
      fs.copyFileSync(pathOf(this), join(pathOf(to), name), fs.constants.COPYFILE_EXCL);
    }

    async digest(algorithm: string) {
      return createHash(algorithm)
        .update(fs.readFileSync(pathOf(this)))
        .digest('hex');
    }
  }

  class FileSystemDirectory extends SharedObject {
    #uri: string;

    constructor(uri: string) {
      super();
      this.#uri = uri.replace(/\/?$/, '/');
    }

    get uri() {
      return this.#uri;
    }

    get exists() {
      return statOf(pathOf(this))?.isDirectory() ?? false;
    }

    validatePath() {}

    create({ intermediates, idempotent }: CreateOptions = {}) {
      if (intermediates) fs.mkdirSync(dirname(pathOf(this)), { recursive: true });
      if (!(idempotent && this.exists)) fs.mkdirSync(pathOf(this));
    }

    delete() {
      fs.rmSync(pathOf(this), { recursive: true });
    }

    createFile(name: string) {
      const path = join(pathOf(this), name);
      fs.writeFileSync(path, '', { flag: 'wx' });
      return { uri: disk.uriOf(path) };
    }

    listAsRecords() {
      return fs.readdirSync(pathOf(this), { withFileTypes: true }).map((entry) => ({
        isDirectory: entry.isDirectory(),
        uri: disk.uriOf(join(pathOf(this), entry.name)),
      }));
    }
  }

  return expoModule(app, {
    folder: 'node_modules/expo-file-system',
    classes: [FileSystemFile, FileSystemDirectory, FileSystemFileHandle],
    members: {
      FileSystemFile,
      FileSystemDirectory,
      documentDirectory: `${fileUri(disk.documents)}/`,
      cacheDirectory: `${fileUri(disk.cache)}/`,
      ...documentPickers(app.phone),
    },
  });
}
