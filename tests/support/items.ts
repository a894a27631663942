import type { ItemInput } from '@/domain/item/input';
import type { Item } from '@/domain/item/item';

export function itemInput(fields: Partial<ItemInput> = {}): ItemInput {
  return {
    name: '',
    category: 'top',
    color: null,
    brand: '',
    size: '',
    priceCents: null,
    currency: 'USD',
    purchaseDate: null,
    earlierWears: 0,
    favorite: false,
    tagIds: [],
    ...fields,
  };
}

/** An item for pure rules, without a database. */
export function anItem(fields: Partial<Item> = {}): Item {
  const id = fields.id ?? fields.name ?? 'item';
  return {
    id,
    ...itemInput(),
    category: 'top',
    photoId: `photo-${id}`,
    originalPhotoId: null,
    status: 'active',
    archiveReason: null,
    archivedOn: null,
    isSample: false,
    createdAt: 0,
    updatedAt: 0,
    loggedWears: 0,
    wearCount: (fields.earlierWears ?? 0) + (fields.loggedWears ?? 0),
    lastWorn: null,
    ...fields,
  };
}
