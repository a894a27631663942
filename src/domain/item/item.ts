import { addDays, startOfDay, type Day, type Today } from '../day';
import type { ArchiveReason, Availability, Category } from './choices';
import type { GarmentFields } from './fields';

export interface ItemFields extends GarmentFields {
  category: Category;
  tagIds: string[];
}

/** What an item was sold for, in hundredths. */
export interface Sale {
  cents: number;
  currency: string;
}

export interface Item extends ItemFields {
  id: string;
  photoId: string;
  /** The photo as taken, while `photoId` is a cut-out of it. */
  originalPhotoId: string | null;
  status: 'active' | 'archived';
  archiveReason: ArchiveReason | null;
  archivedOn: Day | null;
  /** Only an item archived as sold can have one. */
  sale: Sale | null;
  /** Archiving puts it back to `at-hand`, so ask `isAtHand`. */
  availability: Availability;
  /** Null while it is at hand. */
  awaySince: Day | null;
  /** Where it is stored away, or was the last time. */
  storedIn: string;
  isSample: boolean;
  /** Milliseconds since 1970. */
  createdAt: number;
  updatedAt: number;
  loggedWears: number;
  /** Logged and earlier wears. */
  wearCount: number;
  lastWorn: Day | null;
}

export function takenPhotoId(item: Pick<Item, 'photoId' | 'originalPhotoId'>): string {
  return item.originalPhotoId ?? item.photoId;
}

export function isCutOut(item: Pick<Item, 'originalPhotoId'>): boolean {
  return item.originalPhotoId !== null;
}

export function isActive(item: Pick<Item, 'status'>): boolean {
  return item.status === 'active';
}

/** In hundredths. An item not worn yet costs its full price. */
export function costPerWear(item: Pick<Item, 'priceCents' | 'wearCount'>): number | null {
  return item.priceCents === null
    ? null
    : Math.round(item.priceCents / Math.max(1, item.wearCount));
}

export const NEW_FOR_DAYS = 14;

/** Items created before this instant are more than 14 calendar days old. */
export function newSince(today: Today): number {
  return startOfDay(addDays(today.day, -NEW_FOR_DAYS), today.timeZone);
}

/** `since` comes from `newSince`. */
export function unwornState(item: Item, since: number): 'new' | 'never-worn' | null {
  if (!isActive(item) || item.wearCount > 0) return null;
  return item.createdAt >= since ? 'new' : 'never-worn';
}
