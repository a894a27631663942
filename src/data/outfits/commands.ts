import { isDay, type Day } from '@/domain/day';
import { InvalidInput, UserError } from '@/domain/errors';
import { isActive } from '@/domain/item/item';
import { checkOutfit } from '@/domain/outfit/input';
import { NOTE_LENGTH, type Outfit } from '@/domain/outfit/outfit';
import { characterCount } from '@/domain/text';

import { readItems } from '../items/reads';
import { requireOpenDay } from '../limits';
import type { Store, Transaction } from '../store';
import {
  isSameEntry,
  readDayEntry,
  withoutDeleted,
  writeDayEntry,
  type DayChange,
  type DayEntry,
} from './dayEntry';

/** What to do when the day has an outfit already. `ask` throws `DayTaken`. */
export type WhenTaken = 'ask' | 'replace' | 'add';

export class DayTaken extends UserError {
  constructor(readonly outfit: Outfit) {
    super({ code: 'day-taken' });
  }
}

function joinedNotes(first: string, second: string): string {
  const note = [...new Set([first, second])].filter((text) => text !== '').join(' · ');
  if (characterCount(note) <= NOTE_LENGTH) return note;
  throw new InvalidInput({ note: { code: 'joined-notes-too-long', limit: NOTE_LENGTH } });
}

/** A made-up note gives way to one that the user wrote. */
function joined(first: DayEntry, second: DayEntry): DayEntry {
  const notes = [first, second].filter(({ note }) => note !== '');
  const own = notes.filter(({ isSampleNote }) => !isSampleNote).map(({ note }) => note);
  return {
    note: own.length > 0 ? joinedNotes(own[0] ?? '', own[1] ?? '') : (notes[0]?.note ?? ''),
    isSampleNote: own.length === 0 && notes.length > 0,
    wears: { ...first.wears, ...second.wears },
  };
}

/** What an edit leaves as it was keeps its mark. All else is the user's own. */
function entryFor({ note, itemIds }: Outfit, edited: DayEntry | null): DayEntry {
  return {
    note,
    isSampleNote: note === edited?.note && edited.isSampleNote,
    wears: Object.fromEntries(itemIds.map((id) => [id, edited?.wears[id] ?? 'own'])),
  };
}

/** Archived items may stay in the outfit that has them, or move with it, but join no other. */
async function requireWearable(tx: Transaction, ids: string[], worn: string[]): Promise<void> {
  const items = await readItems(tx, ids);
  if (items.length < ids.length) throw new UserError({ code: 'one-item-deleted' });
  const archived = items.find((item) => !isActive(item) && !worn.includes(item.id));
  if (archived) throw new InvalidInput({ itemIds: { code: 'item-archived', item: archived } });
}

async function putEntry(
  tx: Transaction,
  date: Day,
  entry: DayEntry,
  whenTaken: WhenTaken,
  movedIds: string[] = [],
): Promise<DayChange> {
  const before = await readDayEntry(tx, date);
  // An outfit already there lies in the future only through travel, and stays editable.
  if (before === null && date > tx.today.day) {
    throw new InvalidInput({ date: { code: 'outfit-in-future' } });
  }
  requireOpenDay(tx, date);
  const worn = Object.keys(before?.wears ?? {});
  if (before && whenTaken === 'ask') throw new DayTaken({ date, note: before.note, itemIds: worn });

  const after = before && whenTaken === 'add' ? joined(before, entry) : entry;
  await requireWearable(tx, Object.keys(after.wears), [...worn, ...movedIds]);
  await writeDayEntry(tx, date, after);
  return { date, before, after };
}

async function dropEntry(tx: Transaction, date: Day): Promise<DayChange> {
  requireOpenDay(tx, date);
  const before = await readDayEntry(tx, date);
  await writeDayEntry(tx, date, null);
  return { date, before, after: null };
}

export async function putOutfit(
  tx: Transaction,
  input: Outfit,
  whenTaken: WhenTaken,
): Promise<DayChange[]> {
  const outfit = checkOutfit(input);
  return [await putEntry(tx, outfit.date, entryFor(outfit, null), whenTaken)];
}

// Each command gives what it changed, for `undoDayChanges`.

export function logOutfit(
  store: Store,
  outfit: Outfit,
  whenTaken: WhenTaken,
): Promise<DayChange[]> {
  return store.write((tx) => putOutfit(tx, outfit, whenTaken));
}

export function editOutfit(store: Store, input: Outfit): Promise<DayChange[]> {
  return store.write(async (tx) => {
    const outfit = checkOutfit(input);
    const entry = entryFor(outfit, await readDayEntry(tx, outfit.date));
    return [await putEntry(tx, outfit.date, entry, 'replace')];
  });
}

export function moveOutfit(
  store: Store,
  from: Day,
  to: Day,
  whenTaken: WhenTaken,
): Promise<DayChange[]> {
  return store.write(async (tx) => {
    if (!isDay(to)) throw new InvalidInput({ date: { code: 'not-a-day' } });
    const entry = await readDayEntry(tx, from);
    if (entry === null) throw new UserError({ code: 'outfit-deleted' });
    if (from === to) return [];
    const left = await dropEntry(tx, from);
    return [left, await putEntry(tx, to, entry, whenTaken, Object.keys(entry.wears))];
  });
}

export function deleteOutfit(store: Store, day: Day): Promise<DayChange[]> {
  return store.write(async (tx) => [await dropEntry(tx, day)]);
}

/** Puts the days back as they were, unless something else has changed them since. */
export function undoDayChanges(store: Store, changes: readonly DayChange[]): Promise<void> {
  return store.write(async (tx) => {
    for (const { date, before, after } of changes) {
      if (!isSameEntry(await readDayEntry(tx, date), await withoutDeleted(tx, after))) {
        throw new UserError({ code: 'day-changed' });
      }
      await writeDayEntry(tx, date, await withoutDeleted(tx, before));
    }
  });
}
