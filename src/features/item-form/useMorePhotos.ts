import { plural } from '@lingui/core/macro';
import { useRef, useState } from 'react';

import type { PickedPhoto } from '@/data/ports/photoPicker';
import { releaseAll } from '@/data/waiting/intake';
import { MOST_MORE_PHOTOS, type MorePhoto } from '@/domain/item/morePhotos';
import { useReturnedPhotos } from '@/parts/photo/returnedPhotos';
import { describeFailure } from '@/text/failures';
import { sentences } from '@/text/lists';

/** Marks these picks, so that one that Android interrupts is never taken for the main photo. */
export const MORE_PHOTOS_ERRAND = { entryId: 'more-photos' };

export interface MorePhotos {
  photos: readonly MorePhoto[];
  isPreparing: boolean;
  isChanged: boolean;
  error: string | undefined;
  add: (picked: readonly PickedPhoto[]) => void;
  remove: (photo: MorePhoto) => void;
  /** Waits for the photos that are being prepared. `failed` if one of those was left out. */
  settled: () => Promise<readonly MorePhoto[] | 'failed'>;
}

function leftOut(count: number): string {
  const most = MOST_MORE_PHOTOS;
  return plural(count, {
    one: `There is room for ${most} more photos, so the last one was left out.`,
    other: `There is room for ${most} more photos, so the last # were left out.`,
  });
}

/** The form's photos of labels and receipts. New ones stay in memory until it is saved. */
export function useMorePhotos(storedIds: readonly string[]): MorePhotos {
  const [initial] = useState(storedIds);
  const [photos, setPhotos] = useState<readonly MorePhoto[]>(initial);
  const [isPreparing, setPreparing] = useState(false);
  const [error, setError] = useState<string>();
  const latest = useRef(photos);
  /** Resolves to whether every photo was taken in. */
  const pending = useRef<Promise<boolean> | null>(null);
  const show = (next: readonly MorePhoto[]): void => setPhotos((latest.current = next));

  async function prepareAll(picked: readonly PickedPhoto[]): Promise<boolean> {
    const messages: string[] = [];
    for (const [at, one] of picked.entries()) {
      if (latest.current.length >= MOST_MORE_PHOTOS) {
        messages.push(leftOut(picked.length - at));
        break;
      }
      await one.prepare().then(
        (photo) => show([...latest.current, photo]),
        (failure: unknown) => messages.push(describeFailure(failure)),
      );
    }
    await releaseAll(picked);
    if (messages.length > 0) setError(sentences(...messages));
    return messages.length === 0;
  }

  function add(picked: readonly PickedPhoto[]): void {
    setError(undefined);
    setPreparing(true);
    const job = Promise.resolve(pending.current ?? true).then(
      async (wasWhole) => (await prepareAll(picked)) && wasWhole,
    );
    pending.current = job;
    void job.then(() => {
      if (pending.current !== job) return;
      pending.current = null;
      setPreparing(false);
    });
  }

  useReturnedPhotos(
    ({ entryId }) => entryId === MORE_PHOTOS_ERRAND.entryId,
    (pick) => add(pick.photos),
  );

  return {
    photos,
    isPreparing,
    isChanged: photos.length !== initial.length || photos.some((one, at) => one !== initial[at]),
    error,
    add,
    remove(photo) {
      setError(undefined);
      show(latest.current.filter((other) => other !== photo));
    },
    settled: async () => ((await pending.current) === false ? 'failed' : latest.current),
  };
}
