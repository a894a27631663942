import { t } from '@lingui/core/macro';
import { useFocusEffect } from 'expo-router';
import { produce } from 'immer';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { keepLogDraft, LOG_DRAFT } from '@/data/outfits/draft';
import { readPreference } from '@/data/preferences';
import type { Day } from '@/domain/day';
import type { Outfit } from '@/domain/outfit/outfit';
import { todayNow, useToday } from '@/state/today';
import { useRead } from '@/state/useRead';
import { useStore } from '@/state/useStore';
import { toast } from '@/ui/toast';

import { NOTHING_PICKED, type EditFields } from './useDraft';

interface State {
  /** Null while nothing is picked or typed. Its day is fixed as soon as something is. */
  draft: Outfit | null;
  /** A day chosen on this visit. */
  chosenDay: Day | null;
}

export interface LogDraft {
  day: Day;
  /** False until the draft that a restart left is known. */
  isResumed: boolean;
  fields: typeof NOTHING_PICKED;
  edit: EditFields;
  chooseDay: (day: Day) => void;
  /** Begins today's outfit afresh with one item. */
  startWith: (itemId: string) => void;
  /** For after a save, whose commit has dropped the stored draft. */
  clear: () => void;
}

/** The Log's picks and note. They keep their day past midnight, and outlive a restart. */
export function useLogDraft(): LogDraft {
  const store = useStore();
  const today = useToday().day;
  const resumed = useRead(['log-draft'], (db) => readPreference(db, LOG_DRAFT), {
    fresh: true,
    areas: [],
  });
  const [{ draft, chosenDay }, setState] = useState<State>({ draft: null, chosenDay: null });
  // The screen is drawn without waiting for this read.
  const [isResumed, setResumed] = useState(false);
  if (!isResumed && resumed !== undefined) {
    setResumed(true);
    if (resumed && draft === null) setState({ draft: resumed, chosenDay: null });
  }

  const stored = useRef(draft);
  useEffect(() => {
    if (draft === stored.current) return;
    stored.current = draft;
    // With storage full the draft still works, and Save says what is wrong.
    keepLogDraft(store, draft).catch(() => undefined);
  }, [store, draft]);

  useFocusEffect(
    useCallback(() => {
      const forgetChoice = (): void => setState((state) => ({ ...state, chosenDay: null }));
      const listener = AppState.addEventListener('change', (app) => {
        if (app === 'background') forgetChoice();
      });
      return () => {
        listener.remove();
        forgetChoice();
      };
    }, []),
  );

  const edit = useCallback<EditFields>((recipe) => {
    const now = todayNow().day;
    setState((state) => {
      const next = produce(
        state.draft ?? { ...NOTHING_PICKED, date: state.chosenDay ?? now },
        recipe,
      );
      return { ...state, draft: next.itemIds.length > 0 || next.note !== '' ? next : null };
    });
  }, []);

  return {
    day: draft?.date ?? chosenDay ?? today,
    isResumed,
    fields: draft ?? NOTHING_PICKED,
    edit,
    chooseDay: (date) =>
      setState((state) => ({
        draft: state.draft && { ...state.draft, date },
        chosenDay: date === today ? null : date,
      })),
    startWith(itemId) {
      const date = todayNow().day;
      const note = draft?.date === date ? draft.note : '';
      setState({ draft: { date, note, itemIds: [itemId] }, chosenDay: null });
      if (draft === null) return;
      const action = { label: t`Undo`, onPress: () => setState({ draft, chosenDay: null }) };
      toast(t`Started a new outfit`, { action });
    },
    clear() {
      stored.current = null;
      setState({ draft: null, chosenDay: null });
    },
  };
}
