import { plural, t } from '@lingui/core/macro';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import { useState, type ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { MAX_WIDTH } from '@/ui/theme';

/** Says what the review held back, so that it does not seem to have been overlooked. */
export function OutOfSeason({ items }: { items: Item[] }): ReactElement | null {
  const [isShown, setShown] = useState(false);
  const count = items.length;
  if (count === 0) return null;
  return (
    <>
      <Notice
        icon={SunSnow}
        message={plural(count, {
          one: '# unworn item left out for the time of year.',
          other: '# unworn items left out for the time of year.',
        })}
      >
        <Button label={t`Show`} variant="quiet" onPress={() => setShown(true)} />
      </Notice>
      {isShown && (
        <Sheet title={t`Waiting for their season`} scroll={false} onClose={() => setShown(false)}>
          <ItemGrid items={items} maxWidth={MAX_WIDTH.reading} />
        </Sheet>
      )}
    </>
  );
}
