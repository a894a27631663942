import type { PickedPhoto } from '@/data/ports/photoPicker';

import { photosFromFiles } from './picker.web';

/** Listens for files dropped or pasted on the page, until the result is called. */
export function onPhotosDropped(listener: (photos: PickedPhoto[]) => void): () => void {
  const take = (event: Event, transfer: DataTransfer | null): void => {
    const files = [...(transfer?.files ?? [])];
    if (files.length === 0 || event.defaultPrevented) return;
    event.preventDefault();
    listener(photosFromFiles(files));
  };
  const stop = new AbortController();
  const options = { signal: stop.signal };
  // Without this the browser would leave the app to show the file.
  window.addEventListener(
    'dragover',
    (event) => event.dataTransfer?.types.includes('Files') && event.preventDefault(),
    options,
  );
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
  window.addEventListener(
    'paste',
    (event) => {
      // Text copied from a document comes with a picture of itself.
      const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
      if (!(isTyping && event.clipboardData?.types.includes('text/plain'))) {
        take(event, event.clipboardData);
      }
    },
    options,
  );
  return () => stop.abort();
}
