import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Layers from 'lucide-react-native/icons/layers';
import Luggage from 'lucide-react-native/icons/luggage';

import { isActive } from '@/domain/item/item';
import {
  packingProgress,
  type CollectionKind,
  type OpenCollection,
} from '@/domain/outfit/collection';
import { outfitCount as countOutfits } from '@/domain/outfit/outfit';
import { outfitCount, pieceCount } from '@/text/counts';

interface KindWords {
  one: MessageDescriptor;
  many: MessageDescriptor;
  icon: LucideIcon;
  none: MessageDescriptor;
  /** What they are for, when there are none yet. */
  purpose: MessageDescriptor;
  create: MessageDescriptor;
  rename: MessageDescriptor;
}

export const KINDS: Readonly<Record<CollectionKind, KindWords>> = {
  look: {
    one: msg({ message: 'Look', context: 'a saved outfit' }),
    many: msg`Looks`,
    none: msg`No looks yet`,
    rename: msg`Rename this look`,
    icon: Bookmark,
    purpose: msg`Keep an outfit that works, and wear it again in two taps.`,
    create: msg`New look`,
  },
  capsule: {
    one: msg`Capsule`,
    many: msg`Capsules`,
    none: msg`No capsules yet`,
    rename: msg`Rename this capsule`,
    icon: Layers,
    purpose: msg`A few pieces that all go together, chosen from what you really wear.`,
    create: msg`Build a capsule`,
  },
  packing: {
    one: msg`Packing list`,
    many: msg`Packing lists`,
    none: msg`No packing lists yet`,
    rename: msg`Rename this packing list`,
    icon: Luggage,
    purpose: msg`Get an outfit for each day of a trip, and tick things off as they go in the bag.`,
    create: msg`New packing list`,
  },
};

/** A few words on what a collection holds. Archived items do not count. */
export function summarize(collection: OpenCollection): string {
  const { kind, items } = collection;
  const { packed, total } = packingProgress(collection);
  if (total === 0) return items.length === 0 ? t`Empty` : t`All archived`;
  switch (kind) {
    case 'look':
      return pieceCount(total);
    case 'capsule':
      return outfitCount(countOutfits(items.filter(isActive)));
    case 'packing':
      return t`${packed} of ${total} packed`;
  }
}
