import type { Recognizer } from '@/data/ports/recognizer';

import { linkWorker } from './workerLink.web';

const worker = linkWorker<Recognizer>(
  'recognition',
  () => new Worker(new URL('./recognition/worker', window.location.href)),
);

export const recognizer: Recognizer = {
  analyze: (thumb) => worker.call((remote) => remote.analyze(thumb)),
  liftOut: (full, outline) => worker.call((remote) => remote.liftOut(full, outline)),
};
