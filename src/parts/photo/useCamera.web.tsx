import { useState } from 'react';

import { closeCamera, openCamera } from '@/device/photo/camera.web';

import type { Camera, CameraOptions } from './camera';
import { Viewfinder } from './Viewfinder.web';

export function useCamera(options: CameraOptions): Camera {
  const [open, setOpen] = useState<{ stream: MediaStream; onClose: () => void }>();

  async function shoot(): ReturnType<Camera['shoot']> {
    const stream = await openCamera();
    if (!stream) return 'denied';
    await new Promise<void>((onClose) => setOpen({ stream, onClose }));
    closeCamera(stream);
    setOpen(undefined);
    return 'closed';
  }

  return { shoot, viewfinder: open && <Viewfinder {...open} {...options} /> };
}
