import { t } from '@lingui/core/macro';

import { hasStrandedPhotos } from '@/data/salvage/keepSalvage';
import type { Loss, Salvage } from '@/data/salvage/salvage';
import type { Format } from '@/domain/format';
import { describeContents } from '@/parts/backup/importBackup';
import { commaList } from '@/text/lists';
import { ROW_PHRASES } from '@/text/rows';

function describeLoss({ table, count, isOnlyDetail }: Loss, format: Format): string {
  const { counted, uncounted } = ROW_PHRASES[table];
  if (count === null) return uncounted();
  const rows = counted(count, format.number(count));
  return isOnlyDetail ? t`some details of ${rows}` : rows;
}

/** What was saved and what was not, a paragraph each. */
export function describeSalvage(found: Salvage, format: Format): string {
  const saved = describeContents(found.contents, format);
  const lost = commaList(found.losses.map((loss) => describeLoss(loss, format)));
  return [
    saved ? t`Recovered: ${saved}.` : t`No item or outfit could be read.`,
    saved && lost && t`Not recovered: ${lost}.`,
    hasStrandedPhotos(found) && t`Photos that lost their item will wait for you to add them again.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
