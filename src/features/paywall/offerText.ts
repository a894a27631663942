import { plural, t } from '@lingui/core/macro';

import type { Offer } from '@/data/ports/entitlementService';
import type { Plan, PlanId } from '@/domain/billing/entitlement';

const WEEKS_PER_YEAR = 52;

export function planTitle(plan: PlanId): string {
  return plan === 'weekly' ? t`Weekly` : t`Yearly`;
}

export function pricePerPeriod(price: string, { period }: Plan): string {
  return period === 'week' ? t`${price} per week` : t`${price} per year`;
}

/** What will be billed, and when. */
export function billingSummary(plan: Plan, offer: Offer | undefined): string {
  if (!offer) {
    return plan.period === 'week'
      ? t`Renews every week at the store’s price until you cancel.`
      : t`Renews every year at the store’s price until you cancel.`;
  }
  const [rate, days] = [pricePerPeriod(offer.price, plan), offer.trialDays];
  return days > 0
    ? t`Free for ${plural(days, { one: '# day', other: '# days' })}, then ${rate}. Renews automatically until you cancel.`
    : t`${rate}. Renews automatically until you cancel.`;
}

/** The trial, or what a year saves over its weeks, rounded down. */
export function offerNote(offer: Offer, offers: readonly Offer[]): string | null {
  const days = offer.trialDays;
  if (days > 0) return plural(days, { one: '#-day free trial', other: '#-day free trial' });
  const week = offers.find(({ planId }) => planId === 'weekly')?.amount;
  if (offer.planId !== 'yearly' || !week || !offer.amount) return null;
  const percent = Math.floor(100 * (1 - offer.amount / (week * WEEKS_PER_YEAR)));
  return percent > 0 ? t`Save ${percent}%` : null;
}
