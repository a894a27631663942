import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { FREE_LIMITS, type Lock } from '@/domain/billing/limits';

export interface Reason {
  headline: MessageDescriptor;
  detail: MessageDescriptor;
}

const { items, tags, filters, history } = FREE_LIMITS;

const REASONS: Record<Lock, Reason> = {
  items: {
    headline: msg`Room for all you own`,
    detail: msg`The free plan holds ${items} items, archived ones included.`,
  },
  tags: { headline: msg`Tag it your way`, detail: msg`The free plan holds ${tags} tags.` },
  filters: {
    headline: msg`Find the exact piece`,
    detail: msg`The free plan combines ${filters} filters at a time.`,
  },
  history: {
    headline: msg`Look back further`,
    detail: msg`The free plan shows the last ${history} days of history. Older outfits are kept.`,
  },
  'cost-per-wear': {
    headline: msg`See what earns its keep`,
    detail: msg`Cost per wear is part of Premium.`,
  },
  'sort-by-wears': {
    headline: msg`Rank what you wear`,
    detail: msg`Sorting by wears or cost per wear is part of Premium.`,
  },
  insights: {
    headline: msg`See how you dress`,
    detail: msg`Charts, rankings and habits are part of Premium.`,
  },
  year: {
    headline: msg`Your year in clothes`,
    detail: msg`The year in review is part of Premium.`,
  },
  'wear-history': {
    headline: msg`Every day you wore it`,
    detail: msg`An item’s wear history is part of Premium.`,
  },
  declutter: {
    headline: msg`Let go with confidence`,
    detail: msg`The declutter review is part of Premium.`,
  },
  capsule: {
    headline: msg`Build your capsule`,
    detail: msg`The capsule builder is part of Premium.`,
  },
};

const NO_REASON: Reason = {
  headline: msg`Your whole wardrobe`,
  detail: msg`No limits, and as private as ever.`,
};

export const CHANGING_PLAN: Reason = {
  headline: msg`You have Premium`,
  detail: msg`A new plan replaces the one you have. You never pay for both.`,
};

/** The address is anyone's to type, so an unknown lock is no lock. */
export function parseLock(text: unknown): Lock | null {
  return Object.keys(REASONS).includes(text as string) ? (text as Lock) : null;
}

export function reasonFor(lock: Lock | null): Reason {
  return lock === null ? NO_REASON : REASONS[lock];
}
