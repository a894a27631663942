import { plural } from '@lingui/core/macro';

import type { Today } from '@/domain/day';
import { unwornSpan, type Span } from '@/domain/insights/idle';
import type { Item } from '@/domain/item/item';

// A sentence for each unit, since the words before a span change its grammar in other languages.

function notWornFor({ unit, count }: Span): string {
  switch (unit) {
    case 'day':
      return plural(count, { one: 'Not worn for # day.', other: 'Not worn for # days.' });
    case 'month':
      return plural(count, { one: 'Not worn for # month.', other: 'Not worn for # months.' });
    case 'year':
      return plural(count, { one: 'Not worn for # year.', other: 'Not worn for # years.' });
  }
}

function notLoggedIn({ unit, count }: Span): string {
  switch (unit) {
    case 'day':
      return plural(count, { one: 'No wear logged in # day.', other: 'No wear logged in # days.' });
    case 'month':
      return plural(count, {
        one: 'No wear logged in # month.',
        other: 'No wear logged in # months.',
      });
    case 'year':
      return plural(count, {
        one: 'No wear logged in # year.',
        other: 'No wear logged in # years.',
      });
  }
}

function neverWornIn({ unit, count }: Span): string {
  switch (unit) {
    case 'day':
      return plural(count, {
        one: 'Added # day ago, and never worn.',
        other: 'Added # days ago, and never worn.',
      });
    case 'month':
      return plural(count, {
        one: 'Added # month ago, and never worn.',
        other: 'Added # months ago, and never worn.',
      });
    case 'year':
      return plural(count, {
        one: 'Added # year ago, and never worn.',
        other: 'Added # years ago, and never worn.',
      });
  }
}

export function unwornReason(item: Item, today: Today): string {
  const span = unwornSpan(item, today);
  if (item.lastWorn !== null) return notWornFor(span);
  return item.wearCount > 0 ? notLoggedIn(span) : neverWornIn(span);
}
