import { plural, t } from '@lingui/core/macro';

import { exportBackup } from '@/data/backup/export';
import { stopIfCancelled, type Job } from '@/data/backup/job';
import { recordExport, UNCONFIRMED_EXPORT } from '@/data/backup/reminder';
import { todayOn } from '@/data/ports/clock';
import { setPreference } from '@/data/preferences';
import { isOutOfSpace } from '@/data/storageError';
import type { Store } from '@/data/store';
import { backupTools } from '@/device/files/backupTools';
import { UserError } from '@/domain/errors';
import type { OpenQuestion, Steps } from '@/parts/backup/jobRunner';
import { sendFile } from '@/state/sendFile';
import { storeGate } from '@/state/storeGate';
import { sentences } from '@/text/lists';

function explainFailure(error: unknown): never {
  if (!isOutOfSpace(error)) throw error;
  throw new UserError({ code: 'backup-needs-space' }, { cause: error });
}

/** The file is what counts, even if there is no room left to note what became of it. */
const ignore = (): void => undefined;

async function confirmExport(store: Store, missing = 0): Promise<string> {
  await recordExport(store).catch(ignore);
  return sentences(
    missing === 0
      ? t`Backup exported.`
      : plural(missing, {
          one: 'Backup exported, without # photo that could not be found.',
          other: 'Backup exported, without # photos that could not be found.',
        }),
    t`Keep a copy away from this device.`,
  );
}

async function denyExport(store: Store): Promise<string> {
  await setPreference(store, UNCONFIRMED_EXPORT, null).catch(ignore);
  return t`That export does not count as a backup. You can try again in Settings.`;
}

/** Neither a share sheet nor a download reports whether the file was kept, so the user says. */
export function askIfKept(store: Store, message: string): OpenQuestion {
  return {
    message,
    answers: [
      { label: t`No`, work: () => denyExport(store) },
      { label: t`Yes`, work: () => confirmExport(store) },
    ],
  };
}

function didYouSendIt(missing: number): string {
  return sentences(
    missing === 0
      ? t`The backup was made.`
      : plural(missing, {
          one: 'The backup was made, without # photo that could not be found.',
          other: 'The backup was made, without # photos that could not be found.',
        }),
    t`Did you save or send it?`,
  );
}

function didItDownload(missing: number): string {
  return sentences(
    missing === 0
      ? t`Backup exported to your browser.`
      : plural(missing, {
          one: 'Backup exported to your browser, without # photo that could not be found.',
          other: 'Backup exported to your browser, without # photos that could not be found.',
        }),
    t`Did the download finish?`,
  );
}

/** Null if the user backs out. */
export async function sendBackup(
  store: Store,
  steps: Steps,
): Promise<string | OpenQuestion | null> {
  let madeAt = 0;
  let missing = 0;
  let job: Job = {};
  const delivery = await sendFile(t`Export backup`, {
    name: `wardrobe-backup-${todayOn(store.clock).day}.zip`,
    kind: 'backup',
    async writeTo(write) {
      job = steps.begin(t`Exporting`, t`New changes are saved afterwards.`);
      madeAt = store.clock.now();
      const { missingPhotos } = await storeGate().readAlongside((source) =>
        exportBackup(source, backupTools, write, job),
      );
      missing = missingPhotos;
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
      return confirmExport(store, missing);
    case 'shared':
      return askIfKept(store, didYouSendIt(missing));
    case 'downloading':
      return askIfKept(store, didItDownload(missing));
  }
}
