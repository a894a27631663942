// The wardrobe's rules as plainly as they can be written, sharing no code with the app.

export interface NaiveItem {
  id: string;
  name: string;
  photo: string;
  morePhotos: string[];
  category: string;
  kind: string | null;
  notes: string;
  favorite: boolean;
  archived: boolean;
  availability: string;
  saleCents: number | null;
  tags: string[];
}

export interface NaiveWardrobe {
  items: NaiveItem[];
  tags: string[];
  outfits: { date: string; itemIds: string[] }[];
  looks: { name: string; itemIds: string[] }[];
}

export const emptyWardrobe = (): NaiveWardrobe => ({ items: [], tags: [], outfits: [], looks: [] });

/** The app must refuse the same command. */
export class Refused extends Error {}

export function refuseIf(condition: boolean): void {
  if (condition) throw new Refused();
}

export function itemIn(wardrobe: NaiveWardrobe, id: string): NaiveItem {
  const item = wardrobe.items.find((candidate) => candidate.id === id);
  refuseIf(item === undefined);
  return item!;
}

export function dropItem(wardrobe: NaiveWardrobe, id: string): void {
  const without = <T extends { itemIds: string[] }>(sets: T[]) =>
    sets
      .map((set) => ({ ...set, itemIds: set.itemIds.filter((other) => other !== id) }))
      .filter(({ itemIds }) => itemIds.length > 0);
  wardrobe.items = wardrobe.items.filter((item) => item.id !== id);
  wardrobe.outfits = without(wardrobe.outfits);
  wardrobe.looks = without(wardrobe.looks);
}

export function putOutfit(
  wardrobe: NaiveWardrobe,
  date: string,
  itemIds: string[],
  whenTaken: 'ask' | 'replace' | 'add',
  mayBeArchived: string[] = [],
): void {
  const worn = wardrobe.outfits.find((outfit) => outfit.date === date)?.itemIds ?? [];
  refuseIf(itemIds.length === 0 || (worn.length > 0 && whenTaken === 'ask'));
  for (const id of itemIds) {
    refuseIf(itemIn(wardrobe, id).archived && ![...worn, ...mayBeArchived].includes(id));
  }
  wardrobe.outfits = wardrobe.outfits.filter((outfit) => outfit.date !== date);
  wardrobe.outfits.push({
    date,
    itemIds: [...new Set(whenTaken === 'add' ? [...worn, ...itemIds] : itemIds)],
  });
}

/** In one order, with the figures that the app derives. */
export function summary({ items, tags, outfits, looks }: NaiveWardrobe) {
  const daysOf = (id: string) =>
    outfits.filter(({ itemIds }) => itemIds.includes(id)).map(({ date }) => date);
  return {
    items: items.map((item) => ({
      ...item,
      tags: [...item.tags].sort(),
      wearCount: daysOf(item.id).length,
      lastWorn: daysOf(item.id).sort().at(-1) ?? null,
    })),
    tags: [...tags].sort(),
    outfits: outfits.map(({ date, itemIds }) => [date, ...[...itemIds].sort()].join()).sort(),
    looks: looks.map(({ name, itemIds }) => [name, ...[...itemIds].sort()].join()).sort(),
    photoFiles: 2 * items.flatMap(({ photo, morePhotos }) => [photo, ...morePhotos]).length,
  };
}
