import type {
  InterruptedPick,
  PhotoSource,
  PickedPhoto,
  PickOptions,
  PickResult,
} from '@/data/ports/photoPicker';

import { preparePhoto } from './imaging.web';

/** For files that were dropped, pasted or shot with the browser's camera. */
export function photosFromFiles(files: Iterable<File>): PickedPhoto[] {
  return Array.from(files, (file) => ({
    name: file.name,
    prepare: () => preparePhoto(file),
    release: () => Promise.resolve(),
  }));
}

/** Opens the file chooser. Call it directly from a tap, or the browser ignores it. */
export function pickPhotos(
  source: PhotoSource,
  { many = false }: PickOptions,
): Promise<PickResult> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: many, hidden: true });
  if (source === 'camera') input.capture = 'environment';
  // Safari drops the events of an input that is not in the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const photos = photosFromFiles(input.files ?? []);
      input.remove();
      resolve(photos.length > 0 ? { outcome: 'picked', photos } : { outcome: 'cancelled' });
    };
    input.click();
  });
}

/** A page's pickers end with the page, so nothing is ever interrupted. */
export function abandonPick(): void {}

export function takeOverPicks(): Promise<InterruptedPick[]> {
  return Promise.resolve([]);
}
