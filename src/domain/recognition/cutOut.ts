import { inspect } from './analysis';
import { garmentBox, type Box } from './framing';
import { checkMask, withoutSpecks } from './maskCheck';
import type { RunNetwork } from './network';
import { blur, channelsOf, sample, type Pixels, type Plane } from './pixels';

/** Light enough for black clothes, and dark enough that white ones keep their outline. */
const TILE_COLOR = [234, 231, 226] as const;
const TILE_ASPECT = 4 / 5;
/** The garment's share of the tile's width or height. */
const FILL = 0.88;
/** Beyond these log odds the network's word is final. Within them, colors place the edge. */
const CERTAIN = 3.5;
const COLOR_WEIGHT = 1.6;
/** Moves the edge a little inward: a lost thread shows less than a rim of floor. */
const INSET = 0.6;
const SHARPNESS = 0.9;
const ROWS_BETWEEN_PAUSES = 48;

/** The garment's mask over the shrunken photo, in log odds. */
export interface Outline {
  photo: Pixels;
  mask: Plane;
  box: Box;
}

/** Finds the garment's outline, or nothing if it fails the self-check. */
export async function findOutline(original: Pixels, run: RunNetwork): Promise<Outline | undefined> {
  const { photo, masks } = await inspect(original, run);
  const opinions = masks();
  const closeUps = opinions.slice(1);
  const values = new Float32Array(photo.width * photo.height);
  for (const opinion of closeUps) {
    for (let at = 0; at < values.length; at++) values[at]! += opinion.values[at]! / closeUps.length;
  }
  const mask = withoutSpecks({ width: photo.width, height: photo.height, values });
  const box = garmentBox(mask);
  return box && checkMask(mask, opinions) ? { photo, mask, box } : undefined;
}

/** Centers the garment on a plain tile, at the photo's own scale. `pause` lets taps through. */
export async function cutOut(
  photo: Pixels,
  outline: Outline,
  pause: () => Promise<void>,
): Promise<Pixels> {
  const { mask, box } = outline;
  const scaleX = photo.width / mask.width;
  const scaleY = photo.height / mask.height;
  const needed = Math.max(
    (box.bottom - box.top) * scaleY,
    ((box.right - box.left) * scaleX) / TILE_ASPECT,
  );
  const height = Math.ceil(needed / FILL);
  const width = Math.ceil(height * TILE_ASPECT);
  const left = Math.round(((box.left + box.right) * scaleX - width) / 2);
  const top = Math.round(((box.top + box.bottom) * scaleY - height) / 2);

  const data = new Uint8ClampedArray(width * height * 4);
  new Uint32Array(data.buffer).fill(new Uint32Array(Uint8Array.of(...TILE_COLOR, 255).buffer)[0]!);
  const colorVote = colorVoter(outline);
  for (let y = Math.max(0, top); y < Math.min(photo.height, top + height); y++) {
    if (y % ROWS_BETWEEN_PAUSES === 0) await pause();
    for (let x = Math.max(0, left); x < Math.min(photo.width, left + width); x++) {
      const maskX = (x + 0.5) / scaleX;
      const maskY = (y + 0.5) / scaleY;
      let odds = sample(mask, maskX, maskY);
      if (odds <= -CERTAIN) continue;
      const from = (y * photo.width + x) * 4;
      if (odds < CERTAIN) odds += COLOR_WEIGHT * colorVote(maskX, maskY, photo.data, from);
      const opacity = Math.min(1, Math.max(0, 0.5 + (odds - INSET) * SHARPNESS));
      const to = ((y - top) * width + x - left) * 4;
      for (let channel = 0; channel < 3; channel++) {
        data[to + channel]! += (photo.data[from + channel]! - data[to + channel]!) * opacity;
      }
    }
  }
  return { width, height, data };
}

/**
 * The mask is much coarser than the photo. This votes from -1 to 1 on whether a pixel's color is
 * that of the background or the garment near it, and abstains where the two are alike.
 */
function colorVoter({ photo, mask }: Outline) {
  const localMean = (channel: Plane, side: 1 | -1) => {
    const weights = mask.values.map((odds) => (odds * side > 2 ? 1 : 0.001));
    const total = blur(
      { ...mask, values: channel.values.map((value, at) => value * weights[at]!) },
      4,
    );
    const weight = blur({ ...mask, values: weights }, 4);
    return { ...mask, values: total.values.map((value, at) => value / weight.values[at]!) };
  };
  const means = channelsOf(photo).map((channel) => ({
    garment: localMean(channel, 1),
    background: localMean(channel, -1),
  }));
  return (x: number, y: number, data: Pixels['data'], at: number) => {
    let along = 0;
    let contrast = 0.01;
    for (const mean of means) {
      const garment = sample(mean.garment, x, y);
      const background = sample(mean.background, x, y);
      along += (data[at++]! / 255 - (garment + background) / 2) * (garment - background);
      contrast += (garment - background) ** 2;
    }
    return Math.min(1, Math.max(-1, (2 * along) / contrast));
  };
}
