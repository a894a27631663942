import { t } from '@lingui/core/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { knownPhotoUri, loadPhotoUri } from '@/device/photo/uri';
import { Icon } from '@/ui/Icon';

import type { PhotoProps } from './photoProps';
import { Picture } from './Picture';

/** What was found for one photo. It names the photo, since lists reuse this component. */
interface Found {
  key: string;
  uri: string | null;
}

/** A stored photo, or a placeholder if its file is missing. Children are drawn over it. */
export function Photo({
  photoId,
  variant,
  style,
  fit = 'cover',
  label,
  onShape,
  children,
}: PhotoProps & { photoId: string; children?: ReactNode }): ReactElement {
  const key = `${photoId}/${variant}`;
  const [found, setFound] = useState<Found>();
  const known = knownPhotoUri(photoId, variant);
  const isMissing = found?.key === key && found.uri === null;
  const uri = known ?? (found?.key === key ? found.uri : undefined);

  useEffect(() => {
    if (known) return;
    let isCurrent = true;
    void loadPhotoUri(photoId, variant)
      .catch(() => null)
      .then((loaded) => isCurrent && setFound({ key, uri: loaded }));
    return () => void (isCurrent = false);
  }, [photoId, variant, key, known]);

  return (
    <View style={[styles.frame, style]}>
      {isMissing ? (
        <View role="img" aria-label={t`Photo missing`} testID="photo-missing">
          <Icon icon={ImageOff} tone="muted" size={24} />
        </View>
      ) : (
        uri && (
          <Picture
            uri={uri}
            fit={fit}
            label={label}
            onShape={onShape}
            onError={() => setFound({ key, uri: null })}
          />
        )
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
