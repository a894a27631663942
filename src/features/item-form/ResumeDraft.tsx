import { router } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';

import { DRAFT, hrefOf, wasLeft } from '@/data/items/formDraft';
import { readPreference, setPreference } from '@/data/preferences';
import type { Store } from '@/data/store';
import { browserTab } from '@/device/launch';
import { abandonPick } from '@/device/photo/picker';
import { returnInterruptedPhotos } from '@/parts/photo/returnedPhotos';
import { screensAreUp } from '@/parts/screensAreUp';
import { useStore } from '@/state/useStore';

async function resume(store: Store): Promise<void> {
  const draft = await store.read((db) => readPreference(db, DRAFT));
  if (draft && wasLeft(draft, browserTab())) {
    return setPreference(store, DRAFT, null).catch(() => undefined);
  }
  if (draft) router.navigate(hrefOf(draft));
  const route = await returnInterruptedPhotos();
  if (route !== undefined && !draft) router.navigate(route);
}

/** Reopens the form, or the screen that was waiting for a photo, after a restart. */
export function ResumeDraft(): null {
  const store = useStore();

  // A layout effect ends before the screens' own effects do.
  useLayoutEffect(() => {
    screensAreUp.set(true);
    return () => {
      screensAreUp.set(false);
      abandonPick();
    };
  }, []);

  useEffect(() => void resume(store), [store]);
  return null;
}
