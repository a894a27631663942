import { type } from 'arktype';

import type { BackupPart } from '@/domain/problems/backup';

import type { BackupTools } from '../ports/backupTools';
import type { Database } from '../ports/database';

export const FORMAT = 'wardrobe-inventory-backup';
export const MANIFEST_FILE = 'manifest.json';
export const DATABASE_FILE = 'wardrobe.db';

export function partOfFile(name: string): BackupPart {
  if (name === MANIFEST_FILE) return 'manifest';
  return name === DATABASE_FILE ? 'catalog' : 'photo';
}

export const MEGABYTE = 1024 * 1024;

/** An archive past any of these is refused before the oversized part is read. */
export const LIMITS = {
  items: 200_000,
  rowsPerTable: 2_000_000,
  zipDirectoryBytes: 128 * MEGABYTE,
  manifestBytes: 128 * MEGABYTE,
  databaseBytes: 256 * MEGABYTE,
  photoBytes: 16 * MEGABYTE,
  /** How many times its own size an archive may unpack to. */
  expansion: 100,
} as const;

/** What every version of the manifest begins with. */
export const manifestHead = type({
  format: type.unit(FORMAT),
  schemaVersion: 'number.integer >= 1',
});

export const timestamp = type('0 <= number.integer < 253402214400000');

export const manifestRule = manifestHead.and({
  exportedAt: timestamp,
  /** Each file's SHA-256, or null for a photo that was already lost. */
  files: { '[string]': 'string | null' },
});
export type Manifest = typeof manifestRule.infer;

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

export async function checksumOf(tools: BackupTools, bytes: Uint8Array): Promise<string> {
  return Array.from(new Uint8Array(await tools.sha256(bytes)), (byte) => HEX[byte]).join('');
}

export async function withScratch<T>(
  tools: BackupTools,
  bytes: Uint8Array | undefined,
  work: (db: Database) => Promise<T>,
): Promise<T> {
  const db = await tools.openScratch(bytes);
  try {
    await db.exec('PRAGMA temp_store = MEMORY; PRAGMA trusted_schema = OFF');
    return await work(db);
  } finally {
    await db.close();
  }
}
