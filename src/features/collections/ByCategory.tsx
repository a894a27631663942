import type { ReactElement, ReactNode } from 'react';

import { CATEGORIES, type Category, type Item } from '@/domain/item';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

const HEADINGS: Readonly<Record<Category, string>> = {
  top: 'Tops',
  bottom: 'Bottoms',
  dress: 'Dresses',
  outerwear: 'Outerwear',
  shoes: 'Shoes',
  bag: 'Bags',
  accessory: 'Accessories',
  other: 'Other',
};

interface ByCategoryProps {
  items: readonly Item[];
  children: (items: Item[]) => ReactNode;
}

export function ByCategory({ items, children }: ByCategoryProps): ReactNode {
  return CATEGORIES.map((category): ReactElement | null => {
    const group = items.filter((item) => item.category === category);
    if (group.length === 0) return null;
    return (
      <Column key={category} gap="sm">
        <Text variant="heading" level={2}>
          {HEADINGS[category]}
        </Text>
        {children(group)}
      </Column>
    );
  });
}
