import BetterSqlite from 'better-sqlite3';

import { logOutfit } from '@/data/outfits/commands';
import type { Store } from '@/data/store';
import { addDays } from '@/domain/day';

import { fillEveryTable } from './everyTable';
import { addItem, fakePhoto, TODAY } from './testStore';

export const PAGE_BYTES = 4096;

export interface FilePage {
  /** The table or index that it belongs to. */
  name: string;
  pageno: number;
  pagetype: 'internal' | 'leaf' | 'overflow';
  ncell: number;
}

/** SQLite's own account of a sound file's pages, each tree's root first. */
export function pagesOf(file: Uint8Array): FilePage[] {
  const db = new BetterSqlite(Buffer.from(file));
  const pages = db.prepare('SELECT name, pageno, pagetype, ncell FROM dbstat').all();
  db.close();
  return pages as FilePage[];
}

export function withZeroedPages(file: Uint8Array, pages: readonly FilePage[]): Buffer {
  const damaged = Buffer.from(file);
  for (const { pageno } of pages) damaged.fill(0, (pageno - 1) * PAGE_BYTES, pageno * PAGE_BYTES);
  return damaged;
}

/** A wardrobe whose main tables and indexes take several pages each. */
export async function fillManyPages(store: Store, photo = fakePhoto): Promise<string[]> {
  const { summer } = await fillEveryTable(store, photo);
  const ids: string[] = [];
  for (let n = 0; n < 120; n++) {
    const fields = { name: `Piece ${n} é`, priceCents: n ** 3, tagIds: [summer] };
    ids.push(await addItem(store, fields, photo(`piece ${n}`)));
    const outfit = { date: addDays(TODAY, -20 - n), note: '👕'.repeat(n), itemIds: ids.slice(-2) };
    await logOutfit(store, outfit, 'replace');
  }
  return ids;
}
