import pLimit from 'p-limit';

import type { Store } from '@/data/store';
import { WardrobeReplaced } from '@/data/storeGate';
import { examineNextItem } from '@/data/tidy/examine';
import { describeFailure } from '@/text/failures';
import { createSignal } from '@/ui/signal';

import { examinerFor } from './examiner';

/** Why the tidy has stopped short. What it has done so far is kept. */
export const tidyFailure = createSignal<string | null>(null);

const onePassAtATime = pLimit(1);

/** Examines items until none waits, which is also how Cancel stops it. Never rejects. */
export function continueTidy(store: Store): Promise<void> {
  return onePassAtATime(async () => {
    tidyFailure.set(null);
    const examine = examinerFor(store);
    try {
      while (await examineNextItem(store, examine));
    } catch (error) {
      if (!(error instanceof WardrobeReplaced)) tidyFailure.set(describeFailure(error));
    }
  });
}
