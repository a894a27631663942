import type { Day } from '@/domain/day';

import type { Sql } from './ports/database';

/**
 * What every statistic counts as a wear. Travel westward can leave one ahead of today, and it is
 * not "last worn" until its day. Both live in memory, as a backup may hold only plain tables.
 */
export const WEARS_VIEW = `
  CREATE TEMP TABLE today AS SELECT '' AS day;
  CREATE TEMP VIEW wears AS
    SELECT item_id, outfit_id, date, in_changes
    FROM outfit_items JOIN outfits ON outfits.id = outfit_id;`;

export const TODAY = '(SELECT day FROM today)';

export async function setToday(db: Sql, day: Day): Promise<void> {
  await db.run('UPDATE temp.today SET day = ?', [day]);
}
