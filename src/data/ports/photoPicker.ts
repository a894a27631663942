import type { PhotoEdit, PreparedPhoto } from '@/domain/photo/photo';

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

/** What a photo is wanted for. It outlives the screen that asked, which Android may destroy. */
export interface Errand {
  route: string;
  /** The waiting entry that the photo is for. */
  entryId?: string;
  /** What that entry's sheet held, as plain data, if the sheet asked. */
  edits?: object;
}

export interface PickOptions {
  many?: boolean;
  errand: Errand;
}

/** A pick whose screen was destroyed. It has no photos if the user cancelled. */
export interface InterruptedPick {
  errand: Errand;
  photos: PickedPhoto[];
}

/** Makes a transparent PNG ready to store, and keeps it transparent. */
export type PrepareCutOut = (png: Uint8Array) => Promise<PreparedPhoto>;

export type EditPhoto = (photo: PreparedPhoto, edit: PhotoEdit) => Promise<PreparedPhoto>;
