import { t } from '@lingui/core/macro';
import Crop from 'lucide-react-native/icons/crop';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { readStoredPhoto } from '@/data/items/photos';
import { takenPhotoId, type Item } from '@/domain/item/item';
import type { PreparedPhoto } from '@/domain/photo/photo';
import { Photo } from '@/parts/photo/Photo';
import { PhotoEditor } from '@/parts/photo/PhotoEditor';
import { PhotoSourceButtons } from '@/parts/photo/PhotoSourceButtons';
import { PreparedPhotoImage } from '@/parts/photo/PreparedPhotoImage';
import type { PhotoChoice } from '@/parts/photo/usePhotoChoice';
import { useCommand } from '@/state/useCommand';
import { IconButton } from '@/ui/Button';
import { FieldError } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { RADIUS, space, themedStyles, TILE_ASPECT, useColors } from '@/ui/theme';

interface PhotoFieldProps {
  choice: PhotoChoice;
  /** The item whose photo shows until another is chosen. */
  stored: Item | undefined;
  error: string | undefined;
  beforeCamera: () => Promise<void>;
}

export function PhotoField({ choice, stored, error, beforeCamera }: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const command = useCommand();
  const [editing, setEditing] = useState<PreparedPhoto | null>(null);
  const { photo } = choice;
  const image = {
    fit: 'contain',
    label: t`Photo of the item`,
    style: StyleSheet.absoluteFill,
  } as const;

  const edit = async (): Promise<void> => {
    if (photo !== null || stored === undefined) return setEditing(photo);
    // A cut-out is made anew from the edited photo.
    const taken = await command.run((store) => readStoredPhoto(store, takenPhotoId(stored)));
    if (taken.ok) setEditing(taken.value);
  };
  const hasPhoto = photo !== null || stored !== undefined;
  return (
    <Column gap="sm">
      <View
        aria-busy={choice.isPreparing}
        style={[
          styles.frame,
          hasPhoto && styles.tile,
          (photo || stored?.originalPhotoId === null) && styles.bare,
        ]}
      >
        {photo && <PreparedPhotoImage photo={photo} variant="full" {...image} />}
        {!photo && stored && <Photo photoId={stored.photoId} variant="full" {...image} />}
        {choice.isPreparing ? (
          <ActivityIndicator aria-label={t`Reading the photo`} size="large" color={colors.accent} />
        ) : hasPhoto ? (
          <IconButton label={t`Rotate and crop`} icon={Crop} style={styles.edit} onPress={edit} />
        ) : (
          <Icon icon={Shirt} tone="muted" size={48} />
        )}
      </View>
      <FieldError message={choice.error ?? error} />
      <PhotoSourceButtons
        onPicked={([picked]) => picked && choice.pick(picked)}
        beforeCamera={beforeCamera}
      />
      {editing && (
        <PhotoEditor
          photo={editing}
          onCancel={() => setEditing(null)}
          onDone={(edited) => {
            setEditing(null);
            choice.take(() => Promise.resolve(edited));
          }}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    height: 220,
    borderRadius: RADIUS,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tile,
  },
  tile: { alignSelf: 'center', aspectRatio: TILE_ASPECT, backgroundColor: colors.backdrop },
  bare: { backgroundColor: 'transparent' },
  edit: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    backgroundColor: colors.surface,
  },
}));
