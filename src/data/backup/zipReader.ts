import { Inflate, strFromU8 } from 'fflate';

import { viewOf } from '@/domain/bytes';
import { UserError } from '@/domain/errors';

import type { ReadableFile } from '../ports/files';
import { LIMITS } from './format';
import { DamagedBackup, NotABackup, OversizedBackup } from './refusals';

// Reads through the central directory. fflate's streaming reader cuts an entry short at the bytes
// PK\7\8, and the libraries with random access need a DecompressionStream, which Hermes lacks.

export interface ZipEntry {
  name: string;
  size: number;
  packedSize: number;
  method: number;
  crc: number;
  offset: number;
}

const SIGNATURE = { local: 0x04034b50, central: 0x02014b50, end: 0x06054b50, zip64: 0x07064b50 };
const HEADER_BYTES = { local: 30, central: 46, end: 22, zip64Locator: 20, zip64End: 56 };
const MAX_COMMENT_BYTES = 0xffff;
const IN_ZIP64_FIELD = 0xffffffff;
const [STORED, DEFLATED] = [0, 8];
/** Room for a local header's name and extras, so that one read usually gets header and data. */
const USUAL_HEADER_BYTES = 256;
const INFLATE_STEP = 16 * 1024;

/** Little-endian fields. Reading past the end throws a `RangeError`. */
function fieldsOf(bytes: Uint8Array): Record<'u16' | 'u32' | 'u64', (at: number) => number> {
  const view = viewOf(bytes);
  return {
    u16: (at) => view.getUint16(at, true),
    u32: (at) => view.getUint32(at, true),
    u64: (at) => view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32,
  };
}

async function readDirectory(file: ReadableFile): Promise<Uint8Array> {
  const tailBytes = HEADER_BYTES.zip64Locator + HEADER_BYTES.end + MAX_COMMENT_BYTES;
  const tail = await file.read(Math.max(0, file.size - tailBytes), tailBytes);
  const { u32, u64 } = fieldsOf(tail);
  let end = tail.length - HEADER_BYTES.end;
  while (end >= 0 && u32(end) !== SIGNATURE.end) end--;
  if (end < 0) {
    const isZip = file.size >= 4 && fieldsOf(await file.read(0, 4)).u32(0) === SIGNATURE.local;
    throw isZip ? new DamagedBackup({ code: 'cut-short' }) : new NotABackup();
  }

  let [size, offset] = [u32(end + 12), u32(end + 16)];
  const locator = end - HEADER_BYTES.zip64Locator;
  if (locator >= 0 && u32(locator) === SIGNATURE.zip64) {
    const end64 = fieldsOf(await file.read(u64(locator + 8), HEADER_BYTES.zip64End));
    [size, offset] = [end64.u64(40), end64.u64(48)];
  }
  if (offset + size > file.size) throw new RangeError('The directory lies outside the file.');
  if (size > LIMITS.zipDirectoryBytes) throw new OversizedBackup({ code: 'file-count' });
  return file.read(offset, size);
}

function parseDirectory(directory: Uint8Array): ZipEntry[] {
  const { u16, u32, u64 } = fieldsOf(directory);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < directory.length;) {
    if (u32(at) !== SIGNATURE.central) throw new RangeError('An entry has no signature.');
    if (u16(at + 8) & 1) throw new UserError({ code: 'zip-password' });
    const nameStart = at + HEADER_BYTES.central;
    const extrasStart = nameStart + u16(at + 28);
    const extrasEnd = extrasStart + u16(at + 30);

    let zip64Extra = extrasStart;
    while (zip64Extra + 4 <= extrasEnd && u16(zip64Extra) !== 1) {
      zip64Extra += 4 + u16(zip64Extra + 2);
    }
    let wideFields = 0;
    const widened = (value: number): number =>
      value === IN_ZIP64_FIELD ? u64(zip64Extra + 4 + 8 * wideFields++) : value;

    entries.push({
      // Our own names are ASCII, so a top folder's name may be in any encoding.
      name: strFromU8(directory.subarray(nameStart, extrasStart), true).replace(/\\/g, '/'),
      method: u16(at + 10),
      crc: u32(at + 16) | 0,
      size: widened(u32(at + 24)),
      packedSize: widened(u32(at + 20)),
      offset: widened(u32(at + 42)),
    });
    at = extrasEnd + u16(at + 32);
  }
  return entries;
}

export async function listZip(file: ReadableFile): Promise<ZipEntry[]> {
  try {
    return parseDirectory(await readDirectory(file));
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new DamagedBackup({ code: 'directory-unreadable' }, error);
  }
}

/** Stops at the stated size, however much the data would unpack to. */
function inflate(packed: Uint8Array, size: number): Uint8Array | null {
  const bytes = new Uint8Array(size);
  let length = 0;
  const stream = new Inflate((chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP) {
      stream.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
    }
  } catch {
    return null;
  }
  return bytes.subarray(0, length);
}

/** The entry's bytes, or null if they cannot be unpacked. The caller checks size and checksum. */
export async function readZipEntry(
  file: ReadableFile,
  { offset, size, packedSize, method }: ZipEntry,
): Promise<Uint8Array | null> {
  if (method !== STORED && method !== DEFLATED) throw new UserError({ code: 'zip-compression' });
  if (offset + HEADER_BYTES.local + packedSize > file.size) return null;
  const span = await file.read(offset, USUAL_HEADER_BYTES + packedSize);
  const { u16, u32 } = fieldsOf(span);
  if (u32(0) !== SIGNATURE.local) return null;
  const start = HEADER_BYTES.local + u16(26) + u16(28);
  const packed =
    start <= USUAL_HEADER_BYTES
      ? span.subarray(start, start + packedSize)
      : await file.read(offset + start, packedSize);
  return method === STORED ? packed : inflate(packed, size);
}
