import { strFromU8 } from 'fflate';

// SQLite gives up on a table at its first broken page, and on a file at a broken start. Its own
// recovery extension is not in expo-sqlite, so the pages are read here: sqlite.org/fileformat.html

/** Undefined stands for a value of a kind that no wardrobe row holds: a BLOB or a fraction. */
export type Value = string | number | null | undefined;

export interface StoredRecord {
  /** Null in an index, and in a table without rowids. */
  rowid: number | null;
  values: Value[];
}

export interface Reading {
  records: StoredRecord[];
  /** False if some page or record could not be read. */
  isWhole: boolean;
}

export interface PageFile {
  /** Null if the file's header is broken. */
  version: number | null;
  readTree(rootPage: number): Reading;
  /**
   * The records on pages that no tree has led to so far. None was deleted by the user, since
   * `secure_delete` zeroes a page when it is freed.
   */
  readStrays(): StoredRecord[];
}

const PAGE_BYTES = 4096;
const FILE_HEADER = { bytes: 100, magic: 'SQLite format 3\0', versionAt: 60 };
const PAGE_KINDS: Readonly<Record<number, { isLeaf: boolean; hasRowids: boolean }>> = {
  2: { isLeaf: false, hasRowids: false },
  5: { isLeaf: false, hasRowids: true },
  10: { isLeaf: true, hasRowids: false },
  13: { isLeaf: true, hasRowids: true },
};
/** The width of a value, by its serial type. From 12 on, the type holds the width. */
const WIDTHS = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0];
const [FRACTION, ZERO, ONE, FIRST_SIZED] = [7, 8, 9, 12];

/** Reading past the end throws a `RangeError`, as does all that breaks the format. */
function cursorOn(bytes: Uint8Array, start = 0) {
  let at = start;
  function take(count: number): Uint8Array {
    if (at + count > bytes.length) throw new RangeError('A value runs past its page.');
    return bytes.subarray(at, (at += count));
  }
  return {
    take,
    position: () => at,
    unsigned: (count: number) => take(count).reduce((sum, byte) => sum * 256 + byte, 0),
    signed: (count: number) =>
      take(count).reduce((sum, byte, index) => sum * 256 + (index ? byte : (byte << 24) >> 24), 0),
    varint(): number {
      for (let value = 0, byte = bytes[at++]; byte !== undefined; byte = bytes[at++]) {
        value = value * 128 + (byte & 127);
        if (byte < 128) return value;
      }
      throw new RangeError('A number runs past its page.');
    },
  };
}

function decodeRecord(payload: Uint8Array): Value[] {
  const header = cursorOn(payload);
  const headerBytes = header.varint();
  const body = cursorOn(payload, headerBytes);
  const values: Value[] = [];
  while (header.position() < headerBytes) {
    const type = header.varint();
    const width = type < FIRST_SIZED ? WIDTHS[type] : Math.floor((type - FIRST_SIZED) / 2);
    if (width === undefined) throw new RangeError('A value has no known type.');
    if (type === 0) values.push(null);
    else if (type < FRACTION) values.push(body.signed(width));
    else if (type === ZERO || type === ONE) values.push(type - ZERO);
    else if (type > FIRST_SIZED && type % 2 === 1) values.push(strFromU8(body.take(width)));
    else values.push(void body.take(width));
  }
  if (body.position() !== payload.length) throw new RangeError('A record has the wrong length.');
  return values;
}

/** How much of a payload lies on its own page. The rest is in a chain of overflow pages. */
function localBytes(size: number, hasRowids: boolean): number {
  const share = (parts: number): number => Math.floor(((PAGE_BYTES - 12) * parts) / 255) - 23;
  const most = hasRowids ? PAGE_BYTES - 35 : share(64);
  if (size <= most) return size;
  const evened = share(32) + ((size - share(32)) % (PAGE_BYTES - 4));
  return evened <= most ? evened : share(32);
}

export function openPages(file: Uint8Array): PageFile {
  const reached = new Set<number>();

  function pageAt(number: number): Uint8Array {
    if (number < 1) throw new RangeError('Pages count from 1.');
    return cursorOn(file, (number - 1) * PAGE_BYTES).take(PAGE_BYTES);
  }

  function readRecord(cell: ReturnType<typeof cursorOn>, hasRowids: boolean): StoredRecord {
    const size = cell.varint();
    const rowid = hasRowids ? cell.varint() : null;
    if (size > file.length) throw new RangeError('A record is longer than the file.');
    const local = cell.take(localBytes(size, hasRowids));
    if (local.length === size) return { rowid, values: decodeRecord(local) };
    const payload = new Uint8Array(size);
    payload.set(local);
    for (let at = local.length, next = cell.unsigned(4); at < size; at += PAGE_BYTES - 4) {
      const overflow = cursorOn(pageAt(next));
      next = overflow.unsigned(4);
      payload.set(overflow.take(Math.min(size - at, PAGE_BYTES - 4)), at);
    }
    return { rowid, values: decodeRecord(payload) };
  }

  /** Adds the page's records to `reading`, and gives the pages below it. */
  function readPage(number: number, reading: Reading): number[] {
    const children: number[] = [];
    const orSkip = (read: () => void): void => {
      try {
        read();
      } catch (error) {
        if (!(error instanceof RangeError)) throw error;
        reading.isWhole = false;
      }
    };
    orSkip(() => {
      const page = pageAt(number);
      const header = cursorOn(page, number === 1 ? FILE_HEADER.bytes : 0);
      const kind = PAGE_KINDS[header.unsigned(1)];
      if (!kind) throw new RangeError('A page is of no known kind.');
      const [, cellCount, contentStart] = [2, 2, 2, 1].map(header.unsigned) as [0, number, number];
      if (cellCount === 0 && kind.isLeaf && contentStart !== PAGE_BYTES) reading.isWhole = false;
      if (!kind.isLeaf) children.push(header.unsigned(4));
      for (let index = 0; index < cellCount; index++) {
        const cell = cursorOn(page, header.unsigned(2));
        orSkip(() => {
          if (cell.position() < header.position()) throw new RangeError('A cell is out of place.');
          if (!kind.isLeaf) children.push(cell.unsigned(4));
          if (kind.isLeaf || !kind.hasRowids)
            reading.records.push(readRecord(cell, kind.hasRowids));
        });
      }
    });
    return children;
  }

  const hasHeader =
    file.length >= FILE_HEADER.bytes &&
    strFromU8(file.subarray(0, FILE_HEADER.magic.length), true) === FILE_HEADER.magic;

  return {
    version: hasHeader ? cursorOn(file, FILE_HEADER.versionAt).unsigned(4) : null,
    readTree(rootPage) {
      const reading: Reading = { records: [], isWhole: true };
      // A set grows while it is walked, and ends a loop of pages that point at each other.
      const pages = new Set([rootPage]);
      for (const page of pages) {
        reached.add(page);
        for (const child of readPage(page, reading)) {
          if (pages.has(child)) reading.isWhole = false;
          pages.add(child);
        }
      }
      return reading;
    },
    readStrays() {
      const reading: Reading = { records: [], isWhole: true };
      for (let page = 1; page * PAGE_BYTES <= file.length; page++) {
        if (!reached.has(page)) readPage(page, reading);
      }
      return reading.records;
    },
  };
}
