import { useEffect } from 'react';

import { keepLookDraft, readLookDraft } from '@/data/collections/lookDraft';
import type { LookPieces } from '@/data/collections/looks';
import type { Store } from '@/data/store';
import { screensAreUp } from '@/parts/screensAreUp';
import { useRead } from '@/state/useRead';
import { useStore } from '@/state/useStore';

/** With storage full the editor still works, and Save says what is wrong. */
function keep(store: Store, editor: string, look: LookPieces | null): void {
  keepLookDraft(store, editor, look).catch(() => undefined);
}

/** What a restart left in this editor: null for nothing, and undefined until that is known. */
export function useResumedLook(editor: string): LookPieces | null | undefined {
  return useRead(['look-draft', editor], (db) => readLookDraft(db, editor), {
    fresh: true,
    areas: [],
  });
}

/** Stores the look while it is changed, until the user leaves the editor. */
export function useLookDraft(
  editor: string,
  { itemIds, arrangement }: LookPieces,
  isChanged: boolean,
): void {
  const store = useStore();
  useEffect(
    () => keep(store, editor, isChanged ? { itemIds, arrangement } : null),
    [store, editor, isChanged, itemIds, arrangement],
  );
  useEffect(
    () => () => {
      if (screensAreUp.get()) keep(store, editor, null);
    },
    [store, editor],
  );
}
