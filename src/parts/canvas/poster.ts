import { layOut } from '@/domain/canvas/layOut';
import { tileOf, type Arrangement } from '@/domain/canvas/pose';
import { isCutOut, type Item } from '@/domain/item/item';
import type { Poster, PosterLayer } from '@/domain/photo/poster';
import { palettes } from '@/ui/theme';

const SIZE = { width: 1200, height: 1500 };
const CARD = { radius: 26, edge: 5 };

/** The canvas for "Save as picture". It is light in either theme, since others will see it. */
export function canvasPoster(items: readonly Item[], arrangement: Arrangement): Poster {
  const background = palettes.light.backdrop;
  const layers = layOut(items, arrangement).flatMap(({ item, pose }): PosterLayer[] => {
    const { photoId } = item;
    const tile = { ...tileOf(pose, SIZE), turn: pose.turn };
    if (isCutOut(item)) return [{ type: 'photo', photoId, fit: 'contain', ...tile }];
    const { radius, edge } = CARD;
    const { x, y, width, height } = tile;
    const inside = { x: x + edge, y: y + edge, width: width - 2 * edge, height: height - 2 * edge };
    return [
      { type: 'band', color: background, ...tile, radius },
      { type: 'photo', photoId, fit: 'cover', ...tile, ...inside, radius: radius - edge },
    ];
  });
  return { ...SIZE, background, layers };
}
