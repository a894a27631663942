import type { Offer } from '@/data/ports/entitlementService';
import type { Plan } from '@/domain/billing/entitlement';
import { countOf } from '@/domain/text';

const WEEKS_PER_YEAR = 52;

/** What will be billed, and when. */
export function billingSummary(plan: Plan, offer: Offer | undefined): string {
  if (!offer) return `Renews every ${plan.period} at the store’s price until you cancel.`;
  const price = `${offer.price} per ${plan.period}`;
  const start = offer.trialDays > 0 ? `Free for ${countOf(offer.trialDays, 'day')}, then ` : '';
  return `${start}${price}. Renews automatically until you cancel.`;
}

/** The trial, or what a year saves over its weeks, rounded down. */
export function offerNote(offer: Offer, offers: readonly Offer[]): string | null {
  if (offer.trialDays > 0) return `${offer.trialDays}-day free trial`;
  const week = offers.find(({ planId }) => planId === 'weekly')?.amount;
  if (offer.planId !== 'yearly' || !week || !offer.amount) return null;
  const percent = Math.floor(100 * (1 - offer.amount / (week * WEEKS_PER_YEAR)));
  return percent > 0 ? `Save ${percent}%` : null;
}
