import { addPeriods, type PlanId } from '@/domain/billing/entitlement';
import { MS_PER_DAY } from '@/domain/day';

export const DAY = MS_PER_DAY;
export const START = Date.parse('2026-06-15T12:00:00Z');
export const BILLING_GRACE = 6 * DAY;

export interface Subscription {
  /** Play's token: one for the life of a subscription. */
  token: string;
  /** Apple's transaction: a new one for each period. */
  transactionId: string;
  plan: PlanId;
  boughtAt: number;
  periodStart: number;
  expiresAt: number;
  isTrial: boolean;
  renewsAs: PlanId | null;
  graceEnd: number | null;
  endedBy: 'expiry' | 'billing' | 'refund' | 'upgrade' | null;
  isPending: boolean;
  isFinished: boolean;
}

/** One customer's subscriptions as the store's servers know them, by the true time. */
export class FakeAccount {
  now = START;
  cardWorks = true;
  hadTrial = false;
  readonly subscriptions: Subscription[] = [];
  readonly charges: PlanId[] = [];
  private serial = 1000;

  /** Those that give access now. */
  get live() {
    return this.subscriptions.filter(({ endedBy, isPending }) => !endedBy && !isPending);
  }

  open(plan: PlanId, { trial = false, pending = false } = {}) {
    // No two purchases share a millisecond.
    this.now++;
    const subscription: Subscription = {
      token: `token-${this.serial++}`,
      transactionId: String(this.serial++),
      plan,
      boughtAt: this.now,
      periodStart: this.now,
      expiresAt: trial ? this.now + 3 * DAY : addPeriods(this.now, plan, 1),
      isTrial: trial,
      renewsAs: plan,
      graceEnd: null,
      endedBy: null,
      isPending: pending,
      isFinished: false,
    };
    this.subscriptions.push(subscription);
    this.hadTrial ||= !pending;
    if (!trial && !pending) this.charges.push(plan);
    return subscription;
  }

  cancel() {
    for (const subscription of this.live) subscription.renewsAs = null;
  }

  refund() {
    for (const subscription of this.live) subscription.endedBy = 'refund';
  }

  advance(ms: number) {
    this.now += ms;
    for (const subscription of this.live) {
      while (!subscription.endedBy && (subscription.graceEnd ?? subscription.expiresAt) <= this.now)
        this.endPeriod(subscription);
    }
  }

  private endPeriod(subscription: Subscription) {
    const plan = subscription.renewsAs;
    if (plan === null) subscription.endedBy = 'expiry';
    else if (this.cardWorks) {
      this.charges.push(plan);
      Object.assign(subscription, {
        transactionId: String(this.serial++),
        plan,
        periodStart: subscription.expiresAt,
        expiresAt: addPeriods(subscription.expiresAt, plan, 1),
        isTrial: false,
        graceEnd: null,
      });
    } else if (subscription.graceEnd === null) {
      subscription.graceEnd = subscription.expiresAt + BILLING_GRACE;
    } else subscription.endedBy = 'billing';
  }
}
