import { t } from '@lingui/core/macro';
import { AccessibilityInfo } from 'react-native';

import { Cancelled, type Job } from '@/data/backup/job';
import { describeFailure } from '@/text/failures';
import { createSignal, type Signal } from '@/ui/signal';

/** An outcome that only the user can settle. */
export interface OpenQuestion {
  message: string;
  answers: readonly { label: string; work: Work }[];
}

export type JobStatus =
  | { state: 'idle' }
  | { state: 'running'; label: string; note?: string; share: number }
  | ({ state: 'asking' } & OpenQuestion)
  | { state: 'done' | 'failed'; message: string };

export interface Steps {
  /** Shows the next step's progress under this label. */
  begin(label: string, note?: string): Job;
  /** Hides the progress while the user is asked something. */
  pause(): void;
}

/** Gives the message for its success, a question, or null if the user backed out. */
export type Work = (steps: Steps) => Promise<string | OpenQuestion | null>;

export interface JobControls {
  /** Does nothing while another job is running. */
  run: (work: Work) => Promise<void>;
  /** The job counts as running until it has undone its work. */
  cancel: () => void;
  /** Hides the result, or stops the job without one. */
  dismiss: () => void;
}

export interface Runner extends JobControls {
  status: Signal<JobStatus>;
  /** Dismisses, and waits until a running job has let go of its files. */
  stop: () => Promise<void>;
}

const IDLE = { state: 'idle' } as const;

/** Runs one long job at a time. */
export function createJobRunner(): Runner {
  const status = createSignal<JobStatus>(IDLE);
  let active: AbortController | undefined;
  let ended = Promise.resolve();

  function dismiss(): void {
    active?.abort();
    active = undefined;
    status.set(IDLE);
  }

  const isRunning = (): boolean => status.get().state === 'running';

  async function perform(work: Work): Promise<void> {
    // Some browsers never report a dismissed file chooser, so a job that waits for one gives way.
    dismiss();
    const controller = (active = new AbortController());
    const { signal } = controller;
    const show = (next: JobStatus): void => {
      if (active !== controller) return;
      status.set(next);
      if ('message' in next) AccessibilityInfo.announceForAccessibility(next.message);
    };
    const begin: Steps['begin'] = (label, note) => {
      let shownPercent = -1;
      const onProgress = (share: number): void => {
        if (signal.aborted || Math.floor(share * 100) === shownPercent) return;
        shownPercent = Math.floor(share * 100);
        show({ state: 'running', label, note, share });
      };
      onProgress(0);
      return { signal, onProgress };
    };

    try {
      const outcome = await work({ begin, pause: () => show(IDLE) });
      if (outcome === null) show(IDLE);
      else if (typeof outcome === 'string') show({ state: 'done', message: outcome });
      else show({ state: 'asking', ...outcome });
    } catch (error) {
      const state = error instanceof Cancelled ? 'done' : 'failed';
      show({ state, message: describeFailure(error) });
    }
  }

  function cancel(): void {
    active?.abort();
    const current = status.get();
    if (current.state === 'running') status.set({ ...current, label: t`Canceling` });
  }

  return {
    status,
    run: (work) => (isRunning() ? Promise.resolve() : (ended = perform(work))),
    cancel,
    dismiss,
    async stop() {
      const wasRunning = isRunning();
      dismiss();
      if (wasRunning) await ended;
    },
  };
}
