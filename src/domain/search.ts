import type { Item } from './item';
import type { Tag } from './tag';
import { foldForSearch } from './text';

const foldedText = new WeakMap<Item, string>();

function searchableText(item: Item): string {
  let text = foldedText.get(item);
  if (text === undefined) {
    text = foldForSearch(
      `${item.name} ${item.brand} ${item.size} ${item.category} ${item.color ?? ''}`,
    );
    foldedText.set(item, text);
  }
  return text;
}

/** The items in which every typed word occurs, in any field or tag and in any order. */
export function searchItems(items: Item[], tags: readonly Tag[], query: string): Item[] {
  const words = foldForSearch(query)
    .split(/\s+/)
    .filter((word) => word !== '')
    .map((word) => ({
      word,
      tagIds: new Set(
        tags.filter((tag) => foldForSearch(tag.name).includes(word)).map((tag) => tag.id),
      ),
    }));
  if (words.length === 0) return items;
  return items.filter((item) =>
    words.every(
      ({ word, tagIds }) =>
        searchableText(item).includes(word) ||
        (tagIds.size > 0 && item.tagIds.some((id) => tagIds.has(id))),
    ),
  );
}
