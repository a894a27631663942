import type { Day } from '../day';
import { blankFields } from '../item/fields';
import type { Item, ItemFields } from '../item/item';
import { sumOf } from '../lists';
import { byCurrency } from '../money/byCurrency';

/** What there is to say about a garment before it is owned. The item form asks for the rest. */
// prettier-ignore
export const WISH_FIELDS = [
  'category', 'kind', 'color', 'pattern', 'name', 'priceCents', 'currency', 'notes',
] as const;

export type WishFields = Pick<ItemFields, (typeof WISH_FIELDS)[number]>;

export type Looks = Pick<WishFields, 'category' | 'kind' | 'color' | 'pattern'>;

export const WAIT_DAYS = 30;

export interface WishDecision {
  /** From this day on, the Wardrobe asks whether it is still wanted. */
  askOn: Day | null;
  /** When the user decided against it. */
  passedOn: Day | null;
}

/** A garment that is not owned. It counts toward no limit or statistic. */
export interface Wish
  extends
    WishFields,
    WishDecision,
    Pick<Item, 'id' | 'photoId' | 'originalPhotoId' | 'createdAt'> {}

export function wishFieldsOf<Garment extends Record<keyof WishFields, unknown>>(
  garment: Garment,
): Pick<Garment, keyof WishFields> {
  const entries = WISH_FIELDS.map((name) => [name, garment[name]]);
  return Object.fromEntries(entries) as Pick<Garment, keyof WishFields>;
}

export function isDue({ askOn }: WishDecision, today: Day): boolean {
  return askOn !== null && askOn <= today;
}

/** The garment as if it had just been bought, for rules and parts that take items. */
export function asIfOwned(garment: WishFields & Partial<Wish>): Item {
  return {
    ...blankFields(garment.currency),
    ...{ id: '', photoId: '', originalPhotoId: null, tagIds: [], isSample: false },
    ...{ status: 'active', archiveReason: null, archivedOn: null, sale: null },
    ...{ availability: 'at-hand', awaySince: null, storedIn: '' },
    ...{ createdAt: 0, updatedAt: 0, loggedWears: 0, wearCount: 0, lastWorn: null },
    ...garment,
  };
}

/** What the priced ones come to in each currency, the one with the most wishes first. */
export function totalsOf(wishes: readonly WishFields[]): { currency: string; cents: number }[] {
  const priced = wishes.filter((wish) => wish.priceCents !== null);
  return byCurrency(priced).map(([currency, group]) => ({
    currency,
    cents: sumOf(group, (wish) => wish.priceCents ?? 0),
  }));
}
