import type { Day } from '@/domain/day';
import type { DayRecord, DayRecords } from '@/domain/outfit/dayRecord';

import { readWornOutfits } from '../outfits/reads';
import { readPlannedOutfits, readPlans } from '../plans/reads';
import type { Sql } from '../ports/database';
import { selectJson } from '../sql';

/** The days that hold anything between two days, both included. */
export async function readDays(db: Sql, from: Day, to: Day): Promise<DayRecords> {
  const days = await selectJson<DayRecords>(
    db,
    `SELECT json_group_object(date, json_object('photoId', photo_id))
     FROM day_photos WHERE date BETWEEN ? AND ?`,
    [from, to],
  );
  const recordOf = (date: Day): DayRecord => (days[date] ??= {});
  for (const outfit of await readWornOutfits(db, from, to)) recordOf(outfit.date).outfit = outfit;
  for (const plan of await readPlannedOutfits(db, from, to)) recordOf(plan.date).plan = plan;
  return days;
}

export interface DayNote {
  id: string;
  date: Day;
  note: string;
  isPlan?: true;
}

/** The notes of outfits and plans from a day on, latest first. */
export async function readNotes(db: Sql, from: Day): Promise<DayNote[]> {
  const worn = await selectJson<DayNote[]>(
    db,
    `SELECT json_group_array(json_object('id', date, 'date', date, 'note', note))
     FROM outfits WHERE date >= ? AND note <> ''`,
    [from],
  );
  const planned = (await readPlans(db, from))
    .filter(({ note }) => note !== '')
    .map(({ date, note }): DayNote => ({ id: `plan-${date}`, date, note, isPlan: true }));
  return [...worn, ...planned].sort((a, b) => (a.date < b.date ? 1 : -1));
}
