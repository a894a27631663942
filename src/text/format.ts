import { t } from '@lingui/core/macro';

import { daysBetween, type Day } from '@/domain/day';
import type { Format } from '@/domain/format';

export interface WordedFormat extends Format {
  /** "Today", "Yesterday", "Tomorrow", or the date. */
  recentDay(day: Day, today: Day): string;
}

export function withWords(format: Format): WordedFormat {
  return {
    ...format,
    recentDay(day, today) {
      const daysAgo = daysBetween(day, today);
      if (daysAgo === 0) return t`Today`;
      if (daysAgo === -1) return t`Tomorrow`;
      return daysAgo === 1 ? t`Yesterday` : format.day(day);
    },
  };
}
