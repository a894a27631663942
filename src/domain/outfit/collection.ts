import type { Arrangement } from '../canvas/pose';
import type { Item } from '../item/item';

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
  /** Like the tags, only a look has one. */
  arrangement: Arrangement;
  tagIds: string[];
  createdAt: number;
}

export interface OpenCollection extends Collection {
  /** Archived ones too: they are set aside until they return to the wardrobe. */
  items: Item[];
}
