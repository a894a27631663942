import { readCatalog } from '@/data/items/reads';
import { readOutfits } from '@/data/outfits/reads';
import { todayOn } from '@/data/ports/clock';
import { readGarments } from '@/data/spreadsheet/garments';
import type { Store } from '@/data/store';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { readWaiting } from '@/data/waiting/reads';
import { saveWaiting } from '@/data/waiting/save';
import { importLog } from '@/data/wear-log/commands';
import { changesOf } from '@/domain/outfit/changes';
import { readTable, type Table } from '@/domain/spreadsheet/table';
import type { Answers } from '@/domain/wear-log/pairing';
import { readLog, type LogChoices } from '@/domain/wear-log/reading';
import { guessLog } from '@/domain/wear-log/roles';
import { itemName } from '@/text/itemName';

import { fakePhoto, TODAY } from './testStore';

/** Reads CSV text, or a table, as the preview of a log does before the user changes anything. */
export function readLogCsv(sheet: string | Table, choices: Partial<LogChoices> = {}) {
  const table =
    typeof sheet === 'string' ? readTable('log.csv', new TextEncoder().encode(sheet)) : sheet;
  const guess = guessLog(table, TODAY);
  const reading = readLog(table, {
    ...{ roles: guess.roles, dateOrder: null, year: null, decimalMark: '.', currency: 'USD' },
    ...{ today: TODAY, known: [], nameOf: itemName },
    ...choices,
  });
  return { ...guess, ...reading };
}

export async function importLogCsv(store: Store, text: string, answers?: Answers) {
  const known = await store.read(readGarments);
  const reading = readLogCsv(text, { known, today: todayOn(store.clock).day });
  if (!reading.isLog) throw new Error(`Taken for a closet: ${text}`);
  return importLog(store, reading, answers);
}

/** Gives the waiting rows of these names, or all of them, a photo and saves them. */
export async function photographAndSave(store: Store, ...names: string[]) {
  const entries = (await store.read(readWaiting)).filter(
    ({ name }) => names.length === 0 || names.includes(name),
  );
  const photos = entries.map(({ id }) => ({ entryId: id, fileName: '', photo: fakePhoto() }));
  await addWaitingPhotos(store, photos, 'USD');
  await saveWaiting(store);
}

/** A day as `Jeans + Tee / Dress (note)`. */
export function dayText(
  changes: readonly (readonly (string | undefined)[])[],
  note: string,
): string {
  return changes.map((names) => [...names].sort().join(' + ')).join(' / ') + (note && ` (${note})`);
}

/** The stored days, and each item's earlier and logged wears. */
export async function historyOf(store: Store) {
  const items = await store.read(readCatalog);
  const names = new Map(items.map((item) => [item.id, itemName(item)]));
  const days = (await store.read(readOutfits)).map((outfit): [string, string] => [
    outfit.date,
    dayText(
      changesOf(outfit).map((ids) => ids.map((id) => names.get(id))),
      outfit.note,
    ),
  ]);
  return {
    days: Object.fromEntries(days),
    wears: Object.fromEntries(
      items.map((one) => [itemName(one), [one.earlierWears, one.loggedWears]]),
    ),
  };
}
