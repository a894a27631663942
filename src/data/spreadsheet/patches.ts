import type { Sql } from '../ports/database';
import { jsonObject, list, LIST, type Row, selectJson } from '../sql';

/** Some columns of one row. Each patch can have others. */
export type Patch = Row & { id: string };

/** Sets each patch's columns, and gives the patches that set them back. A missing row is skipped. */
export async function applyPatches(
  db: Sql,
  table: 'items' | 'waiting_items',
  patches: readonly Patch[],
): Promise<Patch[]> {
  if (patches.length === 0) return [];
  const namesById = new Map(patches.map((patch) => [patch.id, Object.keys(patch)]));
  const columns = [...new Set([...namesById.values()].flat())];
  const before = await selectJson<Patch[]>(
    db,
    `SELECT json_group_array(${jsonObject(Object.fromEntries(columns.map((one) => [one, one])))})
     FROM ${table} WHERE id IN ${LIST}`,
    [list([...namesById.keys()])],
  );
  // `->` gives SQL's NULL only for a key that is absent.
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((one) => `${one} = iif(value -> '${one}' IS NULL, ${one}, value ->> '${one}')`);
  await db.run(
    `UPDATE ${table} SET ${assignments.join(', ')}
     FROM json_each(?) WHERE ${table}.id = value ->> 'id'`,
    [list(patches)],
  );
  return before.map((row) => {
    const names = namesById.get(row.id) ?? [];
    return Object.fromEntries(names.map((name) => [name, row[name]])) as Patch;
  });
}
