import type { Recognizer } from '@/data/ports/recognizer';

import { linkWorker, type WorkerLink } from './workerLink.web';

/** Long enough to span the pause between two batches of photos. */
const SECOND_KEPT_MS = 5000;

function newLane(): { worker: WorkerLink<Recognizer>; calls: number } {
  const start = (): Worker => new Worker(new URL('./recognition/worker', window.location.href));
  return { worker: linkWorker('recognition', start), calls: 0 };
}

// The runtime uses one core, so a queue of photos gets a second worker for as long as it lasts.
const [first, second] = [newLane(), newLane()];
let retirement: ReturnType<typeof setTimeout> | undefined;

const call: WorkerLink<Recognizer>['call'] = async (ask) => {
  const isBehind = navigator.hardwareConcurrency >= 4 && first.calls > Math.max(1, second.calls);
  const lane = isBehind ? second : first;
  lane.calls += 1;
  try {
    return await lane.worker.call(ask);
  } finally {
    lane.calls -= 1;
    if (isBehind) {
      clearTimeout(retirement);
      retirement = setTimeout(() => second.worker.retire(), SECOND_KEPT_MS);
    }
  }
};

export const recognizer: Recognizer = {
  analyze: (thumb) => call((remote) => remote.analyze(thumb)),
  liftOut: (full, outline) => call((remote) => remote.liftOut(full, outline)),
};
