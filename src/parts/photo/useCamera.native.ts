import { pickPhotos } from '@/device/photoPicker';

import type { Camera, CameraOptions } from './camera';

export function useCamera({ many, onPicked }: CameraOptions): Camera {
  async function shoot(): ReturnType<Camera['shoot']> {
    const result = await pickPhotos('camera');
    if (result.outcome === 'denied') return 'denied';
    if (result.outcome === 'cancelled') return 'closed';
    onPicked(result.photos);
    return many ? shoot() : 'closed';
  }
  return { shoot, viewfinder: null };
}
