import type { PhotoStore } from '@/data/ports/photoStore';

import { promised } from './promised';

export type MemoryPhotos = PhotoStore & { files: Map<string, Uint8Array> };

/** `files` is keyed by `id/variant`. */
export function memoryPhotos(files = new Map<string, Uint8Array>()): MemoryPhotos {
  return {
    files,
    write: (id, variant, bytes) => promised(() => void files.set(`${id}/${variant}`, bytes)),
    flush: () => promised(() => undefined),
    read: (id, variant) => promised(() => files.get(`${id}/${variant}`) ?? null),
    list: () => promised(() => [...new Set([...files.keys()].map((key) => key.split('/')[0]!))]),
    remove: (ids) =>
      promised(() => {
        for (const id of ids) {
          files.delete(`${id}/full`);
          files.delete(`${id}/thumb`);
        }
      }),
  };
}
