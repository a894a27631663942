import pLimit from 'p-limit';

import type { EditPhoto, PrepareCutOut } from '@/data/ports/photoPicker';
import { UserError } from '@/domain/errors';
import type { PreparedPhoto } from '@/domain/photo/photo';

import { linkWorker, type WorkerLink } from '../workerLink.web';
import type { ImagingJob, RunImaging } from './imagingWorker.web';

// Each job holds one decoded photo, so this also bounds memory.
const fewAtOnce = pLimit(3);
const idle: WorkerLink<RunImaging>[] = [];

function startWorker(): Worker {
  return new Worker(new URL('./imagingWorker.web', window.location.href));
}

function run(job: ImagingJob): Promise<PreparedPhoto> {
  return fewAtOnce(async () => {
    const worker = idle.pop() ?? linkWorker<RunImaging>('imaging', startWorker);
    const reply = await worker
      .call(async (runImaging) => runImaging(job))
      .catch((cause: unknown) => {
        const name = 'file' in job ? job.file.name : undefined;
        throw new UserError({ code: 'imaging-failed', name }, { cause });
      });
    if (reply.isSpent) worker.retire();
    else idle.push(worker);
    if ('problem' in reply) throw new UserError(reply.problem);
    return reply.photo;
  });
}

/** Throws a `UserError` naming the file if it is no readable photo. */
export function preparePhoto(file: File): Promise<PreparedPhoto> {
  return run({ file });
}

export const prepareCutOut: PrepareCutOut = (cutOut) => run({ cutOut });

export const editPhoto: EditPhoto = (photo, edit) => run({ photo, edit });
