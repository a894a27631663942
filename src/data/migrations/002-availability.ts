export const AVAILABILITY = `
ALTER TABLE items ADD COLUMN availability TEXT NOT NULL DEFAULT 'at-hand';
ALTER TABLE items ADD COLUMN away_since TEXT;
ALTER TABLE items ADD COLUMN stored_in TEXT NOT NULL DEFAULT '';
ALTER TABLE items ADD COLUMN sale_cents INTEGER;
ALTER TABLE items ADD COLUMN sale_currency TEXT;
`;
