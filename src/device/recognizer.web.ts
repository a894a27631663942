import { wrap, type Remote } from 'comlink';

import type { Recognizer } from '@/data/ports/recognizer';

interface Connection {
  remote: Remote<Recognizer>;
  /** Rejects each call that is waiting for an answer. */
  waiting: Set<(error: Error) => void>;
}

let connection: Connection | undefined;

function connect(): Connection {
  const worker = new Worker(new URL('./recognition/worker', window.location.href));
  const waiting: Connection['waiting'] = new Set();
  // Comlink would wait forever for a worker that failed. The next call starts a new one.
  worker.addEventListener('error', () => {
    worker.terminate();
    connection = undefined;
    for (const reject of waiting) reject(new Error('The recognition worker stopped.'));
  });
  return { remote: wrap<Recognizer>(worker), waiting };
}

function inWorker<T>(call: (remote: Remote<Recognizer>) => Promise<T>): Promise<T> {
  const { remote, waiting } = (connection ??= connect());
  return new Promise((resolve, reject) => {
    waiting.add(reject);
    void call(remote)
      .then(resolve, reject)
      .finally(() => waiting.delete(reject));
  });
}

export const recognizer: Recognizer = {
  analyze: (thumb) => inWorker((remote) => remote.analyze(thumb)),
  canCutOut: (thumb) => inWorker((remote) => remote.canCutOut(thumb)),
  cutOut: (photo) => inWorker((remote) => remote.cutOut(photo)),
};
