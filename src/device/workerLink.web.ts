import { wrap, type Remote } from 'comlink';

export interface WorkerLink<Api> {
  call<T>(ask: (remote: Remote<Api>) => Promise<T>): Promise<T>;
  /** Ends the worker once it has answered. A later call starts a new one. */
  retire(): void;
}

interface Connection<Api> {
  worker: Worker;
  remote: Remote<Api>;
  /** Rejects each call that is waiting for an answer. */
  waiting: Set<(error: Error) => void>;
}

/** Calls a worker that starts when it is first needed, and again after a failure. */
export function linkWorker<Api>(name: string, start: () => Worker): WorkerLink<Api> {
  let current: Connection<Api> | undefined;

  function connect(): Connection<Api> {
    const worker = start();
    const connection: Connection<Api> = { worker, remote: wrap<Api>(worker), waiting: new Set() };
    // Comlink would wait forever for a worker that failed.
    worker.addEventListener('error', () => {
      if (current === connection) current = undefined;
      for (const reject of connection.waiting) reject(new Error(`The ${name} worker stopped.`));
      worker.terminate();
    });
    return connection;
  }

  function endIfRetired(connection: Connection<Api>): void {
    if (connection !== current && connection.waiting.size === 0) connection.worker.terminate();
  }

  return {
    call(ask) {
      const connection = (current ??= connect());
      return new Promise((resolve, reject) => {
        connection.waiting.add(reject);
        void ask(connection.remote)
          .then(resolve, reject)
          .finally(() => {
            connection.waiting.delete(reject);
            endIfRetired(connection);
          });
      });
    },
    retire() {
      const retired = current;
      current = undefined;
      if (retired) endIfRetired(retired);
    },
  };
}
