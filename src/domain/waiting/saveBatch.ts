import { foldCase } from '../text';
import { distinctTags, type WaitingItem } from './entry';

export interface SaveRoom {
  items: number;
  tags: number;
  existingTags: readonly string[];
}

export interface SaveBatch {
  /** The entries that fit, each with the tags that it is saved with. */
  saved: WaitingItem[];
  newTags: string[];
  /** Entries left waiting because the plan has no room for more items. */
  pastItemLimit: number;
  /** Entries left waiting because the plan has no room for their tags. */
  pastTagLimit: number;
  /** The tags that found no room. */
  extraTags: string[];
}

/**
 * Takes complete entries in order until the plan is full. One whose tags do not fit keeps
 * waiting, with all of them, unless the user agreed to leave those tags off.
 */
export function batchToSave(
  entries: readonly WaitingItem[],
  room: SaveRoom,
  extraTags: 'wait' | 'leave-off',
): SaveBatch {
  const known = new Set(room.existingTags.map(foldCase));
  const isKnown = (name: string): boolean => known.has(foldCase(name));
  const batch: SaveBatch = {
    saved: [],
    newTags: [],
    pastItemLimit: 0,
    pastTagLimit: 0,
    extraTags: [],
  };

  for (const entry of entries) {
    if (batch.saved.length >= room.items) {
      batch.pastItemLimit++;
      continue;
    }
    for (const name of entry.tagNames) {
      if (isKnown(name) || batch.newTags.length >= room.tags) continue;
      known.add(foldCase(name));
      batch.newTags.push(name);
    }
    const extra = entry.tagNames.filter((name) => !isKnown(name));
    batch.extraTags.push(...extra);
    if (extra.length > 0 && extraTags === 'wait') batch.pastTagLimit++;
    else batch.saved.push({ ...entry, tagNames: entry.tagNames.filter(isKnown) });
  }

  const used = new Set(batch.saved.flatMap((entry) => entry.tagNames.map(foldCase)));
  return {
    ...batch,
    newTags: batch.newTags.filter((name) => used.has(foldCase(name))),
    extraTags: distinctTags(batch.extraTags),
  };
}
