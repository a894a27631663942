import { useEffect, useState } from 'react';

import { openDraft, type DraftKeeper } from '@/data/items/draftKeeper';
import { type FormAddress } from '@/data/items/formDraft';
import { browserTab } from '@/device/launch';
import type { FormValues } from '@/parts/fields/formValues';
import { screensAreUp } from '@/parts/screensAreUp';
import { useStore } from '@/state/useStore';

/** This form's draft, which goes when the user leaves the screen. Undefined until it is read. */
export function useDraft({
  editedId,
  copiedId,
  wishId,
}: FormAddress): DraftKeeper<FormValues> | undefined {
  const store = useStore();
  const [draft, setDraft] = useState<DraftKeeper<FormValues>>();
  useEffect(() => {
    const opening = openDraft<FormValues>(store, { editedId, copiedId, wishId }, browserTab());
    void opening.then(setDraft);
    return () => {
      if (screensAreUp.get()) void opening.then((opened) => opened.keep(null));
    };
  }, [store, editedId, copiedId, wishId]);
  return draft;
}
