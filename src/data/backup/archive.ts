import { type } from 'arktype';
import { buf as crc32 } from 'crc-32';
import { strFromU8 } from 'fflate';

import { NewerSchemaError, SCHEMA_VERSION } from '../migrations';
import type { BackupTools } from '../ports/backupTools';
import type { ReadableFile } from '../ports/files';
import {
  checksumOf,
  LIMITS,
  MANIFEST_FILE,
  manifestHead,
  manifestRule,
  MEGABYTE,
  partOfFile,
  type Manifest,
} from './format';
import { requireFileWithin } from './limits';
import { DamagedBackup, NotABackup, OversizedBackup } from './refusals';
import { listZip, readZipEntry, type ZipEntry } from './zipReader';

/** A backup's files by their names in the manifest. A name is only ever a key, never a path. */
export interface Archive {
  manifest: Manifest;
  /** Gives the file only if it matches its checksum. */
  read(name: string): Promise<Uint8Array>;
  /** Sorts files as they lie in the zip, which is the fastest order to read them in. */
  inZipOrder<File extends { name: string }>(files: readonly File[]): File[];
}

function requireWithin(entry: ZipEntry, name: string): void {
  requireFileWithin(name, Math.max(entry.size, entry.packedSize), OversizedBackup);
}

/** Zipping an unzipped backup again may put it inside a folder and add __MACOSX. */
function findManifest(entries: readonly ZipEntry[]): ZipEntry {
  const [first, second] = entries.filter(
    ({ name }) => `/${name}`.endsWith(`/${MANIFEST_FILE}`) && !name.includes('__MACOSX/'),
  );
  if (first === undefined || second !== undefined) throw new NotABackup();
  return first;
}

async function readManifest(file: ReadableFile, entry: ZipEntry): Promise<Manifest> {
  requireWithin(entry, MANIFEST_FILE);
  const bytes = await readZipEntry(file, entry);
  if (bytes === null || crc32(bytes) !== entry.crc) {
    throw new DamagedBackup({ code: 'part-altered', part: 'manifest' });
  }
  let json: unknown;
  try {
    json = JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw new DamagedBackup({ code: 'manifest-unreadable' }, error);
  }
  if (!manifestHead.allows(json)) throw new NotABackup();
  if (json.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(json.schemaVersion, SCHEMA_VERSION);
  }
  const manifest = manifestRule(json);
  if (manifest instanceof type.errors) throw new DamagedBackup({ code: 'manifest-incomplete' });
  return manifest;
}

export async function openArchive(tools: BackupTools, file: ReadableFile): Promise<Archive> {
  const entries = await listZip(file);
  const manifestEntry = findManifest(entries);
  const folder = manifestEntry.name.slice(0, -MANIFEST_FILE.length);
  const manifest = await readManifest(file, manifestEntry);

  const entriesByName = new Map<string, ZipEntry>();
  let unpackedBytes = 0;
  for (const entry of entries) {
    const name = entry.name.slice(folder.length);
    if (!entry.name.startsWith(folder) || typeof manifest.files[name] !== 'string') continue;
    requireWithin(entry, name);
    entriesByName.set(name, entry);
    unpackedBytes += Math.max(entry.size, entry.packedSize);
  }
  if (unpackedBytes > LIMITS.expansion * Math.max(file.size, MEGABYTE)) {
    throw new OversizedBackup({ code: 'expansion', times: LIMITS.expansion });
  }

  const offsetOf = (name: string): number => entriesByName.get(name)?.offset ?? 0;
  return {
    manifest,
    inZipOrder: (files) => [...files].sort((a, b) => offsetOf(a.name) - offsetOf(b.name)),
    async read(name) {
      const entry = entriesByName.get(name);
      const part = partOfFile(name);
      if (entry === undefined) throw new DamagedBackup({ code: 'part-missing', part });
      const bytes = await readZipEntry(file, entry);
      if (bytes === null || (await checksumOf(tools, bytes)) !== manifest.files[name]) {
        throw new DamagedBackup({ code: 'part-altered', part });
      }
      return bytes;
    },
  };
}
