import { router } from 'expo-router';

import type { Lock } from '@/domain/billing/limits';

let pending: { outcome: Promise<boolean>; settle: (unlocked: boolean) => void } | null = null;

/** Opens the paywall over the present screen. True if what was locked is worth trying again. */
export function requestUnlock(lock: Lock): Promise<boolean> {
  // A double tap must neither stack two paywalls nor do its work twice afterwards.
  if (pending) return pending.outcome.then(() => false);
  let settle!: (unlocked: boolean) => void;
  const outcome = new Promise<boolean>((resolve) => (settle = resolve));
  pending = { outcome, settle };
  router.push({ pathname: '/paywall', params: { lock } });
  return outcome;
}

/** The paywall calls this when it goes away, by any means. */
export function settleUnlock(unlocked: boolean): void {
  pending?.settle(unlocked);
  pending = null;
}
