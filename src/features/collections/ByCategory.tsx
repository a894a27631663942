import type { ReactElement, ReactNode } from 'react';

import { CATEGORIES } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { categoryGroupLabel } from '@/text/fields';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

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
          {categoryGroupLabel(category)}
        </Text>
        {children(group)}
      </Column>
    );
  });
}
