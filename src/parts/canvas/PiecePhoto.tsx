import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { isCutOut, type Item } from '@/domain/item/item';
import type { PhotoVariant } from '@/domain/photo/photo';
import { themedStyles } from '@/ui/theme';

import { LargePhoto } from '../photo/LargePhoto';
import { Photo } from '../photo/Photo';

interface PiecePhotoProps {
  item: Item;
  variant: PhotoVariant;
  /** Must give it its tile's size. */
  style: StyleProp<ViewStyle>;
}

/** A cut-out as it is, or a photo with its background as a card. */
export const PiecePhoto = memo(function PiecePhoto({
  item,
  variant,
  style,
}: PiecePhotoProps): ReactElement {
  const styles = useStyles();
  const fit = isCutOut(item) ? 'contain' : 'cover';
  const frame = [!isCutOut(item) && styles.card, style];
  return variant === 'thumb' ? (
    <Photo photoId={item.photoId} variant="thumb" fit={fit} style={frame} />
  ) : (
    <View style={frame}>
      <LargePhoto item={item} fit={fit} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: 8, borderWidth: 1.5, borderColor: colors.backdrop, overflow: 'hidden' },
}));
