import { plural, t } from '@lingui/core/macro';

import { nameKey } from '@/domain/matching/names';
import type { LoggedGarment } from '@/domain/wear-log/named';
import type { Decided } from '@/domain/wear-log/plan';
import { NO_WEARS, withCounts } from '@/domain/wear-log/tally';
import { colorLabel } from '@/text/fields';

import { clipped } from '../previewText';
import { garmentName } from '../updateText';

export function loggedTitle({ name, fileName, sheetId }: LoggedGarment): string {
  return clipped(name || fileName || sheetId);
}

/** What the log says of a garment besides its name. */
export function loggedSummary({ row, brand, days, counts }: LoggedGarment): string {
  const { color } = row.stated;
  const dated = days.length;
  const count = withCounts({ ...NO_WEARS, days }, counts).earlierWears;
  return [
    color && colorLabel(color),
    brand,
    (dated > 0 || count === 0) && plural(dated, { one: '# wear', other: '# wears' }),
    count > 0 && plural(count, { one: '# earlier wear', other: '# earlier wears' }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Nothing for a garment that has the name already. */
export function targetLabel({ logged, target }: Decided): string | undefined {
  if (target === 'new') return t`New garment`;
  if (target === 'left-out') return t`Left out`;
  const name = garmentName(target);
  return nameKey(name) === nameKey(logged.name) ? undefined : name;
}
