import { paintPoster } from '@/device/photo/paintPoster.web';
import { SERIF } from '@/ui/typography';

import type { Painter } from './painter';

const PAINTER: Painter = { paint: (poster) => paintPoster(poster, SERIF), easel: null };

export function usePainter(): Painter {
  return PAINTER;
}
