import { exportBackup } from '@/data/backup/export';
import { recordExport } from '@/data/backup/reminder';
import { todayOn } from '@/data/ports/clock';
import { isOutOfSpace } from '@/data/storageError';
import type { Store } from '@/data/store';
import { backupTools } from '@/device/backupTools';
import { UserError } from '@/domain/errors';
import { countOf } from '@/domain/text';
import type { Steps } from '@/parts/backup/useJob';
import { sendFile } from '@/state/sendFile';

function explainFailure(error: unknown): never {
  if (!isOutOfSpace(error)) throw error;
  throw new UserError(
    'Storage is full, so no backup was made. It needs about as much free space as your photos take.',
  );
}

/** Gives the message to show, or null if the user backs out. */
export async function sendBackup(store: Store, steps: Steps): Promise<string | null> {
  let missingPhotos = 0;
  const sent = await sendFile('Export backup', {
    name: `wardrobe-backup-${todayOn(store.clock).day}.zip`,
    kind: 'backup',
    async writeTo(write) {
      const job = steps.begin('Exporting');
      ({ missingPhotos } = await exportBackup(store, backupTools, write, job));
      // The share sheet may never report back.
      steps.pause();
    },
  }).catch(explainFailure);
  if (!sent) return null;
  // The backup is out, even if there is no room left to note its date.
  await recordExport(store).catch(() => undefined);
  return missingPhotos > 0
    ? `Backup exported, without ${countOf(missingPhotos, 'photo')} that could not be found.`
    : 'Backup exported. Keep a copy away from this device.';
}
