import { msg } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/domain/day';
import type { WornOutfit } from '@/domain/outfit/outfit';
import { useFormat } from '@/state/locale';
import { label } from '@/text/label';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space, themedStyles, TILE_ASPECT } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { describeItems } from './Collage';
import { MainPiece } from './MainPiece';

const CELL_RADIUS = 8;
const STATES = {
  today: msg({ message: 'today', context: 'a day in the calendar' }),
  locked: msg({ message: 'locked', context: 'a day in the calendar' }),
  selected: msg({ message: 'selected', context: 'a day in the calendar' }),
};

interface DayCellProps {
  day: Day;
  today: Day;
  outfit: WornOutfit | undefined;
  locked: boolean;
  selected: boolean;
  onPress: (day: Day) => unknown;
  testID?: string;
}

export function DayCell({
  day,
  today,
  outfit,
  locked,
  selected,
  onPress,
  testID,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const isToday = day === today;
  // Travel westward can leave an outfit in the future, and it must stay within reach.
  const isAhead = day > today && outfit === undefined;
  const facts = [
    format.day(day, 'full'),
    isToday && label(STATES.today),
    locked && label(STATES.locked),
    outfit && describeItems(outfit.items),
    selected && label(STATES.selected),
  ];
  return (
    <Touchable
      testID={testID}
      label={facts.filter(Boolean).join(', ')}
      disabled={isAhead}
      repeats
      onPress={() => onPress(day)}
      style={[styles.cell, isAhead ? styles.ahead : styles.past]}
    >
      {outfit && <MainPiece items={outfit.items} style={[StyleSheet.absoluteFill, styles.photo]} />}
      <View style={[styles.number, outfit && styles.overPhoto, selected && styles.selected]}>
        <Text
          variant={isToday || selected ? 'captionStrong' : 'caption'}
          tone={selected ? 'onAccent' : isToday ? 'accent' : 'ink'}
          maxFontSizeMultiplier={1.3}
          style={styles.digits}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
      {locked && (
        <View style={styles.lock}>
          <Icon icon={Lock} tone="muted" size={14} />
        </View>
      )}
      {(selected || isToday) && (
        <View style={[StyleSheet.absoluteFill, styles.ring, selected && styles.thickRing]} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flex: 1, borderRadius: CELL_RADIUS },
  // Weeks still to come stay low, which leaves room for the chosen day's outfit.
  ahead: { minHeight: space.xxl },
  past: { aspectRatio: TILE_ASPECT, backgroundColor: colors.tile },
  photo: { borderRadius: CELL_RADIUS },
  number: {
    position: 'absolute',
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingTop: 1,
    alignItems: 'center',
    borderTopLeftRadius: CELL_RADIUS,
    borderBottomRightRadius: CELL_RADIUS,
  },
  // Seven days share the width, so the browser's text size does not apply.
  digits: { fontSize: 12, lineHeight: 16 },
  overPhoto: { backgroundColor: colors.tile },
  selected: { backgroundColor: colors.accent },
  lock: { flex: 1, paddingTop: space.md, alignItems: 'center', justifyContent: 'center' },
  ring: { borderRadius: CELL_RADIUS, borderWidth: 1.5, borderColor: colors.accent },
  thickRing: { borderWidth: 3 },
}));
