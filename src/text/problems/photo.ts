import { plural, t } from '@lingui/core/macro';

import type { PhotoProblem } from '@/domain/problems/photo';

import { shownFileName } from '../fileName';
import type { Texts } from './texts';

export function photoToolsMissing(): string {
  return t`The photo tools did not load. Reload the app and try again.`;
}

function aboutFile<Values extends { name: string }>(
  text: (name: string, values: Values) => string,
): (values: Values) => string {
  return (values) => text(shownFileName(values.name), values);
}

export const PHOTO_TEXTS: Texts<PhotoProblem> = {
  'photo-too-large': aboutFile(
    (name, { megabytes }) => t`“${name}” is larger than ${megabytes} MB. Choose a smaller photo.`,
  ),
  'photo-too-many-pixels': aboutFile((name, { megapixels }) =>
    plural(megapixels, {
      one: `“${name}” has more than # megapixel. Choose a smaller photo.`,
      other: `“${name}” has more than # megapixels. Choose a smaller photo.`,
    }),
  ),
  'not-a-photo': aboutFile(
    (name) =>
      t`“${name}” is not a readable photo. Choose a JPEG, PNG, WebP, HEIC, AVIF or GIF file.`,
  ),
  'photo-incomplete': aboutFile(
    (name) => t`“${name}” is not a readable photo: part of the file is missing or damaged.`,
  ),
  'photo-format-unsupported': aboutFile(
    (name, { format }) =>
      t`“${name}” is in ${format} format, which can’t be opened here. Export it as a JPEG and choose that.`,
  ),
  'photo-undecodable': aboutFile(
    (name) => t`“${name}” is not a readable photo. The file may be damaged.`,
  ),
  'photo-needs-space': aboutFile(
    (name) => t`Storage is full, so “${name}” could not be read. Free up some space.`,
  ),
  'photo-not-copied': aboutFile(
    (name) =>
      t`“${name}” could not be copied. Check your connection and free space, then choose it again.`,
  ),
  'photo-not-downloaded': aboutFile((name, { from }) =>
    from === 'icloud'
      ? t`“${name}” could not be downloaded from iCloud. Check your connection and free space, then choose it again.`
      : t`“${name}” could not be downloaded from your gallery. Check your connection and free space, then choose it again.`,
  ),
  'imaging-failed': ({ name: fileName, detail = photoToolsMissing() }) => {
    if (fileName === undefined) return t`The photo could not be read. ${detail}`;
    const name = shownFileName(fileName);
    return t`“${name}” could not be read. ${detail}`;
  },
  'photo-file-missing': () => t`This photo’s file is missing. Take or choose a new photo.`,
  'photo-not-cleaned': () => t`This photo could not be read, so it is unchanged.`,
  'camera-not-opened': () =>
    t`The camera could not be opened: there is none, it is in use, or permission is turned off. You can still pick a photo from your gallery.`,
  'no-camera': () => t`No camera was found. You can still pick a photo from your gallery.`,
  'picker-failed': ({ source, detail = t`Try again.` }) =>
    source === 'camera'
      ? t`The camera gave no photo. ${detail}`
      : t`The gallery gave no photo. ${detail}`,
};
