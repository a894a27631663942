import { t } from '@lingui/core/macro';

import type { Format } from '@/domain/format';
import type { DayRange } from '@/domain/insights/period';

export function rangeText(range: DayRange, format: Format): string {
  const [from, to] = [format.day(range.from), format.day(range.to)];
  return from === to ? from : t({ message: `${from} to ${to}`, context: 'dates' });
}
