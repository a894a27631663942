import { Directory, File, Paths } from 'expo-file-system';

import { RESERVE_FILE_BYTES, type Reserve } from '@/data/ports/reserve';

// Not in the cache, which the system empties just when storage runs low.
const folder = new Directory(Paths.document, 'reserve');

export const reserve: Reserve = {
  async hold(bytes) {
    folder.create({ idempotent: true });
    for (let index = 0; index * RESERVE_FILE_BYTES < bytes; index++) {
      const file = new File(folder, String(index));
      if (file.exists && file.size === RESERVE_FILE_BYTES) continue;
      await file.write(new Uint8Array(RESERVE_FILE_BYTES));
    }
  },

  release: () =>
    Promise.resolve().then(() => {
      if (folder.exists) folder.delete();
    }),
};
