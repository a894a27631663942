/**
 * A waiting row holds all that an export says of an item, and whether its category and color rest
 * on its name alone. `import_marks` is described by `ImportMarks`.
 */
export const CLOSETS = `
ALTER TABLE items ADD COLUMN import_marks TEXT NOT NULL DEFAULT '{}';
ALTER TABLE waiting_items ADD COLUMN import_marks TEXT NOT NULL DEFAULT '{}';
ALTER TABLE waiting_items ADD COLUMN availability TEXT NOT NULL DEFAULT 'at-hand';
ALTER TABLE waiting_items ADD COLUMN stored_in TEXT NOT NULL DEFAULT '';
ALTER TABLE waiting_items ADD COLUMN sale_cents INTEGER;
ALTER TABLE waiting_items ADD COLUMN sale_currency TEXT;
ALTER TABLE waiting_items ADD COLUMN category_from_name INTEGER NOT NULL DEFAULT 0;
ALTER TABLE waiting_items ADD COLUMN color_from_name INTEGER NOT NULL DEFAULT 0;
`;
