import { remembered } from '../remembered';
import { foldCase } from '../text';
import { AVAILABILITIES } from './choices';
import { FIELDS, type FieldsThatAre } from './fields';
import { isActive, type Item } from './item';
import type { Tag } from './tag';
import { valuesIn } from './values';

export type FilteredField = FieldsThatAre<'filtered'>;

/** What has values to choose from. */
export type Facet = FilteredField | 'tag' | 'availability';

/** One active chip. */
export interface Filter {
  by: Facet | 'favorite' | 'archived';
  value: string;
}

export const FAVORITES: Filter = { by: 'favorite', value: '' };
export const ARCHIVED: Filter = { by: 'archived', value: '' };

export function isSameFilter(a: Filter, b: Filter): boolean {
  return a.by === b.by && a.value === b.value;
}

/** Thousands of items share a few brands and sizes, so each spelling is folded once. */
const cachedFold = (): typeof foldCase => remembered(foldCase);

function testFor(by: Filter['by'], values: string[]): (item: Item) => boolean {
  if (by === 'archived') return (item) => !isActive(item);
  if (by === 'favorite') return (item) => item.favorite;
  if (by === 'tag') return (item) => item.tagIds.some((id) => values.includes(id));
  if (by === 'availability') return (item) => isActive(item) && values.includes(item.availability);
  const fold = cachedFold();
  const wanted = values.map(fold);
  const isWanted = (value: string): boolean => wanted.includes(fold(value));
  return (item) => valuesIn(item, by).some(isWanted);
}

/** Chips for one field widen the result, and chips for different ones narrow it. */
export function filterItems(items: readonly Item[], filters: readonly Filter[]): Item[] {
  const groups = new Map<Filter['by'], string[]>();
  for (const { by, value } of filters) groups.set(by, [...(groups.get(by) ?? []), value]);
  let shown = groups.has('archived') ? [...items] : items.filter(isActive);
  for (const [by, values] of groups) shown = shown.filter(testFor(by, values));
  return shown;
}

/** Each value in use once, however it was capitalized, the most common first. */
function valuesInUse(items: readonly Item[], name: FilteredField): string[] {
  const fold = cachedFold();
  const groups = new Map<string, { value: string; count: number }>();
  for (const item of items) {
    for (const value of valuesIn(item, name)) {
      const count = (groups.get(fold(value))?.count ?? 0) + 1;
      // The oldest item comes last, so its spelling stays put as others are added.
      groups.set(fold(value), { value, count });
    }
  }
  return [...groups.values()].sort((a, b) => b.count - a.count).map((group) => group.value);
}

/** The chips on offer for one facet. */
export function filterOptions(by: Facet, items: readonly Item[], tags: readonly Tag[]): Filter[] {
  if (by === 'tag') return tags.map(({ id }) => ({ by, value: id }));
  if (by === 'availability') return AVAILABILITIES.map((value) => ({ by, value }));
  const spec = FIELDS[by];
  const values: readonly string[] = 'options' in spec ? spec.options : valuesInUse(items, by);
  return values.map((value) => ({ by, value }));
}
