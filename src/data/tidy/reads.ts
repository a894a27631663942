import { FIELDS } from '@/domain/item/fields';
import type { Item } from '@/domain/item/item';
import { TIDIED_FIELDS, type Proposal } from '@/domain/tidy/proposal';

import type { Sql } from '../ports/database';
import { readPreference, type Preference } from '../preferences';
import { scalar, selectJson } from '../sql';
import { IN_TIDY, IS_WAITING, ITS_ITEM_ID } from './storage';

/** Set where a wardrobe arrives from format 1, until the offer is taken or hidden. */
export const TIDY_OFFERED: Preference<boolean> = {
  table: 'device_state',
  key: 'tidyOffered',
  initial: false,
};

const BLANKS = TIDIED_FIELDS.map((name) => `${FIELDS[name].column} IS NULL`);

/** The user's own items that lack a cut-out or a detail. A new photo gets its turn anyway. */
export const UNTIDY_ITEMS = `items WHERE NOT is_sample AND NOT wants_cut_out
  AND (original_photo_id IS NULL OR ${BLANKS.join(' OR ')})`;

export interface TidyStatus {
  /** The items in the tidy. Zero when there is none. */
  total: number;
  examined: number;
}

export function readTidyStatus(db: Sql): Promise<TidyStatus> {
  return selectJson(
    db,
    `SELECT json_object('total', count(*), 'examined', count(*) FILTER (WHERE NOT ${IS_WAITING}))
     FROM device_state WHERE ${IN_TIDY}`,
  );
}

export async function hasUntidyItems(db: Sql): Promise<boolean> {
  return (await scalar(db, `SELECT 1 FROM ${UNTIDY_ITEMS} LIMIT 1`)) !== undefined;
}

export async function isTidyOffered(db: Sql): Promise<boolean> {
  return (await readPreference(db, TIDY_OFFERED)) && hasUntidyItems(db);
}

/** By item id. */
export function readProposals(db: Sql): Promise<Record<string, Proposal>> {
  return selectJson(
    db,
    `SELECT json_group_object(${ITS_ITEM_ID}, json(value))
     FROM device_state WHERE ${IN_TIDY} AND NOT ${IS_WAITING}`,
  );
}

export function readNextToExamine(
  db: Sql,
): Promise<Pick<Item, 'id' | 'photoId' | 'originalPhotoId'> | null> {
  return selectJson(
    db,
    `SELECT json_object('id', id, 'photoId', photo_id, 'originalPhotoId', original_photo_id)
     FROM device_state CROSS JOIN items ON id = ${ITS_ITEM_ID}
     WHERE ${IN_TIDY} AND ${IS_WAITING} LIMIT 1`,
  );
}
