/** `pose` is JSON: a piece's entry in its look's `Arrangement`. Null leaves its place to the app. */
export const LOOKS = `
ALTER TABLE collection_items ADD COLUMN pose TEXT;

CREATE TABLE look_tags (
  collection_id TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
  tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  PRIMARY KEY (collection_id, tag_id)
) STRICT, WITHOUT ROWID;
`;
