import { FREE_LIMITS, type Lock } from '@/domain/billing/limits';

export interface Reason {
  headline: string;
  detail: string;
}

const { items, tags, filters, history } = FREE_LIMITS;

const REASONS: Record<Lock, Reason> = {
  items: {
    headline: 'Room for all you own',
    detail: `The free plan holds ${items} items, archived ones included.`,
  },
  tags: { headline: 'Tag it your way', detail: `The free plan holds ${tags} tags.` },
  filters: {
    headline: 'Find the exact piece',
    detail: `The free plan combines ${filters} filters at a time.`,
  },
  history: {
    headline: 'Look back further',
    detail: `The free plan shows the last ${history} days of history. Older outfits are kept.`,
  },
  'cost-per-wear': {
    headline: 'See what earns its keep',
    detail: 'Cost per wear is part of Premium.',
  },
  'sort-by-wears': {
    headline: 'Rank what you wear',
    detail: 'Sorting by wears or cost per wear is part of Premium.',
  },
  insights: {
    headline: 'See how you dress',
    detail: 'Charts, rankings and habits are part of Premium.',
  },
  'wear-history': {
    headline: 'Every day you wore it',
    detail: 'An item’s wear history is part of Premium.',
  },
  declutter: {
    headline: 'Let go with confidence',
    detail: 'The declutter review is part of Premium.',
  },
  capsule: { headline: 'Build your capsule', detail: 'The capsule builder is part of Premium.' },
};

const NO_REASON: Reason = {
  headline: 'Your whole wardrobe',
  detail: 'No limits, and as private as ever.',
};

export const CHANGING_PLAN: Reason = {
  headline: 'You have Premium',
  detail: 'A new plan replaces the one you have. You never pay for both.',
};

/** The address is anyone's to type, so an unknown lock is no lock. */
export function parseLock(text: unknown): Lock | null {
  return Object.keys(REASONS).includes(text as string) ? (text as Lock) : null;
}

export function reasonFor(lock: Lock | null): Reason {
  return lock === null ? NO_REASON : REASONS[lock];
}
