import { loadPhotoUri } from '@/device/photo/uri';

/** Lets tiles have their photos in the frame that first draws them. A tile shows its own failure. */
export async function loadThumbnails(items: readonly { photoId: string }[]): Promise<void> {
  await Promise.allSettled(items.map(({ photoId }) => loadPhotoUri(photoId, 'thumb')));
}
