import { useRef, useState } from 'react';

import type { PickedPhoto } from '@/data/ports/photoPicker';
import type { PreparedPhoto } from '@/domain/photo/photo';
import { describeFailure } from '@/text/failures';

export interface PhotoChoice {
  /** The new photo, not yet stored. */
  photo: PreparedPhoto | null;
  isPreparing: boolean;
  error: string | undefined;
  take: (prepare: () => Promise<PreparedPhoto>) => void;
  pick: (picked: PickedPhoto) => void;
  /** Waits for a photo that is being prepared. `failed` if that one could not be read. */
  settled: () => Promise<PreparedPhoto | null | 'failed'>;
}

export function usePhotoChoice(start: PreparedPhoto | null = null): PhotoChoice {
  const [photo, setPhoto] = useState(start);
  const [isPreparing, setPreparing] = useState(false);
  const [error, setError] = useState<string>();
  const pending = useRef<Promise<PreparedPhoto> | null>(null);

  function take(prepare: () => Promise<PreparedPhoto>): void {
    const job = prepare();
    pending.current = job;
    setPreparing(true);
    setError(undefined);
    const finish = (show: () => void): void => {
      // A later choice wins, even if this one took longer.
      if (pending.current !== job) return;
      pending.current = null;
      setPreparing(false);
      show();
    };
    job.then(
      (prepared) => finish(() => setPhoto(prepared)),
      (failure: unknown) => finish(() => setError(describeFailure(failure))),
    );
  }

  return {
    photo,
    isPreparing,
    error,
    take,
    pick: (picked) => take(() => picked.prepare().finally(() => void picked.release())),
    settled: () => pending.current?.catch(() => 'failed' as const) ?? Promise.resolve(photo),
  };
}
