import { t } from '@lingui/core/macro';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Day } from '@/domain/day';
import { isActive, type Item } from '@/domain/item/item';
import { Collage } from '@/parts/outfit/Collage';
import { KeepLookSheet } from '@/parts/outfit/KeepLookSheet';
import { useOutfitCommands } from '@/state/outfits';
import { useToday } from '@/state/today';
import { Button } from '@/ui/Button';

import { PictureRow } from './PictureRow';

interface ChangeViewProps {
  day: Day;
  items: Item[];
  title: string | undefined;
  onShowDay: (day: Day) => void;
  /** Further buttons. */
  children: ReactNode;
}

/** Pieces that were worn together. */
export function ChangeView({
  day,
  items,
  title,
  onShowDay,
  children,
}: ChangeViewProps): ReactElement {
  const today = useToday().day;
  const commands = useOutfitCommands();
  const [isKeeping, setKeeping] = useState(false);
  const isWearable = items.some(isActive);

  const wearAgain = async (): Promise<void> => {
    const logged = await commands.wearToday(items);
    if (logged !== null) onShowDay(logged);
  };
  return (
    <PictureRow picture={<Collage items={items} />} title={title}>
      {isWearable && day !== today && (
        <Button label={t`Wear again today`} icon={Repeat} variant="quiet" onPress={wearAgain} />
      )}
      {isWearable && (
        <Button
          label={t`Keep as a look`}
          icon={Bookmark}
          variant="quiet"
          onPress={() => setKeeping(true)}
        />
      )}
      {children}
      {isKeeping && <KeepLookSheet items={items} onClose={() => setKeeping(false)} />}
    </PictureRow>
  );
}
