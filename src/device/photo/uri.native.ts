import type { PhotoVariant } from '@/domain/photo/photo';

import { photoFileName, photoFolder } from './photoFiles.native';

// Read once: every tile asks at every render, and the property is a native call.
const folderUri = photoFolder.uri.replace(/\/$/, '');

/** A photo's address. If the file is missing, drawing it fails. */
export function knownPhotoUri(id: string, variant: PhotoVariant): string | undefined {
  return `${folderUri}/${photoFileName(id, variant)}`;
}

export function loadPhotoUri(id: string, variant: PhotoVariant): Promise<string | null> {
  return Promise.resolve(knownPhotoUri(id, variant) ?? null);
}
