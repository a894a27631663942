import type { PhotoStore } from '@/data/ports/photoStore';

import { blobKey, openBlobs, photoIdOf, readBlob, STRICT, writeBlob } from './blobs.web';
import { forgetPhotoUri } from './uri.web';

let askedToPersist = false;

/** Browsers evict storage that is not persistent. Some prompt for it, so ask at the first save. */
function askToPersist(): void {
  if (askedToPersist) return;
  askedToPersist = true;
  void navigator.storage.persist();
}

export const photoStore: PhotoStore = {
  async write(id, variant, bytes) {
    askToPersist();
    // A view would be stored together with the whole of its buffer.
    const whole = bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
    await writeBlob(blobKey(id, variant), whole as Uint8Array<ArrayBuffer>);
  },

  // A later transaction cannot flush an earlier one's files, so each write has flushed its own.
  flush: () => Promise.resolve(),

  read: (id, variant) => readBlob(blobKey(id, variant)),

  async list() {
    return [...new Set((await (await openBlobs()).getAllKeys('files')).map(photoIdOf))];
  },

  async remove(ids) {
    const tx = (await openBlobs()).transaction('files', 'readwrite', STRICT);
    const deletions = ids.flatMap((id) =>
      (['full', 'thumb'] as const).map((variant) => {
        forgetPhotoUri(id, variant);
        return tx.store.delete(blobKey(id, variant));
      }),
    );
    await Promise.all([...deletions, tx.done]);
  },
};
