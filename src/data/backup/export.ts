import { strToU8 } from 'fflate';

import { SCHEMA_VERSION } from '../migrations';
import type { BackupTools } from '../ports/backupTools';
import type { Database } from '../ports/database';
import type { WriteBytes } from '../ports/files';
import type { Store } from '../store';
import {
  checksumOf,
  DATABASE_FILE,
  FORMAT,
  MANIFEST_FILE,
  withScratch,
  type Manifest,
} from './format';
import { pipeline, type Job } from './job';
import { requireFileWithin, requireRowsWithin } from './limits';
import { nameInBackup, readPhotosToExport } from './photoFiles';
import { OversizedWardrobe } from './refusals';
import { CLEAR_DEVICE_DATA } from './tables';
import { createZipWriter } from './zipWriter';

async function snapshot(db: Database, tools: BackupTools): Promise<Uint8Array> {
  return withScratch(tools, await db.serialize(), async (copy) => {
    // VACUUM drops the free pages, and with them any trace of deleted rows.
    await copy.exec(`${CLEAR_DEVICE_DATA}; VACUUM`);
    return copy.serialize();
  });
}

/**
 * Streams the wardrobe as a zip, and says how many photos were missing from storage.
 * It holds the store's queue, so no photo can be deleted between the snapshot and its turn.
 */
export function exportBackup(
  store: Store,
  tools: BackupTools,
  write: WriteBytes,
  job: Job = {},
): Promise<{ missingPhotos: number }> {
  return store.read(async (db) => {
    const manifest: Manifest = {
      format: FORMAT,
      schemaVersion: SCHEMA_VERSION,
      exportedAt: store.clock.now(),
      files: {},
    };
    const zip = createZipWriter(write, manifest.exportedAt);
    const add = (name: string, bytes: Uint8Array): Promise<void> => {
      requireFileWithin(name, bytes.length, OversizedWardrobe);
      return zip.add(name, bytes);
    };
    // Every read comes before the first write, so that a repair can run this again from the top.
    await requireRowsWithin(db, OversizedWardrobe);
    const photos = await readPhotosToExport(db);
    const database = await snapshot(db, tools);
    manifest.files[DATABASE_FILE] = await checksumOf(tools, database);
    await add(DATABASE_FILE, database);

    const missing = new Set<string>();
    await pipeline(
      photos,
      job,
      async (file) => {
        const found = await store.photos.read(file.photoId, file.variant);
        // A file that failing storage has emptied or overwritten is as good as missing.
        const bytes = found && tools.isPhoto(found) ? found : null;
        const name = nameInBackup(file, bytes);
        return { ...file, name, bytes, checksum: bytes && (await checksumOf(tools, bytes)) };
      },
      async ({ photoId, name, bytes, checksum }) => {
        manifest.files[name] = checksum;
        if (bytes === null) return void missing.add(photoId);
        await add(name, bytes);
      },
    );

    await add(MANIFEST_FILE, strToU8(JSON.stringify(manifest, null, 1)));
    await zip.finish();
    return { missingPhotos: missing.size };
  });
}
