import { plural, t } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { idsOf, itemsWithIds } from '@/domain/item/lookup';
import { inDressingOrder } from '@/domain/outfit/collage';
import type { Habits } from '@/domain/suggestions/habits';
import { nextItemOffer } from '@/domain/suggestions/nextItems';
import { MainPiece } from '@/parts/outfit/MainPiece';
import { itemName } from '@/text/itemName';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, themedStyles, TILE_ASPECT, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { PickedSheet } from './PickedSheet';
import { TrayPiece } from './TrayPiece';
import type { Draft } from './useDraft';
import type { Suggestions } from './useSuggestions';

/** In a shorter window the grid needs the room until something is picked. */
const ROOMY_HEIGHT = 700;

interface TrayProps {
  draft: Draft;
  habits: Habits | undefined;
  isPlan: boolean;
  /** Given while the draft is a suggestion, whose pieces can then be locked. */
  locks?: Pick<Suggestions, 'locked' | 'toggleLock'>;
}

const lockLabel = (name: string): string => t`Lock ${name}`;
const pickLabel = (name: string): string => t`Also pick ${name}`;

/** The outfit so far and what could come next. It lies below the grid, so a pick moves no tile. */
export function Tray({ draft, habits, isPlan, locks }: TrayProps): ReactElement | null {
  const isShort = useWindowDimensions().height < ROOMY_HEIGHT;
  const styles = useStyles();
  const [isReviewing, setReviewing] = useState(false);
  const { items } = draft;
  const offer = useMemo(
    () => (habits ? nextItemOffer(habits)(itemsWithIds(habits.itemsById, idsOf(items))) : []),
    [habits, items],
  );

  const count = items.length;
  if (isShort && count === 0) return null;

  let caption = count > 0 ? t`Goes with it` : t`Likely first picks`;
  if (locks) caption = t`Lock, then shuffle`;
  else if (offer.length === 0 && count > 0) caption = t`Ready to save`;
  else if (offer.length === 0) caption = isPlan ? t`Tap what you will wear` : t`Tap what you wore`;

  return (
    <Row gap="md" align="flex-end">
      {count > 0 && (
        <Touchable
          label={plural(count, { one: '# picked, review', other: '# picked, review' })}
          onPress={() => setReviewing(true)}
        >
          <MainPiece items={items} style={styles.picked} />
          <View style={styles.count}>
            <Text
              variant="captionStrong"
              tone="onAccent"
              maxFontSizeMultiplier={1.3}
              style={styles.digits}
            >
              {count}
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
                  label={lockLabel(itemName(item))}
                  icon={locks.locked.includes(item) ? Lock : LockOpen}
                  checked={locks.locked.includes(item)}
                  onPress={() => locks.toggleLock(item)}
                />
              ))
            : offer.map((item) => (
                <TrayPiece
                  key={item.id}
                  item={item}
                  label={pickLabel(itemName(item))}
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
  digits: { fontSize: 13, lineHeight: 18 },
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
