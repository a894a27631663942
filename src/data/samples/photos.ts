import { unzipSync } from 'fflate';

import type { PhotoVariant, PreparedPhoto } from '@/domain/photo/photo';

import type { SampleKey } from './garments';
import type { SampleWishKey } from './wishes';

export type SamplePhotoKey = SampleKey | SampleWishKey;

export interface SamplePhoto extends PreparedPhoto {
  cutOut?: PreparedPhoto;
}

/** The photo is a JPEG, and its cut-out a WebP. */
type Extension = 'jpg' | 'webp';

export function samplePhotoPath(
  key: SamplePhotoKey,
  variant: PhotoVariant,
  extension: Extension,
): string {
  return `${key}.${variant}.${extension}`;
}

/** The photos ship in a zip because Android turns bundled images into resources with no file. */
export function openSamplePhotos(
  archive: Uint8Array,
): (key: SamplePhotoKey) => Promise<SamplePhoto> {
  const files = unzipSync(archive);
  const file = (path: string): Uint8Array => {
    const bytes = files[path];
    if (bytes === undefined) throw new Error(`The sample photo ${path} is missing.`);
    return bytes;
  };
  const photo = (key: SamplePhotoKey, extension: Extension): PreparedPhoto => ({
    full: file(samplePhotoPath(key, 'full', extension)),
    thumb: file(samplePhotoPath(key, 'thumb', extension)),
    fingerprint: `sample-${key}`,
  });
  return (key) => Promise.resolve({ ...photo(key, 'jpg'), cutOut: photo(key, 'webp') });
}
