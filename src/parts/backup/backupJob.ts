import { session } from '@/state/session';
import { createSignal } from '@/ui/signal';

import { createJobRunner } from './jobRunner';

/** Exports and restores belong to no screen, so they go on wherever the user goes. */
export const backupJob = createJobRunner();

/** True while the wardrobe is about to be replaced by a backup. */
export const isRestoring = createSignal(false);

// A job and its result are about the store that they ran on.
session.subscribe(backupJob.dismiss);
