import type { MessageDescriptor } from '@lingui/core';

/** What the screens say about the store that this build sells through. */
export interface SellerFacts {
  /** How payment and canceling work there. */
  smallPrint: MessageDescriptor;
  /** Shown above Subscribe. */
  warning: MessageDescriptor | null;
  /** False where `expiresAt` is an estimate, which must never be shown as a date. */
  knowsExpiry: boolean;
}
