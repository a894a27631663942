import type { Day } from '../day';
import { indexBy } from '../lists';
import type { Garment } from '../matching/garment';
import type { SheetRow } from '../spreadsheet/reading';
import type { pairRows } from '../spreadsheet/updates/pairing';
import type { LoggedDay } from './diary';
import type { Answers, Pairing, Unknown } from './pairing';

/** What is stored already. */
export interface History {
  garments: Garment[];
  days: ReadonlyMap<Day, LoggedDay>;
}

export interface Decided extends Pairing {
  /** Where its wears go. */
  target: Garment | Unknown;
}

export function withTargets(
  pairings: readonly Pairing[],
  garments: readonly Garment[],
  { each, rest }: Answers,
): Decided[] {
  function targetOf({ logged, match, seemsNew }: Pairing): Decided['target'] {
    const answer = each.get(logged.key);
    if (typeof answer === 'object')
      return garments.find(({ id }) => id === answer.id) ?? 'left-out';
    return answer ?? match ?? (seemsNew ? rest : 'left-out');
  }
  return pairings.map((pairing) => ({ ...pairing, target: targetOf(pairing) }));
}

/** By key, for all that are not left out. A new garment goes by its key until it has an id. */
export function garmentIds(
  pairings: readonly Decided[],
  newIds: readonly string[] = [],
): Map<string, string> {
  const ids = new Map<string, string>();
  let made = 0;
  for (const { logged, target } of pairings) {
    if (target === 'left-out') continue;
    ids.set(logged.key, target === 'new' ? (newIds[made++] ?? logged.key) : target.id);
  }
  return ids;
}

/**
 * The part of a log that is a closet: its new garments, and the details in a sheet that has a row
 * for each. A log's spelling renames nothing.
 */
export function closetRows(pairings: readonly Decided[]): {
  rows: SheetRow[];
  pair: typeof pairRows;
} {
  const targets = new Map<SheetRow, string | null>();
  for (const { logged, target } of pairings) {
    const { row, hasDetails } = logged;
    if (target === 'new') targets.set({ ...row }, null);
    else if (target !== 'left-out' && hasDetails) {
      targets.set({ ...row, stated: { ...row.stated, name: undefined } }, target.id);
    }
  }
  // Of two rows that the user gave one garment, the first has the say.
  const outvoted = [...indexBy(targets, ([, id]) => [id ?? '']).values()].flatMap((same) =>
    same.slice(1),
  );
  for (const [row] of outvoted) targets.delete(row);
  return {
    rows: [...targets.keys()],
    pair(_, known) {
      const byId = new Map(known.map((garment) => [garment.id, garment]));
      return [...targets].map(([row, id]) => ({
        row,
        garment: byId.get(id ?? '') ?? null,
        rivals: [],
      }));
    },
  };
}

/** The `sheetNames` that change, so that no name is asked about again or lost by a renaming. */
export function namesToKeep(
  pairings: readonly Decided[],
  ids: ReadonlyMap<string, string>,
  garments: readonly Garment[],
): Map<string, string[]> {
  const byId = new Map(garments.map((garment) => [garment.id, garment]));
  const holders = indexBy(garments, ({ sheetNames }) => sheetNames);
  const names = new Map<string, string[]>();
  const namesOf = (id: string): string[] => names.get(id) ?? byId.get(id)?.sheetNames ?? [];
  for (const { logged } of pairings) {
    const { key, sheetId } = logged;
    const id = ids.get(key);
    if (id === undefined || id === sheetId || namesOf(id).includes(key)) continue;
    if (sheetId !== '' && byId.get(id)?.sheetId === sheetId) continue;
    for (const { id: other } of holders.get(key) ?? []) {
      names.set(
        other,
        namesOf(other).filter((one) => one !== key),
      );
    }
    names.set(id, [...namesOf(id), key]);
  }
  return names;
}
