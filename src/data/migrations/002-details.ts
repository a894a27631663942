import { AVAILABILITY } from './002-availability';
import { CLOSETS } from './002-closets';
import { DAYS } from './002-days';
import { kindsFromNames } from './002-kindsFromNames';
import { LOOKS } from './002-looks';
import { SHEETS } from './002-sheets';
import { TIDY_OFFER } from './002-tidyOffer';
import { TRIPS } from './002-trips';
import { WISHES } from './002-wishes';

/**
 * Marks what the samples made up. `sample_wears` holds an item's made-up earlier wears, so a sample
 * without it comes from format 1, whose wears and looks cannot be told from the user's. That format
 * also took a turned or cropped sample for the user's own.
 */
const SAMPLE_MARKS = `
ALTER TABLE items ADD COLUMN sample_wears INTEGER;
ALTER TABLE outfits ADD COLUMN is_sample_note INTEGER NOT NULL DEFAULT 0;
ALTER TABLE outfit_items ADD COLUMN is_sample_wear INTEGER NOT NULL DEFAULT 0;
ALTER TABLE collections ADD COLUMN is_sample INTEGER NOT NULL DEFAULT 0;
CREATE INDEX marked_samples ON items (id) WHERE sample_wears IS NOT NULL;

UPDATE items SET is_sample = 1
WHERE photo_fingerprint GLOB 'sample-*' AND created_at <= (SELECT max(created_at) FROM items WHERE is_sample);

UPDATE outfits SET is_sample_note = 1
WHERE note IN ('Lunch with Maya', 'Presentation day', 'Gallery opening', 'Walk along the river',
               'Anna’s wedding', 'At the coast')
  AND id IN (SELECT outfit_id FROM outfit_items JOIN items ON items.id = item_id WHERE items.is_sample);
`;

const FIELD_COLUMNS = [
  'kind TEXT',
  "more_colors TEXT NOT NULL DEFAULT '[]'",
  'pattern TEXT',
  "material TEXT NOT NULL DEFAULT ''",
  'warmth TEXT',
  'dressiness TEXT',
  "place TEXT NOT NULL DEFAULT ''",
  'source TEXT',
  "notes TEXT NOT NULL DEFAULT ''",
];

const GARMENT_FIELDS = ['items', 'waiting_items'].flatMap((table) => [
  ...FIELD_COLUMNS.map((column) => `ALTER TABLE ${table} ADD COLUMN ${column};`),
  kindsFromNames(table),
]);

const MORE_PHOTOS = `
CREATE TABLE more_photos (
  item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  photo_id TEXT NOT NULL,
  PRIMARY KEY (item_id, position)
) STRICT, WITHOUT ROWID;
`;

/** `wants_cut_out` holds from when a photo arrives until the model has had its turn. */
const CUT_OUTS = `
ALTER TABLE items ADD COLUMN wants_cut_out INTEGER NOT NULL DEFAULT 0;
CREATE INDEX items_to_cut_out ON items (created_at) WHERE wants_cut_out;
ALTER TABLE waiting_items ADD COLUMN wants_cut_out INTEGER NOT NULL DEFAULT 0;
ALTER TABLE waiting_items ADD COLUMN cut_out_id TEXT;
`;

/** Like `color_chosen`, these tell "none" from "not said". */
const REFUSED_GUESSES = `
ALTER TABLE waiting_items ADD COLUMN kind_chosen INTEGER NOT NULL DEFAULT 0;
ALTER TABLE waiting_items ADD COLUMN pattern_chosen INTEGER NOT NULL DEFAULT 0;
`;

/** The whole migration to format 2: this file's parts and those of the other 002 files. */
export const DETAILS = [
  SAMPLE_MARKS,
  ...GARMENT_FIELDS,
  MORE_PHOTOS,
  CUT_OUTS,
  REFUSED_GUESSES,
  TIDY_OFFER,
  CLOSETS,
  DAYS,
  AVAILABILITY,
  SHEETS,
  WISHES,
  LOOKS,
  TRIPS,
].join('');
