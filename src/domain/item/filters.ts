import { capitalize, foldCase } from '../text';
import { CATEGORIES, COLORS, isActive, type Item } from './item';
import type { Tag } from './tag';

export type ValueKind = 'category' | 'color' | 'brand' | 'size' | 'tag';

/** One active chip. */
export interface Filter {
  kind: ValueKind | 'favorite' | 'archived';
  value: string;
}

export const FAVORITES: Filter = { kind: 'favorite', value: '' };
export const ARCHIVED: Filter = { kind: 'archived', value: '' };

export function isSameFilter(a: Filter, b: Filter): boolean {
  return a.kind === b.kind && a.value === b.value;
}

/** Thousands of items share a few brands and sizes, so each spelling is folded once. */
function cachedFold(): (text: string) => string {
  const folded = new Map<string, string>();
  return (text) => {
    if (!folded.has(text)) folded.set(text, foldCase(text));
    return folded.get(text) ?? text;
  };
}

/** Chips of one kind widen the result and different kinds narrow it. */
export function filterItems(items: readonly Item[], filters: readonly Filter[]): Item[] {
  const fold = cachedFold();
  const wanted = (kind: Filter['kind']): string[] =>
    filters.filter((filter) => filter.kind === kind).map((filter) => filter.value);
  const [categories, colors, tagIds] = [wanted('category'), wanted('color'), wanted('tag')];
  const [brands, sizes] = [wanted('brand').map(fold), wanted('size').map(fold)];
  const onlyFavorites = wanted('favorite').length > 0;
  const showsActive = wanted('archived').length === 0;
  return items.filter(
    (item) =>
      isActive(item) === showsActive &&
      (!onlyFavorites || item.favorite) &&
      (categories.length === 0 || categories.includes(item.category)) &&
      (colors.length === 0 || colors.includes(item.color ?? '')) &&
      (brands.length === 0 || brands.includes(fold(item.brand))) &&
      (sizes.length === 0 || sizes.includes(fold(item.size))) &&
      (tagIds.length === 0 || item.tagIds.some((id) => tagIds.includes(id))),
  );
}

export function filterLabel(filter: Filter, tags: readonly Tag[]): string {
  if (filter.kind === 'tag') return tags.find((tag) => tag.id === filter.value)?.name ?? '';
  return filter.kind === 'brand' || filter.kind === 'size'
    ? filter.value
    : capitalize(filter.value);
}

/** Each brand or size once, however it was capitalized, the most common first. */
function typedValues(items: readonly Item[], kind: 'brand' | 'size'): string[] {
  const fold = cachedFold();
  const groups = new Map<string, { value: string; count: number }>();
  for (const { [kind]: value } of items) {
    if (value === '') continue;
    const count = (groups.get(fold(value))?.count ?? 0) + 1;
    // The oldest item comes last, so its spelling stays put as others are added.
    groups.set(fold(value), { value, count });
  }
  return [...groups.values()].sort((a, b) => b.count - a.count).map((group) => group.value);
}

/** The chips on offer for one kind. */
export function filterOptions(
  kind: ValueKind,
  items: readonly Item[],
  tags: readonly Tag[],
): Filter[] {
  const values = {
    category: () => CATEGORIES,
    color: () => COLORS,
    brand: () => typedValues(items, 'brand'),
    size: () => typedValues(items, 'size'),
    tag: () => tags.map((tag) => tag.id),
  }[kind]();
  return values.map((value) => ({ kind, value }));
}
