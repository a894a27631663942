import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLOR_SWATCHES, type Color } from '@/domain/item/choices';
import { isCutOut, type Item } from '@/domain/item/item';
import type { PhotoVariant } from '@/domain/photo/photo';
import { Photo } from '@/parts/photo/Photo';
import { COVER } from '@/ui/coverColors';

/** A wash of these would only dirty the ground. */
const NEUTRALS: readonly Color[] = ['black', 'white', 'gray', 'beige'];

interface ArchProps {
  item: Item;
  variant: PhotoVariant;
  style?: StyleProp<ViewStyle>;
}

/** A cut-out in an alcove with a hint of its own color, or a photo cut to that shape. */
export function Arch({ item, variant, style }: ArchProps): ReactElement {
  const hue = item.color !== null && !NEUTRALS.includes(item.color) && COLOR_SWATCHES[item.color];
  return (
    <View style={[styles.arch, hue !== false && styles.pale, style]}>
      {hue !== false && (
        <View style={[StyleSheet.absoluteFill, styles.wash, { backgroundColor: hue }]} />
      )}
      <Photo
        photoId={item.photoId}
        variant={variant}
        fit={isCutOut(item) ? 'contain' : 'cover'}
        style={isCutOut(item) ? styles.cutOut : StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  arch: {
    aspectRatio: 3 / 4,
    borderTopLeftRadius: 400,
    borderTopRightRadius: 400,
    overflow: 'hidden',
    backgroundColor: COVER.niche,
  },
  pale: { backgroundColor: COVER.ink },
  wash: { opacity: 0.2 },
  cutOut: { position: 'absolute', left: '4%', right: '4%', top: '12%', bottom: '1%' },
});
