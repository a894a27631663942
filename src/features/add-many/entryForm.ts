import type { WaitingChanges } from '@/data/waiting/commands';
import { changedFields, sharedFields, type FieldName } from '@/domain/item/fields';
import type { ItemInput } from '@/domain/item/input';
import type { Tag } from '@/domain/item/tag';
import { foldCase } from '@/domain/text';
import { distinctTags, standing, type WaitingItem } from '@/domain/waiting/entry';

/** The editor follows the guesses for these by itself. */
const GUESSED: readonly FieldName[] = ['category', 'color'];

/** What all the entries agree on, as the item form's input. Where they differ it is blank. */
export function sharedInput(entries: readonly WaitingItem[], tags: readonly Tag[]): ItemInput {
  const all = entries.map((entry) => ({ ...entry, ...standing(entry) }));
  const tagLists = new Map(entries.map(({ tagNames }) => [tagNames.join('\n'), tagNames]));
  const folded = [...tagLists.values()].map((names) => new Set(names.map(foldCase)));
  const isOnAll = (tag: Tag): boolean => {
    const name = foldCase(tag.name);
    return folded.every((names) => names.has(name));
  };
  return { ...sharedFields(all), tagIds: tags.filter(isOnAll).map((tag) => tag.id) };
}

/** Tags from a spreadsheet that do not exist yet. */
export function unmadeTags(entries: readonly WaitingItem[], tags: readonly Tag[]): string[] {
  return distinctTags(
    entries.flatMap((entry) => entry.tagNames),
    tags.map((tag) => tag.name),
  );
}

/** Only what the user changed, so that each entry keeps the rest of its own. */
export function typedChanges(
  before: ItemInput,
  after: ItemInput,
  tags: readonly Tag[],
): WaitingChanges & { addTags: string[]; removeTags: string[] } {
  const changed = changedFields(before, after).filter(
    (key) => key !== 'currency' && !GUESSED.includes(key),
  );
  const onlyIn = (one: ItemInput, other: ItemInput): string[] => {
    const [ids, otherIds] = [new Set(one.tagIds), new Set(other.tagIds)];
    return tags.filter(({ id }) => ids.has(id) && !otherIds.has(id)).map((tag) => tag.name);
  };
  const hasNewCurrency = after.priceCents !== null && after.currency !== before.currency;
  return {
    ...Object.fromEntries(changed.map((key) => [key, after[key]])),
    ...(hasNewCurrency && { currency: after.currency }),
    addTags: onlyIn(after, before),
    removeTags: onlyIn(before, after),
  };
}
