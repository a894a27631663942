import type { GarmentFields } from '../item/fields';
import { foldForSearch } from '../text';

/** What a sheet says to tell which garment it means. */
export interface Mention extends Pick<
  GarmentFields,
  'name' | 'category' | 'kind' | 'color' | 'brand'
> {
  /** Its Id cell. */
  sheetId: string;
  /** Its Photo cell. */
  fileName: string;
  /** What a garment remembers it by, once an import has paired the two. */
  key?: string;
}

/** An item or a waiting entry. `sheetId` and `fileName` are those that it arrived with. */
export interface Garment extends Omit<Mention, 'key'>, Pick<GarmentFields, 'pattern'> {
  id: string;
  /** The keys of the mentions that it has been paired with. */
  sheetNames: string[];
  importKey: string | null;
  /** As shown, which may be a cut-out. */
  photoId: string | null;
  takenPhotoId: string | null;
  isWaiting: boolean;
  isSample: boolean;
}

/** Without case, accents or extra spaces. */
export function foldName(name: string): string {
  return foldForSearch(name).replace(/\s+/g, ' ');
}
