import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import {
  mayStillBeRead,
  MIME_TYPES,
  WORKBOOK_TYPE,
  type Delivery,
  type FileKind,
  type OutgoingFile,
  type OutgoingKind,
  type PickedFile,
} from '@/data/ports/files';
import { UNNAMED_FILE } from '@/domain/standInName';

const APPLE_TYPES: Readonly<Record<OutgoingKind, string>> = {
  backup: 'public.zip-archive',
  spreadsheet: 'public.comma-separated-values-text',
  picture: 'public.jpeg',
};

// Android's providers give zip and CSV files many different types.
const ACCEPTED: Readonly<Record<FileKind, string[]>> = {
  backup: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
  spreadsheet: [
    WORKBOOK_TYPE,
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/octet-stream',
  ],
};

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

/** Android gives a document id, such as `primary:Download/closet.csv` or just `msf:123`. */
function nameOf(file: File): string {
  if (Platform.OS === 'ios') return file.name;
  return /[^/:]+\.\w+$/.exec(decodeURIComponent(file.uri))?.[0] ?? UNNAMED_FILE;
}

/** Null when the user cancels. */
export async function pickFile(kind: FileKind): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: ACCEPTED[kind] });
  if (file === null) return null;
  const handle = file.open(FileMode.ReadOnly);
  // The handle has one position, so reads take turns.
  const inTurn = pLimit(1);
  return {
    name: nameOf(file),
    size: handle.size ?? file.size,
    read: (offset, length) =>
      inTurn(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    async release() {
      await inTurn(() => handle.close());
      // iOS hands over a copy. Android hands over the user's own document.
      if (Platform.OS === 'ios') file.delete();
    },
  };
}

/** Deletes the copies made for the share sheet that have served their turn. */
export function sweepExports(): Promise<void> {
  return Promise.resolve().then(() => {
    const folder = exportsFolder();
    for (const copy of folder.exists ? folder.list() : []) {
      if (!(copy instanceof File && mayStillBeRead(copy))) copy.delete();
    }
  });
}

/** Deletes all copies made for the share sheet. */
export function eraseExports(): Promise<void> {
  return Promise.resolve().then(() => {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  });
}

async function fill(target: File, file: OutgoingFile): Promise<void> {
  try {
    const handle = target.open(FileMode.WriteOnly);
    await file.writeTo((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    await file.onWritten?.();
  } catch (error) {
    target.delete();
    throw error;
  }
}

/** Opens the share sheet. The copy stays until a sweep takes it. */
export async function shareFile(file: OutgoingFile): Promise<Delivery> {
  const target = new File(exportsFolder(), file.name);
  target.create({ intermediates: true, overwrite: true });
  await fill(target, file);
  await shareAsync(target.uri, { mimeType: MIME_TYPES[file.kind], UTI: APPLE_TYPES[file.kind] });
  return 'shared';
}

async function saveToChosenFolder(file: OutgoingFile): Promise<boolean> {
  // The picker rejects when the user cancels.
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  if (folder === null) return false;
  await fill(folder.createFile(file.name, MIME_TYPES[file.kind]), file);
  return true;
}

/** Android's share sheet may have no way to save to the device. Gives false if the user cancels. */
export const saveToFolder: ((file: OutgoingFile) => Promise<boolean>) | null =
  Platform.OS === 'android' ? saveToChosenFolder : null;
