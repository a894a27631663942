/**
 * Photos and spreadsheet rows that are not items yet. `category` and `color` hold only what the
 * user or their spreadsheet said; `color_chosen` tells "no color" from "not said". `guesses` is
 * derived from the photo, so it is rebuilt instead of backed up. `tag_names` is a JSON array: a
 * tag is made, and counted, only when its item is saved.
 */
export const WAITING_TABLES = `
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
