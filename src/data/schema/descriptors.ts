/** Derived from photos, so it is rebuilt instead of backed up. */
export const DESCRIPTOR_TABLES = `
CREATE TABLE photo_descriptors (
  photo_id TEXT PRIMARY KEY NOT NULL,
  model TEXT NOT NULL,
  descriptor BLOB NOT NULL
) STRICT;
`;
