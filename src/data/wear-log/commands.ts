import type { Day } from '@/domain/day';
import { indexBy } from '@/domain/lists';
import { additionsOf, type Wear } from '@/domain/wear-log/additions';
import { NO_ANSWERS, pairGarments, type Answers } from '@/domain/wear-log/pairing';
import { closetRows, garmentIds, namesToKeep, withTargets } from '@/domain/wear-log/plan';
import type { LogReading } from '@/domain/wear-log/reading';
import { withCounts, withDays, type Tally } from '@/domain/wear-log/tally';

import { applyRows, takeBackRows, type RowsImported } from '../spreadsheet/commands';
import { updateGarments } from '../spreadsheet/garments';
import { readTallies, writeTallies } from '../spreadsheet/tallies';
import { insertRows, LIST, list } from '../sql';
import type { Store, Transaction } from '../store';
import { insertWears, setNotes } from './days';
import { readHistory } from './reads';

/** What an import added, and what that replaced. */
export interface LogImported {
  wears: Wear[];
  notes: { date: Day; before: string; after: string }[];
  /** Its new waiting rows, and the details that it updated. */
  rows: RowsImported | null;
  talliesBefore: Map<string, Tally>;
  namesBefore: Map<string, string[]>;
}

export function addsNothing({ wears, notes, rows, talliesBefore }: LogImported): boolean {
  return wears.length + notes.length + talliesBefore.size === 0 && !rows?.added && !rows?.updated;
}

function setSheetNames(tx: Transaction, names: ReadonlyMap<string, string[]>): Promise<void> {
  return updateGarments(
    tx,
    [...names].map(([id, keys]) => ({ id, sheet_names: JSON.stringify(keys) })),
  );
}

/** Runs before the wears are stored. Gives the tallies that it changed, as they were. */
async function settleCounts(
  tx: Transaction,
  { garments }: LogReading,
  ids: ReadonlyMap<string, string>,
  wears: readonly Wear[],
): Promise<Map<string, Tally>> {
  const worn = indexBy(wears, ([id]) => [id]);
  const named = indexBy(garments, ({ key }) => [ids.get(key) ?? '']);
  const before = await readTallies(tx, [...named.keys()]);
  const after = new Map<string, Tally>();
  for (const [id, old] of before) {
    let tally = withDays(old, worn.get(id)?.map(([, date]) => date) ?? []);
    for (const { counts } of named.get(id) ?? []) tally = withCounts(tally, counts);
    if (JSON.stringify(tally.stated) === JSON.stringify(old.stated)) before.delete(id);
    else after.set(id, tally);
  }
  await writeTallies(tx, after);
  return before;
}

/** Adds a log's wears to their days, on any plan. A garment that waits keeps its own until it is saved. */
export function importLog(
  store: Store,
  reading: LogReading,
  answers: Answers = NO_ANSWERS,
): Promise<LogImported> {
  return store.write(async (tx) => {
    const { garments, days } = await readHistory(tx);
    const pairings = withTargets(pairGarments(reading, garments), garments, answers);
    const closet = closetRows(pairings);
    const rows = closet.rows.length > 0 ? await applyRows(tx, closet.rows, {}, closet.pair) : null;
    const ids = garmentIds(pairings, rows?.before.addedIds);
    const { wears, notes } = additionsOf(reading.days, ids, days);
    const talliesBefore = await settleCounts(tx, reading, ids, wears);

    const byId = new Map(garments.map((garment) => [garment.id, garment]));
    const isOfItem = ([id]: Wear): boolean => byId.get(id)?.isWaiting === false;
    await insertWears(tx, wears.filter(isOfItem));
    await insertRows(
      tx,
      'waiting_wears',
      wears
        .filter((wear) => !isOfItem(wear))
        .map(([id, date, mask]) => ({ entry_id: id, date, in_changes: mask, note: '' })),
    );
    await setNotes(tx, notes);
    const names = namesToKeep(pairings, ids, garments);
    await setSheetNames(tx, names);
    return {
      wears,
      notes: [...notes].map(([date, after]) => ({
        date,
        before: days.get(date)?.note ?? '',
        after,
      })),
      rows,
      talliesBefore,
      namesBefore: new Map([...names.keys()].map((id) => [id, byId.get(id)?.sheetNames ?? []])),
    };
  });
}

/** Takes back an import's own wears and notes. What the user has added since stays. */
export function undoImportLog(store: Store, imported: LogImported): Promise<void> {
  const { wears, notes, rows } = imported;
  return store.write(async (tx) => {
    const { days } = await readHistory(tx);
    const untouched = notes.filter(({ date, after }) => days.get(date)?.note === after);
    await tx.run(
      `DELETE FROM outfit_items WHERE (outfit_id, item_id) IN
         (SELECT outfits.id, value ->> 0 FROM json_each(?) CROSS JOIN outfits ON date = value ->> 1)`,
      [list(wears)],
    );
    await tx.run(
      'DELETE FROM waiting_wears WHERE (entry_id, date) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))',
      [list(wears)],
    );
    await tx.run(
      `DELETE FROM outfits WHERE date IN ${LIST}
         AND NOT EXISTS (SELECT 1 FROM outfit_items WHERE outfit_id = outfits.id)`,
      [list([...new Set(wears.map(([, date]) => date))])],
    );
    await setNotes(tx, new Map(untouched.map(({ date, before }) => [date, before])));
    await writeTallies(tx, imported.talliesBefore);
    await setSheetNames(tx, imported.namesBefore);
    if (rows) await takeBackRows(tx, rows);
  });
}
