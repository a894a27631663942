import { Image } from 'expo-image';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { snapshot } from '@/device/photo/snapshot.native';
import { knownPhotoUri } from '@/device/photo/uri';
import type { PaintedPoster, Poster } from '@/domain/photo/poster';

import { PosterView } from './PosterView.native';

/** A photo that has neither shown nor failed by then counts as missing. */
const PATIENCE_MS = 10_000;

export interface EaselProps {
  poster: Poster;
  onPainted: (painted: PaintedPoster) => void;
  onFailed: (error: unknown) => void;
}

/** Lays a poster out as views, out of sight, and takes their picture once every photo shows. */
export function Easel({ poster, onPainted, onFailed }: EaselProps): ReactElement {
  const view = useRef<ComponentRef<typeof View>>(null);
  const isTaken = useRef(false);
  const [isLaidOut, setLaidOut] = useState(false);
  const [isLate, setLate] = useState(false);
  const [shownByLayer, setShown] = useState<Record<number, boolean>>({});
  const answers = Object.values(shownByLayer);
  const photos = poster.layers.filter(({ type }) => type === 'photo').length;
  const missingPhotos = photos - answers.filter(Boolean).length;
  const isReady = isLate || (isLaidOut && answers.length === photos);

  useEffect(() => {
    const timer = setTimeout(() => setLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (!isReady || isTaken.current) return;
    isTaken.current = true;
    snapshot(view).then((jpeg) => onPainted({ jpeg, missingPhotos }), onFailed);
  }, [isReady, missingPhotos, onPainted, onFailed]);

  const width = poster.width / PixelRatio.get();
  return (
    <View aria-hidden style={styles.hidden}>
      <View
        ref={view}
        collapsable={false}
        style={[styles.sheet, { width, height: poster.height / PixelRatio.get() }]}
        onLayout={() => setLaidOut(true)}
      >
        <PosterView
          poster={poster}
          width={width}
          renderPhoto={({ photoId, fit }, layer) => (
            <Image
              source={{ uri: knownPhotoUri(photoId, 'full') }}
              cachePolicy="none"
              contentFit={fit}
              style={StyleSheet.absoluteFill}
              // `onLoad` comes before the view has the picture.
              onDisplay={() => setShown((shown) => ({ ...shown, [layer]: true }))}
              onError={() => setShown((shown) => ({ ...shown, [layer]: false }))}
            />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', top: -10_000, pointerEvents: 'none' },
  sheet: { direction: 'ltr' },
});
