/** The photos of format 1 came before automatic cut-outs. */
export const TIDY_OFFER = `
INSERT INTO device_state SELECT 'tidyOffered', 'true' FROM items WHERE NOT is_sample LIMIT 1;
`;
