import type { Category } from '@/domain/item/choices';
import { LIKENESS_LENGTH, type Descriptor } from '@/domain/recognition/descriptor';
import type { Example } from '@/domain/recognition/guess';
import { MODEL_ID } from '@/domain/recognition/network';

import type { Sql } from '../ports/database';
import { scalar } from '../sql';

/** A cut-out is described by its original, so cleaning a background changes no match. */
const DESCRIBED_PHOTO = 'coalesce(items.original_photo_id, items.photo_id)';
const ITS_DESCRIPTOR = `photo_descriptors AS found ON found.photo_id = ${DESCRIBED_PHOTO} AND model = ?`;
/** An empty descriptor marks a photo that could not be read. */
const IS_READABLE = 'length(found.descriptor) > 0';
const EXAMPLES_PER_CATEGORY = 40;

export interface DescribedItem {
  id: string;
  descriptor: Descriptor;
}

/** Descriptors are selected as hex, for the reason given at `Sql.all`. */
function fromHex(hex: string): Descriptor {
  const descriptor = new Int8Array(hex.length / 2);
  for (let at = 0; at < descriptor.length; at++) {
    const high = hex.charCodeAt(at * 2);
    const low = hex.charCodeAt(at * 2 + 1);
    descriptor[at] = (high - (high > 57 ? 55 : 48)) * 16 + low - (low > 57 ? 55 : 48);
  }
  return descriptor;
}

/** The active items that have a descriptor, with only the part of it that a search compares. */
export async function readDescribedItems(db: Sql): Promise<DescribedItem[]> {
  const rows = await db.all<{ id: string; descriptor: string }>(
    `SELECT id, hex(substr(descriptor, 1, ${LIKENESS_LENGTH})) AS descriptor
     FROM items JOIN ${ITS_DESCRIPTOR} WHERE status = 'active' AND ${IS_READABLE}`,
    [MODEL_ID],
  );
  return rows.map(({ id, descriptor }) => ({ id, descriptor: fromHex(descriptor) }));
}

/** The user's newest items of each category. Samples are drawings, and teach nothing. */
export async function readExamples(db: Sql): Promise<Example[]> {
  const rows = await db.all<{ category: Category; descriptor: string }>(
    `SELECT category, hex(descriptor) AS descriptor FROM (
       SELECT category, photo_id, original_photo_id,
         row_number() OVER (PARTITION BY category ORDER BY created_at DESC) AS age
       FROM items WHERE NOT is_sample
     ) AS items JOIN ${ITS_DESCRIPTOR} WHERE age <= ? AND ${IS_READABLE}`,
    [MODEL_ID, EXAMPLES_PER_CATEGORY],
  );
  return rows.map(({ category, descriptor }) => ({ category, descriptor: fromHex(descriptor) }));
}

const UNDESCRIBED = `FROM items LEFT JOIN ${ITS_DESCRIPTOR} WHERE found.photo_id IS NULL`;

/** Photos that this model has not described, newest first. */
export async function readUndescribedPhotos(db: Sql, limit: number): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    `SELECT DISTINCT ${DESCRIBED_PHOTO} AS id ${UNDESCRIBED} ORDER BY created_at DESC LIMIT ?`,
    [MODEL_ID, limit],
  );
  return rows.map((row) => row.id);
}

/** The active items that a search cannot find yet. */
export async function countUndescribedItems(db: Sql): Promise<number> {
  return (
    (await scalar<number>(db, `SELECT count(*) ${UNDESCRIBED} AND status = 'active'`, [
      MODEL_ID,
    ])) ?? 0
  );
}
