import { expose } from 'comlink';

import { UserError } from '@/domain/errors';
import type { PhotoEdit, PreparedPhoto } from '@/domain/photo/photo';
import type { Problem } from '@/domain/problems/problem';

import { cutOutOnCanvas, editOnCanvas, prepareOnCanvas } from './canvasImaging.web';

export type ImagingJob =
  { file: File } | { photo: PreparedPhoto; edit: PhotoEdit } | { cutOut: Uint8Array };
/** A refusal is returned, since a thrown error would cross with only its message. */
type Outcome = { photo: PreparedPhoto } | { problem: Problem };
/** A spent worker must be ended. */
export type RunImaging = (job: ImagingJob) => Promise<Outcome & { isSpent: boolean }>;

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

function prepare(job: ImagingJob): Promise<PreparedPhoto> {
  if ('file' in job) return prepareOnCanvas(job.file, awaitTurn);
  return 'cutOut' in job ? cutOutOnCanvas(job.cutOut) : editOnCanvas(job.photo, job.edit);
}

async function run(job: ImagingJob): Promise<Outcome> {
  try {
    return { photo: await prepare(job) };
  } catch (error) {
    if (error instanceof UserError) return { problem: error.problem };
    const name = 'file' in job ? job.file.name : undefined;
    return { problem: { code: 'imaging-failed', name, detail: String(error) } };
  }
}

const runImaging: RunImaging = async (job) => ({ ...(await run(job)), isSpent });

expose(runImaging);
