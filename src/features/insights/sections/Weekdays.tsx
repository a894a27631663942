import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { weekdayFinding } from '@/domain/insights/findings';
import { weekdayHabits } from '@/domain/insights/weekdays';
import type { Item } from '@/domain/item/item';
import { countOf } from '@/domain/text';
import { Photo } from '@/parts/photo/Photo';
import { useFormat, useLocale } from '@/state/locale';
import { useOutfits } from '@/state/wardrobe';
import { itemName } from '@/text/itemName';
import { Pillar } from '@/ui/charts/Pillar';
import { Row } from '@/ui/layout';
import { space, themedStyles, TILE_ASPECT } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { ChartCard } from '../ChartCard';
import { openList } from '../lists/openList';

export function Weekdays({ items }: { items: Item[] }): ReactElement | null {
  const styles = useStyles();
  const format = useFormat();
  const { firstWeekday } = useLocale();
  const outfits = useOutfits();
  const habits = useMemo(
    () => outfits && weekdayHabits(items, outfits, firstWeekday),
    [items, outfits, firstWeekday],
  );
  if (habits === undefined) return null;
  const most = Math.max(...habits.map((habit) => habit.days));
  return (
    <ChartCard
      title="Weekdays"
      finding={weekdayFinding(habits, format)}
      footnote="Days logged, and the item most typical of each weekday."
    >
      <Row gap="none" align="stretch">
        {habits.map(({ weekday, days, signature }) => (
          <Touchable
            key={weekday}
            label={`${format.weekday(weekday, 'short')}: ${countOf(days, 'day')} logged${signature ? `, typically ${itemName(signature.item)}` : ''}`}
            onPress={() => openList('weekday', weekday)}
            style={styles.day}
          >
            <Pillar value={days} most={most} name={format.weekday(weekday, 'short')} />
            {signature ? (
              <Photo photoId={signature.item.photoId} variant="thumb" style={styles.photo} />
            ) : (
              <View style={styles.photo} />
            )}
          </Touchable>
        ))}
      </Row>
    </ChartCard>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { flex: 1, paddingHorizontal: 2, justifyContent: 'flex-end', gap: space.xs },
  photo: { aspectRatio: TILE_ASPECT, borderRadius: 8, backgroundColor: colors.tile },
}));
