import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

const OPTIONS = { useNewConnection: true };

/**
 * Opens a copy of a database file in memory. In a browser, a deserialized database that grows, as
 * it does in a migration, overwrites SQLite's own memory. So its pages move to one that can grow.
 */
export async function openBytes(bytes: Uint8Array): Promise<SQLiteDatabase> {
  const sourceDatabase = await deserializeDatabaseAsync(bytes, OPTIONS);
  const destDatabase = await openDatabaseAsync(':memory:', OPTIONS);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    return destDatabase;
  } catch (error) {
    await destDatabase.closeAsync();
    throw error;
  } finally {
    await sourceDatabase.closeAsync();
  }
}
