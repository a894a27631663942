import { msg } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/domain/day';
import type { DayRecord } from '@/domain/outfit/dayRecord';
import { useFormat } from '@/state/locale';
import { label } from '@/text/label';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space, themedStyles, TILE_ASPECT } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { describeItems } from '../outfit/Collage';
import { DayPicture } from './DayPicture';

const CELL_RADIUS = 8;
const LOW_CELL_HEIGHT = 44;
const STATES = {
  planned: msg({ message: 'planned', context: 'a day in the calendar' }),
  photo: msg({ message: 'with a photo', context: 'a day in the calendar' }),
  today: msg({ message: 'today', context: 'a day in the calendar' }),
  locked: msg({ message: 'locked', context: 'a day in the calendar' }),
  selected: msg({ message: 'selected', context: 'a day in the calendar' }),
};

interface DayCellProps {
  day: Day;
  today: Day;
  record: DayRecord | undefined;
  /** Too low for a picture. */
  low: boolean;
  disabled: boolean;
  locked: boolean;
  selected: boolean;
  onPress: (day: Day) => unknown;
  testID?: string;
}

export const DayCell = memo(function DayCell({
  day,
  today,
  record,
  low,
  disabled,
  locked,
  selected,
  onPress,
  testID,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const isToday = day === today;
  const clothes = record?.outfit ?? record?.plan;
  const isPlanned = clothes !== undefined && clothes === record?.plan;
  const facts = [
    format.day(day, 'full'),
    isToday && label(STATES.today),
    locked && label(STATES.locked),
    record?.photoId && label(STATES.photo),
    isPlanned && label(STATES.planned),
    clothes && describeItems(clothes.items),
    selected && label(STATES.selected),
  ];
  return (
    <Touchable
      testID={testID}
      label={facts.filter(Boolean).join(', ')}
      disabled={disabled}
      repeats
      onPress={() => onPress(day)}
      style={[styles.cell, low ? styles.low : styles.tall, day <= today && styles.past]}
    >
      {record && <DayPicture record={record} style={[styles.picture, isPlanned && styles.faint]} />}
      {day > today && !record && !disabled && (
        <View style={[StyleSheet.absoluteFill, styles.open]} />
      )}
      {isPlanned && <View style={[StyleSheet.absoluteFill, styles.planned]} />}
      <View style={[styles.number, record && styles.overPhoto, selected && styles.selected]}>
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
});

const useStyles = themedStyles((colors) => ({
  cell: { flex: 1, borderRadius: CELL_RADIUS },
  low: { minHeight: LOW_CELL_HEIGHT },
  tall: { aspectRatio: TILE_ASPECT },
  past: { backgroundColor: colors.tile },
  picture: { position: 'absolute', width: '100%', height: '100%', borderRadius: CELL_RADIUS },
  open: { borderRadius: CELL_RADIUS, borderWidth: 1, borderColor: colors.hairline },
  faint: { opacity: 0.7 },
  planned: {
    borderRadius: CELL_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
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
