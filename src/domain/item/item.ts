import { addDays, startOfDay, type Day, type Today } from '../day';
import { capitalize } from '../text';

export const CATEGORIES = [
  'top',
  'bottom',
  'dress',
  'outerwear',
  'shoes',
  'bag',
  'accessory',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const COLORS = [
  'black',
  'white',
  'gray',
  'beige',
  'brown',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
] as const;
export type Color = (typeof COLORS)[number];

export const COLOR_SWATCHES: Readonly<Record<Color, string>> = {
  black: '#1C1B1A',
  white: '#FFFFFF',
  gray: '#9A9896',
  beige: '#DCC9A8',
  brown: '#7A5236',
  red: '#B9352F',
  orange: '#E2833A',
  yellow: '#EBC74A',
  green: '#4C7F55',
  blue: '#3C66A6',
  purple: '#7B5AA6',
  pink: '#E9A3B8',
};

export const ARCHIVE_REASONS = ['donated', 'sold', 'discarded'] as const;
export type ArchiveReason = (typeof ARCHIVE_REASONS)[number];

export const ITEM_LENGTHS = { name: 60, brand: 40, size: 10 } as const;
export const MAX_EARLIER_WEARS = 99_999;

/** What the user says about a garment. */
export interface ItemFields {
  name: string;
  category: Category;
  color: Color | null;
  brand: string;
  size: string;
  priceCents: number | null;
  currency: string;
  purchaseDate: Day | null;
  earlierWears: number;
  favorite: boolean;
  tagIds: string[];
}

export interface Item extends ItemFields {
  id: string;
  photoId: string;
  /** The photo as taken, while `photoId` is a cut-out of it. */
  originalPhotoId: string | null;
  status: 'active' | 'archived';
  archiveReason: ArchiveReason | null;
  archivedOn: Day | null;
  isSample: boolean;
  /** Milliseconds since 1970. */
  createdAt: number;
  updatedAt: number;
  loggedWears: number;
  /** Logged and earlier wears. */
  wearCount: number;
  lastWorn: Day | null;
}

export function isActive(item: Pick<Item, 'status'>): boolean {
  return item.status === 'active';
}

export function itemName(item: Pick<Item, 'name' | 'color' | 'category'>): string {
  if (item.name !== '') return item.name;
  const kind = item.category === 'other' ? 'item' : item.category;
  return capitalize(item.color === null ? kind : `${item.color} ${kind}`);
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
