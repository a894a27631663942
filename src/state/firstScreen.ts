import { readNewestItems } from '@/data/items/reads';
import type { Sql } from '@/data/ports/database';
import { countRows } from '@/data/sql';
import type { Store } from '@/data/store';
import { readTags } from '@/data/tags/reads';
import type { Item } from '@/domain/item/item';
import type { Tag } from '@/domain/item/tag';

import { currentFormat } from './locale';
import { readAhead } from './queryClient';
import { loadThumbnails } from './thumbnails';

const FIRST_PAGE_ITEMS = 48;
const FIRST_PHOTOS = 12;

// The reads that the Wardrobe opens with, each as `useRead` takes it.
export const FIRST_PAGE = [
  ['newest'],
  (db: Sql): Promise<Item[]> => readNewestItems(db, FIRST_PAGE_ITEMS),
] as const;
export const ITEM_COUNT = [
  ['item-count'],
  (db: Sql): Promise<number> => countRows(db, 'items'),
] as const;
export const TAGS = [
  ['tags'],
  async (db: Sql): Promise<Tag[]> =>
    (await readTags(db)).sort((a, b) => currentFormat().compare(a.name, b.name)),
] as const;

/** Lets the Wardrobe draw once, complete, instead of once for each answer. */
export async function prefetchFirstScreen(store: Store): Promise<void> {
  const photos = readAhead(store, ...FIRST_PAGE).then((items) =>
    loadThumbnails(items.slice(0, FIRST_PHOTOS)),
  );
  // A read that fails here runs again on the screen, which can show the failure.
  await Promise.allSettled([photos, readAhead(store, ...ITEM_COUNT), readAhead(store, ...TAGS)]);
}
