/**
 * What spreadsheets have said of a garment: its Id there, the names that logs call it by, and its
 * counts of wears (see `StatedWears`). Format 1 took a row's whole count for earlier wears.
 */
const SHEET_COLUMNS = ['items', 'waiting_items'].map(
  (table) => `
ALTER TABLE ${table} ADD COLUMN sheet_id TEXT NOT NULL DEFAULT '';
ALTER TABLE ${table} ADD COLUMN sheet_names TEXT NOT NULL DEFAULT '[]';
ALTER TABLE ${table} ADD COLUMN stated_wears TEXT NOT NULL DEFAULT '{}';
UPDATE ${table} SET stated_wears = json_object('total', json_object('count', earlier_wears,
  'until', date(created_at / 1000, 'unixepoch'), 'undated', earlier_wears))
WHERE import_key IS NOT NULL AND earlier_wears > 0;
`,
);

/** `waiting_wears` become outfits when their entry is saved. `note` is that of the day. */
export const SHEETS = `${SHEET_COLUMNS.join('')}
ALTER TABLE items ADD COLUMN file_name TEXT NOT NULL DEFAULT '';

CREATE TABLE waiting_wears (
  entry_id TEXT NOT NULL REFERENCES waiting_items (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  in_changes INTEGER NOT NULL,
  note TEXT NOT NULL,
  PRIMARY KEY (entry_id, date)
) STRICT, WITHOUT ROWID;
`;
