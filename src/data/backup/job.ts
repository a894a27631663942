import { UserError } from '@/domain/errors';

/** How the user follows and stops long work. */
export interface Job {
  signal?: AbortSignal;
  /** Takes the share that is done, from 0 to 1. */
  onProgress?(share: number): void;
}

export class Cancelled extends UserError {
  constructor() {
    super({ code: 'job-canceled' });
  }
}

export function stopIfCancelled(job: Job): void {
  if (job.signal?.aborted) throw new Cancelled();
}

const AT_ONCE = 16;

/**
 * Runs `start` a few entries ahead, so that storage and hashing overlap while memory stays flat,
 * and gives the results to `finish` in order. Nothing is still running when it ends or fails.
 */
export async function pipeline<Entry, Result>(
  entries: readonly Entry[],
  job: Job,
  start: (entry: Entry) => Promise<Result>,
  finish?: (result: Result) => Promise<void>,
): Promise<void> {
  const running: Promise<Result>[] = [];
  try {
    for (let done = 0; done < entries.length; done++) {
      stopIfCancelled(job);
      for (const entry of entries.slice(done + running.length, done + AT_ONCE)) {
        const started = start(entry);
        // Its failure is thrown when its turn comes.
        started.catch(() => undefined);
        running.push(started);
      }
      const result = await (running.shift() as Promise<Result>);
      await finish?.(result);
      job.onProgress?.((done + 1) / entries.length);
    }
    stopIfCancelled(job);
  } finally {
    await Promise.allSettled(running);
  }
}
