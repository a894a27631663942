import { foldCase } from '@/domain/text';

import { LIST, list, selectJson } from '../sql';
import type { Transaction } from '../store';

/**
 * Waiting garments hold their tags by name, and saving makes any that is missing. So a tag that is
 * renamed, or deleted (`newName` is null), must change there too, in every spelling.
 */
export async function replaceWaitingTags(
  tx: Transaction,
  oldNames: readonly string[],
  newName: string | null,
): Promise<void> {
  if (oldNames.length === 0) return;
  // The new name is among them, so that a garment with both ends up with one.
  const replaced = new Set([...oldNames, ...(newName === null ? [] : [newName])].map(foldCase));
  const inUse = await selectJson<string[]>(
    tx,
    'SELECT json_group_array(DISTINCT value) FROM waiting_items, json_each(tag_names)',
  );
  const spellings = list(inUse.filter((name) => replaced.has(foldCase(name))));
  await tx.run(
    `UPDATE waiting_items SET tag_names = (
       SELECT json_group_array(name) FROM (
         SELECT iif(tag.value IN ${LIST}, ?, tag.value) AS name FROM json_each(tag_names) AS tag
         GROUP BY name HAVING name IS NOT NULL ORDER BY min(tag.key)))
     WHERE EXISTS (SELECT 1 FROM json_each(tag_names) AS tag WHERE tag.value IN ${LIST})`,
    [spellings, newName, spellings],
  );
}
