import type { Day } from '../day';
import type { ChangeMasks } from '../outfit/changes';
import type { LoggedDay } from './diary';
import { addedWears, withNote } from './merge';

export type Wear = readonly [garmentId: string, date: Day, inChanges: number];

/** What a log adds to the days that are stored. */
export interface Additions {
  wears: Wear[];
  notes: Map<Day, string>;
  alreadyThere: number;
  unmatched: number;
  /** Days whose own note leaves no room for the log's. */
  crowdedNotes: number;
}

/** `ids` gives the garment for each key that is not left out. */
export function additionsOf(
  log: ReadonlyMap<Day, LoggedDay>,
  ids: ReadonlyMap<string, string>,
  stored: ReadonlyMap<Day, LoggedDay>,
): Additions {
  const all: Additions = {
    wears: [],
    notes: new Map(),
    alreadyThere: 0,
    unmatched: 0,
    crowdedNotes: 0,
  };
  for (const [date, day] of log) {
    const { note = '', masks = {} } = stored.get(date) ?? {};
    const logged: ChangeMasks = {};
    for (const [key, mask] of Object.entries(day.masks)) {
      const id = ids.get(key);
      if (id === undefined) all.unmatched++;
      else logged[id] = (logged[id] ?? 0) | mask;
    }
    const count = Object.keys(logged).length;
    const added = Object.entries(addedWears(masks, logged));
    for (const [id, mask] of added) all.wears.push([id, date, mask]);
    all.alreadyThere += count - added.length;

    // A day that gains nothing has had its note, which the user may have rewritten since.
    if (count === 0 || (added.length === 0 && note !== '')) continue;
    const both = withNote(note, day.note);
    if (both === null) all.crowdedNotes++;
    else if (both !== note) all.notes.set(date, both);
  }
  return all;
}
