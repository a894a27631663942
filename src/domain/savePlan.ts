import { foldCase } from './text';
import { distinctTags, type WaitingItem } from './waiting';

export interface SaveRoom {
  items: number;
  tags: number;
  existingTags: readonly string[];
}

export interface SavePlan {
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
export function planSave(
  entries: readonly WaitingItem[],
  room: SaveRoom,
  extraTags: 'wait' | 'leave-off',
): SavePlan {
  const known = new Set(room.existingTags.map(foldCase));
  const isKnown = (name: string): boolean => known.has(foldCase(name));
  const plan: SavePlan = {
    saved: [],
    newTags: [],
    pastItemLimit: 0,
    pastTagLimit: 0,
    extraTags: [],
  };

  for (const entry of entries) {
    if (plan.saved.length >= room.items) {
      plan.pastItemLimit++;
      continue;
    }
    for (const name of entry.tagNames) {
      if (isKnown(name) || plan.newTags.length >= room.tags) continue;
      known.add(foldCase(name));
      plan.newTags.push(name);
    }
    const extra = entry.tagNames.filter((name) => !isKnown(name));
    plan.extraTags.push(...extra);
    if (extra.length > 0 && extraTags === 'wait') plan.pastTagLimit++;
    else plan.saved.push({ ...entry, tagNames: entry.tagNames.filter(isKnown) });
  }

  const used = new Set(plan.saved.flatMap((entry) => entry.tagNames.map(foldCase)));
  return {
    ...plan,
    newTags: plan.newTags.filter((name) => used.has(foldCase(name))),
    extraTags: distinctTags(plan.extraTags),
  };
}
