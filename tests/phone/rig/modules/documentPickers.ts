import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Phone } from '../phone';
import type { UserFile } from '../systemScreens';

const cancelled = () => new Error('The file picker was cancelled by the user');

/** expo-file-system's pickers. Both reject when the user cancels. */
export function documentPickers(phone: Phone) {
  const { disk } = phone;
  const downloads = join(disk.shared, 'Download');

  /** iOS hands over a copy. Android hands over the user's own document. */
  function handOver({ name, buffer }: UserFile) {
    const own = disk.put(join(downloads, name), buffer);
    const inbox = join(disk.temporary, 'app.wardrobeinventory-Inbox');
    return {
      uri: disk.uriOf(phone.platform === 'ios' ? disk.put(join(inbox, name), buffer) : own),
    };
  }

  return {
    pickFileAsync: ({ multipleFiles }: { multipleFiles?: boolean }) =>
      new Promise((resolve, reject) =>
        phone.show({
          kind: 'files',
          choose: (files) => resolve(multipleFiles ? files.map(handOver) : handOver(files[0]!)),
          cancel: () => reject(cancelled()),
        }),
      ),
    pickDirectoryAsync: () =>
      new Promise((resolve, reject) =>
        phone.show({
          kind: 'folder',
          choose() {
            const folder = join(disk.shared, 'Documents');
            mkdirSync(folder, { recursive: true });
            resolve({ uri: disk.uriOf(folder).replace('/document/', '/tree/') });
            return folder;
          },
          cancel: () => reject(cancelled()),
        }),
      ),
  };
}
