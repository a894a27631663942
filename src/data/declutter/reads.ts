import type { Today } from '@/domain/day';
import { planDeclutter, type DeclutterPlan, type KeptDays } from '@/domain/declutter/candidates';
import type { Item } from '@/domain/item/item';
import type { Outfit } from '@/domain/outfit/outfit';

import { readLiveCatalog } from '../items/liveCatalog';
import { readOutfits } from '../outfits/reads';
import type { Sql } from '../ports/database';
import { selectJson } from '../sql';

/** The candidates, and the wardrobe that their evidence comes from. */
export interface DeclutterReview extends DeclutterPlan {
  catalog: Item[];
  outfits: Outfit[];
}

export function readKeptDays(db: Sql): Promise<KeptDays> {
  return selectJson(db, 'SELECT json_group_object(item_id, kept_on) FROM kept_items');
}

export async function readDeclutterReview(db: Sql, today: Today): Promise<DeclutterReview> {
  const catalog = await readLiveCatalog(db);
  const outfits = await readOutfits(db);
  return { catalog, outfits, ...planDeclutter(catalog, outfits, await readKeptDays(db), today) };
}
