import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Stroke } from '@/domain/mend/strokes';
import { takenPhotoId } from '@/domain/item/item';
import type { PreparedPhoto } from '@/domain/photo/photo';
import type { Size } from '@/domain/photo/size';
import { place, TILE } from '@/domain/recognition/cutOut';
import type { Outline } from '@/domain/recognition/network';
import { Photo } from '@/parts/photo/Photo';
import { PreparedPhotoImage } from '@/parts/photo/PreparedPhotoImage';
import { describeFailure } from '@/text/failures';
import { toast } from '@/ui/toast';

import { BrushLayer, type Brush } from './BrushLayer';
import { liftOut, type Mending } from './mending';

/** Framing the whole photo keeps the garment still while its outline changes. */
const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

interface Preview {
  key: number;
  strokes: readonly Stroke[];
  photo: PreparedPhoto;
}

interface CanvasProps {
  mending: Mending;
  size: Size;
  strokes: readonly Stroke[];
  outline: Outline | null;
  brush: Brush;
  onStroke: (stroke: Stroke) => void;
}

/** The latest cut-out. One is composed at a time, and those overtaken meanwhile are skipped. */
function usePreview({ mending, strokes, outline }: CanvasProps): Preview | undefined {
  const [preview, setPreview] = useState<Preview>();
  const queue = useRef(Promise.resolve());
  useEffect(() => {
    let isCurrent = true;
    queue.current = queue.current
      .then(async () => {
        if (!isCurrent || outline === null) return;
        const png = await liftOut(mending, { ...outline, box: WHOLE });
        const photo = { full: png, thumb: png, fingerprint: '' };
        setPreview((last) => ({ key: (last?.key ?? 0) + 1, strokes, photo }));
      })
      .catch((error: unknown) => toast(describeFailure(error), { error: true }));
    return () => void (isCurrent = false);
  }, [mending, strokes, outline]);
  return preview;
}

/** The real cut-out over a faint original, under the strokes that it does not show yet. */
export function Canvas(props: CanvasProps): ReactElement {
  const { mending, size, strokes, outline, brush, onStroke } = props;
  const latest = usePreview(props);
  const [drawn, setDrawn] = useState<Preview>();
  // The old picture stays until the new one has loaded, so that nothing blinks.
  const previews = outline ? [...new Set([drawn, latest])].filter((one) => one !== undefined) : [];
  const shownStrokes = outline ? (drawn?.strokes ?? mending.earlierStrokes) : strokes;

  const { to } = place(WHOLE, mending.size);
  const [across, down] = [size.width / to.width, size.height / to.height];
  const tile = {
    width: TILE.width * across,
    height: TILE.height * down,
    transform: [{ translateX: -to.x * across }, { translateY: -to.y * down }],
  };
  return (
    <View style={[styles.canvas, size]}>
      <Photo photoId={takenPhotoId(mending.item)} variant="full" style={styles.original} />
      {previews.map((preview) => (
        <PreparedPhotoImage
          key={preview.key}
          photo={preview.photo}
          variant="full"
          style={[styles.tile, tile]}
          onShape={() => setDrawn(preview)}
        />
      ))}
      <BrushLayer
        size={size}
        brush={brush}
        strokes={strokes.filter((stroke) => !shownStrokes.includes(stroke))}
        onStroke={onStroke}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  original: { position: 'absolute', width: '100%', height: '100%', opacity: 0.25 },
  tile: { position: 'absolute', left: 0, top: 0 },
});
