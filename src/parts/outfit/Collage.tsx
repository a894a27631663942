import { memo, useMemo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { layOut } from '@/domain/canvas/layOut';
import { tileOf, type Arrangement, type Pose } from '@/domain/canvas/pose';
import type { Item } from '@/domain/item/item';
import { inDressingOrder, mainPieces } from '@/domain/outfit/collage';
import type { PhotoVariant } from '@/domain/photo/photo';
import { itemName } from '@/text/itemName';
import { UNMIRRORED } from '@/ui/unmirrored';
import { RADIUS, themedStyles, TILE_ASPECT } from '@/ui/theme';

import { PiecePhoto } from '../canvas/PiecePhoto';

const MOST_SHOWN = { thumb: 6, full: 9 };

interface CollageProps {
  items: readonly Item[];
  /** A look's. With one, even an empty one, every item is shown. */
  arrangement?: Arrangement;
  variant?: PhotoVariant;
  /** It fills its parent's width unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}

/** What a collage shows, for the name of the control that holds it. */
export function describeItems(items: readonly Item[]): string {
  return inDressingOrder(items).map(itemName).join(', ');
}

function styleOf(pose: Pose): ViewStyle {
  const { x, y, width, height } = tileOf(pose, { width: 100, height: 100 });
  return {
    position: 'absolute',
    left: `${x}%`,
    top: `${y}%`,
    width: `${width}%`,
    height: `${height}%`,
    transform: [{ rotate: `${pose.turn}deg` }],
  };
}

/** Several items as one flat lay. */
export const Collage = memo(function Collage({
  items,
  arrangement,
  variant = 'thumb',
  style,
}: CollageProps): ReactElement {
  const styles = useStyles();
  const pieces = useMemo(
    () => layOut(arrangement ? items : mainPieces(items, MOST_SHOWN[variant]), arrangement),
    [items, arrangement, variant],
  );
  return (
    <View style={[styles.collage, UNMIRRORED, style]}>
      {pieces.map(({ item, pose }) => (
        <PiecePhoto key={item.id} item={item} variant={variant} style={styleOf(pose)} />
      ))}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  collage: {
    aspectRatio: TILE_ASPECT,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
}));
