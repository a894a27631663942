import type { ReactNode } from 'react';

import type { PaintedPoster, Poster } from '@/domain/photo/poster';

export interface Painter {
  paint: (poster: Poster) => Promise<PaintedPoster>;
  /** Must be rendered. It takes no room and cannot be seen. */
  easel: ReactNode;
}
