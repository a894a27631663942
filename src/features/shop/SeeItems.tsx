import { useState, type ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { openItem } from '@/parts/item/ItemGrid';
import { ItemTile } from '@/parts/item/ItemTile';
import { TileGrid } from '@/parts/TileGrid';
import { wearCount } from '@/text/counts';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { MAX_WIDTH } from '@/ui/theme';

interface SeeItemsProps {
  label: string;
  title: string;
  items: Item[];
}

/** A quiet button that shows the pieces behind a count. */
export function SeeItems({ label, title, items }: SeeItemsProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const open = (item: Item): void => {
    setOpen(false);
    openItem(item);
  };
  return (
    <>
      <Button label={label} variant="quiet" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} scroll={false} onClose={() => setOpen(false)}>
          <TileGrid
            data={items}
            maxWidth={MAX_WIDTH.reading}
            renderTile={(item) => (
              <ItemTile item={item} note={wearCount(item.wearCount)} onPress={open} />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
