export type FileKind = 'backup' | 'spreadsheet';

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
  kind: FileKind;
  writeTo(write: WriteBytes): Promise<void>;
}

export const MIME_TYPES: Readonly<Record<FileKind, string>> = {
  backup: 'application/zip',
  spreadsheet: 'text/csv',
};
