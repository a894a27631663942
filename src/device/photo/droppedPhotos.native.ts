import type { PickedPhoto } from '@/data/ports/photoPicker';

/** Photos reach a phone's app only through its pickers. */
export const onPhotosDropped: (listener: (photos: PickedPhoto[]) => void) => () => void =
  () => () =>
    undefined;
