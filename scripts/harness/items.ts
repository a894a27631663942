import { blankFields } from '@/domain/item/fields';
import type { ItemInput } from '@/domain/item/input';
import type { Item } from '@/domain/item/item';

export function itemInput(fields: Partial<ItemInput> = {}): ItemInput {
  return { ...blankFields('USD'), category: 'top', tagIds: [], ...fields };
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
    sale: null,
    availability: 'at-hand',
    awaySince: null,
    storedIn: '',
    isSample: false,
    createdAt: 0,
    updatedAt: 0,
    loggedWears: 0,
    wearCount: (fields.earlierWears ?? 0) + (fields.loggedWears ?? 0),
    lastWorn: null,
    ...fields,
  };
}
