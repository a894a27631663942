import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isCutOut, type Item } from '@/domain/item/item';

import { Photo } from './Photo';
import type { PhotoProps } from './photoProps';

type LargePhotoProps = Pick<PhotoProps, 'fit' | 'label' | 'onShape'> & {
  item: Pick<Item, 'photoId' | 'originalPhotoId'>;
};

/** Fills its parent. The thumbnail loads sooner, and shows until the photo has. */
export function LargePhoto({ item, fit, label, onShape }: LargePhotoProps): ReactElement {
  const { photoId } = item;
  const [loadedId, setLoadedId] = useState<string>();
  // Under a cut-out, the thumbnail's soft edge would show as a halo.
  const isAlone = loadedId === photoId && isCutOut(item);
  const picture = { photoId, fit, style: StyleSheet.absoluteFill };
  return (
    <>
      {!isAlone && <Photo variant="thumb" onShape={onShape} {...picture} />}
      <Photo
        variant="full"
        label={label}
        onShape={(shape) => {
          setLoadedId(photoId);
          onShape?.(shape);
        }}
        {...picture}
      />
    </>
  );
}
