import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Layers from 'lucide-react-native/icons/layers';
import Luggage from 'lucide-react-native/icons/luggage';

import { isActive } from '@/domain/item/item';
import type { CollectionKind, OpenCollection } from '@/domain/outfit/collection';
import { outfitCount } from '@/domain/outfit/outfit';
import { countOf } from '@/domain/text';

interface KindWords {
  one: string;
  many: string;
  icon: LucideIcon;
  /** What they are for, when there are none yet. */
  purpose: string;
  create: string;
}

export const KINDS: Readonly<Record<CollectionKind, KindWords>> = {
  look: {
    one: 'look',
    many: 'looks',
    icon: Bookmark,
    purpose: 'Keep an outfit that works, and wear it again in two taps.',
    create: 'New look',
  },
  capsule: {
    one: 'capsule',
    many: 'capsules',
    icon: Layers,
    purpose: 'A few pieces that all go together, chosen from what you really wear.',
    create: 'Build a capsule',
  },
  packing: {
    one: 'packing list',
    many: 'packing lists',
    icon: Luggage,
    purpose: 'Take the fewest pieces for a trip, and tick them off as they go in the bag.',
    create: 'New packing list',
  },
};

/** A few words on what a collection holds. Archived items do not count. */
export function summarize({ kind, items, packedIds }: OpenCollection): string {
  const active = items.filter(isActive);
  if (active.length === 0) return items.length === 0 ? 'Empty' : 'All archived';
  switch (kind) {
    case 'look':
      return countOf(active.length, 'piece');
    case 'capsule':
      return countOf(outfitCount(active), 'outfit');
    case 'packing':
      return `${active.filter(({ id }) => packedIds.includes(id)).length} of ${active.length} packed`;
  }
}
