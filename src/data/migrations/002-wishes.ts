/** The columns that `items` has too are named alike, so that a bought wish hands them over. */
export const WISHES = `
CREATE TABLE wishes (
  id TEXT PRIMARY KEY NOT NULL,
  photo_id TEXT NOT NULL,
  original_photo_id TEXT,
  photo_fingerprint TEXT,
  wants_cut_out INTEGER NOT NULL,
  category TEXT NOT NULL,
  kind TEXT,
  color TEXT,
  pattern TEXT,
  name TEXT NOT NULL,
  price_cents INTEGER,
  currency TEXT NOT NULL,
  notes TEXT NOT NULL,
  ask_on TEXT,
  passed_on TEXT,
  is_sample INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
`;
