import { InvalidInput, UserError } from '@/domain/errors';
import { isActive } from '@/domain/item/item';

import { readItems } from '../items/reads';
import type { Sql } from '../ports/database';

/** Archived items may stay in the outfit that has them, or move with it, but join no other. */
export async function requireWearable(db: Sql, ids: string[], worn: string[] = []): Promise<void> {
  const items = await readItems(db, ids);
  if (items.length < new Set(ids).size) throw new UserError({ code: 'one-item-deleted' });
  const archived = items.find((item) => !isActive(item) && !worn.includes(item.id));
  if (archived) throw new InvalidInput({ itemIds: { code: 'item-archived', item: archived } });
}
