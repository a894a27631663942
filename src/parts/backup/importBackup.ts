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
import type { RowKind } from '@/domain/problems/backup';
import { andList, sentences } from '@/text/lists';
import { ROW_PHRASES } from '@/text/rows';
import { ask } from '@/ui/dialog/ask';

import type { Steps } from './jobRunner';

const LISTED: readonly (readonly [keyof Contents, RowKind])[] = [
  ['items', 'items'],
  ['outfits', 'outfits'],
  ['tags', 'tags'],
  ['collections', 'collections'],
  ['wishes', 'wishes'],
  ['dayPhotos', 'day_photos'],
  ['waiting', 'waiting_items'],
];

/** "3 items, 1 outfit and 2 tags", or null for nothing. */
export function describeContents(contents: Contents, format: Format): string | null {
  const parts = LISTED.filter(([key]) => contents[key] > 0).map(([key, table]) =>
    ROW_PHRASES[table].counted(contents[key], format.number(contents[key])),
  );
  return parts.length > 0 ? andList(parts) : null;
}

function describeBackup(backup: CheckedBackup, format: Format): string {
  const made = format.day(dayAt(backup.exportedAt, clock.timeZone()));
  const contents = describeContents(backup.contents, format);
  const missing = backup.missingPhotos;
  return sentences(
    contents === null
      ? t`It was made on ${made} and holds an empty wardrobe.`
      : t`It was made on ${made} and holds ${contents}.`,
    missing > 0 && t`Photos missing from it: ${missing}.`,
  );
}

interface RestoreTarget {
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
    const checking = steps.begin(t`Checking the file`);
    const backup = await checkBackup(backupTools, file, checking);
    const message = `${describeBackup(backup, format)}\n\n${await target.consequence()}`;
    stopIfCancelled(checking);
    steps.pause();
    const title = t`Import this backup?`;
    if (
      !(await ask({
        title,
        message,
        choices: [{ id: 'import', label: t`Import`, destructive: true }],
      }))
    )
      return false;
    const restoring = steps.begin(t`Restoring`);
    await target.withStore((store) => restoreBackup(store, backup, restoring));
    return true;
  } finally {
    // A copy that cannot be deleted now goes in the next sweep.
    await file.release().catch(() => undefined);
  }
}
