/** What the screens say about the store that this build sells through. */
export interface SellerFacts {
  /** How payment and cancelling work there. */
  smallPrint: string;
  /** Shown on the paywall, above the plans. */
  warning: string | null;
  /** False where `expiresAt` is an estimate, which must never be shown as a date. */
  knowsExpiry: boolean;
}
