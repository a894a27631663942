import type { Sql } from '../ports/database';
import { jsonObject, list, LIST, type Row, selectJson } from '../sql';

/** Some columns of one row. Each patch can have others. */
export type Patch = Row & { id: string };

type GarmentTable = 'items' | 'waiting_items';

const columnsIn = (patches: readonly Patch[]): string[] =>
  [...new Set(patches.flatMap((patch) => Object.keys(patch)))].filter((one) => one !== 'id');

/** These columns as they are now, in the form that sets them back. */
export function readPatches(
  db: Sql,
  table: GarmentTable,
  ids: readonly string[],
  columns: readonly string[],
): Promise<Patch[]> {
  const row = jsonObject(Object.fromEntries(['id', ...columns].map((one) => [one, one])));
  return selectJson(db, `SELECT json_group_array(${row}) FROM ${table} WHERE id IN ${LIST}`, [
    list(ids),
  ]);
}

/** Sets each patch's columns in one statement. A missing row is skipped. */
export async function writePatches(
  db: Sql,
  table: GarmentTable,
  patches: readonly Patch[],
): Promise<void> {
  if (patches.length === 0) return;
  // `->` gives SQL's NULL only for a key that is absent.
  const assignments = columnsIn(patches).map(
    (one) => `${one} = iif(value -> '${one}' IS NULL, ${one}, value ->> '${one}')`,
  );
  await db.run(
    `UPDATE ${table} SET ${assignments.join(', ')}
     FROM json_each(?) WHERE ${table}.id = value ->> 'id'`,
    [list(patches)],
  );
}

/** Like `writePatches`, and gives the patches that set the rows back. */
export async function applyPatches(
  db: Sql,
  table: GarmentTable,
  patches: readonly Patch[],
): Promise<Patch[]> {
  if (patches.length === 0) return [];
  const namesById = new Map(patches.map((patch) => [patch.id, Object.keys(patch)]));
  const before = await readPatches(db, table, [...namesById.keys()], columnsIn(patches));
  await writePatches(db, table, patches);
  return before.map((row) => {
    const names = namesById.get(row.id) ?? [];
    return Object.fromEntries(names.map((name) => [name, row[name]])) as Patch;
  });
}
