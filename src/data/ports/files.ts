export type FileKind = 'backup' | 'spreadsheet';
/** A picture is only ever handed out. */
export type OutgoingKind = FileKind | 'picture';

/** A file that can be read in pieces, in any order and several at once. */
export interface ReadableFile {
  size: number;
  /** Gives fewer bytes than asked for only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** A file that the user chose. */
export interface PickedFile extends ReadableFile {
  name: string;
  /** Closes the file and deletes the picker's copy. Call it once. */
  release(): Promise<void>;
}

/** Appends to a file. Wait for each call; after it, the caller may reuse `bytes`. */
export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** A file to hand to the user. If `writeTo` fails, nothing is handed over or left behind. */
export interface OutgoingFile {
  name: string;
  kind: OutgoingKind;
  writeTo(write: WriteBytes): Promise<void>;
  /** Runs once the file is whole, before it is handed over. If it fails, that does not happen. */
  onWritten?(): Promise<void>;
}

/** Only `saved` is certain. A dismissed share sheet or a canceled download looks like any other. */
export type Delivery = 'saved' | 'shared' | 'downloading';

const HANDOVER_MS = 3_600_000;

/** A download or the receiving app reads its copy in its own time, even across a restart. */
export function mayStillBeRead(copy: { size: number; lastModified: number | null }): boolean {
  return copy.size > 0 && Math.abs(Date.now() - (copy.lastModified ?? 0)) < HANDOVER_MS;
}

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const MIME_TYPES: Readonly<Record<OutgoingKind, string>> = {
  backup: 'application/zip',
  spreadsheet: 'text/csv',
  picture: 'image/jpeg',
};
