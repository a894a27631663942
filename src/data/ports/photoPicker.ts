import type { PhotoEdit, PreparedPhoto } from '@/domain/photo';

/** An image file that the user chose or took, not read yet. */
export interface PickedPhoto {
  name: string;
  /** Decodes and resizes. Throws a `UserError` naming the file if it is no readable photo. */
  prepare(): Promise<PreparedPhoto>;
  /** Deletes the picker's temporary copy. Call it once, prepared or not. */
  release(): Promise<void>;
}

export type PhotoSource = 'camera' | 'gallery';

export type PickResult =
  { outcome: 'picked'; photos: PickedPhoto[] } | { outcome: 'cancelled' } | { outcome: 'denied' };

export type EditPhoto = (photo: PreparedPhoto, edit: PhotoEdit) => Promise<PreparedPhoto>;
