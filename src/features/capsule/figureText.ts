import { plural, select, t } from '@lingui/core/macro';

import { MIN_CAPSULE_DAYS } from '@/domain/capsule/propose';

export interface MonthRange {
  from: string;
  to: string;
}

interface ShortHistory {
  days: number;
  range: MonthRange | null;
  tag: string | undefined;
  hasArchived: boolean;
}

export function shortHistoryText({ days, range, tag = '', hasArchived }: ShortHistory): string {
  const { from, to } = range ?? { from: '', to: '' };
  const months = range ? 'some' : 'all';
  const tags = tag ? 'some' : 'all';
  const clothes = hasArchived ? 'some' : 'all';
  return t`It is balanced across categories. ${plural(days, {
    one: 'There is # logged day',
    other: 'There are # logged days',
  })}${select(months, { some: ` from ${from} to ${to}`, other: '' })}${select(tags, {
    some: ` with “${tag}”`,
    other: '',
  })}${select(clothes, {
    some: ' in clothes you are keeping',
    other: '',
  })}; from ${MIN_CAPSULE_DAYS} on, it follows what you really wear.`;
}

export function coverageText(pieces: number, share: string, range: MonthRange | null): string {
  if (range === null) {
    return plural(pieces, {
      one: `This piece covers ${share} of your logged days.`,
      other: `These # pieces cover ${share} of your logged days.`,
    });
  }
  const { from, to } = range;
  return plural(pieces, {
    one: `This piece covers ${share} of your logged days from ${from} to ${to}.`,
    other: `These # pieces cover ${share} of your logged days from ${from} to ${to}.`,
  });
}
