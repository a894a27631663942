import { plural, t } from '@lingui/core/macro';

import { monthOf, type Today } from '@/domain/day';
import type { Format } from '@/domain/format';
import { unwornSpan } from '@/domain/insights/idle';
import type { Item } from '@/domain/item/item';
import { wearCount } from '@/text/counts';
import { archiveLabel } from '@/text/fields';

// The line under an item's name, the same in a preview and in its full list.

export function unwornNote(item: Item, today: Today): string {
  const { unit, count } = unwornSpan(item, today);
  switch (unit) {
    case 'day':
      return plural(count, { one: 'For # day', other: 'For # days' });
    case 'month':
      return plural(count, { one: 'For # month', other: 'For # months' });
    case 'year':
      return plural(count, { one: 'For # year', other: 'For # years' });
  }
}

export function perWearNote(cost: string): string {
  return t`${cost} a wear`;
}

export function boughtNote({ purchaseDate }: Item, format: Format): string | undefined {
  return purchaseDate === null ? undefined : format.month(monthOf(purchaseDate), 'name');
}

/** "Sold", for an item that a period still counts. */
export function goneNote({ archiveReason }: Item): string | undefined {
  return archiveReason === null ? undefined : archiveLabel(archiveReason);
}

export function wearsNote(item: Item): string {
  return item.wearCount === 0 ? t`not worn yet` : wearCount(item.wearCount);
}
