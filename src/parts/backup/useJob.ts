import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Cancelled, type Job } from '@/data/backup/job';
import { describeFailure } from '@/domain/errors';

export type JobStatus =
  | { state: 'idle' }
  | { state: 'running'; label: string; share: number }
  | { state: 'done' | 'failed'; message: string };

export interface Steps {
  /** Shows the next step's progress under this label. */
  begin(label: string): Job;
  /** Hides the progress while the user is asked something. */
  pause(): void;
}

export interface JobRunner {
  status: JobStatus;
  /** `work` gives the message for its success, or null if the user backed out. */
  run: (work: (steps: Steps) => Promise<string | null>) => Promise<void>;
  cancel: () => void;
}

const IDLE = { state: 'idle' } as const;

/** Runs one long job at a time, and cancels it when the screen goes. */
export function useJob(): JobRunner {
  const [status, setStatus] = useState<JobStatus>(IDLE);
  const active = useRef<AbortController | null>(null);
  useEffect(() => () => active.current?.abort(), []);

  async function run(work: (steps: Steps) => Promise<string | null>): Promise<void> {
    if (status.state === 'running') return;
    // Some browsers never report a dismissed file chooser, so a job that waits for one gives way.
    active.current?.abort();
    const controller = (active.current = new AbortController());
    const { signal } = controller;
    const show = (next: JobStatus): void => {
      if (active.current === controller) setStatus(next);
    };
    const begin = (label: string): Job => {
      let shownPercent = -1;
      const onProgress = (share: number): void => {
        if (signal.aborted || Math.floor(share * 100) === shownPercent) return;
        shownPercent = Math.floor(share * 100);
        show({ state: 'running', label, share });
      };
      onProgress(0);
      return { signal, onProgress };
    };
    const finish = (state: 'done' | 'failed', message: string): void => {
      show({ state, message });
      AccessibilityInfo.announceForAccessibility(message);
    };

    show(IDLE);
    try {
      const message = await work({ begin, pause: () => show(IDLE) });
      if (message === null) show(IDLE);
      else finish('done', message);
    } catch (error) {
      finish(error instanceof Cancelled ? 'done' : 'failed', describeFailure(error));
    }
  }

  function cancel(): void {
    active.current?.abort();
    setStatus(IDLE);
  }

  return { status, run, cancel };
}
