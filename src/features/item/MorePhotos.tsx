import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { readMorePhotoIds } from '@/data/items/photos';
import type { Item } from '@/domain/item/item';
import { Photo } from '@/parts/photo/Photo';
import { PhotoViewer } from '@/parts/photo/PhotoViewer';
import { useRead } from '@/state/useRead';
import { itemName } from '@/text/itemName';
import { Row } from '@/ui/layout';
import { themedStyles, TILE_ASPECT } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const WIDTH = 56;

/** Labels, receipts and the like, small. A tap shows one full screen. */
export function MorePhotos({ item }: { item: Item }): ReactElement | null {
  const styles = useStyles();
  const [viewed, setViewed] = useState<string>();
  const photoIds = useRead(['more-photos', item.id], (db) => readMorePhotoIds(db, item.id));
  if (!photoIds?.length) return null;
  return (
    <Row wrap justify="center">
      {photoIds.map((photoId, index) => {
        // The main photo is the first.
        const number = index + 2;
        return (
          <Touchable
            key={photoId}
            label={t`View photo ${number}`}
            style={styles.frame}
            onPress={() => setViewed(photoId)}
          >
            <Photo photoId={photoId} variant="thumb" style={StyleSheet.absoluteFill} />
          </Touchable>
        );
      })}
      {viewed !== undefined && (
        <PhotoViewer photoId={viewed} label={itemName(item)} onClose={() => setViewed(undefined)} />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: WIDTH,
    height: WIDTH / TILE_ASPECT,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.tile,
  },
}));
