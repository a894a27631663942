import { UserError } from '@/domain/errors';
import type { PhotoEdit, PreparedPhoto } from '@/domain/photo/photo';

import { editOnCanvas, prepareOnCanvas } from './canvasImaging.web';

export type ImagingJob = { file: File } | { photo: PreparedPhoto; edit: PhotoEdit };
type Outcome = { photo: PreparedPhoto } | { refusal: string } | { failure: string };
/** A spent worker must be ended. */
export type ImagingReply = Outcome & { isSpent?: boolean };

let isSpent = false;

/**
 * The browser frees a decoder's memory only when it collects garbage or the worker ends. So the
 * turn, which all the workers share, is held until this one is ended.
 */
function awaitTurn(): Promise<void> {
  isSpent = true;
  return new Promise((granted) => {
    void navigator.locks.request('huge photo', () => new Promise(() => granted()));
  });
}

async function run(job: ImagingJob): Promise<Outcome> {
  try {
    return {
      photo: await ('file' in job
        ? prepareOnCanvas(job.file, awaitTurn)
        : editOnCanvas(job.photo, job.edit)),
    };
  } catch (error) {
    return error instanceof UserError ? { refusal: error.message } : { failure: String(error) };
  }
}

self.onmessage = async ({ data }: MessageEvent<ImagingJob>) =>
  self.postMessage({ ...(await run(data)), isSpent } satisfies ImagingReply);
