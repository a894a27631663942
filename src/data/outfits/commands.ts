import { isDay, type Day } from '@/domain/day';
import { InvalidInput, UserError } from '@/domain/errors';
import { changesOf } from '@/domain/outfit/changes';
import { checkOutfit } from '@/domain/outfit/input';
import { NOTE_LENGTH, type Outfit } from '@/domain/outfit/outfit';
import { characterCount } from '@/domain/text';

import { moveDayPhoto } from '../days/photos';
import { requireOpenDay } from '../limits';
import { revertPlans } from '../plans/commands';
import type { PlanEntry } from '../plans/planEntry';
import { settlePlan } from '../plans/settle';
import type { Store, Transaction } from '../store';
import {
  isSameEntry,
  readDayEntry,
  withoutDeleted,
  writeDayEntry,
  type DayChange,
  type DayEntry,
} from './dayEntry';
import { requireWearable } from './wearable';

/**
 * What to do when the day has an outfit already. `ask` throws `DayTaken`, `add` makes a further
 * change of clothes, and `join` puts the items in the latest one.
 */
export type WhenTaken = 'ask' | 'replace' | 'add' | 'join';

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

/** Clothes that are all on already are no change. */
function joinedChanges(first: string[][], second: string[][], how: 'add' | 'join'): string[][] {
  const latest = first.at(-1) ?? [];
  const together = [...new Set([latest, ...second].flat())];
  return how === 'join' || together.length === latest.length
    ? [...first.slice(0, -1), together]
    : [...first, ...second];
}

/** A made-up note gives way to one that the user wrote. */
function joined(first: DayEntry, second: DayEntry, how: 'add' | 'join'): DayEntry {
  const notes = [first, second].filter(({ note }) => note !== '');
  const own = notes.filter(({ isSampleNote }) => !isSampleNote).map(({ note }) => note);
  return {
    note: own.length > 0 ? joinedNotes(own[0] ?? '', own[1] ?? '') : (notes[0]?.note ?? ''),
    isSampleNote: own.length === 0 && notes.length > 0,
    wears: { ...first.wears, ...second.wears },
    changes: joinedChanges(first.changes, second.changes, how),
  };
}

/** What an edit leaves as it was keeps its mark. All else is the user's own. */
function entryFor(outfit: Outfit, edited: DayEntry | null): DayEntry {
  const { note, itemIds } = outfit;
  return {
    note,
    isSampleNote: note === edited?.note && edited.isSampleNote,
    wears: Object.fromEntries(itemIds.map((id) => [id, edited?.wears[id] ?? 'own'])),
    changes: changesOf(outfit),
  };
}

/** A plan that is worn hands on its note, unless the day has another. */
function withNoteOf(plan: PlanEntry | undefined, entry: DayEntry): DayEntry {
  return plan?.note && ['', plan.note].includes(entry.note)
    ? { ...entry, note: plan.note, isSampleNote: plan.isSample }
    : entry;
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

  const keepsBoth = whenTaken === 'add' || whenTaken === 'join';
  const whole = before && keepsBoth ? joined(before, entry, whenTaken) : entry;
  const itemIds = Object.keys(whole.wears);
  await requireWearable(tx, itemIds, [...worn, ...movedIds]);
  const plan = await settlePlan(tx, date, itemIds);
  const after = withNoteOf(plan.worn, whole);
  await writeDayEntry(tx, date, after);
  return { date, before, after, plan: plan.change };
}

async function dropEntry(tx: Transaction, date: Day): Promise<DayChange> {
  requireOpenDay(tx, date);
  const before = await readDayEntry(tx, date);
  await writeDayEntry(tx, date, null);
  // A plan that this outfit overtook must not come back.
  const plan = before && (await settlePlan(tx, date, []));
  return { date, before, after: null, plan: plan?.change };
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
    const arrived = await putEntry(tx, to, entry, whenTaken, Object.keys(entry.wears));
    return [left, (await moveDayPhoto(tx, from, to)) ? { ...arrived, photoFrom: from } : arrived];
  });
}

export function deleteOutfit(store: Store, day: Day): Promise<DayChange[]> {
  return store.write(async (tx) => [await dropEntry(tx, day)]);
}

/** Puts the days back as they were, unless something else has changed them since. */
export function undoDayChanges(store: Store, changes: readonly DayChange[]): Promise<void> {
  return store.write(async (tx) => {
    for (const { date, before, after, plan, photoFrom } of changes) {
      if (!isSameEntry(await readDayEntry(tx, date), await withoutDeleted(tx, after))) {
        throw new UserError({ code: 'day-changed' });
      }
      await writeDayEntry(tx, date, await withoutDeleted(tx, before));
      if (plan) await revertPlans(tx, [plan]);
      if (photoFrom) await moveDayPhoto(tx, date, photoFrom);
    }
  });
}
