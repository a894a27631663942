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
  brand TEXT NOT NULL,
  size TEXT NOT NULL,
  price_cents INTEGER,
  currency TEXT NOT NULL,
  purchase_date TEXT,
  earlier_wears INTEGER NOT NULL,
  favorite INTEGER NOT NULL,
  tag_names TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
`;
