import type { WaitingChanges } from '@/data/waiting/commands';
import type { ItemInput } from '@/domain/item/input';
import type { Tag } from '@/domain/item/tag';
import { foldCase } from '@/domain/text';
import { distinctTags, standing, type WaitingItem } from '@/domain/waiting/entry';

const TYPED_FIELDS = [
  'name',
  'brand',
  'size',
  'priceCents',
  'purchaseDate',
  'earlierWears',
  'favorite',
] as const;

/** What all the entries agree on, as the item form's input. Where they differ it is blank. */
export function sharedInput(entries: readonly WaitingItem[], tags: readonly Tag[]): ItemInput {
  const all = entries.map((entry) => ({ ...entry, ...standing(entry) }));
  const shared = <Key extends keyof WaitingItem>(key: Key): WaitingItem[Key] | undefined =>
    all.every((entry) => entry[key] === all[0]?.[key]) ? all[0]?.[key] : undefined;
  const tagLists = new Map(entries.map(({ tagNames }) => [tagNames.join('\n'), tagNames]));
  const folded = [...tagLists.values()].map((names) => new Set(names.map(foldCase)));
  const isOnAll = (tag: Tag): boolean => {
    const name = foldCase(tag.name);
    return folded.every((names) => names.has(name));
  };
  return {
    name: shared('name') ?? '',
    category: shared('category') ?? null,
    color: shared('color') ?? null,
    brand: shared('brand') ?? '',
    size: shared('size') ?? '',
    priceCents: shared('priceCents') ?? null,
    currency: all[0]?.currency ?? '',
    purchaseDate: shared('purchaseDate') ?? null,
    earlierWears: shared('earlierWears') ?? 0,
    favorite: shared('favorite') ?? false,
    tagIds: tags.filter(isOnAll).map((tag) => tag.id),
  };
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
  const changed = TYPED_FIELDS.filter((key) => after[key] !== before[key]);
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
