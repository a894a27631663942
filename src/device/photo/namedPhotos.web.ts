import type { PickedPhoto } from '@/data/ports/photoPicker';

/** The browser's file chooser keeps names, so the gallery button serves. */
export const pickNamedPhotos: (() => Promise<PickedPhoto[]>) | null = null;
