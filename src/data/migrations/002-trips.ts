/**
 * A trip belongs to a packing list, and its outfits hold only what is on that list. `slot` is a
 * day's number or an occasion. `is_proposed` marks an item that joined the list with an outfit.
 */
export const TRIPS = `
CREATE TABLE trips (
  collection_id TEXT PRIMARY KEY NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
  starts_on TEXT,
  days INTEGER NOT NULL,
  weather TEXT NOT NULL,
  occasions TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE trip_items (
  collection_id TEXT NOT NULL REFERENCES trips (collection_id) ON DELETE CASCADE,
  item_id TEXT NOT NULL,
  slot TEXT NOT NULL,
  is_proposed INTEGER NOT NULL,
  PRIMARY KEY (collection_id, item_id, slot),
  FOREIGN KEY (collection_id, item_id) REFERENCES collection_items (collection_id, item_id)
    ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

CREATE TABLE trip_lines (
  id TEXT PRIMARY KEY NOT NULL,
  collection_id TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  text TEXT NOT NULL,
  packed INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
`;
