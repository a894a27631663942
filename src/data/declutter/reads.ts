import type { KeptDays } from '@/domain/declutter/candidates';

import type { Sql } from '../ports/database';
import { selectJson } from '../sql';

export function readKeptDays(db: Sql): Promise<KeptDays> {
  return selectJson(db, 'SELECT json_group_object(item_id, kept_on) FROM kept_items');
}
