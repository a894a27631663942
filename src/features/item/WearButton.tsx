import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { isActive, type Item } from '@/domain/item/item';
import { useOutfitCommands } from '@/state/outfits';
import { useToday } from '@/state/today';
import { useArchiving } from '@/state/useArchiving';
import { Button } from '@/ui/Button';

/** The item's main action: wear it, or bring it back from the archive. */
export function WearButton({ item }: { item: Item }): ReactElement {
  const archiving = useArchiving();
  const { addToToday } = useOutfitCommands();
  const today = useToday().day;
  if (!isActive(item)) {
    return (
      <Button
        label={t`Return to wardrobe`}
        icon={Undo}
        grow
        onPress={() => archiving.bringBack([item])}
      />
    );
  }
  if (item.lastWorn === today) {
    return (
      <Button
        label={t`In today’s outfit`}
        variant="secondary"
        icon={Check}
        grow
        onPress={() => router.dismissTo({ pathname: '/calendar', params: { date: today } })}
      />
    );
  }
  return (
    <Button label={t`Wore it today`} icon={CalendarCheck} grow onPress={() => addToToday(item)} />
  );
}
