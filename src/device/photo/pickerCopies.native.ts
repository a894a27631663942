import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

function appleTemporaryFolder(): Directory {
  return new Directory(Paths.document.parentDirectory, 'tmp');
}

/** Where react-native-image-picker leaves its copies, which still hold their location data. */
function pickerFolder(): { folder: Directory; names: RegExp } {
  return Platform.OS === 'ios'
    ? {
        folder: appleTemporaryFolder(),
        names: /^[0-9A-F-]{36}\.(jpg|png|gif)$/,
      }
    : { folder: Paths.cache, names: /^rn_image_picker_lib_temp_/ };
}

/** Names of the copies that were handed out and not yet released. */
const inUse = new Set<string>();

export function holdCopy(file: File): void {
  inUse.add(file.name);
}

export function releaseCopy(file: File): void {
  inUse.delete(file.name);
  if (file.exists) file.delete();
}

/** Deletes the copies that nothing holds: a crash leaves some, and Android makes a spare of each. */
export function sweepPickerCopies(): void {
  const { folder, names } = pickerFolder();
  for (const entry of folder.exists ? folder.list() : []) {
    if (entry instanceof File && names.test(entry.name) && !inUse.has(entry.name)) entry.delete();
  }
}

/** Deletes what a crash left half prepared. Only safe while no photo is being prepared. */
export function sweepDecoderCopies(): void {
  const folder = new Directory(Paths.cache, 'ImageManipulator');
  if (folder.exists) folder.delete();
}

/** Deletes the copies of backups and spreadsheets that iOS's document picker made. */
export function sweepDocumentCopies(): void {
  const folder = appleTemporaryFolder();
  if (Platform.OS !== 'ios' || !folder.exists) return;
  for (const entry of folder.list()) if (entry.name.endsWith('-Inbox')) entry.delete();
}
