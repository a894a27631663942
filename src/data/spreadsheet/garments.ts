import type { Garment } from '@/domain/matching/garment';

import { writePatches, type Patch } from '../items/patches';
import type { Sql } from '../ports/database';
import { jsonFlag, jsonObject, selectJson } from '../sql';

const IN_BOTH = {
  id: 'id',
  sheetId: 'sheet_id',
  sheetNames: 'json(sheet_names)',
  fileName: 'file_name',
  importKey: 'import_key',
  name: 'name',
  category: 'category',
  kind: 'kind',
  color: 'color',
  pattern: 'pattern',
  brand: 'brand',
};

const EXPRESSIONS = {
  items: {
    ...IN_BOTH,
    photoId: 'photo_id',
    takenPhotoId: 'coalesce(original_photo_id, photo_id)',
    isWaiting: jsonFlag('false'),
    isSample: jsonFlag('is_sample'),
  },
  waiting_items: {
    ...IN_BOTH,
    photoId: 'coalesce(cut_out_id, photo_id)',
    takenPhotoId: 'photo_id',
    isWaiting: jsonFlag('true'),
    isSample: jsonFlag('false'),
  },
} satisfies Record<string, Record<keyof Garment, string>>;

/** Everything that a spreadsheet can mean: the items, then the waiting entries. */
export async function readGarments(db: Sql): Promise<Garment[]> {
  const read = (table: keyof typeof EXPRESSIONS): Promise<Garment[]> =>
    selectJson(db, `SELECT json_group_array(${jsonObject(EXPRESSIONS[table])}) FROM ${table}`);
  return [...(await read('items')), ...(await read('waiting_items'))];
}

/** For items and waiting entries alike. An entry keeps its id when it becomes an item. */
export async function updateGarments(db: Sql, patches: readonly Patch[]): Promise<void> {
  await writePatches(db, 'items', patches);
  await writePatches(db, 'waiting_items', patches);
}
