import type { PickedPhoto } from './photoPicker';

/**
 * Listens for files dropped or pasted on the app, until the result is called. They come as a
 * promise because the code that reads photos is loaded only then.
 */
export type OnPhotosDropped = (listener: (photos: Promise<PickedPhoto[]>) => void) => () => void;
