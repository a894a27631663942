import type { StyleProp, ViewStyle } from 'react-native';

import type { PhotoVariant } from '@/domain/photo/photo';

export type PhotoFit = 'cover' | 'contain';

export interface PhotoProps {
  variant: PhotoVariant;
  /** Must give the photo a size. */
  style?: StyleProp<ViewStyle>;
  fit?: PhotoFit;
  /** Without it the photo is decoration, hidden from screen readers. */
  label?: string;
  /** Called when the picture has loaded. */
  onShape?: (widthOverHeight: number) => void;
}

/** A picture that fills its parent. */
export interface PictureProps extends Pick<PhotoProps, 'label' | 'onShape'> {
  uri: string;
  fit: PhotoFit;
  onError?: () => void;
}
