import { t } from '@lingui/core/macro';

import type { Contents } from '@/data/backup/contents';
import { stopIfCancelled } from '@/data/backup/job';
import { checkBackup, restoreBackup, type CheckedBackup } from '@/data/backup/restore';
import type { Store } from '@/data/store';
import { clock } from '@/device/clock';
import { backupTools } from '@/device/files/backupTools';
import { pickFile } from '@/device/files/files';
import { dayAt } from '@/domain/day';
import type { Format } from '@/domain/format';
import { ask } from '@/ui/dialog/ask';

import type { Steps } from './jobRunner';

export const RESTORED = 'Backup restored';

const NOUNS: readonly (readonly [keyof Contents, one: string, many: string])[] = [
  ['items', 'item', 'items'],
  ['outfits', 'outfit', 'outfits'],
  ['tags', 'tag', 'tags'],
  ['collections', 'collection', 'collections'],
  ['waiting', 'item waiting to be saved', 'items waiting to be saved'],
];

/** "3 items, 1 outfit and 2 tags", or null for nothing. */
export function describeContents(contents: Contents, format: Format): string | null {
  const parts = NOUNS.filter(([key]) => contents[key] > 0).map(
    ([key, one, many]) => `${format.number(contents[key])} ${contents[key] === 1 ? one : many}`,
  );
  const last = parts.pop() ?? null;
  return parts.length > 0 ? `${parts.join(', ')} and ${last}` : last;
}

function describeBackup(backup: CheckedBackup, format: Format): string {
  const made = format.day(dayAt(backup.exportedAt, clock.timeZone()));
  const holds = describeContents(backup.contents, format) ?? 'an empty wardrobe';
  const lost = backup.missingPhotos > 0 ? ` Photos missing from it: ${backup.missingPhotos}.` : '';
  return `It was made on ${made} and holds ${holds}.${lost}`;
}

export interface RestoreTarget {
  /** A sentence on what becomes of the present data. */
  consequence(): Promise<string>;
  withStore(restore: (store: Store) => Promise<void>): Promise<void>;
}

/** Picks a file, checks it, asks, and restores. False if the user backs out. */
export async function importBackup(
  steps: Steps,
  format: Format,
  target: RestoreTarget,
): Promise<boolean> {
  const file = await pickFile('backup');
  if (file === null) return false;
  try {
    const checking = steps.begin('Checking the file');
    const backup = await checkBackup(backupTools, file, checking);
    const message = `${describeBackup(backup, format)}\n\n${await target.consequence()}`;
    stopIfCancelled(checking);
    steps.pause();
    const title = 'Import this backup?';
    if (
      !(await ask({
        title,
        message,
        choices: [{ id: 'import', label: t`Import`, destructive: true }],
      }))
    )
      return false;
    const restoring = steps.begin('Restoring');
    await target.withStore((store) => restoreBackup(store, backup, restoring));
    return true;
  } finally {
    // A copy that cannot be deleted now goes in the next sweep.
    await file.release().catch(() => undefined);
  }
}
