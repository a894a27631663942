import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { isCutOut, newSince, unwornState, type Item } from '@/domain/item/item';
import { LargePhoto } from '@/parts/photo/LargePhoto';
import { PhotoViewer } from '@/parts/photo/PhotoViewer';
import { useToday } from '@/state/today';
import { itemName } from '@/text/itemName';
import { Badge } from '@/ui/Badge';
import { MAX_WIDTH, RADIUS, space, themedStyles, TILE_ASPECT } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** The whole photo in a frame of its own shape. A tap shows it full screen. */
export function ItemPhoto({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const unworn = unwornState(item, newSince(useToday()));
  const [shape, setShape] = useState(TILE_ASPECT);
  const [isViewing, setViewing] = useState(false);
  const widest = Math.min(screen.width, MAX_WIDTH.reading) - 2 * space.lg;
  const height = Math.min(Math.max(240, screen.height * 0.46), widest / shape);
  // A cut-out has no edges of its own, so its backdrop lines up with what is below.
  const width = isCutOut(item) ? widest : Math.max(120, height * shape);
  return (
    <>
      <View style={[styles.frame, { height, width }]}>
        <Touchable
          label={t`View photo full screen`}
          style={styles.photo}
          onPress={() => setViewing(true)}
        >
          <LargePhoto item={item} fit={isCutOut(item) ? 'contain' : undefined} onShape={setShape} />
        </Touchable>
        {unworn && (
          <View style={styles.badge}>
            <Badge
              text={
                unworn === 'new'
                  ? t({ message: 'New', context: 'badge on an item' })
                  : t`Never worn`
              }
            />
          </View>
        )}
      </View>
      {isViewing && (
        <PhotoViewer
          photoId={item.photoId}
          label={itemName(item)}
          onClose={() => setViewing(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignSelf: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  photo: { flex: 1 },
  badge: { pointerEvents: 'none', position: 'absolute', left: space.md, top: space.md },
}));
