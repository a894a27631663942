import type { KnownGarment } from '@/domain/spreadsheet/repeats';

import type { Sql } from '../ports/database';
import { selectJson } from '../sql';

const COLUMNS = 'import_key, name, category, kind, color, brand, size, price_cents, purchase_date';

/** Everything that a spreadsheet's row could be a repeat of. */
export function readKnownGarments(db: Sql): Promise<KnownGarment[]> {
  return selectJson(
    db,
    `SELECT json_group_array(json_object('importKey', import_key, 'name', name,
       'category', category, 'kind', kind, 'color', color, 'brand', brand, 'size', size,
       'priceCents', price_cents, 'purchaseDate', purchase_date))
     FROM (SELECT ${COLUMNS} FROM items WHERE NOT is_sample
           UNION ALL SELECT ${COLUMNS} FROM waiting_items WHERE import_key IS NOT NULL)`,
  );
}
