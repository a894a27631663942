import type { PhotoStore } from '@/data/ports/photoStore';

export type MemoryPhotos = PhotoStore & { files: Map<string, Uint8Array> };

/** `files` is keyed by `id/variant`. */
export function memoryPhotos(files = new Map<string, Uint8Array>()): MemoryPhotos {
  return {
    files,
    write: async (id, variant, bytes) => void files.set(`${id}/${variant}`, bytes),
    flush: async () => undefined,
    read: async (id, variant) => files.get(`${id}/${variant}`) ?? null,
    list: async () => [...new Set([...files.keys()].map((key) => key.split('/')[0]!))],
    remove: async (ids) => {
      for (const id of ids) {
        files.delete(`${id}/full`);
        files.delete(`${id}/thumb`);
      }
    },
  };
}
