import type { Rect, Size } from '../photo/size';
import type { Outline, RunModel } from './network';
import { channelPicker, type Excerpt, type Pixels } from './pixels';

/** The cutter's fixed size. */
export const TILE: Size = { width: 768, height: 960 };
/** The garment's share of the tile's width or height. */
export const TILE_FILL = 0.88;

/** The red, green, blue and opacity that the cutter puts behind the garment. */
const TRANSPARENT = [0, 0, 0, 0];

/** The part of a photo that its tile shows, and where on the tile. */
export interface Placement extends Excerpt {
  photo: Size;
  to: Rect;
}

/** Centers the garment's box, which is in fractions of the photo, and scales it to fill the tile. */
export function place(box: Rect, photo: Size): Placement {
  const scale =
    TILE_FILL *
    Math.min(TILE.width / (box.width * photo.width), TILE.height / (box.height * photo.height));
  const along = (center: number, photoEdge: number, tileEdge: number) => {
    const origin = center * photoEdge - tileEdge / scale / 2;
    const start = Math.max(0, Math.floor(Math.min(center * photoEdge, origin + 1)));
    const end = Math.min(photoEdge, Math.max(start + 1, Math.floor(origin + tileEdge / scale)));
    const onTile = (at: number) => Math.round((at - origin) * scale);
    const tileStart = Math.max(0, onTile(start));
    const tileEnd = Math.min(tileEdge, Math.max(tileStart + 1, onTile(end)));
    return { start, length: end - start, tileStart, tileLength: tileEnd - tileStart };
  };
  const across = along(box.x + box.width / 2, photo.width, TILE.width);
  const down = along(box.y + box.height / 2, photo.height, TILE.height);
  return {
    photo,
    from: { x: across.start, y: down.start, width: across.length, height: down.length },
    to: {
      x: across.tileStart,
      y: down.tileStart,
      width: across.tileLength,
      height: down.tileLength,
    },
  };
}

/** Gives the tile in RGBA, with colors premultiplied by their opacity. */
export async function cutOut(
  excerpt: Pixels,
  placement: Placement,
  { mask }: Outline,
  runCutter: RunModel,
): Promise<Pixels> {
  const numbers = [...channelPicker(excerpt), ...tileOverPhoto(placement), ...TRANSPARENT];
  const settings = new Float32Array(numbers.length + mask.length);
  settings.set(numbers);
  settings.set(mask, numbers.length);
  const data = new Uint8Array(await runCutter(onTile(excerpt, placement.to), settings));
  return { ...TILE, data, order: 'RGBA' };
}

function onTile({ data, width, height, order }: Pixels, { x, y }: Rect): Pixels {
  const tile = new Uint8Array(TILE.width * TILE.height * 4);
  for (let row = 0; row < height; row++) {
    const line = data.subarray(row * width * 4, (row + 1) * width * 4);
    tile.set(line, ((y + row) * TILE.width + x) * 4);
  }
  return { ...TILE, data: tile, order };
}

/** The tile's left, top, width and height, in fractions of the photo. */
function tileOverPhoto({ photo, from, to }: Placement): number[] {
  const across = from.width / to.width / photo.width;
  const down = from.height / to.height / photo.height;
  return [
    from.x / photo.width - to.x * across,
    from.y / photo.height - to.y * down,
    TILE.width * across,
    TILE.height * down,
  ];
}
