import type { Database } from './database';

/** What a backup needs from the device besides the store. */
export interface BackupTools {
  /** Opens a database in memory: an empty one, or a copy of a database file. */
  openScratch(bytes?: Uint8Array): Promise<Database>;
  sha256(bytes: Uint8Array): Promise<ArrayBuffer>;
  isPhoto(bytes: Uint8Array): boolean;
}
