// Format 1 is released, so this never changes.

const WARDROBE_TABLES = `
CREATE TABLE items (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  photo_id TEXT NOT NULL,
  original_photo_id TEXT,
  photo_fingerprint TEXT,
  import_key TEXT,
  category TEXT NOT NULL,
  color TEXT,
  brand TEXT NOT NULL,
  size TEXT NOT NULL,
  price_cents INTEGER,
  currency TEXT NOT NULL,
  purchase_date TEXT,
  earlier_wears INTEGER NOT NULL,
  favorite INTEGER NOT NULL,
  status TEXT NOT NULL DEFAULT 'active',
  archive_reason TEXT,
  archived_on TEXT,
  is_sample INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX items_by_age ON items (created_at);
CREATE INDEX sample_items ON items (id) WHERE is_sample;

CREATE TABLE tags (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  folded_name TEXT NOT NULL UNIQUE,
  is_sample INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE item_tags (
  item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  PRIMARY KEY (item_id, tag_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX item_tags_by_tag ON item_tags (tag_id);

CREATE TABLE outfits (
  id TEXT PRIMARY KEY NOT NULL,
  date TEXT NOT NULL UNIQUE,
  note TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE outfit_items (
  outfit_id TEXT NOT NULL REFERENCES outfits (id) ON DELETE CASCADE,
  item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  PRIMARY KEY (outfit_id, item_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX outfit_items_by_item ON outfit_items (item_id);

CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) STRICT;
CREATE TABLE device_state (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) STRICT;
CREATE TABLE photo_trash (photo_id TEXT PRIMARY KEY NOT NULL) STRICT, WITHOUT ROWID;
`;

const COLLECTION_TABLES = `
CREATE TABLE collections (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE collection_items (
  collection_id TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
  item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  packed INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (collection_id, item_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX collection_items_by_item ON collection_items (item_id);
`;

const DECLUTTER_TABLES = `
CREATE TABLE kept_items (
  item_id TEXT PRIMARY KEY NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  kept_on TEXT NOT NULL
) STRICT, WITHOUT ROWID;
`;

/**
 * Photos and spreadsheet rows that are not items yet. `category` and `color` hold only what the
 * user or their spreadsheet said; `color_chosen` tells "no color" from "not said". `guesses` is
 * derived from the photo, so it is rebuilt instead of backed up. `tag_names` is a JSON array: a
 * tag is made, and counted, only when its item is saved.
 */
const WAITING_TABLES = `
CREATE TABLE waiting_items (
  id TEXT PRIMARY KEY NOT NULL,
  file_name TEXT NOT NULL,
  photo_id TEXT,
  photo_fingerprint TEXT,
  import_key TEXT,
  name TEXT NOT NULL,
  category TEXT,
  color TEXT,
  color_chosen INTEGER NOT NULL DEFAULT 0,
  brand TEXT NOT NULL,
  size TEXT NOT NULL,
  price_cents INTEGER,
  currency TEXT NOT NULL,
  purchase_date TEXT,
  earlier_wears INTEGER NOT NULL,
  favorite INTEGER NOT NULL,
  tag_names TEXT NOT NULL,
  archive_reason TEXT,
  archived_on TEXT,
  guesses TEXT,
  created_at INTEGER NOT NULL
) STRICT;
`;

/** Derived from photos, so it is rebuilt instead of backed up. */
const DESCRIPTOR_TABLES = `
CREATE TABLE photo_descriptors (
  photo_id TEXT PRIMARY KEY NOT NULL,
  model TEXT NOT NULL,
  descriptor BLOB NOT NULL
) STRICT;
`;

export const INITIAL =
  WARDROBE_TABLES + COLLECTION_TABLES + DECLUTTER_TABLES + WAITING_TABLES + DESCRIPTOR_TABLES;
