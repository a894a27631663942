import { addDays, MS_PER_DAY } from '@/domain/day';
import { WAIT_DAYS, type WishFields } from '@/domain/shop/wish';

import { fieldColumns } from '../items/columns';
import type { Row } from '../sql';
import type { Transaction } from '../store';
import { samplePriceCents } from './garments';
import type { Translate } from './translate';

interface SampleWish extends Omit<WishFields, 'priceCents' | 'currency'> {
  price: number;
  daysAgo: number;
  /** Both began with "Ask me in 30 days". */
  outcome?: 'waiting' | 'passed';
}

/** Each key names a photo. */
// prettier-ignore
const WISHES = {
  navyCardigan: { name: /* i18n */ 'Navy cardigan', category: 'top', kind: 'cardigan', color: 'blue', pattern: 'plain', price: 85, notes: /* i18n */ 'Size M fits. Also comes in cream.', daysAgo: 3 },
  darkJeans: { name: /* i18n */ 'Dark jeans', category: 'bottom', kind: 'jeans', color: 'blue', pattern: 'plain', price: 110, notes: '', daysAgo: 18, outcome: 'waiting' },
  wineHeels: { name: /* i18n */ 'Burgundy heels', category: 'shoes', kind: 'heels', color: 'red', pattern: null, price: 150, notes: '', daysAgo: 70, outcome: 'passed' },
} satisfies Record<string, SampleWish>;

export type SampleWishKey = keyof typeof WISHES;
export const SAMPLE_WISH_KEYS = Object.keys(WISHES) as readonly SampleWishKey[];

/** A sample wish's row, but for its id and photo. */
export function sampleWishColumns(
  tx: Transaction,
  key: SampleWishKey,
  currency: string,
  translate: Translate,
): Row {
  const { price, daysAgo, outcome, ...fields }: SampleWish = WISHES[key];
  const askedOn = addDays(tx.today.day, WAIT_DAYS - daysAgo);
  return {
    ...fieldColumns({ ...fields, currency, priceCents: samplePriceCents(price, currency) }),
    name: translate(fields.name),
    notes: translate(fields.notes),
    ask_on: outcome === 'waiting' ? askedOn : null,
    passed_on: outcome === 'passed' ? askedOn : null,
    wants_cut_out: false,
    is_sample: true,
    created_at: tx.now - daysAgo * MS_PER_DAY,
  };
}
