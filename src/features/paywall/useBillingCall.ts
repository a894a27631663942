import { useCallback, useRef, useState } from 'react';

import type { EntitlementService } from '@/data/ports/entitlementService';
import { entitlementService } from '@/state/entitlement';
import { describeFailure } from '@/text/failures';

const SLOW_AFTER_MS = 10_000;

export type CallState =
  { phase: 'idle' | 'waiting' | 'slow' } | { phase: 'said' | 'failed'; message: string };

/** Resolves with a neutral message to show, if there is one. */
type Call = (service: EntitlementService) => Promise<string | void>;

interface BillingCall {
  state: CallState;
  busy: boolean;
  /** Does nothing while another call is awaited. */
  start: (call: Call) => Promise<void>;
  /** Stops waiting. The store cannot be stopped, and whatever it grants later still counts. */
  cancel: (message?: string) => void;
}

async function outcomeOf(call: Call): Promise<CallState> {
  try {
    const message = await call(await entitlementService());
    return message ? { phase: 'said', message } : { phase: 'idle' };
  } catch (error) {
    return { phase: 'failed', message: describeFailure(error) };
  }
}

export function useBillingCall(): BillingCall {
  const [state, setState] = useState<CallState>({ phase: 'idle' });
  const stopWaiting = useRef<((state: CallState) => void) | null>(null);

  const start = useCallback(async (call: Call) => {
    if (stopWaiting.current) return;
    setState({ phase: 'waiting' });
    const timer = setTimeout(() => setState({ phase: 'slow' }), SLOW_AFTER_MS);
    const last = await new Promise<CallState>((resolve) => {
      stopWaiting.current = resolve;
      void outcomeOf(call).then(resolve);
    });
    clearTimeout(timer);
    stopWaiting.current = null;
    setState(last);
  }, []);

  return {
    state,
    busy: state.phase === 'waiting' || state.phase === 'slow',
    start,
    cancel: (message) =>
      stopWaiting.current?.(message ? { phase: 'said', message } : { phase: 'idle' }),
  };
}
