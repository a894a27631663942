import type { GarmentFields } from '@/domain/item/fields';
import { checkChanges } from '@/domain/item/input';

import { LIST, list, updateRows } from '../sql';
import type { Transaction } from '../store';
import { fieldColumns } from './columns';

/** Checks some fields and sets them on each garment. One that changes category loses its kind. */
export async function setFields(
  tx: Transaction,
  table: 'items' | 'waiting_items',
  ids: readonly string[],
  changes: Partial<GarmentFields>,
): Promise<void> {
  const checked = checkChanges(changes, tx.today.day);
  if (checked.category) {
    await tx.run(`UPDATE ${table} SET kind = NULL WHERE id IN ${LIST} AND category <> ?`, [
      list(ids),
      checked.category,
    ]);
  }
  const columns = fieldColumns(checked);
  if (Object.keys(columns).length > 0) await updateRows(tx, table, ids, columns);
  if (!checked.color && !checked.moreColors) return;
  // Only each row knows whether its main color is now among its more colors.
  await tx.run(
    `UPDATE ${table} SET more_colors =
       (SELECT json_group_array(value) FROM json_each(more_colors) WHERE value IS NOT color)
     WHERE id IN ${LIST}`,
    [list(ids)],
  );
}
