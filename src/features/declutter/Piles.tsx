import type { ReactElement } from 'react';

import { itemsThatAre } from '@/domain/item/availability';
import { PILES } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { GoneButton } from '@/parts/availability/GoneButton';
import { availabilityLabel } from '@/text/availability';

import { Shelf } from './Shelf';

/** Everything that waits to be donated or sold, from this review or an earlier one. */
export function Piles({ catalog }: { catalog: readonly Item[] }): ReactElement[] {
  return PILES.map((pile) => {
    const items = itemsThatAre(pile, catalog);
    return (
      <Shelf
        key={pile}
        title={availabilityLabel(pile)}
        items={items}
        action={<GoneButton pile={pile} items={items} />}
      />
    );
  });
}
