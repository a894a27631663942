import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PictureProps } from './photoProps';

export function Picture({ uri, fit, label, onShape, onError }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      // A disk cache would keep a second copy of a photo after it is deleted.
      cachePolicy="memory"
      contentFit={fit}
      style={StyleSheet.absoluteFill}
      accessible={label !== undefined}
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      onLoad={onShape && (({ source }) => onShape(source.width / source.height))}
      onError={onError}
    />
  );
}
