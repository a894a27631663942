import type { OnPhotosDropped } from '@/data/ports/droppedPhotos';

/** Photos reach a phone's app only through its pickers. */
export const onPhotosDropped: OnPhotosDropped = () => () => undefined;
