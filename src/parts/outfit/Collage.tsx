import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Item } from '@/domain/item/item';
import { inDressingOrder, layOutCollage } from '@/domain/outfit/collage';
import type { PhotoVariant } from '@/domain/photo/photo';
import { itemName } from '@/text/itemName';
import { RADIUS, themedStyles, TILE_ASPECT } from '@/ui/theme';

import { Photo } from '../photo/Photo';

interface CollageProps {
  items: readonly Item[];
  variant?: PhotoVariant;
  /** It fills its parent's width unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}

/** What a collage shows, for the name of the control that holds it. */
export function describeItems(items: readonly Item[]): string {
  return inDressingOrder(items).map(itemName).join(', ');
}

/** Several items as one picture, laid out by category. */
export const Collage = memo(function Collage({
  items,
  variant = 'thumb',
  style,
}: CollageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.collage, style]}>
      {layOutCollage(items).map(({ item, frame: [left, top, width, height] }) => (
        <Photo
          key={item.id}
          photoId={item.photoId}
          variant={variant}
          fit={item.originalPhotoId === null ? 'cover' : 'contain'}
          style={[
            styles.piece,
            items.length > 1 && item.originalPhotoId === null && styles.matted,
            { left: `${left}%`, top: `${top}%`, width: `${width}%`, height: `${height}%` },
          ]}
        />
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
  piece: { position: 'absolute' },
  matted: { borderRadius: 10, borderWidth: 2, borderColor: colors.backdrop },
}));
