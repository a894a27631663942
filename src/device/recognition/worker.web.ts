// The "compat" build needs no relaxed SIMD, so one 9 MB file serves every browser.
import moduleFactory from '@litertjs/core/wasm/litert_wasm_compat_internal.js';
import wasmLocation from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import { expose } from 'comlink';

import { createRecognizer } from '@/data/recognition/createRecognizer';
import type { Size } from '@/domain/photo/size';

import cutter from '../../../assets/model/cutter.tflite';
import garments from '../../../assets/model/garments.tflite';
import { loadWasmModel, startLiteRt } from './liteRtWasm';

function blankCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  return context;
}

/** A canvas takes colors that are not premultiplied. */
function unmultiplied(data: Uint8Array): Uint8ClampedArray<ArrayBuffer> {
  const straight = new Uint8ClampedArray(data);
  for (let at = 0; at < data.length; at += 4) {
    const opacity = data[at + 3]!;
    if (opacity === 0 || opacity === 255) continue;
    for (let channel = at; channel < at + 3; channel++) straight[channel]! *= 255 / opacity;
  }
  return straight;
}

let isStarted = false;

expose(
  createRecognizer({
    async loadModel(name) {
      if (!isStarted) await startLiteRt({ moduleFactory, wasmLocation });
      isStarted = true;
      return loadWasmModel({ garments, cutter }[name]);
    },
    async decode(jpeg, choose) {
      const bitmap = await createImageBitmap(new Blob([jpeg.slice()]));
      const excerpt = choose({ width: bitmap.width, height: bitmap.height });
      const { from } = excerpt;
      const { width, height } = excerpt.to;
      const context = blankCanvas(excerpt.to);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, from.x, from.y, from.width, from.height, 0, 0, width, height);
      bitmap.close();
      const data = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
      return { excerpt, pixels: { width, height, data, order: 'RGBA' } };
    },
    async encodePng(pixels) {
      const context = blankCanvas(pixels);
      context.putImageData(new ImageData(unmultiplied(pixels.data), pixels.width), 0, 0);
      const file = await context.canvas.convertToBlob({ type: 'image/png' });
      return new Uint8Array(await file.arrayBuffer());
    },
  }),
);
