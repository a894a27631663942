import { withoutMetadata } from '@/domain/photo/jpeg';
import {
  POSTER_LEADING,
  POSTER_QUALITY,
  type PaintedPoster,
  type Poster,
  type PosterBand,
  type PosterPhoto,
  type PosterText,
} from '@/domain/photo/poster';

import { blobKey, readBlob } from './blobs.web';

type Context = CanvasRenderingContext2D;

const SYSTEM_FONT = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
const ALONG_LINE = { left: 0, center: 0.5, right: 1 };

/** Inside `paint`, the origin is the box's center. */
function inBox(context: Context, box: PosterBand | PosterPhoto, paint: () => void): void {
  const { x, y, width, height, radius = 0, turn = 0 } = box;
  context.save();
  context.translate(x + width / 2, y + height / 2);
  context.rotate((turn * Math.PI) / 180);
  context.beginPath();
  context.roundRect(-width / 2, -height / 2, width, height, radius);
  paint();
  context.restore();
}

function paintBand(context: Context, band: PosterBand): void {
  context.fillStyle = band.color;
  inBox(context, band, () => context.fill());
}

/** False if its file cannot be read. */
async function paintPhoto(context: Context, photo: PosterPhoto): Promise<boolean> {
  const bytes = await readBlob(blobKey(photo.photoId, 'full'));
  const bitmap = bytes && (await createImageBitmap(new Blob([bytes])).catch(() => null));
  if (!bitmap) return false;
  const choose = photo.fit === 'cover' ? Math.max : Math.min;
  const scale = choose(photo.width / bitmap.width, photo.height / bitmap.height);
  const [width, height] = [bitmap.width * scale, bitmap.height * scale];
  inBox(context, photo, () => {
    context.clip();
    context.drawImage(bitmap, -width / 2, -height / 2, width, height);
  });
  bitmap.close();
  return true;
}

async function paintText(context: Context, layer: PosterText, serif: string): Promise<void> {
  const { text, x, y, width, size, font = 'plain', align = 'left' } = layer;
  const family = font === 'serif' ? `${serif}, Georgia, serif` : SYSTEM_FONT;
  const fontAt = (pixels: number) => `${pixels}px ${family}`;
  // A canvas does not wait for a font, as the page does. Without it, the next one serves.
  await document.fonts.load(fontAt(size), text).catch(() => undefined);
  context.font = fontAt(size);
  const fitted = size * Math.min(1, width / context.measureText(text).width);
  context.font = fontAt(fitted);
  context.fillStyle = layer.color;
  context.textAlign = align;
  context.textBaseline = 'middle';
  context.fillText(text, x + width * ALONG_LINE[align], y + (fitted * POSTER_LEADING) / 2);
}

/** `serif` names a font that the page has. */
export async function paintPoster(poster: Poster, serif: string): Promise<PaintedPoster> {
  const { width, height, background, layers } = poster;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  paintBand(context, { type: 'band', x: 0, y: 0, width, height, color: background });
  let missingPhotos = 0;
  for (const layer of layers) {
    if (layer.type === 'band') paintBand(context, layer);
    else if (layer.type === 'text') await paintText(context, layer, serif);
    else if (!(await paintPhoto(context, layer))) missingPhotos += 1;
  }
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', POSTER_QUALITY),
  );
  if (blob === null) throw new Error('The browser could not encode the picture.');
  return { jpeg: withoutMetadata(new Uint8Array(await blob.arrayBuffer())), missingPhotos };
}
