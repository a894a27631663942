import {
  mayStillBeRead,
  MIME_TYPES,
  WORKBOOK_TYPE,
  type Delivery,
  type FileKind,
  type OutgoingFile,
  type PickedFile,
} from '@/data/ports/files';

import { blobReader } from './blobReader';

const EXPORTS_FOLDER = 'exports';
const ACCEPTED: Readonly<Record<FileKind, string>> = {
  backup: '.zip,application/zip',
  spreadsheet: `.xlsx,.csv,.tsv,.txt,${WORKBOOK_TYPE},text/csv,text/tab-separated-values,text/plain`,
};

/** Null when the user cancels. Browsers open the chooser only straight after a tap. */
export function pickFile(kind: FileKind): Promise<PickedFile | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: ACCEPTED[kind], hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { name: file.name, ...blobReader(file) } : null);
    };
    input.click();
  });
}

async function exportsFolder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(EXPORTS_FOLDER, { create: true });
}

/** Deletes the copies kept for downloads that have served their turn. */
export async function sweepExports(): Promise<void> {
  const folder = await exportsFolder();
  for await (const [name, copy] of folder) {
    if (copy.kind === 'file' && mayStillBeRead(await copy.getFile())) continue;
    // One that is being written is locked.
    await folder.removeEntry(name, { recursive: true }).catch(() => undefined);
  }
}

/** Deletes all copies kept for downloads. */
export async function eraseExports(): Promise<void> {
  await exportsFolder();
  await (await navigator.storage.getDirectory()).removeEntry(EXPORTS_FOLDER, { recursive: true });
}

/** Starts a download. The file is built in the origin's storage, since a Blob would fill memory. */
export async function shareFile(file: OutgoingFile): Promise<Delivery> {
  const folder = await exportsFolder();
  // One copy of each kind, so that exports do not pile up until the next sweep.
  await folder.removeEntry(file.kind).catch(() => undefined);
  const handle = await folder.getFileHandle(file.kind, { create: true });
  const stream = await handle.createWritable();
  try {
    await file.writeTo((bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>));
    await stream.close();
  } catch (error) {
    await stream.abort();
    throw error;
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([await handle.getFile()], { type: MIME_TYPES[file.kind] }),
  );
  link.download = file.name;
  await file.onWritten?.();
  link.click();
  URL.revokeObjectURL(link.href);
  return 'downloading';
}

/** A download already lets the user choose where it goes. */
export const saveToFolder: ((file: OutgoingFile) => Promise<boolean>) | null = null;
