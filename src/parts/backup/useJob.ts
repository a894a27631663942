import { useEffect, useState } from 'react';

import { useSignal } from '@/ui/signal';

import { createJobRunner, type JobControls, type JobStatus, type Runner } from './jobRunner';

export type { Steps } from './jobRunner';

export interface JobRunner extends JobControls {
  status: JobStatus;
}

export function useRunner(runner: Runner): JobRunner {
  return { ...runner, status: useSignal(runner.status) };
}

/** Jobs for a screen that stands alone, with no wardrobe open. They stop when it goes. */
export function useJob(): JobRunner {
  const [runner] = useState(createJobRunner);
  useEffect(() => runner.dismiss, [runner]);
  return useRunner(runner);
}
