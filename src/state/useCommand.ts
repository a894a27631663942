import { useRef, useState } from 'react';

import type { Store } from '@/data/store';
import { LimitError } from '@/domain/billing/limits';
import { InvalidInput, type FieldMessages } from '@/domain/errors';
import { describeFailure, describeFields } from '@/text/failures';
import { toast } from '@/ui/toast';

import { requestUnlock } from './unlock';
import { useStore } from './useStore';

export type Outcome<T> = { ok: true; value: T } | { ok: false };

export interface Command {
  /** Never rejects. A call made while another is running is a double tap, and does nothing. */
  run: <T>(command: (store: Store) => Promise<T>) => Promise<Outcome<T>>;
  busy: boolean;
  /** The messages for the fields named in `shownFields`, from the last run. */
  fields: FieldMessages;
}

/**
 * Runs commands for a screen. At a limit it opens the paywall and, once unlocked, runs the command
 * again. It shows every failure, except for the fields that the screen shows by itself.
 */
export function useCommand(shownFields: readonly string[] = []): Command {
  const store = useStore();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [fields, setFields] = useState<FieldMessages>({});

  async function attempt<T>(command: (store: Store) => Promise<T>): Promise<Outcome<T>> {
    try {
      const value = await command(store);
      setFields({});
      return { ok: true, value };
    } catch (error) {
      if (error instanceof LimitError) {
        return (await requestUnlock(error.lock)) ? attempt(command) : { ok: false };
      }
      const isShown =
        error instanceof InvalidInput &&
        Object.keys(error.fields).every((field) => shownFields.includes(field));
      setFields(isShown ? describeFields(error.fields) : {});
      if (!isShown) toast(describeFailure(error), { error: true });
      return { ok: false };
    }
  }

  async function run<T>(command: (store: Store) => Promise<T>): Promise<Outcome<T>> {
    if (running.current) return { ok: false };
    running.current = true;
    setBusy(true);
    const outcome = await attempt(command);
    running.current = false;
    setBusy(false);
    return outcome;
  }

  return { run, busy, fields };
}
