import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoStore } from '@/data/ports/photoStore';

import { flushToDisk } from '../files/flush.native';
import { photoFileName, photoFolder, photoIdOf } from './photoFiles.native';

// Deleting is synchronous, so a long run pauses now and then to let the screen answer.
const REMOVALS_PER_TURN = 50;

/** The addresses of the files written since the last flush. */
const unflushed = new Set<string>();

export const photoStore: PhotoStore = {
  async write(id, variant, bytes) {
    photoFolder.create({ idempotent: true });
    const file = new File(photoFolder, photoFileName(id, variant));
    await file.write(bytes);
    unflushed.add(file.uri);
  },

  async flush() {
    if (unflushed.size === 0) return;
    const files = [...unflushed].map((uri) => ({ uri }));
    unflushed.clear();
    await flushToDisk([...files, photoFolder, Paths.document]);
  },

  async read(id, variant) {
    const file = new File(photoFolder, photoFileName(id, variant));
    return file.exists ? await file.bytes() : null;
  },

  list: () =>
    Promise.resolve().then(() => {
      const files = photoFolder.exists ? photoFolder.list() : [];
      return [...new Set(files.map((file) => photoIdOf(file.name)))];
    }),

  async remove(ids) {
    let failure: Error | undefined;
    for (const [index, id] of ids.entries()) {
      for (const variant of ['full', 'thumb'] as const) {
        const file = new File(photoFolder, photoFileName(id, variant));
        unflushed.delete(file.uri);
        try {
          if (file.exists) file.delete();
        } catch (error) {
          // One stubborn file must not keep the others.
          failure = error as Error;
        }
      }
      if ((index + 1) % REMOVALS_PER_TURN === 0) await new Promise((next) => setTimeout(next, 0));
    }
    await Image.clearMemoryCache();
    if (photoFolder.exists) await flushToDisk([photoFolder]);
    if (failure) throw failure;
  },
};
