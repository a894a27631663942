import type { ReactNode } from 'react';

import type { Errand, PickedPhoto } from '@/data/ports/photoPicker';

export interface CameraOptions {
  /** Keeps shooting until the user stops, and reports each shot. */
  many: boolean;
  onPicked: (photos: PickedPhoto[]) => void;
}

export interface Camera {
  /** Resolves when the camera has closed. */
  shoot: (errand: Errand) => Promise<'closed' | 'denied'>;
  /** Must be rendered. Phones have none, since they open the system's camera. */
  viewfinder: ReactNode;
}
