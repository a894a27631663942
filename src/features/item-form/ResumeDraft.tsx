import { router } from 'expo-router';
import { useEffect } from 'react';

import { readPreference } from '@/data/preferences';
import { useStore } from '@/state/useStore';

import { DRAFT } from './draft';

/** Reopens, at launch, a form that a restart interrupted. */
export function ResumeDraft(): null {
  const store = useStore();
  useEffect(() => {
    void store
      .read((db) => readPreference(db, DRAFT))
      .then((draft) => {
        if (draft) router.navigate(draft.editedId ? `/item/${draft.editedId}/edit` : '/item/new');
      });
  }, [store]);
  return null;
}
