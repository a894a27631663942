import type { PhotoVariant } from '@/domain/photo/photo';

/** Photo files by id. A photo never changes once written. */
export interface PhotoStore {
  write(id: string, variant: PhotoVariant, bytes: Uint8Array): Promise<void>;
  /** Resolves once all that was written would survive a power cut. */
  flush(): Promise<void>;
  /** Null when the file is missing. */
  read(id: string, variant: PhotoVariant): Promise<Uint8Array | null>;
  /** The id of every photo that has a file. Only "Delete all data" may act on it. */
  list(): Promise<string[]>;
  /** Removes both variants of each photo, so that no power cut brings them back. A missing file is no error. */
  remove(ids: readonly string[]): Promise<void>;
}
