import { PHOTO_COLUMNS } from '../photoTrash';
import type { BackupTools } from '../ports/backupTools';
import type { ReadableFile } from '../ports/files';
import { ONBOARDED, putPreference } from '../preferences';
import { insertRows, type Row } from '../sql';
import type { Store } from '../store';
import { TIDY_OFFERED } from '../tidy/reads';
import { openArchive, type Archive } from './archive';
import type { Contents } from './contents';
import { DATABASE_FILE } from './format';
import { pipeline, stopIfCancelled, type Job } from './job';
import { isRuinedPhoto } from './photoCheck';
import { photoFilesIn, type PhotoFile } from './photoFiles';
import { DamagedBackup } from './refusals';
import { REMIND_SINCE } from './reminder';
import { checkRows, type TableRows } from './rows';

/** A backup that passed every check. Its file must stay open until it has been restored. */
export interface CheckedBackup {
  exportedAt: number;
  contents: Contents;
  /** Photos that were already lost when the backup was made. */
  missingPhotos: number;
  tables: TableRows;
  photoIds: readonly string[];
  photos: readonly PhotoFile[];
  archive: Archive;
}

/** Reads and checks every row and photo. It needs no store, so it cannot change one. */
export async function checkBackup(
  tools: BackupTools,
  file: ReadableFile,
  job: Job = {},
): Promise<CheckedBackup> {
  const archive = await openArchive(tools, file);
  const { schemaVersion, exportedAt, files } = archive.manifest;
  const rows = await checkRows(tools, await archive.read(DATABASE_FILE), schemaVersion, job);
  const wanted = photoFilesIn(archive.manifest, rows.photoIds);
  const listed = archive.inZipOrder(wanted.filter(({ name }) => files[name] !== null));
  const lost = new Set(wanted.filter(({ name }) => files[name] === null));
  await pipeline(listed, job, async (photo) => {
    const bytes = await archive.read(photo.name);
    if (tools.isPhoto(bytes)) return;
    if (!isRuinedPhoto(bytes, schemaVersion)) throw new DamagedBackup({ code: 'not-a-picture' });
    lost.add(photo);
  });
  const photos = listed.filter((photo) => !lost.has(photo));
  const missingPhotos = new Set([...lost].map(({ photoId }) => photoId)).size;
  return { ...rows, exportedAt, missingPhotos, photos, archive };
}

function withPhotoIds(
  table: string,
  rows: readonly Row[],
  freshIds: ReadonlyMap<unknown, string>,
): readonly Row[] {
  const columns = PHOTO_COLUMNS.filter(([owner]) => owner === table);
  if (columns.length === 0) return rows;
  return rows.map((row) => ({
    ...row,
    ...Object.fromEntries(columns.map(([, column]) => [column, freshIds.get(row[column]) ?? null])),
  }));
}

/**
 * Replaces everything or nothing, whatever the plan's limits. Photos get fresh ids, so that they
 * never overwrite the present ones, which go only after the commit.
 */
export function restoreBackup(store: Store, backup: CheckedBackup, job: Job = {}): Promise<void> {
  const freshIds = new Map(backup.photoIds.map((photoId) => [photoId, store.newId()]));
  return store.write(
    async (tx) => {
      for (const table of [...backup.tables.keys()].reverse()) await tx.run(`DELETE FROM ${table}`);
      for (const [table, rows] of backup.tables) {
        await insertRows(tx, table, withPhotoIds(table, rows, freshIds));
      }
      // Drafts and the date of the last export were about the wardrobe that has just gone.
      await tx.run('DELETE FROM device_state');
      await putPreference(tx, ONBOARDED, true);
      await putPreference(tx, REMIND_SINCE, tx.now);
      if (backup.archive.manifest.schemaVersion === 1) await putPreference(tx, TIDY_OFFERED, true);
      stopIfCancelled(job);
    },
    {
      photos: {
        ids: [...freshIds.values()],
        writeTo: (photos) =>
          pipeline(backup.photos, job, async ({ photoId, variant, name }) =>
            photos.write(freshIds.get(photoId) as string, variant, await backup.archive.read(name)),
          ),
      },
    },
  );
}
