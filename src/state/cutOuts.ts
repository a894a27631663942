import pLimit from 'p-limit';
import { useEffect } from 'react';

import { readPhotosToCutOut, storeCutOuts } from '@/data/recognition/cutOutPhotos';
import type { Store } from '@/data/store';
import { prepareCutOut } from '@/device/photo/imaging';
import type { PreparedPhoto } from '@/domain/photo/photo';

import { analyze, loadRecognizer } from './recognition';
import { useStore } from './useStore';

/** The garment alone, ready to store, or null if its mask is too poor. Rejects without the model. */
export async function cutOutPhoto(store: Store, photoId: string): Promise<PreparedPhoto | null> {
  const thumb = await store.photos.read(photoId, 'thumb');
  const outline = thumb && (await analyze(thumb))?.outline;
  const full = outline && (await store.photos.read(photoId, 'full'));
  return full ? prepareCutOut(await (await loadRecognizer()).liftOut(full, outline)) : null;
}

/** Two rows of tiles. One is lifted out while others are encoded, and they share a write. */
const BATCH = 6;
const onePassAtATime = pLimit(1);
/** Photos whose cut failed. They get another turn at the next launch. */
const failed = new Set<string>();
let pauses = 0;

async function cutOutBatch(store: Store, photoIds: readonly string[]): Promise<void> {
  // Without the model the pass ends here, and no photo is blamed.
  for (const id of photoIds) {
    const thumb = await store.photos.read(id, 'thumb').catch(() => null);
    if (thumb) await analyze(thumb);
  }
  const cutOuts = new Map<string, PreparedPhoto | null>();
  await Promise.all(
    photoIds.map((id) =>
      cutOutPhoto(store, id).then(
        (cutOut) => cutOuts.set(id, cutOut),
        () => failed.add(id),
      ),
    ),
  );
  if (cutOuts.size > 0) await storeCutOuts(store, cutOuts);
}

/** Cuts out every photo that awaits it. The runtime loads only if there is one. */
export function cutOutNewPhotos(store: Store): void {
  if (onePassAtATime.pendingCount > 0) return;
  onePassAtATime(async () => {
    while (pauses === 0) {
      const photoIds = await store.read((db) => readPhotosToCutOut(db, BATCH, [...failed]));
      if (photoIds.length === 0) return;
      await cutOutBatch(store, photoIds);
    }
    // The photos stay marked, so the next change or launch tries again.
  }).catch((error: unknown) => console.warn('Photos could not be cut out.', error));
}

/** Leaves the processor to work that the user is waiting for. */
export function usePausedCutOuts(isPaused: boolean): void {
  const store = useStore();
  useEffect(() => {
    if (!isPaused) return;
    pauses++;
    return () => {
      pauses--;
      cutOutNewPhotos(store);
    };
  }, [store, isPaused]);
}
