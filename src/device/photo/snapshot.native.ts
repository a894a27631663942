import { captureRef } from 'react-native-view-shot';

import { withoutMetadata } from '@/domain/photo/jpeg';
import { POSTER_QUALITY } from '@/domain/photo/poster';

/** A mounted view as a JPEG with no metadata, in the screen's own pixels. It writes no file. */
export async function snapshot(view: Parameters<typeof captureRef>[0]): Promise<Uint8Array> {
  const binary = atob(
    await captureRef(view, {
      format: 'jpg',
      quality: POSTER_QUALITY,
      result: 'base64',
      // Otherwise iOS copies from the screen, and gives a blank for a view that is not on it.
      useRenderInContext: true,
    }),
  );
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at += 1) bytes[at] = binary.charCodeAt(at);
  return withoutMetadata(bytes);
}
