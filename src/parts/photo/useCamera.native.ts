import type { Errand } from '@/data/ports/photoPicker';
import { pickPhotos } from '@/device/photo/picker';

import type { Camera, CameraOptions } from './camera';

export function useCamera({ many, onPicked }: CameraOptions): Camera {
  async function shoot(errand: Errand): ReturnType<Camera['shoot']> {
    const result = await pickPhotos('camera', { errand });
    if (result.outcome === 'denied') return 'denied';
    if (result.outcome === 'cancelled') return 'closed';
    onPicked(result.photos);
    return many ? shoot(errand) : 'closed';
  }
  return { shoot, viewfinder: null };
}
