import { indexBy } from '../../lists';
import { foldName } from '../../matching/garment';
import { matchGarments } from '../../matching/match';
import { photoMatcher } from '../../photo/match';
import type { Arrival } from '../../waiting/entry';
import type { SheetRow } from '../reading';
import { isLonePhoto, type KnownGarment } from './known';
import { importKey } from './marks';

export interface Pairing {
  row: SheetRow;
  /** Null for a row that is new, or unsure. */
  garment: KnownGarment | null;
  /** The garments that an unsure row may mean. */
  rivals: KnownGarment[];
}

/** A kind stands in for a missing name, unless the sheet could not have said it. */
function identity(garment: Arrival, tellsKinds: boolean): string {
  const { name, category, color, brand, size, priceCents, purchaseDate } = garment;
  const kind = tellsKinds && name === '' ? garment.kind : null;
  return [name, kind, category, color, brand, size, priceCents, purchaseDate]
    .join('\0')
    .toLowerCase();
}

function contradicts({ item }: SheetRow, garment: KnownGarment): boolean {
  return (['category', 'color', 'brand'] as const).some((name) => {
    const [said, held] = [item[name], garment[name]];
    return said && held && foldName(said) !== foldName(held);
  });
}

/** Gives each row at most one garment, and each garment at most one row. */
export function pairRows(rows: readonly SheetRow[], known: readonly KnownGarment[]): Pairing[] {
  if (known.length === 0) return rows.map((row) => ({ row, garment: null, rivals: [] }));
  const free = new Map(known.map((garment) => [garment.id, garment]));
  const paired = new Map<SheetRow, KnownGarment>();

  function pairBy(find: (row: SheetRow, index: number) => { id: string } | null | undefined): void {
    rows.forEach((row, index) => {
      const garment = paired.has(row) ? undefined : free.get(find(row, index)?.id ?? '');
      if (garment && free.delete(garment.id)) paired.set(row, garment);
    });
  }
  const freeBy = (keyOf: (garment: KnownGarment) => string) =>
    indexBy(paired.size < rows.length ? free.values() : [], (garment) => [keyOf(garment)]);

  // A garment stands for the row that it came from, however it was edited since.
  const byKey = freeBy((garment) => garment.importKey ?? '');
  if (byKey.size > 0) pairBy((row) => byKey.get(importKey(row.cells))?.shift());

  const mentions = rows.map(({ item, id }) => ({ ...item, sheetId: id }));
  const matches = matchGarments(mentions, known, 'one-each');
  // A row that waits for its photo, as a log leaves one, takes it in and does not stay beside it.
  const unseen = [...free.values()].filter(({ photoId, fileName }) => !photoId && !fileName);
  const barePhotos = new Set<unknown>(known.filter((one) => isLonePhoto(one) && one.name === ''));
  if (unseen.length > 0 && barePhotos.size > 0) {
    const waiting = matchGarments(mentions, unseen, 'one-each');
    pairBy((_, index) =>
      barePhotos.has(matches[index]?.garment) ? waiting[index]?.garment : null,
    );
  }
  pairBy((_, index) => matches[index]?.garment);

  // Of the rows that name one photo, such as a suit's, the first becomes its entry.
  const rowsNaming = photoMatcher(rows.map(({ item }) => item));
  const photos = new Map(
    [...free.values()].filter(isLonePhoto).map((one) => [rowsNaming(one.fileName)[0], one]),
  );
  pairBy(({ item }) => photos.get(item));

  // Twins, and garments without names. Two that came with different photos are not the same.
  const tellsKinds = rows.some(({ item }) => item.name === '' && item.kind !== null);
  for (const namesPhoto of [true, false]) {
    const alike = freeBy((one) =>
      one.isSample || isLonePhoto(one) || (namesPhoto && one.fileName !== '')
        ? ''
        : identity(one, tellsKinds),
    );
    pairBy(({ item }) =>
      (item.fileName !== '') === namesPhoto ? alike.get(identity(item, tellsKinds))?.shift() : null,
    );
  }

  // Where the other rows of a repeated name have found their garments, the one left is the edited one.
  const rivalsOf = (row: SheetRow, index: number): KnownGarment[] =>
    paired.has(row) ? [] : (matches[index]?.rivals ?? []).flatMap(({ id }) => free.get(id) ?? []);
  const rivals = rows.map(rivalsOf);
  const claims = indexBy(rivals, (garments) => garments.map(({ id }) => id));
  pairBy((row, index) => {
    const [only, other] = rivals[index] ?? [];
    const isLast = only && !other && claims.get(only.id)?.length === 1;
    return isLast && !contradicts(row, only) ? only : null;
  });

  return rows.map((row, index) => ({
    row,
    garment: paired.get(row) ?? null,
    rivals: rivalsOf(row, index),
  }));
}
