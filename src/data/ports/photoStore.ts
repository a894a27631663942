import type { PhotoVariant } from '@/domain/photo';

/** Photo files by id. A photo never changes once written. */
export interface PhotoStore {
  write(id: string, variant: PhotoVariant, bytes: Uint8Array): Promise<void>;
  /** Null when the file is missing. */
  read(id: string, variant: PhotoVariant): Promise<Uint8Array | null>;
  /** Removes both variants of each photo. A missing file is no error. */
  remove(ids: readonly string[]): Promise<void>;
}
