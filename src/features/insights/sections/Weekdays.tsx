import { plural, t } from '@lingui/core/macro';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { findWeekdayPattern } from '@/domain/insights/findings';
import { outfitsIn, type Scope } from '@/domain/insights/scope';
import { weekdayHabits } from '@/domain/insights/weekdays';
import type { Item } from '@/domain/item/item';
import { Photo } from '@/parts/photo/Photo';
import { useFormat, useLocale } from '@/state/locale';
import { useOutfits } from '@/state/wardrobe';
import { itemName } from '@/text/itemName';
import { Pillar } from '@/ui/charts/Pillar';
import { Row } from '@/ui/layout';
import { space, themedStyles, TILE_ASPECT } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { ChartCard } from '../ChartCard';
import { weekdayFinding } from '../findingText';
import { openList } from '../lists/openList';

function describeDay(weekday: string, days: number, typical: Item | undefined): string {
  if (typical === undefined) {
    return t`${weekday}: ${plural(days, { one: '# day logged', other: '# days logged' })}`;
  }
  const name = itemName(typical);
  return t`${weekday}: ${plural(days, { one: '# day logged', other: '# days logged' })}, typically ${name}`;
}

export function Weekdays({ scope }: { scope: Scope }): ReactElement | null {
  const styles = useStyles();
  const format = useFormat();
  const { firstWeekday } = useLocale();
  const outfits = useOutfits();
  const habits = useMemo(
    () => outfits && weekdayHabits(scope.items, outfitsIn(outfits, scope.range), firstWeekday),
    [scope, outfits, firstWeekday],
  );
  if (habits === undefined) return null;
  const most = Math.max(...habits.map((habit) => habit.days));
  // One more logged day does not make a weekday stand out.
  const pattern = findWeekdayPattern(habits);
  const named = pattern?.code === 'habit' ? [pattern.weekday] : (pattern?.weekdays ?? []);
  return (
    <ChartCard
      title={t`Weekdays`}
      finding={weekdayFinding(habits, format)}
      footnote={t`Days logged, and the item most typical of each weekday.`}
    >
      <Row gap="none" align="stretch">
        {habits.map(({ weekday, days, signature }) => (
          <Touchable
            key={weekday}
            label={describeDay(format.weekday(weekday, 'short'), days, signature?.item)}
            onPress={() => openList('weekday', weekday, scope.range)}
            style={styles.day}
          >
            <Pillar
              isStressed={named.includes(weekday)}
              value={days}
              most={most}
              name={format.weekday(weekday, 'short')}
            />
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
  photo: { aspectRatio: TILE_ASPECT, borderRadius: 8, backgroundColor: colors.backdrop },
}));
