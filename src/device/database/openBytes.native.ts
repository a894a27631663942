import { deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Opens a copy of a database file in memory. */
export function openBytes(bytes: Uint8Array): Promise<SQLiteDatabase> {
  return deserializeDatabaseAsync(bytes, { useNewConnection: true });
}
