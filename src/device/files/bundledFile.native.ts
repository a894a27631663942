import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a file that ships with the app. Not for images: Android gives those no file. */
export async function readBundledFile(asset: string): Promise<Uint8Array> {
  // In a release this copies the file out of the app. Nothing is downloaded.
  const { localUri, name } = await Asset.fromModule(asset).downloadAsync();
  if (localUri === null) throw new Error(`${name} is missing from the app.`);
  return new File(localUri).bytes();
}
