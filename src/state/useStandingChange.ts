import { restoreStandings, type Standing } from '@/data/items/standing';
import type { Store } from '@/data/store';

import { useCommand } from './useCommand';
import { useUndo } from './useUndo';

type Change = (done: string, write: (store: Store) => Promise<Standing[]>) => Promise<boolean>;

/** Runs a command that moves items, and says `done` with Undo. False after a failure, which it shows. */
export function useStandingChange(): Change {
  const { run } = useCommand();
  const offerUndo = useUndo();
  return async (done, write) => {
    const before = await run(write);
    if (before.ok) offerUndo(done, (store) => restoreStandings(store, before.value));
    return before.ok;
  };
}
