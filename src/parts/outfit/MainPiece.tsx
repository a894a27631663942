import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Item } from '@/domain/item/item';
import { inDressingOrder } from '@/domain/outfit/collage';
import { useColors } from '@/ui/theme';

import { Photo } from '../photo/Photo';

interface MainPieceProps {
  items: readonly Item[];
  style: StyleProp<ViewStyle>;
}

/** An outfit's dress or top, for places too small for a collage. */
export function MainPiece({ items, style }: MainPieceProps): ReactElement | null {
  const backgroundColor = useColors().backdrop;
  const [item] = inDressingOrder(items);
  return item ? (
    <Photo photoId={item.photoId} variant="thumb" style={[{ backgroundColor }, style]} />
  ) : null;
}
