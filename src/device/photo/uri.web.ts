import type { PhotoVariant } from '@/domain/photo/photo';
import { storedType } from '@/domain/photo/storedType';

import { blobKey, readBlob } from './blobs.web';

// Several screens of tiles. Revoking an address does not blank a picture that is already drawn.
const MAX_URIS = 300;

/** Least recently used first. */
const uris = new Map<string, string>();
const reading = new Map<string, Promise<string | null>>();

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

/** A thumbnail's address holds its bytes. A Blob takes three calls to another process to show. */
function uriOf(bytes: Uint8Array<ArrayBuffer> & { toBase64?(): string }, variant: PhotoVariant) {
  const type = storedType(bytes)?.mime;
  return variant === 'thumb' && bytes.toBase64
    ? `data:${type};base64,${bytes.toBase64()}`
    : URL.createObjectURL(new Blob([bytes], { type }));
}

async function readUri(key: string, variant: PhotoVariant): Promise<string | null> {
  const bytes = await readBlob(key).finally(() => reading.delete(key));
  if (!bytes) return null;
  const uri = uris.get(key) ?? uriOf(bytes, variant);
  uris.set(key, uri);
  // A picture that the browser has met is there in the frame that first draws its tile.
  if (variant === 'thumb') new Image().src = uri;
  if (uris.size > MAX_URIS) revoke(uris.keys().next().value!);
  return uri;
}

/** Null when the photo is missing. */
export async function loadPhotoUri(id: string, variant: PhotoVariant): Promise<string | null> {
  const key = blobKey(id, variant);
  const known = knownPhotoUri(id, variant) ?? reading.get(key);
  if (known) return known;
  const read = readUri(key, variant);
  reading.set(key, read);
  return read;
}

export function forgetPhotoUri(id: string, variant: PhotoVariant): void {
  revoke(blobKey(id, variant));
}
