import type { BackupTable } from './tables';

/** What a person calls a row of each table. */
export const ROW_NOUNS: Readonly<Record<BackupTable, readonly [one: string, many: string]>> = {
  items: ['item', 'items'],
  more_photos: ['further photo', 'further photos'],
  tags: ['tag', 'tags'],
  item_tags: ['tag on an item', 'tags on items'],
  outfits: ['outfit', 'outfits'],
  outfit_items: ['logged wear', 'logged wears'],
  collections: ['collection', 'collections'],
  collection_items: ['piece in a collection', 'pieces in collections'],
  kept_items: ['declutter answer', 'declutter answers'],
  waiting_items: ['item waiting to be saved', 'items waiting to be saved'],
  settings: ['setting', 'settings'],
};

/** What a person calls a column. The others are the app's own business, and go unnamed. */
export const COLUMN_NOUNS: Readonly<Record<string, string>> = {
  name: 'name',
  photo_id: 'photo',
  original_photo_id: 'photo',
  category: 'category',
  color: 'color',
  brand: 'brand',
  size: 'size',
  price_cents: 'price',
  currency: 'currency',
  purchase_date: 'purchase date',
  earlier_wears: 'number of earlier wears',
  archive_reason: 'reason for archiving',
  archived_on: 'date of archiving',
  created_at: 'date of creation',
  tag_names: 'list of tags',
  date: 'date',
  note: 'note',
};
