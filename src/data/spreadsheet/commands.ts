import { photoMatcher } from '@/domain/photo/match';
import type { SheetRow } from '@/domain/spreadsheet/reading';
import { isLonePhoto, type KnownGarment } from '@/domain/spreadsheet/updates/known';
import { importKey, marksOf } from '@/domain/spreadsheet/updates/marks';
import { pairRows } from '@/domain/spreadsheet/updates/pairing';
import {
  isChange,
  planImport,
  USUAL_ANSWERS,
  type ImportAnswers,
} from '@/domain/spreadsheet/updates/plan';
import type { Arrival } from '@/domain/waiting/entry';

import { HAS_NO_FIELD } from '../items/columns';
import { insertRows, LIST, list, type Row } from '../sql';
import type { Store, Transaction } from '../store';
import { readTagRoom } from '../tags/commands';
import { arrivalRow } from '../waiting/arrivals';
import { dropWaiting } from '../waiting/commands';
import { readKnownGarments } from './reads';
import { applyUpdates, takeBackUpdates, type Updated } from './updates';

export interface RowsImported {
  /** How many garments are new on the waiting list, and how many others have changed. */
  added: number;
  updated: number;
  /** For Undo. */
  before: Updated & { addedIds: string[]; absorbed: Row[] };
}

type PhotoColumns = {
  photo_id: string;
  photo_fingerprint: string | null;
  cut_out_id: string | null;
  wants_cut_out: number;
};

/**
 * Hands waiting photos to the rows that name them. A photo that holds nothing else and is not in
 * `describedIds` has no more need of an entry of its own.
 */
async function claimPhotos(
  tx: Transaction,
  arrivals: readonly Arrival[],
  describedIds: ReadonlySet<string>,
): Promise<{ claimed: Map<Arrival, PhotoColumns>; absorbed: Row[] }> {
  const photos = await tx.all<PhotoColumns & { id: string; file_name: string; is_bare: number }>(
    `SELECT id, file_name, photo_id, photo_fingerprint, cut_out_id, wants_cut_out,
       NOT (color_chosen OR kind_chosen OR pattern_chosen) AND tag_names = '[]' AND ${HAS_NO_FIELD}
         AND id NOT IN (SELECT entry_id FROM waiting_wears) AS is_bare
     FROM waiting_items WHERE import_key IS NULL AND photo_id IS NOT NULL ORDER BY rowid`,
  );
  const claimed = new Map<Arrival, PhotoColumns>();
  const ids: string[] = [];
  const rowsNaming = photoMatcher(photos.length > 0 ? arrivals : []);
  for (const { id, file_name, is_bare, ...photo } of photos) {
    const rows = rowsNaming(file_name).filter((row) => !claimed.has(row));
    for (const row of rows) claimed.set(row, photo);
    if (rows.length > 0 && is_bare && !describedIds.has(id)) ids.push(id);
  }
  if (ids.length === 0) return { claimed, absorbed: [] };
  const absorbed = await tx.all<Row>(`SELECT * FROM waiting_items WHERE id IN ${LIST}`, [
    list(ids),
  ]);
  await dropWaiting(tx, ids);
  return { claimed, absorbed };
}

/** An Id stands for one garment. A row that was copied, or is added again, does without. */
function idClaimer(known: readonly KnownGarment[]): (row: SheetRow) => string {
  const taken = new Set(known.flatMap(({ id, sheetId }) => [id, sheetId]));
  return ({ id }) => {
    const isFree = !taken.has(id);
    taken.add(id);
    return isFree ? id : '';
  };
}

/** Updates the garments that the rows mean, and puts the other rows on the waiting list. */
export async function applyRows(
  tx: Transaction,
  rows: readonly SheetRow[],
  answers: Partial<ImportAnswers> = {},
  pair = pairRows,
): Promise<RowsImported> {
  const known = await readKnownGarments(tx);
  const room = await readTagRoom(tx);
  const said = { ...USUAL_ANSWERS, ...answers };
  const { added, updates } = planImport(pair(rows, known), said, room, tx.today.day);

  const unphotographed = updates.filter(({ garment }) => garment.photoId === null);
  const { claimed, absorbed } = await claimPhotos(
    tx,
    [...added, ...unphotographed.map(({ row }) => row)].map(({ item }) => item),
    new Set(updates.map(({ garment }) => garment.id)),
  );
  const claimId = idClaimer(known);
  const before = await applyUpdates(tx, updates, ({ row, garment }) => ({
    sheet_id: claimId(row) || garment.sheetId,
    ...claimed.get(row.item),
  }));
  const entries = added.map((row): Row => ({
    ...arrivalRow(tx, row.item, claimed.get(row.item) ?? null, importKey(row.cells)),
    sheet_id: claimId(row),
    import_marks: JSON.stringify(marksOf(row)),
  }));
  await insertRows(tx, 'waiting_items', entries);
  return {
    added: added.length + updates.filter(({ garment }) => isLonePhoto(garment)).length,
    updated: updates.filter(isChange).length,
    before: { ...before, addedIds: entries.map(({ id }) => String(id)), absorbed },
  };
}

/** An entry that has been saved or removed in the meantime stays so. */
export async function takeBackRows(tx: Transaction, { before }: RowsImported): Promise<void> {
  const held = await tx.all<Row>('SELECT photo_id FROM waiting_items WHERE photo_id IS NOT NULL');
  const photoIds = new Set(held.map((row) => row.photo_id));
  await insertRows(
    tx,
    'waiting_items',
    before.absorbed.filter((row) => photoIds.has(row.photo_id)),
    'INSERT OR IGNORE',
  );
  await dropWaiting(tx, before.addedIds);
  await takeBackUpdates(tx, before);
}

export function importRows(
  store: Store,
  rows: readonly SheetRow[],
  answers?: Partial<ImportAnswers>,
): Promise<RowsImported> {
  return store.write((tx) => applyRows(tx, rows, answers));
}

export function undoImportRows(store: Store, imported: RowsImported): Promise<void> {
  return store.write((tx) => takeBackRows(tx, imported));
}
