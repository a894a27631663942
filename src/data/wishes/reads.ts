import type { Day } from '@/domain/day';
import { wishFieldsOf, type Wish } from '@/domain/shop/wish';

import { FIELD_EXPRESSIONS } from '../items/columns';
import type { Sql, SqlValue } from '../ports/database';
import { jsonObject, selectJson } from '../sql';

const WISH_JSON = jsonObject({
  id: 'id',
  ...wishFieldsOf(FIELD_EXPRESSIONS),
  photoId: 'photo_id',
  originalPhotoId: 'original_photo_id',
  askOn: 'ask_on',
  passedOn: 'passed_on',
  createdAt: 'created_at',
} satisfies Record<keyof Wish, string>);

function selectWishes(db: Sql, where: string, params: SqlValue[]): Promise<Wish[]> {
  return selectJson(
    db,
    `SELECT json_group_array(${WISH_JSON})
     FROM (SELECT * FROM wishes WHERE ${where} ORDER BY created_at DESC, id LIMIT -1)`,
    params,
  );
}

/** Newest first, with those decided against. */
export function readWishes(db: Sql): Promise<Wish[]> {
  return selectWishes(db, 'true', []);
}

export function readDueWishes(db: Sql, today: Day): Promise<Wish[]> {
  return selectWishes(db, 'ask_on <= ?', [today]);
}

export async function readWish(db: Sql, id: string): Promise<Wish | null> {
  return (await selectWishes(db, 'id = ?', [id]))[0] ?? null;
}
