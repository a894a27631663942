import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { readDueWishes } from '@/data/wishes/reads';
import { useToday } from '@/state/today';
import { useRead } from '@/state/useRead';
import { itemName } from '@/text/itemName';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** Where "Ask me in 30 days" asks. There is no notification. */
export function WishBanner(): ReactElement | null {
  const { day } = useToday();
  const due = useRead(['due-wishes', day], (db) => readDueWishes(db, day), { areas: ['wishes'] });
  const first = due?.[0];
  if (!first) return null;
  const [count, name] = [due.length, itemName(first)];
  return (
    <Notice
      icon={Hourglass}
      message={
        count === 1
          ? t`Do you still want “${name}”?`
          : plural(count, {
              one: 'Do you still want # thing on your wishlist?',
              other: 'Do you still want # things on your wishlist?',
            })
      }
    >
      <Button
        label={t`Decide`}
        variant="quiet"
        onPress={() => router.push(count === 1 ? `/wishlist/${first.id}` : '/wishlist')}
      />
    </Notice>
  );
}
