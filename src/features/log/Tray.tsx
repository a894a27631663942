import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { inDressingOrder } from '@/domain/collage';
import { itemName } from '@/domain/item';
import { idsOf, itemsWithIds } from '@/domain/itemLookup';
import type { Habits } from '@/domain/suggestions/habits';
import { nextItemOffer } from '@/domain/suggestions/nextItems';
import { Collage } from '@/parts/outfit/Collage';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, themedStyles, TILE_ASPECT, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { PickedSheet } from './PickedSheet';
import { TrayPiece } from './TrayPiece';
import type { Draft } from './useDraft';
import type { Suggestions } from './useSuggestions';

interface TrayProps {
  draft: Draft;
  habits: Habits | undefined;
  /** Given while the draft is a suggestion, whose pieces can then be locked. */
  locks?: Pick<Suggestions, 'locked' | 'toggleLock'>;
}

/** The outfit so far and what could come next. Its height is fixed, so a pick moves no tile. */
export function Tray({ draft, habits, locks }: TrayProps): ReactElement {
  const styles = useStyles();
  const [isReviewing, setReviewing] = useState(false);
  const { items } = draft;
  const offerFor = useMemo(() => habits && nextItemOffer(habits), [habits]);
  const offer = useMemo(
    () => (habits && offerFor?.(itemsWithIds(habits.itemsById, idsOf(items)))) ?? [],
    [habits, offerFor, items],
  );

  let caption = items.length > 0 ? 'Goes with it' : 'Likely first picks';
  if (locks) caption = 'Lock a piece, shuffle the rest';
  else if (offer.length === 0) caption = items.length > 0 ? 'Ready to save' : 'Tap what you wore';

  return (
    <Row gap="md" align="flex-end">
      {items.length === 0 ? (
        <View style={[styles.picked, styles.nothingPicked]}>
          <Icon icon={Shirt} tone="muted" />
        </View>
      ) : (
        <Touchable label={`${items.length} picked, review`} onPress={() => setReviewing(true)}>
          <Collage items={items} layout="mosaic" style={styles.picked} />
          <View style={styles.count}>
            <Text variant="captionStrong" tone="onAccent" maxFontSizeMultiplier={1.3}>
              {items.length}
            </Text>
          </View>
        </Touchable>
      )}
      <Column gap="xs" grow role="group" aria-label={caption}>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {caption}
        </Text>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.pieces}
        >
          {locks
            ? inDressingOrder(items).map((item) => (
                <TrayPiece
                  key={item.id}
                  item={item}
                  label={`Lock ${itemName(item)}`}
                  icon={locks.locked.includes(item) ? Lock : LockOpen}
                  checked={locks.locked.includes(item)}
                  onPress={() => locks.toggleLock(item)}
                />
              ))
            : offer.map((item) => (
                <TrayPiece
                  key={item.id}
                  item={item}
                  label={`Also pick ${itemName(item)}`}
                  icon={Plus}
                  onPress={() => draft.toggle(item)}
                />
              ))}
        </ScrollView>
      </Column>
      {isReviewing && <PickedSheet draft={draft} onClose={() => setReviewing(false)} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  picked: { width: 56, aspectRatio: TILE_ASPECT, borderRadius: 8 },
  nothingPicked: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  count: {
    position: 'absolute',
    right: -space.xs,
    top: -space.xs,
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: 10,
    alignItems: 'center',
    backgroundColor: colors.accent,
  },
  pieces: { height: TOUCH_TARGET, gap: space.sm },
}));
