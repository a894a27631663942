import { bucketsOf } from '../lists';
import { CATEGORIES, type Category } from './choices';
import type { Item } from './item';
import { isBuiltInKind, kindsOf, ownKindName, type Kind, type OwnKind } from './kinds';
import type { Compare } from './nameOrder';

export const GROUPINGS = ['none', 'category', 'kind'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export interface ItemGroup {
  id: string;
  category: Category;
  /** Left out for a whole category. Null for those of its items that have no kind. */
  kind?: Kind | null;
  items: Item[];
}

function byKind({ category, items }: ItemGroup, compare: Compare): ItemGroup[] {
  const buckets = bucketsOf(items, (item) => item.kind);
  const own = [...buckets.keys()]
    .filter((kind): kind is OwnKind => kind !== null && !isBuiltInKind(kind))
    .sort((a, b) => compare(ownKindName(a), ownKindName(b)));
  // A set, so that a stored kind of another category hides no item.
  const kinds = new Set([...kindsOf(category), ...own, ...buckets.keys()]);
  kinds.delete(null);
  return [...kinds, null].flatMap((kind) => {
    const members = buckets.get(kind);
    return members ? { id: `${category}/${kind ?? ''}`, category, kind, items: members } : [];
  });
}

/** Groups follow the form's order, and the items in each keep theirs. None is empty. */
export function groupItems(
  items: readonly Item[],
  by: Exclude<Grouping, 'none'>,
  compare: Compare,
): ItemGroup[] {
  const buckets = bucketsOf(items, (item) => item.category);
  const categories = CATEGORIES.flatMap((category) => {
    const members = buckets.get(category);
    return members ? { id: category, category, items: members } : [];
  });
  return by === 'category' ? categories : categories.flatMap((group) => byKind(group, compare));
}
