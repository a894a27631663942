import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoStore } from '@/data/ports/photoStore';

import { photoFileName, photoFolder, photoIdOf } from './photo/photoFiles.native';

// Deleting is synchronous, so a long run pauses now and then to let the screen answer.
const REMOVALS_PER_TURN = 50;

export const photoStore: PhotoStore = {
  async write(id, variant, bytes) {
    photoFolder.create({ idempotent: true });
    await new File(photoFolder, photoFileName(id, variant)).write(bytes);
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
    for (const [index, id] of ids.entries()) {
      for (const variant of ['full', 'thumb'] as const) {
        const file = new File(photoFolder, photoFileName(id, variant));
        if (file.exists) file.delete();
      }
      if ((index + 1) % REMOVALS_PER_TURN === 0) await new Promise((next) => setTimeout(next, 0));
    }
    await Image.clearMemoryCache();
  },
};
