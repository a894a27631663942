import { msg, t } from '@lingui/core/macro';
import Camera from 'lucide-react-native/icons/camera';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WaitingChanges } from '@/data/waiting/commands';
import type { Day } from '@/domain/day';
import { COLOR_SWATCHES } from '@/domain/item/choices';
import { isUnsure, lacking, runnersUp, standing, type WaitingItem } from '@/domain/waiting/entry';
import { SelectionMark, TileFrame } from '@/parts/item/ItemTile';
import { Photo } from '@/parts/photo/Photo';
import { categoryLabel, colorLabel } from '@/text/fields';
import { label } from '@/text/label';
import { commaList } from '@/text/lists';
import { Badge } from '@/ui/Badge';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { RADIUS, space, themedStyles, TILE_ASPECT, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { entryLooks, entryName } from './entryText';

const NEEDS = { photo: msg`No photo`, category: msg`No category`, date: msg`Check date` };

const asQuestion = (choice: string): string => t`${choice}?`;

const BLANK_LINE = '\u00a0';

/** Always two lines, so that a guess that arrives moves no tile. */
function Caption({ lines }: { lines: readonly string[] }): ReactElement {
  const [first = BLANK_LINE, ...rest] = lines.filter(Boolean);
  return (
    <>
      <Text variant="captionStrong" numberOfLines={1}>
        {first}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {commaList(rest) || BLANK_LINE}
      </Text>
    </>
  );
}

/** Keep these stable, so that untouched tiles skip drawing. */
export interface TileActions {
  open: (id: string) => void;
  toggle: (id: string) => void;
  change: (id: string, changes: WaitingChanges) => void;
}

interface WaitingTileProps {
  entry: WaitingItem;
  today: Day;
  isAnalyzing: boolean;
  /** Shows the choices for an unsure guess. Without them, every tile has the same height. */
  isReviewed: boolean;
  /** True or false makes the whole tile a checkbox. */
  selected: boolean | undefined;
  actions: TileActions;
}

export const WaitingTile = memo(function WaitingTile({
  entry,
  today,
  isAnalyzing,
  isReviewed,
  selected,
  actions,
}: WaitingTileProps): ReactElement {
  const styles = useStyles();
  const { id } = entry;
  const photoId = entry.cutOutId ?? entry.photoId;
  const name = entryName(entry);
  const [filing, look] = entryLooks(entry);
  const what = filing || (isAnalyzing ? t`Looking…` : '');
  const need = isAnalyzing ? null : lacking(entry, today);
  const flags = [
    need && label(NEEDS[need]),
    isUnsure(entry) && t`Unsure`,
    entry.isRepeat && t({ message: 'Duplicate', context: 'a repeated photo' }),
  ].filter((flag) => typeof flag === 'string');
  const { category: otherCategory, color: otherColor } = isReviewed ? runnersUp(entry) : {};
  const isSelecting = selected !== undefined;

  return (
    <View role="group" aria-label={name}>
      <Touchable
        testID="waiting-item"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        aria-busy={isAnalyzing || undefined}
        label={commaList([name, what, look, ...flags].filter(Boolean))}
        onPress={() => (isSelecting ? actions.toggle(id) : actions.open(id))}
        onLongPress={() => actions.toggle(id)}
        style={styles.tile}
      >
        <TileFrame>
          {photoId === null ? (
            <Icon icon={Camera} tone="muted" size={28} />
          ) : (
            <Photo photoId={photoId} variant="thumb" style={StyleSheet.absoluteFill} />
          )}
          {selected ? <SelectionMark /> : <View style={styles.circle} />}
        </TileFrame>
        {/* A photo says more than its file's name. */}
        <Caption lines={[photoId === null ? name : entry.name, what, look]} />
        <View style={styles.flags}>
          {flags.map((flag) => (
            <Badge key={flag} text={flag} />
          ))}
        </View>
      </Touchable>
      {!isSelecting && (
        <Touchable label={t`Select`} onPress={() => actions.toggle(id)} style={styles.corner}>
          {null}
        </Touchable>
      )}
      {otherCategory && (
        <Chip
          label={asQuestion(categoryLabel(otherCategory))}
          onPress={() => actions.change(id, { category: otherCategory })}
        />
      )}
      {otherColor && (
        <Chip
          label={asQuestion(colorLabel(otherColor))}
          swatch={COLOR_SWATCHES[otherColor]}
          onPress={() => actions.change(id, { color: otherColor })}
        />
      )}
      {/* Last, so that no chip moves when it goes. */}
      {isReviewed && isUnsure(entry) && (
        <Chip label={t`That’s right`} onPress={() => actions.change(id, standing(entry))} />
      )}
    </View>
  );
});

/** A picked file that is still being read. */
export const PendingTile = memo(function PendingTile({
  fileName,
}: {
  fileName: string;
}): ReactElement {
  return (
    <View accessible testID="waiting-item" role="group" aria-busy aria-label={fileName}>
      <TileFrame>
        {/* A screenful of spinners would take processor time from the decoders. */}
        <Icon icon={Hourglass} tone="muted" size={24} />
      </TileFrame>
      <Caption lines={[t`Reading…`]} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: { borderRadius: RADIUS },
  flags: {
    position: 'absolute',
    width: '100%',
    aspectRatio: TILE_ASPECT,
    padding: space.xs,
    paddingRight: 0,
    gap: space.xs,
    justifyContent: 'flex-end',
  },
  circle: {
    position: 'absolute',
    right: 6,
    top: 6,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  corner: {
    position: 'absolute',
    right: 0,
    top: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS,
  },
}));
