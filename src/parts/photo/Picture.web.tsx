import type { CSSProperties, ReactElement } from 'react';

import type { PhotoFit, PictureProps } from './photoProps';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
const STYLES: Record<PhotoFit, CSSProperties> = {
  cover: { ...FILL, objectFit: 'cover' },
  contain: { ...FILL, objectFit: 'contain' },
};

export function Picture({ uri, fit, label, onShape, onError }: PictureProps): ReactElement {
  // The key matters: a reused element shows its old picture until the new one loads.
  return (
    <img
      key={uri}
      src={uri}
      alt={label ?? ''}
      style={STYLES[fit]}
      draggable={false}
      onLoad={
        onShape && (({ currentTarget: img }) => onShape(img.naturalWidth / img.naturalHeight))
      }
      onError={onError}
    />
  );
}
