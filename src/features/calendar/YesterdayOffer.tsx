import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { readNewestItems } from '@/data/items/reads';
import { readOutfit } from '@/data/outfits/reads';
import { addDays } from '@/domain/day';
import { useToday } from '@/state/today';
import { useRead } from '@/state/useRead';
import { Button } from '@/ui/Button';

/** Shows while yesterday is not logged and there are clothes to log. */
export function YesterdayOffer(): ReactElement | null {
  const date = addDays(useToday().day, -1);
  const isOpen = useRead(
    ['unlogged', date],
    async (db) =>
      (await readOutfit(db, date)) === null && (await readNewestItems(db, 1)).length > 0,
  );
  if (!isOpen) return null;
  return (
    <Button
      label={t`Log yesterday`}
      variant="quiet"
      onPress={() => router.navigate({ pathname: '/log', params: { date } })}
    />
  );
}
