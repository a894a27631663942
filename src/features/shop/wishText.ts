import { plural } from '@lingui/core/macro';

import type { Format } from '@/domain/format';
import { totalsOf, WAIT_DAYS, type WishFields } from '@/domain/shop/wish';
import { andList } from '@/text/lists';

export function askLaterLabel(): string {
  return plural(WAIT_DAYS, { one: 'Ask me in # day', other: 'Ask me in # days' });
}

/** "$120.00 and €45.00", or undefined if none has a price. */
export function totalText(wishes: readonly WishFields[], format: Format): string | undefined {
  const amounts = totalsOf(wishes).map(({ cents, currency }) => format.money(cents, currency));
  return amounts.length > 0 ? andList(amounts) : undefined;
}
