import { ROW_NOUNS } from '@/data/backup/nouns';
import { hasStrandedPhotos } from '@/data/salvage/keepSalvage';
import type { Loss, Salvage } from '@/data/salvage/salvage';
import type { Format } from '@/domain/format';
import { describeContents } from '@/parts/backup/importBackup';

function describeLoss({ table, count, isOnlyDetail }: Loss, format: Format): string {
  const [one, many] = ROW_NOUNS[table];
  if (count === null) return `an unknown number of ${many}`;
  const rows = `${format.number(count)} ${count === 1 ? one : many}`;
  return isOnlyDetail ? `some details of ${rows}` : rows;
}

/** What was saved and what was not, a paragraph each. */
export function describeSalvage(found: Salvage, format: Format): string {
  const saved = describeContents(found.contents, format);
  const lost = found.losses.map((loss) => describeLoss(loss, format)).join(', ');
  return [
    saved ? `Recovered: ${saved}.` : 'No item or outfit could be read.',
    saved && lost && `Not recovered: ${lost}.`,
    hasStrandedPhotos(found) && 'Photos that lost their item will wait for you to add them again.',
  ]
    .filter(Boolean)
    .join('\n\n');
}
