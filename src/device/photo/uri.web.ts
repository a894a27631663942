import type { PhotoVariant } from '@/domain/photo/photo';
import { storedType } from '@/domain/photo/storedType';

import { blobKey, readBlob } from './blobs.web';

// Several screens of tiles. Revoking an address does not blank a picture that is already drawn.
const MAX_URIS = 600;

/** Least recently used first. */
const uris = new Map<string, string>();

function revoke(key: string): void {
  const uri = uris.get(key);
  if (uri) URL.revokeObjectURL(uri);
  uris.delete(key);
}

/** A photo's address, if it can be had without waiting. */
export function knownPhotoUri(id: string, variant: PhotoVariant): string | undefined {
  const key = blobKey(id, variant);
  const uri = uris.get(key);
  if (uri && uris.delete(key)) uris.set(key, uri);
  return uri;
}

/** Null when the photo is missing. */
export async function loadPhotoUri(id: string, variant: PhotoVariant): Promise<string | null> {
  const key = blobKey(id, variant);
  const bytes = await readBlob(key);
  if (!bytes) return null;
  const uri =
    uris.get(key) ?? URL.createObjectURL(new Blob([bytes], { type: storedType(bytes)?.mime }));
  uris.set(key, uri);
  if (uris.size > MAX_URIS) revoke(uris.keys().next().value!);
  return uri;
}

export function forgetPhotoUri(id: string, variant: PhotoVariant): void {
  revoke(blobKey(id, variant));
}
