import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Day } from '@/domain/day';
import { useFormat } from '@/state/locale';
import { RADIUS, TILE_ASPECT } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { Photo } from '../photo/Photo';
import { PhotoViewer } from '../photo/PhotoViewer';

interface DayPhotoProps {
  day: Day;
  photoId: string;
}

/** Fills the width that it is given. A tap shows it full screen. */
export function DayPhoto({ day, photoId }: DayPhotoProps): ReactElement {
  const format = useFormat();
  const [isViewing, setViewing] = useState(false);
  return (
    <>
      <Touchable label={t`View the day’s photo`} onPress={() => setViewing(true)}>
        <Photo photoId={photoId} variant="thumb" style={styles.photo} />
      </Touchable>
      {isViewing && (
        <PhotoViewer photoId={photoId} label={format.day(day)} onClose={() => setViewing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: TILE_ASPECT, borderRadius: RADIUS } });
