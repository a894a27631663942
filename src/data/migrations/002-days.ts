/**
 * `in_changes` has a bit for each of the day's changes of clothes that the item was part of, so an
 * item keeps one row, and one wear, a day. Plans are few, so `plan_items` needs no second index.
 */
export const DAYS = `
ALTER TABLE outfit_items ADD COLUMN in_changes INTEGER NOT NULL DEFAULT 1;

CREATE TABLE day_photos (
  date TEXT PRIMARY KEY NOT NULL,
  photo_id TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE plans (
  date TEXT PRIMARY KEY NOT NULL,
  note TEXT NOT NULL,
  is_sample INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE plan_items (
  date TEXT NOT NULL REFERENCES plans (date) ON DELETE CASCADE,
  item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  PRIMARY KEY (date, item_id)
) STRICT, WITHOUT ROWID;
`;
