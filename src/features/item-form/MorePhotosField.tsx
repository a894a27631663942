import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MOST_MORE_PHOTOS } from '@/domain/item/morePhotos';
import { Photo } from '@/parts/photo/Photo';
import { PhotoSourceButtons } from '@/parts/photo/PhotoSourceButtons';
import { PreparedPhotoImage } from '@/parts/photo/PreparedPhotoImage';
import { FieldFrame } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { RADIUS, space, themedStyles, TILE_ASPECT, TOUCH_TARGET, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { MORE_PHOTOS_ERRAND, type MorePhotos } from './useMorePhotos';

interface MorePhotosFieldProps {
  more: MorePhotos;
  beforeCamera: () => Promise<void>;
}

export function MorePhotosField({ more, beforeCamera }: MorePhotosFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { photos, isPreparing } = more;
  return (
    <FieldFrame label={t`Labels and receipts`} error={more.error}>
      <Row wrap aria-busy={isPreparing}>
        {photos.map((photo, at) => {
          const number = at + 1;
          const image = {
            variant: 'thumb',
            label: t`Label or receipt ${number}`,
            style: StyleSheet.absoluteFill,
          } as const;
          return (
            <View key={at} style={styles.tile}>
              {typeof photo === 'string' ? (
                <Photo photoId={photo} {...image} />
              ) : (
                <PreparedPhotoImage photo={photo} {...image} />
              )}
              <Touchable
                label={t`Remove photo ${number}`}
                style={styles.corner}
                onPress={() => more.remove(photo)}
              >
                <View style={styles.cross}>
                  <Icon icon={X} size={16} />
                </View>
              </Touchable>
            </View>
          );
        })}
        {isPreparing && (
          <View style={styles.tile}>
            <ActivityIndicator aria-label={t`Reading the photo`} color={colors.accent} />
          </View>
        )}
      </Row>
      {photos.length < MOST_MORE_PHOTOS && (
        <PhotoSourceButtons
          many
          quietLabels={{ camera: t`Photograph one`, gallery: t`Add from gallery` }}
          entry={MORE_PHOTOS_ERRAND}
          onPicked={more.add}
          beforeCamera={beforeCamera}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 104,
    aspectRatio: TILE_ASPECT,
    borderRadius: RADIUS,
    overflow: 'hidden',
    justifyContent: 'center',
    backgroundColor: colors.tile,
  },
  corner: {
    position: 'absolute',
    right: 0,
    top: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: space.xs,
    alignItems: 'flex-end',
  },
  cross: { padding: space.xs, borderRadius: 12, backgroundColor: colors.surface },
}));
