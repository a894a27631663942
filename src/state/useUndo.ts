import { t } from '@lingui/core/macro';

import type { Store } from '@/data/store';
import { describeFailure } from '@/text/failures';
import { toast } from '@/ui/toast';

import { useStore } from './useStore';

type OfferUndo = (done: string, undo: (store: Store) => Promise<unknown>) => void;

/** Says what was just done, with a button that takes it back on whatever screen it is pressed. */
export function useUndo(): OfferUndo {
  const store = useStore();
  return (done, undo) => {
    const onPress = (): Promise<void> =>
      undo(store).then(
        () => toast(t`Undone`),
        (error: unknown) => toast(describeFailure(error), { error: true }),
      );
    toast(done, { action: { label: t`Undo`, onPress } });
  };
}
