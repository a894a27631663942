import pLimit from 'p-limit';

import type { EditPhoto } from '@/data/ports/photoPicker';
import { UserError } from '@/domain/errors';
import type { PreparedPhoto } from '@/domain/photo/photo';

import type { ImagingJob, ImagingReply } from './imagingWorker.web';

// Each job holds one decoded photo, so this also bounds memory.
const fewAtOnce = pLimit(3);
const idle: Worker[] = [];

function startWorker(): Worker {
  return new Worker(new URL('./imagingWorker.web', window.location.href));
}

function ask(worker: Worker, job: ImagingJob): Promise<ImagingReply> {
  return new Promise((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<ImagingReply>) => {
      if (data.isSpent) worker.terminate();
      else idle.push(worker);
      resolve(data);
    };
    worker.onerror = () => {
      worker.terminate();
      resolve({ failure: 'The photo tools did not load. Reload the app and try again.' });
    };
    worker.postMessage(job);
  });
}

async function run(job: ImagingJob, name: string): Promise<PreparedPhoto> {
  const reply = await fewAtOnce(() => ask(idle.pop() ?? startWorker(), job));
  if ('photo' in reply) return reply.photo;
  throw new UserError(
    'refusal' in reply ? reply.refusal : `${name} could not be read. ${reply.failure}`,
  );
}

/** Throws a `UserError` naming the file if it is no readable photo. */
export function preparePhoto(file: File): Promise<PreparedPhoto> {
  return run({ file }, `“${file.name}”`);
}

export const editPhoto: EditPhoto = (photo, edit) => run({ photo, edit }, 'The photo');
