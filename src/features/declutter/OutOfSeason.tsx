import { plural, t } from '@lingui/core/macro';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import { useState, type ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { MAX_WIDTH } from '@/ui/theme';

interface OutOfSeasonProps {
  items: Item[];
  onReview: (items: Item[]) => void;
}

/** Says what the review held back, so that it does not seem to have been overlooked. */
export function OutOfSeason({ items, onReview }: OutOfSeasonProps): ReactElement | null {
  const [isShown, setShown] = useState(false);
  const count = items.length;
  if (count === 0) return null;

  function review(): void {
    setShown(false);
    onReview(items);
  }

  return (
    <>
      <Notice
        icon={SunSnow}
        message={plural(count, {
          one: '# item is waiting for its season.',
          other: '# items are waiting for their season.',
        })}
      >
        <Button label={t`Show`} variant="quiet" onPress={() => setShown(true)} />
      </Notice>
      {isShown && (
        <Sheet
          title={t`Waiting for their season`}
          scroll={false}
          footer={<Button label={t`Review these anyway`} onPress={review} />}
          onClose={() => setShown(false)}
        >
          <ItemGrid items={items} maxWidth={MAX_WIDTH.reading} />
        </Sheet>
      )}
    </>
  );
}
