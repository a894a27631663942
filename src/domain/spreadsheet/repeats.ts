import type { WaitingFields } from '../waiting/entry';
import type { SheetRow } from './reading';

type Identity = Pick<
  WaitingFields,
  'name' | 'category' | 'kind' | 'color' | 'brand' | 'size' | 'priceCents' | 'purchaseDate'
>;

/** An item or a waiting entry, with the key of the row that it came from, if any. */
export interface KnownGarment extends Identity {
  importKey: string | null;
}

/** Two 32-bit hashes of a row's text. Cells that were not imported are not kept. */
export function importKey(cells: readonly string[]): string {
  const text = cells.join('\0').toLowerCase();
  let [first, second] = [0x811c9dc5, 0x9e3779b9];
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ code, 0x85ebca6b);
  }
  return `${(first >>> 0).toString(36)}-${(second >>> 0).toString(36)}`;
}

/** A kind stands in for a missing name, unless the sheet could not have said it. */
function identity(garment: Identity, tellsKinds: boolean): string {
  const { name, category, color, brand, size, priceCents, purchaseDate } = garment;
  const kind = tellsKinds && name === '' ? garment.kind : null;
  return [name, kind, category, color, brand, size, priceCents, purchaseDate]
    .join('\0')
    .toLowerCase();
}

/** Pairs each row with at most one garment of the same key, and gives those left of both. */
function unpaired(
  rows: readonly SheetRow[],
  garments: readonly KnownGarment[],
  rowKey: (row: SheetRow) => string,
  garmentKey: (garment: KnownGarment) => string | null,
): [SheetRow[], KnownGarment[]] {
  const byKey = new Map<string | null, KnownGarment[]>();
  for (const garment of garments) {
    const key = garmentKey(garment);
    if (byKey.get(key)?.push(garment) === undefined) byKey.set(key, [garment]);
  }
  const left = rows.filter((row) => byKey.size === 0 || !byKey.get(rowKey(row))?.pop());
  return [left, [...byKey.values()].flat()];
}

/**
 * The rows that are not here yet. A garment stands for the row it was imported from, however it
 * was edited since, or else for a row with its values. Three equal rows need three garments.
 */
export function newRows(rows: readonly SheetRow[], known: readonly KnownGarment[]): SheetRow[] {
  const [unkeyed, unclaimed] = unpaired(
    rows,
    known,
    (row) => importKey(row.cells),
    (garment) => garment.importKey,
  );
  const tellsKinds = rows.some(({ item }) => item.name === '' && item.kind !== null);
  const keyOf = (garment: Identity): string => identity(garment, tellsKinds);
  return unpaired(unkeyed, unclaimed, (row) => keyOf(row.item), keyOf)[0];
}
