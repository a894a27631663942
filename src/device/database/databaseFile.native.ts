import { File, Paths } from 'expo-file-system';

/** expo-sqlite keeps its files in this folder on both phones. */
export function readDatabaseFile(name: string): Promise<Uint8Array> {
  return new File(Paths.document, 'SQLite', name).bytes();
}
