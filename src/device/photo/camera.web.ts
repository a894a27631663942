import type { PickedPhoto } from '@/data/ports/photoPicker';
import { UserError } from '@/domain/errors';
import { UNNAMED_PHOTO } from '@/domain/standInName';

import { photosFromFiles } from './picker.web';

/** The back camera's live picture, or null if the user or the browser refused it. */
export async function openCamera(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: { ideal: 2560 }, height: { ideal: 1920 } },
    });
  } catch (error) {
    if ((error as Error).name === 'NotAllowedError') return null;
    throw new UserError({ code: 'camera-not-opened' }, { cause: error });
  }
}

export function closeCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export async function captureFrame(video: HTMLVideoElement): Promise<PickedPhoto[]> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')!.drawImage(video, 0, 0);
  const frame = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
  return photosFromFiles([new File([frame], UNNAMED_PHOTO)]);
}
