import type { PreparedPhoto } from '../photo/photo';

/** Photos of labels and receipts that an item can have beside its own. */
export const MOST_MORE_PHOTOS = 5;

/** A stored photo's id, or a photo to store. */
export type MorePhoto = string | PreparedPhoto;
