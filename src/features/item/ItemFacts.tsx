import type { ReactElement } from 'react';

import { dayAt } from '@/domain/day';
import type { Item } from '@/domain/item/item';
import { capitalize } from '@/domain/text';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { useTags } from '@/state/wardrobe';
import { List, ListRow } from '@/ui/Card';

/** Every field that has a value. */
export function ItemFacts({ item }: { item: Item }): ReactElement {
  const format = useFormat();
  const { timeZone } = useToday();
  const tags = (useTags() ?? []).filter((tag) => item.tagIds.includes(tag.id));
  const facts = {
    Category: capitalize(item.category),
    Color: capitalize(item.color ?? ''),
    Brand: item.brand,
    Size: item.size,
    Price: item.priceCents === null ? '' : format.money(item.priceCents, item.currency),
    Purchased: item.purchaseDate === null ? '' : format.day(item.purchaseDate),
    Tags: tags.map((tag) => tag.name).join(', '),
    Added: format.day(dayAt(item.createdAt, timeZone)),
  };
  return (
    <List>
      {Object.entries(facts).map(
        ([title, value]) => value !== '' && <ListRow key={title} title={title} value={value} />,
      )}
    </List>
  );
}
