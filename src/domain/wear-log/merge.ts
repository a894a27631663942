import { MOST_CHANGES, type ChangeMasks } from '../outfit/changes';
import { NOTE_LENGTH } from '../outfit/outfit';
import { characterCount } from '../text';

const BITS = Array.from({ length: MOST_CHANGES }, (_, change) => 1 << change);
const LAST_BIT = 1 << (MOST_CHANGES - 1);

const union = (masks: ChangeMasks): number => Object.values(masks).reduce((a, b) => a | b, 0);

/**
 * The wears that a log adds to a day, each with its changes of clothes. A change that shares pieces
 * with one of the day's is that one, and any other is a further change. A mask of 0 says nothing of
 * changes, and goes with the rest of the day. What is there already stays as it is.
 */
export function addedWears(stored: ChangeMasks, logged: ChangeMasks): ChangeMasks {
  const ids = Object.keys(logged);
  const added: ChangeMasks = {};
  for (const id of ids) if (!(id in stored)) added[id] = logged[id] || 1;
  const present = union(stored);
  if (present === 0 || Object.keys(added).length === 0) return added;

  const placed: ChangeMasks = {};
  let taken = 0;
  for (const change of [...BITS.filter((bit) => union(logged) & bit), 0]) {
    const pieces = ids.filter((id) => (change === 0 ? !logged[id] : (logged[id] ?? 0) & change));
    const shared = (bit: number): number => pieces.filter((id) => (stored[id] ?? 0) & bit).length;
    const open = change === 0 ? present : present & ~taken;
    const [closest = 0] = BITS.filter((bit) => open & bit).sort(
      (a, b) => shared(b) - shared(a) || Number(b === change) - Number(a === change),
    );
    const further = BITS.find((bit) => bit >= change && !((present | taken) & bit)) ?? LAST_BIT;
    const bit = change === 0 || shared(closest) > 0 ? closest : further;
    taken |= bit;
    for (const id of pieces) if (id in added) placed[id] = (placed[id] ?? 0) | bit;
  }
  return placed;
}

/** A day's note with another after it, unless it has that already. Null if both do not fit. */
export function withNote(note: string, more: string): string | null {
  if (note.includes(more)) return note;
  const both = more.includes(note) ? more : `${note} · ${more}`;
  return characterCount(both) <= NOTE_LENGTH ? both : null;
}
