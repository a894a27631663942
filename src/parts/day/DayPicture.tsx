import { useMemo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { tellingPieces, type DayRecord } from '@/domain/outfit/dayRecord';

import { Collage } from '../outfit/Collage';
import { Photo } from '../photo/Photo';

interface DayPictureProps {
  record: DayRecord;
  style: StyleProp<ViewStyle>;
}

/** A day in a small space: its photo, or a few pieces of its outfit or plan. */
export function DayPicture({ record, style }: DayPictureProps): ReactElement {
  const outfit = record.outfit ?? record.plan;
  const pieces = useMemo(() => (outfit ? tellingPieces(outfit) : []), [outfit]);
  return record.photoId === undefined ? (
    <Collage items={pieces} style={style} />
  ) : (
    <Photo photoId={record.photoId} variant="thumb" style={style} />
  );
}
