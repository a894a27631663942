import type { Entitlement, Plan, PlanId } from '@/domain/billing/entitlement';
import { UserError } from '@/domain/errors';

/** What the store asks of this user for a plan. */
export interface Offer {
  planId: PlanId;
  /** The price of one period, as the store writes it. */
  price: string;
  amount: number | null;
  /** 0 unless this user is eligible for a trial. */
  trialDays: number;
}

/** `pending` waits for a parent's approval or a cash payment, and may succeed days later. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

export type EntitlementEvent =
  | { type: 'purchase-cancelled' }
  | {
      type: 'purchase-succeeded' | 'restore-finished' | 'subscription-expired';
      entitlement: Entitlement;
    };

export class StoreUnreachable extends UserError {
  constructor() {
    super({ code: 'store-unreachable' });
  }
}

/** Every call that asks the store rejects with `StoreUnreachable` when it gets no answer. */
export interface EntitlementService {
  getPlans(): readonly Plan[];
  getOffers(): Promise<Offer[]>;
  /** Subscribes, or changes plan. A success is announced before the promise resolves. */
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's own page for changing or canceling. */
  manageSubscription(): Promise<void>;
  onEvent(listener: (event: EntitlementEvent) => void): () => void;
}

/** What the app knew before a service started. */
export interface EntitlementContext {
  /** The store's last answer, however old. */
  lastAnswer(): Entitlement;
  /** The present, unmoved by a clock that was turned back. */
  trustedTime(): number;
}
