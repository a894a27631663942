import { UserError } from '@/domain/errors';
import type { PhotoEdit, PreparedPhoto } from '@/domain/photo';

import { editOnCanvas, prepareOnCanvas } from './canvasImaging.web';

export type ImagingJob = { file: File } | { photo: PreparedPhoto; edit: PhotoEdit };
export type ImagingReply = { photo: PreparedPhoto } | { refusal: string } | { failure: string };

async function run(job: ImagingJob): Promise<ImagingReply> {
  try {
    return {
      photo: await ('file' in job ? prepareOnCanvas(job.file) : editOnCanvas(job.photo, job.edit)),
    };
  } catch (error) {
    return error instanceof UserError ? { refusal: error.message } : { failure: String(error) };
  }
}

self.onmessage = async ({ data }: MessageEvent<ImagingJob>) => self.postMessage(await run(data));
