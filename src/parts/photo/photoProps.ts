import type { StyleProp, ViewStyle } from 'react-native';

import type { PhotoVariant } from '@/domain/photo';

export type PhotoFit = 'cover' | 'contain';

export interface PhotoProps {
  variant: PhotoVariant;
  /** Must give the photo a size. */
  style?: StyleProp<ViewStyle>;
  fit?: PhotoFit;
  /** Without it the photo is decoration, hidden from screen readers. */
  label?: string;
}

/** A picture that fills its parent. */
export interface PictureProps {
  uri: string;
  fit: PhotoFit;
  label?: string;
  onError?: () => void;
}
