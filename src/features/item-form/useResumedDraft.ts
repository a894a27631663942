import { useEffect, useState } from 'react';

import { readPreference, setPreference } from '@/data/preferences';
import type { FormValues } from '@/parts/fields/formValues';
import { useStore } from '@/state/useStore';

import { DRAFT } from './draft';

/** Takes over the draft that a restart left for this form. Undefined until it is known. */
export function useResumedDraft(editedId: string | null): { values?: FormValues } | undefined {
  const store = useStore();
  const [resumed, setResumed] = useState<{ values?: FormValues }>();
  useEffect(() => {
    void store
      .read((db) => readPreference(db, DRAFT))
      .then((draft) => {
        setResumed(draft?.editedId === editedId ? { values: draft.values } : {});
        return draft && setPreference(store, DRAFT, null).catch(() => undefined);
      });
  }, [store, editedId]);
  return resumed;
}
