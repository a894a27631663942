import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Errand } from '@/data/ports/photoPicker';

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

export function listPickerCopies(): File[] {
  const { folder, names } = pickerFolder();
  return (folder.exists ? folder.list() : []).filter(
    (entry): entry is File => entry instanceof File && names.test(entry.name),
  );
}

/** The copies that were handed out and not yet released, by name. */
const inUse = new Map<string, Errand | null>();

/** `errand` is null for a photo that the gallery still has. */
export function holdCopy(file: File, errand: Errand | null): void {
  inUse.set(file.name, errand);
}

export function shotFor(file: File): Errand | null {
  return inUse.get(file.name) ?? null;
}

export function releaseCopy(file: File): void {
  inUse.delete(file.name);
  if (file.exists) file.delete();
}

/** Deletes the copies that nothing holds: a crash leaves some, and Android makes a spare of each. */
export function sweepPickerCopies(): void {
  for (const copy of listPickerCopies()) if (!inUse.has(copy.name)) copy.delete();
}

export function decoderCopyFolder(): Directory {
  return new Directory(Paths.cache, 'ImageManipulator');
}

/** Deletes what a crash left half prepared. Only safe while no photo is being prepared. */
export function sweepDecoderCopies(): void {
  const folder = decoderCopyFolder();
  if (folder.exists) folder.delete();
}

/** Where the app puts its own copies of what Android's document picker gives. */
export function documentCopyFolder(): Directory {
  return new Directory(Paths.cache, 'documents');
}

/** Deletes the copies of files that were chosen in the document picker. */
export function sweepDocumentCopies(): void {
  const folder = Platform.OS === 'ios' ? appleTemporaryFolder() : documentCopyFolder();
  for (const entry of folder.exists ? folder.list() : []) {
    if (Platform.OS !== 'ios' || entry.name.endsWith('-Inbox')) entry.delete();
  }
}
