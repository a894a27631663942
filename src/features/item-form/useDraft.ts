import { useEffect, useState } from 'react';

import { browserTab } from '@/device/launch';
import { useStore } from '@/state/useStore';

import { screensAreUp, type FormAddress } from './draft';
import { openDraft, type DraftKeeper } from './draftKeeper';

/** This form's draft, which goes when the user leaves the screen. Undefined until it is read. */
export function useDraft({ editedId, copiedId }: FormAddress): DraftKeeper | undefined {
  const store = useStore();
  const [draft, setDraft] = useState<DraftKeeper>();
  useEffect(() => {
    const opening = openDraft(store, { editedId, copiedId }, browserTab());
    void opening.then(setDraft);
    return () => {
      if (screensAreUp.get()) void opening.then((opened) => opened.keep(null));
    };
  }, [store, editedId, copiedId]);
  return draft;
}
