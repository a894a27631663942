import { plural, t } from '@lingui/core/macro';

import { undoTidy } from '@/data/tidy/commands';
import { readTidyStatus, type TidyStatus } from '@/data/tidy/reads';
import { useCommand } from '@/state/useCommand';
import { useRead } from '@/state/useRead';
import { toast } from '@/ui/toast';

export function useTidyStatus(): TidyStatus | undefined {
  return useRead(['tidy-status'], readTidyStatus, { areas: ['wardrobe', 'settings'] });
}

/** In place of `useUndo`, since it must say what it left alone. */
export function useUndoTidy(): () => Promise<void> {
  const { run } = useCommand();
  return async () => {
    const outcome = await run(undoTidy);
    if (!outcome.ok) return;
    const { changedSince } = outcome.value;
    toast(
      changedSince === 0
        ? t`Undone`
        : plural(changedSince, {
            one: 'Undone, except for # item that has changed since.',
            other: 'Undone, except for # items that have changed since.',
          }),
    );
  };
}
