import { t } from '@lingui/core/macro';

import { readContents } from '@/data/backup/contents';
import type { Store } from '@/data/store';
import { backupJob, isRestoring } from '@/parts/backup/backupJob';
import { describeContents, importBackup } from '@/parts/backup/importBackup';
import { useFormat } from '@/state/locale';
import { storeGate } from '@/state/storeGate';
import { useStore } from '@/state/useStore';

async function withStore(restore: (store: Store) => Promise<void>): Promise<void> {
  isRestoring.set(true);
  try {
    await storeGate().replace(restore);
  } finally {
    isRestoring.set(false);
  }
}

/** Gives a function that picks a backup and, once the user agrees, replaces the wardrobe. */
export function useRestore(): () => Promise<void> {
  const store = useStore();
  const format = useFormat();

  async function consequence(): Promise<string> {
    const present = describeContents(await store.read(readContents), format);
    return present === null
      ? t`Your wardrobe is empty, so there is nothing to replace.`
      : t`It will replace all that is here now: ${present}. This cannot be undone.`;
  }

  return () =>
    backupJob.run(async (steps) =>
      (await importBackup(steps, format, { consequence, withStore })) ? t`Backup restored` : null,
    );
}
