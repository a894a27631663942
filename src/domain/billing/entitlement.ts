import { MS_PER_DAY } from '../day';

export type PlanId = 'weekly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** The same in both stores. */
  productId: string;
  period: 'week' | 'year';
  trialDays: number;
}

export const SUBSCRIPTIONS: Readonly<Record<PlanId, Plan>> = {
  yearly: {
    id: 'yearly',
    productId: 'wardrobe.premium.yearly',
    period: 'year',
    trialDays: 0,
  },
  weekly: {
    id: 'weekly',
    productId: 'wardrobe.premium.weekly',
    period: 'week',
    trialDays: 3,
  },
};

export interface Entitlement {
  isPremium: boolean;
  plan: PlanId | 'none';
  trialActive: boolean;
  /** The end of the paid period or trial. After a lapse, when it ended. */
  expiresAt: number | null;
}

export type PlanStatus = 'free' | 'trial' | 'subscribed' | 'lapsed';

export const GRACE_DAYS = 3;

export const FREE: Entitlement = {
  isPremium: false,
  plan: 'none',
  trialActive: false,
  expiresAt: null,
};

export function premiumUntil(expiresAt: number, plan: PlanId, trialActive = false): Entitlement {
  return { isPremium: true, plan, trialActive, expiresAt };
}

/** What is left of an entitlement that is over at `now`. */
export function ended({ expiresAt }: Entitlement, now: number): Entitlement {
  return { ...FREE, expiresAt: expiresAt === null ? null : Math.min(expiresAt, now) };
}

/** An entitlement holds until its expiry plus the grace. */
export function holdsAt({ isPremium, expiresAt }: Entitlement, now: number): boolean {
  return isPremium && expiresAt !== null && now < expiresAt + GRACE_DAYS * MS_PER_DAY;
}

export function statusOf({ isPremium, trialActive, expiresAt }: Entitlement): PlanStatus {
  if (isPremium) return trialActive ? 'trial' : 'subscribed';
  return expiresAt === null ? 'free' : 'lapsed';
}

/** The instant `count` billing periods after `start`, or before it if negative. */
export function addPeriods(start: number, plan: PlanId, count: number): number {
  if (SUBSCRIPTIONS[plan].period === 'week') return start + count * 7 * MS_PER_DAY;
  const date = new Date(start);
  return date.setUTCFullYear(date.getUTCFullYear() + count);
}
