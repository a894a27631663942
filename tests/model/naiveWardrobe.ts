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

export interface NaiveTrip {
  /** One for each day. */
  outfits: string[][];
  listed: string[];
  proposed: string[];
  lines: string[];
}

export interface NaiveWardrobe {
  trip: NaiveTrip | null;
  wishes: { id: string; name: string; photo: string; answer: string }[];
  items: NaiveItem[];
  tags: string[];
  outfits: { date: string; changes: string[][] }[];
  plans: { date: string; itemIds: string[] }[];
  dayPhotos: Record<string, string>;
  /** Oldest first. `turns` stands for the poses of the pieces that the user arranged. */
  looks: { name: string; itemIds: string[]; tags: string[]; turns: Record<string, number> }[];
}

export const emptyWardrobe = (): NaiveWardrobe => ({
  trip: null,
  items: [],
  wishes: [],
  tags: [],
  outfits: [],
  plans: [],
  dayPhotos: {},
  looks: [],
});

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

export function swapOnTrip(trip: NaiveTrip, from: string, to: string[]): void {
  const swap = (ids: string[]) => [...new Set(ids.flatMap((id) => (id === from ? to : id)))];
  trip.outfits = trip.outfits.map(swap);
  trip.listed = swap([...trip.listed, from]);
  trip.proposed = trip.proposed.filter((id) => id !== from);
}

export function dressTrip(wardrobe: NaiveWardrobe, wanted: string[][]): void {
  const { listed = [], proposed = [], lines = [] } = wardrobe.trip ?? {};
  const mayGo = (id: string) =>
    listed.includes(id) || wardrobe.items.some((item) => item.id === id && !item.archived);
  const outfits = wanted.map((ids) => ids.filter(mayGo));
  const own = listed.filter((id) => !proposed.includes(id));
  const brought = [...new Set(outfits.flat())].filter((id) => !own.includes(id));
  wardrobe.trip = { outfits, listed: [...own, ...brought], proposed: brought, lines };
}

export function tripSummary(trip: NaiveTrip | null) {
  return (
    trip && [
      trip.lines,
      ...[trip.listed, trip.proposed, ...trip.outfits].map((ids) => [...ids].sort()),
    ]
  );
}

export function dropItem(wardrobe: NaiveWardrobe, id: string): void {
  const without = <T extends { itemIds: string[] }>(sets: T[]) =>
    sets
      .map((set) => ({ ...set, itemIds: set.itemIds.filter((other) => other !== id) }))
      .filter(({ itemIds }) => itemIds.length > 0);
  wardrobe.items = wardrobe.items.filter((item) => item.id !== id);
  wardrobe.outfits = wardrobe.outfits
    .map(({ date, changes }) => ({
      date,
      changes: without(changes.map((itemIds) => ({ itemIds }))).map(({ itemIds }) => itemIds),
    }))
    .filter(({ changes }) => changes.length > 0);
  if (wardrobe.trip) swapOnTrip(wardrobe.trip, id, []);
  wardrobe.plans = without(wardrobe.plans);
  wardrobe.looks = without(wardrobe.looks);
  for (const { turns } of wardrobe.looks) delete turns[id];
}

export function putOutfit(
  wardrobe: NaiveWardrobe,
  date: string,
  added: string[][],
  whenTaken: 'ask' | 'replace' | 'add' | 'join',
  mayBeArchived: string[] = [],
): void {
  const worn = wardrobe.outfits.find((outfit) => outfit.date === date)?.changes ?? [];
  refuseIf(added.flat().length === 0 || (worn.length > 0 && whenTaken === 'ask'));
  for (const id of added.flat()) {
    refuseIf(itemIn(wardrobe, id).archived && ![...worn.flat(), ...mayBeArchived].includes(id));
  }
  const changes = whenTaken === 'replace' ? [] : worn;
  const latest = changes.at(-1);
  const notOn = [...new Set(added.flat())].filter((id) => !latest?.includes(id));
  if (latest && whenTaken === 'join') latest.push(...notOn);
  else if (notOn.length > 0) changes.push(...added.map((ids) => [...ids]));
  wardrobe.outfits = wardrobe.outfits.filter((outfit) => outfit.date !== date);
  wardrobe.outfits.push({ date, changes });
  wardrobe.plans = wardrobe.plans.filter((plan) => {
    const pieces = plan.itemIds.filter((id) => !itemIn(wardrobe, id).archived);
    const isWorn = pieces.length > 0 && pieces.every((id) => changes.flat().includes(id));
    return plan.date !== date || !isWorn;
  });
}

/** In one order, with the figures that the app derives. */
export function summary({
  items,
  wishes,
  tags,
  outfits,
  plans,
  dayPhotos,
  looks,
  trip,
}: NaiveWardrobe) {
  const daysOf = (id: string) =>
    outfits.filter(({ changes }) => changes.flat().includes(id)).map(({ date }) => date);
  return {
    items: items.map((item) => ({
      ...item,
      tags: [...item.tags].sort(),
      wearCount: daysOf(item.id).length,
      lastWorn: daysOf(item.id).sort().at(-1) ?? null,
    })),
    wishes: [...wishes].sort((a, b) => a.id.localeCompare(b.id)),
    tags: [...tags].sort(),
    outfits: outfits
      .map(({ date, changes }) => [date, ...changes.map((ids) => [...ids].sort())].join(' '))
      .sort(),
    dayPhotos,
    trip: tripSummary(trip),
    plans: plans.map(({ date, itemIds }) => [date, ...[...itemIds].sort()].join()).sort(),
    looks: looks.map(({ name, itemIds, tags, turns }) => ({
      name,
      itemIds: [...itemIds].sort(),
      tags: [...tags].sort(),
      turns,
    })),
    photoFiles:
      2 * wishes.length +
      2 *
        items
          .flatMap(({ photo, morePhotos }) => [photo, ...morePhotos])
          .concat(Object.values(dayPhotos)).length,
  };
}
