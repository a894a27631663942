import { imageDimensionsFromData } from 'image-dimensions';

import { readStoredPhoto } from '@/data/items/photos';
import { saveCutOut } from '@/data/recognition/commands';
import type { Store } from '@/data/store';
import { prepareCutOut } from '@/device/photo/imaging';
import { takenPhotoId, type Item } from '@/domain/item/item';
import { strokesIn, withStrokes } from '@/domain/mend/keptStrokes';
import type { Stroke } from '@/domain/mend/strokes';
import type { Size } from '@/domain/photo/size';
import type { Outline } from '@/domain/recognition/network';
import { analyze, loadRecognizer } from '@/state/recognition';

/** A cut-out taken apart: the photo as taken, the model's outline, and the earlier mends. */
export interface Mending {
  item: Item;
  original: Uint8Array;
  size: Size;
  outline: Outline;
  earlierStrokes: readonly Stroke[];
}

/** Null if the model finds no outline to start from, as for some cut-outs of an earlier model. */
export async function openMending(store: Store, item: Item): Promise<Mending | null> {
  const { full, thumb } = await readStoredPhoto(store, takenPhotoId(item));
  const outline = (await analyze(thumb))?.outline;
  const size = imageDimensionsFromData(full);
  if (!outline || !size) return null;
  const cutOut = await store.photos.read(item.photoId, 'full');
  return { item, original: full, size, outline, earlierStrokes: cutOut ? strokesIn(cutOut) : [] };
}

export async function liftOut({ original }: Mending, outline: Outline): Promise<Uint8Array> {
  return (await loadRecognizer()).liftOut(original, outline);
}

/** `outline` is what the strokes make of the model's. */
export async function saveMending(
  store: Store,
  mending: Mending,
  outline: Outline,
  strokes: readonly Stroke[],
): Promise<void> {
  const cutOut = await prepareCutOut(await liftOut(mending, outline));
  await saveCutOut(store, mending.item, { ...cutOut, full: withStrokes(cutOut.full, strokes) });
}
