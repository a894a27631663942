import { useState } from 'react';

import type { PaintedPoster } from '@/domain/photo/poster';

import { Easel, type EaselProps } from './Easel.native';
import type { Painter } from './painter';

export function usePainter(): Painter {
  const [job, setJob] = useState<EaselProps>();
  return {
    paint: (poster) =>
      new Promise<PaintedPoster>((onPainted, onFailed) =>
        setJob({ poster, onPainted, onFailed }),
      ).finally(() => setJob(undefined)),
    easel: job && <Easel {...job} />,
  };
}
