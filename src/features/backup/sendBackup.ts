import { exportBackup } from '@/data/backup/export';
import { stopIfCancelled, type Job } from '@/data/backup/job';
import { recordExport, UNCONFIRMED_EXPORT } from '@/data/backup/reminder';
import { todayOn } from '@/data/ports/clock';
import { setPreference } from '@/data/preferences';
import { isOutOfSpace } from '@/data/storageError';
import type { Store } from '@/data/store';
import { backupTools } from '@/device/files/backupTools';
import { UserError } from '@/domain/errors';
import { countOf } from '@/domain/text';
import type { OpenQuestion, Steps } from '@/parts/backup/jobRunner';
import { sendFile } from '@/state/sendFile';
import { storeGate } from '@/state/storeGate';

function explainFailure(error: unknown): never {
  if (!isOutOfSpace(error)) throw error;
  throw new UserError(
    'Storage is full, so no backup was made. It needs about as much free space as your photos take.',
  );
}

/** The file is what counts, even if there is no room left to note what became of it. */
const ignore = (): void => undefined;

async function confirmExport(store: Store, lost = ''): Promise<string> {
  await recordExport(store).catch(ignore);
  return `Backup exported${lost}. Keep a copy away from this device.`;
}

async function denyExport(store: Store): Promise<string> {
  await setPreference(store, UNCONFIRMED_EXPORT, null).catch(ignore);
  return 'That export does not count as a backup. You can try again in Settings.';
}

/** Neither a share sheet nor a download reports whether the file was kept, so the user says. */
export function askIfKept(store: Store, message: string): OpenQuestion {
  return {
    message,
    answers: [
      { label: 'No', work: () => denyExport(store) },
      { label: 'Yes', work: () => confirmExport(store) },
    ],
  };
}

/** Null if the user backs out. */
export async function sendBackup(
  store: Store,
  steps: Steps,
): Promise<string | OpenQuestion | null> {
  let madeAt = 0;
  let lost = '';
  let job: Job = {};
  const delivery = await sendFile('Export backup', {
    name: `wardrobe-backup-${todayOn(store.clock).day}.zip`,
    kind: 'backup',
    async writeTo(write) {
      job = steps.begin('Exporting', 'New changes are saved afterwards.');
      madeAt = store.clock.now();
      const { missingPhotos } = await storeGate().readAlongside((source) =>
        exportBackup(source, backupTools, write, job),
      );
      if (missingPhotos > 0) {
        lost = `, without ${countOf(missingPhotos, 'photo')} that could not be found`;
      }
    },
    async onWritten() {
      stopIfCancelled(job);
      // The system may close the app behind a share sheet, or the sheet may never report back.
      await setPreference(store, UNCONFIRMED_EXPORT, madeAt).catch(ignore);
      steps.pause();
    },
  }).catch(explainFailure);
  switch (delivery) {
    case null:
      return null;
    case 'saved':
      return confirmExport(store, lost);
    case 'shared':
      return askIfKept(store, `The backup was made${lost}. Did you save or send it?`);
    case 'downloading':
      return askIfKept(store, `Backup exported to your browser${lost}. Did the download finish?`);
  }
}
