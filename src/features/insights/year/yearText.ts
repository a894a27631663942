import { plural, t } from '@lingui/core/macro';

import type { Day, Month } from '@/domain/day';
import type { Format } from '@/domain/format';
import { clearLeader, namedColors } from '@/domain/insights/findings';
import { yearRange } from '@/domain/insights/period';
import type { Ledger } from '@/domain/insights/turnover';
import type { YearReview } from '@/domain/insights/year';
import { colorLabel } from '@/text/fields';

// The words that the screen and its picture share.

const DAYS_FOR_A_COLOR = 14;

export interface Figure {
  label: string;
  value: string;
  testID?: string;
}

export function coverLine(year: string, today: Day): string {
  return today < yearRange(year).to ? t`A year in clothes, so far` : t`A year in clothes`;
}

export function coverFigures(review: YearReview, format: Format): Figure[] {
  const [days, wears, pieces] = [review.days.length, review.wears, review.pieces.length];
  return [
    {
      label: plural(days, { one: 'Day logged', other: 'Days logged' }),
      value: format.number(days),
    },
    {
      label: plural(wears, { one: 'Wear logged', other: 'Wears logged' }),
      value: format.number(wears),
      testID: 'year-wears',
    },
    {
      label: plural(pieces, { one: 'Piece worn', other: 'Pieces worn' }),
      value: format.number(pieces),
    },
  ];
}

export function moneyFigures({ currency, spent, recovered }: Ledger, format: Format): Figure[] {
  return [
    { label: t({ message: 'Spent', context: 'money' }), cents: spent },
    { label: t({ message: 'Recovered', context: 'money from sales' }), cents: recovered },
  ]
    .filter(({ cents }) => cents > 0)
    .map(({ label, cents }) => ({ label, value: format.money(cents, currency) }));
}

/** As long a name as there is room for under one of `count` columns. */
export function monthTick(month: Month, count: number, format: Format): string {
  return format.month(month, count > 7 ? 'narrow' : count > 3 ? 'short' : 'name');
}

export function colorOfTheYear({ colors, days }: YearReview): string | null {
  const lead = clearLeader(namedColors(colors), ({ wears }) => wears);
  if (lead === null || days.length < DAYS_FOR_A_COLOR) return null;
  const color = colorLabel(lead.key);
  return t`${color} is the color of the year.`;
}
