import { CATEGORIES, type Category } from '../item/choices';
import type { Item } from '../item/item';
import type { Habits } from './habits';
import { competes } from './pairing';

/** What the user asked suggestions to keep to. */
export interface Wishes {
  /** Pieces that every suggestion must have. */
  locked: readonly Item[];
  tagId: string | null;
}

/** The pieces that suggestions choose from, and the ways that they can make an outfit. */
export interface Rail {
  pieces: Readonly<Record<Category, readonly Item[]>>;
  /** Each lists the categories still to fill beside the locked pieces. */
  shapes: Category[][];
}

const BASES: readonly (readonly Category[])[] = [['top', 'bottom'], ['dress']];

/** Those that pass, or all of them when none does. */
function preferring<T>(values: readonly T[], passes: (value: T) => boolean): readonly T[] {
  const passing = values.filter(passes);
  return passing.length > 0 ? passing : values;
}

/**
 * A tag and the need for rest each narrow a category only while something is left in it, because
 * an outfit still needs shoes when no pair has the tag or the only pair was worn yesterday.
 */
export function fillRail(habits: Habits, { locked, tagId }: Wishes): Rail {
  const hasTag = (item: Item): boolean => tagId !== null && item.tagIds.includes(tagId);
  const isRested = (item: Item): boolean => !habits.needsRest(item);
  const pieces = { ...habits.closet };
  for (const category of CATEGORIES) {
    const all = pieces[category];
    pieces[category] = preferring(tagId === null ? all : preferring(all, hasTag), isRested);
  }
  const leadsWith = (category: Category | undefined, test: (item: Item) => boolean): boolean =>
    pieces[category ?? 'other'].slice(0, 1).some(test);
  const isTagged = (category: Category): boolean => leadsWith(category, hasTag);
  const isLocked = (category: Category): boolean =>
    locked.some((item) => item.category === category);

  const wearable = BASES.filter((base) => base.every((category) => pieces[category].length > 0));
  const suitsLocks = wearable.filter((base) =>
    base.every(
      (category) => isLocked(category) || !locked.some((item) => competes(item.category, category)),
    ),
  );
  const tagged = preferring(suitsLocks, (base) => base.some(isTagged));
  const bases = preferring(tagged, ([first]) => leadsWith(first, isRested));

  const shapes = bases.map((base) => {
    const shape = [...base, ...habits.extras];
    // A tag that only coats have brings a coat, whatever the season.
    const tagBearer = shape.some(isTagged)
      ? undefined
      : CATEGORIES.find((one) => isTagged(one) && !base.some((other) => competes(one, other)));
    if (tagBearer) shape.push(tagBearer);
    return shape.filter((category) => pieces[category].length > 0 && !isLocked(category));
  });
  return { pieces, shapes };
}
