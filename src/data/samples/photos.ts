import { unzipSync } from 'fflate';

import type { PhotoVariant, PreparedPhoto } from '@/domain/photo/photo';

import type { SampleKey } from './garments';

export function samplePhotoPath(key: SampleKey, variant: PhotoVariant): string {
  return `${key}.${variant}.jpg`;
}

/** The photos ship in a zip because Android turns bundled images into resources with no file. */
export function openSamplePhotos(archive: Uint8Array): (key: SampleKey) => Promise<PreparedPhoto> {
  const files = unzipSync(archive);
  const file = (path: string): Uint8Array => {
    const bytes = files[path];
    if (bytes === undefined) throw new Error(`The sample photo ${path} is missing.`);
    return bytes;
  };
  return (key) =>
    Promise.resolve({
      full: file(samplePhotoPath(key, 'full')),
      thumb: file(samplePhotoPath(key, 'thumb')),
      fingerprint: `sample-${key}`,
    });
}
