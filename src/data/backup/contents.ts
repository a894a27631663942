import type { Sql } from '../ports/database';
import { selectJson } from '../sql';

/** How much a wardrobe or a backup holds. */
export interface Contents {
  items: number;
  outfits: number;
  tags: number;
  collections: number;
  waiting: number;
  wishes: number;
  dayPhotos: number;
}

export function readContents(db: Sql): Promise<Contents> {
  return selectJson(
    db,
    `SELECT json_object(
       'items', (SELECT count(*) FROM items),
       'outfits', (SELECT count(*) FROM outfits),
       'tags', (SELECT count(*) FROM tags),
       'collections', (SELECT count(*) FROM collections),
       'wishes', (SELECT count(*) FROM wishes),
       'dayPhotos', (SELECT count(*) FROM day_photos),
       'waiting', (SELECT count(*) FROM waiting_items))`,
  );
}
