import type { Arrangement } from '../canvas/pose';
import { isActive, type Item } from '../item/item';

export const COLLECTION_KINDS = ['look', 'capsule', 'packing'] as const;
export type CollectionKind = (typeof COLLECTION_KINDS)[number];

export const COLLECTION_NAME_LENGTH = 40;

/** A set of items: a saved look, a capsule or a packing list. */
export interface Collection {
  id: string;
  kind: CollectionKind;
  /** Only a look's may be empty. */
  name: string;
  itemIds: string[];
  /** The items ticked off on a packing list. */
  packedIds: string[];
  /** How many free lines a packing list has, and how many of those are ticked off. */
  lines: number;
  packedLines: number;
  /** Like the tags, only a look has one. */
  arrangement: Arrangement;
  tagIds: string[];
}

export interface OpenCollection extends Collection {
  /** Archived ones too: they are set aside until they return to the wardrobe. */
  items: Item[];
}

/** Items and lines together. Archived items do not count. */
export function packingProgress({ items, packedIds, lines, packedLines }: OpenCollection): {
  packed: number;
  total: number;
} {
  const active = items.filter(isActive);
  const packed = active.filter(({ id }) => packedIds.includes(id));
  return { packed: packed.length + packedLines, total: active.length + lines };
}
