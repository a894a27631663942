import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { returnToWardrobe } from '@/data/items/commands';
import { logOutfit } from '@/data/outfits/commands';
import { isActive, type Item } from '@/domain/item';
import { todayNow, useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { haptics } from '@/ui/haptics';

/** The item's main action: wear it, or bring it back from the archive. */
export function WearButton({ item }: { item: Item }): ReactElement {
  const command = useCommand();
  const today = useToday().day;
  if (!isActive(item)) {
    return (
      <Button
        label="Return to wardrobe"
        icon={Undo}
        grow
        onPress={() => command.run((store) => returnToWardrobe(store, [item.id]))}
      />
    );
  }
  if (item.lastWorn === today) {
    return (
      <Button
        label="In today’s outfit"
        variant="secondary"
        icon={Check}
        grow
        onPress={() => router.dismissTo({ pathname: '/calendar', params: { date: today } })}
      />
    );
  }
  const wear = async (): Promise<void> => {
    const outfit = { date: todayNow().day, note: '', itemIds: [item.id] };
    if ((await command.run((store) => logOutfit(store, outfit, 'add'))).ok) haptics.success();
  };
  return <Button label="Wore it today" icon={CalendarCheck} grow onPress={wear} />;
}
